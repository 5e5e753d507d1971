import type { Status } from '../../components/TimeStatus';
import type { TripSummary, VehicleRun } from '../../services/types';

export const RUN_STATUSES: Record<VehicleRun['state'], Status> = {
  upcoming: { label: 'Upcoming', tone: 'accent' },
  active: { label: 'In progress', tone: 'positive' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'caution' },
  missed: { label: 'Not tracked', tone: 'caution' },
};

export function findNextRun(runs: readonly VehicleRun[]): VehicleRun | undefined {
  return runs.find(run => run.state === 'upcoming');
}

export function getTripName(trip: Pick<TripSummary, 'runName' | 'routeName'>): string {
  return trip.runName || trip.routeName || 'Unscheduled trip';
}
