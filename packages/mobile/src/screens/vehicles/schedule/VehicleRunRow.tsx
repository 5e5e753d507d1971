import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';

import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RouteBadge } from '../../../components/RouteBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRoute } from '../../../hooks/useRoute';
import type { VehicleRun } from '../../../services/types';
import { getRunStatus } from '../runs';

interface VehicleRunRowProps {
  run: VehicleRun;
}

/** Opens the run's trip if it has ended, otherwise its timetable. */
export function VehicleRunRow({ run }: VehicleRunRowProps) {
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatters();
  const route = useRoute(run.routeId);

  const openRun = () => {
    if (run.tripId !== null && run.state !== 'active') {
      navigation.navigate('PastTrip', { tripId: run.tripId });
    } else {
      navigation.navigate('RunDetail', { routeId: run.routeId, runId: run.runId });
    }
  };

  return (
    <ListRow
      title={run.runName}
      subtitle={formatTimeRange(run.plannedStartAt, run.plannedEndAt)}
      leading={route ? <RouteBadge route={route} isLarge isMuted /> : <IconTile icon={Clock} />}
      trailing={<Badge {...getRunStatus(run)} />}
      onPress={openRun}
    />
  );
}
