import { toCoordinates } from '../../../components/map/projection';
import { type Coordinate, getCoordinate } from '../../../helpers/distance';
import { getServerTime } from '../../../services/serverClock';
import type { Route, Vehicle } from '../../../services/types';
import { buildSnapshot, type FleetFilter, matchesFilter } from './snapshots';

/** Returns what the camera fits: the filtered vehicles and the filtered route's line. */
export function getOverviewCoordinates(
  vehicles: readonly Vehicle[],
  filter: FleetFilter,
  filterRoute: Route | undefined,
): Coordinate[] {
  const serverTimeMs = getServerTime();
  const positions = vehicles
    .filter(vehicle => matchesFilter(buildSnapshot({ vehicle, serverTimeMs }), filter))
    .flatMap(vehicle => getCoordinate(vehicle) ?? []);
  return [...positions, ...toCoordinates(filterRoute?.polyline ?? [])];
}
