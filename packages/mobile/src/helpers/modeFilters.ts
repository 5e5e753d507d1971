// Stops and sites have no mode of their own. They take it from their routes and vehicles.
import type { Mode, Route, Site, Stop } from '../services/types';
import { getRecords } from './collections';

/** Keeps the stops that a route of `mode` serves, and those that no route serves. */
export function filterStopsByMode(
  stops: Stop[],
  routesById: ReadonlyMap<string, Route>,
  mode: Mode,
): Stop[] {
  return stops.filter(stop => {
    const routes = getRecords(stop.routeIds, routesById);
    return routes.length === 0 || routes.some(route => route.mode === mode);
  });
}

/** Keeps the sites with a vehicle of the mode, narrowed to those vehicles, and the empty sites. */
export function filterSitesByMode(sites: Site[], vehicleIdsOfMode: string[]): Site[] {
  const vehicleIdSet = new Set(vehicleIdsOfMode);
  return sites.flatMap(site => {
    const vehicleIds = site.vehicleIds.filter(vehicleId => vehicleIdSet.has(vehicleId));
    return site.vehicleIds.length === 0 || vehicleIds.length > 0 ? { ...site, vehicleIds } : [];
  });
}
