import { DetailSkeleton } from '../../components/DetailSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStop } from '../../hooks/useStop';
import { useStops } from '../../hooks/useStops';
import type { RootScreenProps } from '../../navigation/types';
import { StopDetail } from './StopDetail';
import { STOP_KIND_STYLES } from './stopKinds';

export function StopDetailScreen({ route: { params } }: RootScreenProps<'StopDetail'>) {
  const stopsQuery = useStops();
  const stop = useStop(params.stopId);
  return (
    <Screen>
      <ScreenHeader
        title={stop?.name ?? 'Stop'}
        subtitle={stop && STOP_KIND_STYLES[stop.kind].label}
      />
      <QueryBoundary query={stopsQuery} subject="this stop" skeleton={<DetailSkeleton />}>
        {() => (stop ? <StopDetail key={stop.id} stop={stop} /> : <RemovedState noun="stop" />)}
      </QueryBoundary>
    </Screen>
  );
}
