import { Inset } from '../../components/Inset';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RemovedState } from '../../components/RemovedState';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { StopLine } from '../../components/stopLine/StopLine';
import { buildPlannedStopItems } from '../../components/stopLine/stopLineItems';
import { SummaryCard } from '../../components/SummaryCard';
import { VehicleRow } from '../../components/VehicleRow';
import { formatWeekdays } from '../../helpers/time';
import { formatCount, joinDetails, VEHICLE_NOUNS } from '../../helpers/wording';
import { useSchedules } from '../../hooks/tripQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useMode } from '../../hooks/useMode';
import { useRoute } from '../../hooks/useRoute';
import { useStopsById } from '../../hooks/useStopsById';
import type { RootScreenProps } from '../../navigation/types';
import { groupSchedulesByRun } from './timetable';

export function RunDetailScreen({ route: { params } }: RootScreenProps<'RunDetail'>) {
  const { formatPlannedTime, formatPlannedTimeRange } = useFormatters();
  const nouns = VEHICLE_NOUNS[useMode().mode];
  const route = useRoute(params.routeId);
  const stopsById = useStopsById();
  const schedulesQuery = useSchedules(params.routeId);
  const [run] = groupSchedulesByRun(
    schedulesQuery.data?.filter(({ runId }) => runId === params.runId) ?? [],
  );
  const stops =
    run?.stopTimes.map(({ stopId, plannedTime }) => ({
      stopId,
      time: formatPlannedTime(plannedTime),
    })) ?? [];

  return (
    <Screen>
      <ScreenHeader title={run?.runName ?? 'Run'} subtitle={route?.name} />
      <QueryBoundary
        query={schedulesQuery}
        subject="this run"
        notFound={<RemovedState noun="run" />}
      >
        {() =>
          run ? (
            <RowList onRefresh={schedulesQuery.refetch}>
              <Inset>
                <SummaryCard
                  title={formatPlannedTimeRange(run.startTime, run.endTime)}
                  subtitle={joinDetails(
                    formatWeekdays(run.days),
                    formatCount(stops.length, 'stop'),
                  )}
                />
              </Inset>
              {run.vehicleId !== null && <SectionHeader title={`Assigned ${nouns.singular}`} />}
              {run.vehicleId !== null && <VehicleRow vehicleId={run.vehicleId} />}
              <SectionHeader title="Stop times" />
              <StopLine items={buildPlannedStopItems(stops, stopsById)} />
            </RowList>
          ) : (
            <RemovedState noun="run" />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
