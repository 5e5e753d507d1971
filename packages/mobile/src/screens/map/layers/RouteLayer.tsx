import { memo, useCallback } from 'react';

import { RouteLine } from '../../../components/map/RouteLine';
import { StopMarker } from '../../../components/map/StopMarker';
import { useRoutesById } from '../../../hooks/useRoutesById';
import { useStopsById } from '../../../hooks/useStopsById';
import type { FleetSampler } from '../fleet/FleetSampler';
import { type FleetFilter, matchesFilter, type VehicleSnapshot } from '../fleet/snapshots';
import { useFleetSelector } from '../fleet/useFleetSelector';

interface RouteLayerProps {
  sampler: FleetSampler;
  filter: FleetFilter;
  selectedVehicleId: string | null;
}

/** The route of the selected vehicle, or else of the filter, is highlighted with its stops. */
function selectShownRoutes(
  snapshots: readonly VehicleSnapshot[],
  filter: FleetFilter,
  selectedVehicleId: string | null,
) {
  const routeIds = new Set<string | null>();
  let highlightedRouteId = filter.routeId;
  for (const snapshot of snapshots) {
    const { id, routeId, currentTripId } = snapshot.vehicle;
    const isActive = snapshot.status !== 'offline' || currentTripId !== null;
    if (id === selectedVehicleId) {
      highlightedRouteId = routeId ?? highlightedRouteId;
    }
    if (isActive && matchesFilter(snapshot, filter)) {
      routeIds.add(routeId);
    }
  }
  routeIds.add(filter.routeId).add(highlightedRouteId);
  // Sorted, because reordering the map's children can crash Android.
  return { routeIds: [...routeIds].filter(id => id !== null).sort(), highlightedRouteId };
}

export const RouteLayer = memo(function RouteLayer({
  sampler,
  filter,
  selectedVehicleId,
}: RouteLayerProps) {
  const routesById = useRoutesById();
  const stopsById = useStopsById();
  const { routeIds, highlightedRouteId } = useFleetSelector(
    sampler,
    useCallback(
      snapshots => selectShownRoutes(snapshots, filter, selectedVehicleId),
      [filter, selectedVehicleId],
    ),
  );
  const routes = routeIds.flatMap(routeId => routesById.get(routeId) ?? []);
  const highlightedRoute = routes.find(route => route.id === highlightedRouteId);
  // A loop visits a stop twice.
  const stopIds = [...new Set(highlightedRoute?.stopIds)].sort();
  const stops = stopIds.flatMap(stopId => stopsById.get(stopId) ?? []);
  const otherEmphasis = highlightedRoute ? 'faded' : 'normal';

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
