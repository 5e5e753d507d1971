import { estimateNextStop } from '../helpers/eta';
import { getVehicleStatus } from '../helpers/vehicleStatus';
import type { Vehicle } from '../services/types';
import { useActiveTrip } from './useActiveTrip';
import { useServerTime } from './useServerTime';
import { useStop } from './useStop';

const COUNTDOWN_INTERVAL_MS = 1000;

/** The vehicle's status, active trip and next stop estimate, recomputed every second. */
export function useVehicleProgress(vehicle: Vehicle) {
  const serverTimeMs = useServerTime(COUNTDOWN_INTERVAL_MS);
  const trip = useActiveTrip(vehicle.id);
  const nextStop = useStop(trip?.nextStopId ?? null);
  return {
    serverTimeMs,
    trip,
    nextStop,
    status: getVehicleStatus(vehicle, serverTimeMs),
    estimate: estimateNextStop({ vehicle, trip, nextStop, serverTimeMs }),
  };
}

export type VehicleProgress = ReturnType<typeof useVehicleProgress>;
