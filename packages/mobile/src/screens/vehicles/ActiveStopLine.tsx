import { QueryBoundary } from '../../components/QueryBoundary';
import { StopLine } from '../../components/stopLine/StopLine';
import { buildTripStopItems } from '../../components/stopLine/stopLineItems';
import { VEHICLE_ICONS } from '../../components/vehicleIcons';
import { useTrip } from '../../hooks/tripQueries';
import { useFormatters } from '../../hooks/useFormatters';
import type { VehicleProgress } from '../../hooks/useVehicleProgress';
import type { Mode } from '../../services/types';

interface ActiveStopLineProps {
  progress: VehicleProgress;
  mode: Mode;
  /** Starts at the stop that the vehicle last left. */
  hidesEarlierStops?: boolean;
}

export function ActiveStopLine({ progress, mode, hidesEarlierStops = false }: ActiveStopLineProps) {
  const formatters = useFormatters();
  const tripQuery = useTrip(progress.trip?.id);
  const live = {
    nextStopIndex: progress.trip?.nextStopIndex ?? null,
    nextArrivalMs: progress.estimate?.arrival?.timeMs ?? null,
    isOffline: progress.status === 'offline',
  };
  const firstIndex = hidesEarlierStops ? Math.max(0, (live.nextStopIndex ?? 0) - 1) : 0;

  return (
    <QueryBoundary query={tripQuery} subject="the stop times" isCompact>
      {trip => (
        <StopLine
          items={buildTripStopItems(trip.stopEvents, live, formatters).slice(firstIndex)}
          vehicleIcon={VEHICLE_ICONS[mode]}
        />
      )}
    </QueryBoundary>
  );
}
