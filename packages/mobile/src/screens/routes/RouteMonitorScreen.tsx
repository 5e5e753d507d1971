import { DetailSkeleton } from '../../components/DetailSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRoute } from '../../hooks/useRoute';
import { useRoutes } from '../../hooks/useRoutes';
import type { RootScreenProps } from '../../navigation/types';
import { RouteMonitor } from './RouteMonitor';

export function RouteMonitorScreen({ route: { params } }: RootScreenProps<'RouteMonitor'>) {
  const routesQuery = useRoutes();
  const route = useRoute(params.routeId);
  return (
    <Screen>
      <ScreenHeader title={route?.name ?? 'Route'} subtitle="Route monitor" />
      <QueryBoundary query={routesQuery} subject="this route" skeleton={<DetailSkeleton />}>
        {() =>
          route ? <RouteMonitor key={route.id} route={route} /> : <RemovedState noun="route" />
        }
      </QueryBoundary>
    </Screen>
  );
}
