import { useRequiredContext } from '../../../context/contexts';
import { useActiveTrip } from '../../../hooks/useActiveTrip';
import { useServerTime } from '../../../hooks/useServerTime';
import { useVehicle } from '../../../hooks/useVehicle';
import type { VehicleState } from './describeVehicle';
import { VehicleDetailsContext } from './VehicleDetailsProvider';

/** Returns undefined once the vehicle has been deleted. */
export function useVehicleState(vehicleId: string, intervalMs: number): VehicleState | undefined {
  const { routesById, stopsById, sosVehicleIds, formatters } =
    useRequiredContext(VehicleDetailsContext);
  const vehicle = useVehicle(vehicleId);
  const trip = useActiveTrip(vehicleId);
  const serverTimeMs = useServerTime(intervalMs);
  return (
    vehicle && {
      vehicle,
      trip,
      route: vehicle.routeId === null ? undefined : routesById.get(vehicle.routeId),
      nextStop: trip?.nextStopId ? stopsById.get(trip.nextStopId) : undefined,
      hasSos: sosVehicleIds.has(vehicleId),
      serverTimeMs,
      formatters,
    }
  );
}
