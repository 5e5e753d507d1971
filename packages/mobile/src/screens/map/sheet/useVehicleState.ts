import { useActiveTrip } from '../../../hooks/useActiveTrip';
import { useServerTime } from '../../../hooks/useServerTime';
import { useStop } from '../../../hooks/useStop';
import { useVehicle } from '../../../hooks/useVehicle';
import type { VehicleState } from './describeVehicle';

/** Returns undefined once the vehicle has been deleted. */
export function useVehicleState(vehicleId: string, intervalMs: number): VehicleState | undefined {
  const vehicle = useVehicle(vehicleId);
  const trip = useActiveTrip(vehicleId);
  const nextStop = useStop(trip?.nextStopId);
  const serverTimeMs = useServerTime(intervalMs);
  return vehicle && { vehicle, trip, nextStop, serverTimeMs };
}
