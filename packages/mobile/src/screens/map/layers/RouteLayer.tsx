import { memo, useCallback } from 'react';

import { RouteLine } from '../../../components/map/RouteLine';
import { StopMarker } from '../../../components/map/StopMarker';
import { getRecords } from '../../../helpers/collections';
import { useRoutesById } from '../../../hooks/useRoutesById';
import { useStopsById } from '../../../hooks/useStopsById';
import type { Mode } from '../../../services/types';
import type { FleetSampler } from '../fleet/FleetSampler';
import type { VehicleSnapshot } from '../fleet/snapshots';
import { useFleetSelector } from '../fleet/useFleetSelector';

/** More lines than this at full width would hide the streets. */
const MAX_FULL_WIDTH_ROUTE_COUNT = 40;

interface RouteLayerProps {
  sampler: FleetSampler;
  mode: Mode;
  filterRouteId: string | null;
  selectedVehicleId: string | null;
}

/**
 * The route of the selected vehicle, or else of the filter, is highlighted with its stops. Filters
 * remove no line, because remounting hundreds of native polylines is slow.
 */
function selectShownRoutes(
  snapshots: readonly VehicleSnapshot[],
  mode: Mode,
  filterRouteId: string | null,
  selectedVehicleId: string | null,
) {
  const routeIds = new Set<string | null>();
  let highlightedRouteId = filterRouteId;
  for (const snapshot of snapshots) {
    const { id, routeId, currentTripId } = snapshot.vehicle;
    const isActive = snapshot.status !== 'offline' || currentTripId !== null;
    if (id === selectedVehicleId) {
      highlightedRouteId = routeId ?? highlightedRouteId;
    }
    if (isActive && snapshot.vehicle.mode === mode) {
      routeIds.add(routeId);
    }
  }
  routeIds.add(highlightedRouteId);
  // Sorted, because reordering the map's children can crash Android.
  return { routeIds: [...routeIds].filter(id => id !== null).sort(), highlightedRouteId };
}

export const RouteLayer = memo(function RouteLayer({
  sampler,
  mode,
  filterRouteId,
  selectedVehicleId,
}: RouteLayerProps) {
  const routesById = useRoutesById();
  const stopsById = useStopsById();
  const { routeIds, highlightedRouteId } = useFleetSelector(
    sampler,
    useCallback(
      snapshots => selectShownRoutes(snapshots, mode, filterRouteId, selectedVehicleId),
      [filterRouteId, mode, selectedVehicleId],
    ),
  );
  const routes = getRecords(routeIds, routesById);
  const highlightedRoute = routes.find(route => route.id === highlightedRouteId);
  // A loop visits a stop twice.
  const stopIds = [...new Set(highlightedRoute?.stopIds)].sort();
  const stops = getRecords(stopIds, stopsById);
  const networkEmphasis = routes.length > MAX_FULL_WIDTH_ROUTE_COUNT ? 'thin' : 'normal';
  const otherEmphasis = highlightedRoute ? 'faded' : networkEmphasis;

  return (
    <>
      {routes.map(route => (
        <RouteLine
          key={route.id}
          points={route.polyline}
          color={route.color}
          emphasis={route === highlightedRoute ? 'strong' : otherEmphasis}
          testID={`route-line-${route.id}`}
        />
      ))}
      {highlightedRoute &&
        stops.map(stop => (
          <StopMarker
            key={stop.id}
            coordinate={stop}
            color={highlightedRoute.color}
            accessibilityLabel={stop.name}
          />
        ))}
    </>
  );
});
