import { useNavigation } from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';

import { formatCount } from '../../helpers/wording';
import { useMode } from '../../hooks/useMode';
import { useRoute } from '../../hooks/useRoute';
import { LinkCard } from './LinkCard';

interface AlertRouteProps {
  routeId: string;
}

/** Stands in for the vehicle when a run that has none of its own did not start. */
export function AlertRoute({ routeId }: AlertRouteProps) {
  const navigation = useNavigation();
  const { setMode } = useMode();
  const route = useRoute(routeId);
  if (!route) {
    return null;
  }
  const openRoute = () => {
    setMode(route.mode);
    navigation.navigate('RouteMonitor', { routeId });
  };
  return (
    <LinkCard
      icon={RouteIcon}
      tone="accent"
      title={route.name}
      subtitle={formatCount(route.stopIds.length, 'stop')}
      actionLabel="Go to route"
      onPress={openRoute}
    />
  );
}
