import type { Vehicle } from '../services/types';

/** True for a vehicle that is assigned to the route, or that runs it today as a spare. */
export function servesRoute(
  vehicle: Pick<Vehicle, 'routeId' | 'routeIds'>,
  routeId: string,
): boolean {
  return vehicle.routeId === routeId || vehicle.routeIds.includes(routeId);
}
