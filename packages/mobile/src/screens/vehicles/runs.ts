import type { Status } from '../../components/TimeStatus';
import type { TripSummary, VehicleRun } from '../../services/types';

export const ENDED_EARLY_STATUS: Status = { label: 'Ended early', tone: 'caution' };

const RUN_STATUSES: Record<VehicleRun['state'], Status> = {
  upcoming: { label: 'Upcoming', tone: 'accent' },
  active: { label: 'In progress', tone: 'positive' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'caution' },
  missed: { label: 'Not tracked', tone: 'caution' },
};

export function getRunStatus({ state, tripId }: VehicleRun): Status {
  return state === 'cancelled' && tripId !== null ? ENDED_EARLY_STATUS : RUN_STATUSES[state];
}

/** The end time is checked because cached runs can be from an earlier day. */
export function findNextRun(runs: readonly VehicleRun[], nowMs: number): VehicleRun | undefined {
  return runs.find(run => run.state === 'upcoming' && Date.parse(run.plannedEndAt) >= nowMs);
}

/** Both lists start with the run nearest to nowMs. Runs of a later date than todayKey are left out. */
export function splitTodaysRuns(
  runs: readonly VehicleRun[],
  todayKey: string,
  nowMs: number,
): { later: VehicleRun[]; earlier: VehicleRun[] } {
  const todaysRuns = runs.filter(run => run.serviceDate <= todayKey);
  const isLater = (run: VehicleRun): boolean =>
    run.tripId === null && Date.parse(run.plannedEndAt) >= nowMs;
  return {
    later: todaysRuns.filter(isLater),
    earlier: todaysRuns.filter(run => !isLater(run)).reverse(),
  };
}

export function getTripName(trip: Pick<TripSummary, 'runName' | 'routeName'>): string {
  return trip.runName || trip.routeName || 'Unscheduled trip';
}
