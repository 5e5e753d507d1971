import { useMemo } from 'react';

import { LiveVehicleMarker } from '../../components/LiveVehicleMarker';
import { toCoordinates } from '../../components/map/projection';
import { RouteLine } from '../../components/map/RouteLine';
import { StopMarker } from '../../components/map/StopMarker';
import { MapCard } from '../../components/MapCard';
import { getRecords } from '../../helpers/collections';
import { useStopsById } from '../../hooks/useStopsById';
import type { Route, Vehicle } from '../../services/types';

interface RouteMapProps {
  route: Route;
  vehicles: readonly Vehicle[];
}

export function RouteMap({ route, vehicles }: RouteMapProps) {
  const stopsById = useStopsById();
  const coordinates = useMemo(() => toCoordinates(route.polyline), [route.polyline]);
  const stopMarkers = useMemo(
    () =>
      getRecords(new Set(route.stopIds), stopsById).map(stop => (
        <StopMarker key={stop.id} coordinate={stop} color={route.color} />
      )),
    [route, stopsById],
  );
  if (coordinates.length === 0) {
    return null;
  }
  return (
    <MapCard label={`Map of ${route.name}`} coordinates={coordinates}>
      <RouteLine points={route.polyline} color={route.color} />
      {stopMarkers}
      {vehicles.map(vehicle => (
        <LiveVehicleMarker key={vehicle.id} vehicleId={vehicle.id} />
      ))}
    </MapCard>
  );
}
