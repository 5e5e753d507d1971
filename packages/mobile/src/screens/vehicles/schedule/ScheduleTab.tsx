import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/EmptyState';
import { Inset } from '../../../components/Inset';
import { PullToRefresh } from '../../../components/PullToRefresh';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { SummaryCard } from '../../../components/SummaryCard';
import { joinDetails, VEHICLE_NOUNS } from '../../../helpers/wording';
import { useVehicleRuns } from '../../../hooks/tripQueries';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRefresh } from '../../../hooks/useRefresh';
import { useServerTime } from '../../../hooks/useServerTime';
import type { Vehicle, VehicleRun } from '../../../services/types';
import { spacing } from '../../../theme';
import { findNextRun, splitTodaysRuns } from '../runs';
import { RunStopLine } from '../RunStopLine';
import { ActiveTripSchedule } from './ActiveTripSchedule';
import { OtherRuns } from './OtherRuns';

const REGROUP_INTERVAL_MS = 30_000;

interface ScheduleTabProps {
  vehicle: Vehicle;
}

/** The current trip or next run stop by stop, then the vehicle's other runs. */
export function ScheduleTab({ vehicle }: ScheduleTabProps) {
  const formatters = useFormatters();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh();
  const serverTimeMs = useServerTime(REGROUP_INTERVAL_MS);
  const runsQuery = useVehicleRuns(vehicle.id);
  const activeTrip = useActiveTrip(vehicle.id);
  const routeTrip = activeTrip && activeTrip.stopCount > 0 ? activeTrip : undefined;

  const renderRuns = (runs: VehicleRun[]) => {
    const nextRun = routeTrip ? undefined : findNextRun(runs, serverTimeMs);
    const { later, earlier } = splitTodaysRuns(
      runs.filter(run => run !== nextRun && run.tripId !== routeTrip?.id),
      formatters.getDateKey(serverTimeMs),
      serverTimeMs,
    );
    if (!routeTrip && runs.length === 0) {
      return (
        <EmptyState
          icon={CalendarOff}
          title="No scheduled runs"
          message={`Runs assigned to this ${VEHICLE_NOUNS[vehicle.mode].singular} in the web console appear here.`}
        />
      );
    }
    return (
      <>
        {nextRun && (
          <>
            <Inset>
              <SummaryCard
                title={nextRun.runName}
                subtitle={joinDetails(
                  formatters.formatDay(nextRun.plannedStartAt),
                  formatters.formatTimeRange(nextRun.plannedStartAt, nextRun.plannedEndAt),
                )}
                status={{ label: 'Next run', tone: 'accent' }}
              />
            </Inset>
            <RunStopLine run={nextRun} />
          </>
        )}
        <OtherRuns title="Later today" runs={later} />
        <OtherRuns title="Earlier today" runs={earlier} />
      </>
    );
  };

  return (
    <ScrollView
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {routeTrip && <ActiveTripSchedule vehicle={vehicle} trip={routeTrip} />}
      <QueryBoundary query={runsQuery} subject="today’s runs" isCompact={routeTrip !== undefined}>
        {renderRuns}
      </QueryBoundary>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.sm },
});
