import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatCount, joinDetails } from '../helpers/wording';
import type { Route } from '../services/types';
import { ListRow } from './ListRow';
import { RouteBadge } from './RouteBadge';

interface RouteRowProps {
  route: Route;
  trailing?: ReactNode;
}

/** A row that opens Route Monitor. */
export function RouteRow({ route, trailing }: RouteRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={route.name}
      subtitle={joinDetails(
        formatCount(new Set(route.stopIds).size, 'stop'),
        route.runCount === 0 ? 'No schedule' : formatCount(route.runCount, 'run'),
      )}
      leading={<RouteBadge route={route} isLarge />}
      trailing={trailing}
      onPress={() => navigation.navigate('RouteMonitor', { routeId: route.id })}
    />
  );
}
