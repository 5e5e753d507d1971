// Every camera movement of the Map screen.
import { type RefObject, useCallback, useEffect, useMemo, useRef, useState } from 'react';

import type { AppMapHandle } from '../../components/map/AppMap';
import { getScreenDistance, STREET_ZOOM, type Viewport } from '../../components/map/projection';
import { type Coordinate, getDistanceMeters, getCoordinate } from '../../helpers/distance';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useOrganizationScope } from '../../hooks/useOrganizationScope';

/** Shows a vehicle with the nearby part of its route. */
const VEHICLE_ZOOM = 13.5;
/** Vehicles within this distance of each other share a yard or a kerb. */
const PARKED_TOGETHER_METERS = 120;
const MAX_CLUSTER_ZOOM = 18;
/** The camera catches up with a followed vehicle beyond this fraction of the map's shorter side. */
const FOLLOW_DISTANCE_FRACTION = 0.3;

export function useMapCamera(
  mapRef: RefObject<AppMapHandle | null>,
  selectedVehicleId: string | null,
) {
  const { vehicles } = useOrganizationScope();
  const isFocused = useIsScreenFocused();
  const [viewport, setViewport] = useState<Viewport>();
  // The ref keeps the callbacks stable, so that a camera movement re-renders no list row.
  const viewportRef = useRef(viewport);
  const isFollowingRef = useRef(false);

  const getPosition = useCallback(
    (vehicleId: string) => {
      const vehicle = vehicles.getRecord(vehicleId);
      return vehicle ? getCoordinate(vehicle) : null;
    },
    [vehicles],
  );

  useEffect(() => {
    if (selectedVehicleId === null || !isFocused || !viewport) {
      return undefined;
    }
    const { center, zoom, size } = viewport;
    const maxDistance = Math.min(size.width, size.height) * FOLLOW_DISTANCE_FRACTION;
    return vehicles.subscribeToRecord(selectedVehicleId, () => {
      const position = isFollowingRef.current && getPosition(selectedVehicleId);
      if (position && getScreenDistance(center, position, zoom) > maxDistance) {
        mapRef.current?.moveCamera({ center: position, zoom: Math.max(zoom, VEHICLE_ZOOM) });
      }
    });
  }, [getPosition, isFocused, mapRef, selectedVehicleId, vehicles, viewport]);

  const actions = useMemo(() => {
    const stopFollowing = () => {
      isFollowingRef.current = false;
    };
    const zoomInOn = (center: Coordinate, minZoom: number) => {
      const zoom = Math.max(viewportRef.current?.zoom ?? 0, minZoom);
      mapRef.current?.moveCamera({ center, zoom });
    };
    return {
      stopFollowing,
      storeViewport(newViewport: Viewport) {
        viewportRef.current = newViewport;
        setViewport(newViewport);
      },
      followVehicle(vehicleId: string) {
        const position = getPosition(vehicleId);
        isFollowingRef.current = true;
        if (position) {
          zoomInOn(position, VEHICLE_ZOOM);
        }
      },
      showPosition(position: Coordinate) {
        stopFollowing();
        zoomInOn(position, STREET_ZOOM);
      },
      showCoordinates(coordinates: Coordinate[]) {
        stopFollowing();
        mapRef.current?.fitCoordinates(coordinates);
      },
      /** Zooms in on a cluster. If that would not separate it, only centres it and returns false. */
      expandCluster(vehicleIds: readonly string[]): boolean {
        const positions = vehicleIds.flatMap(vehicleId => getPosition(vehicleId) ?? []);
        const [first] = positions;
        stopFollowing();
        if (
          first &&
          positions.every(other => getDistanceMeters(first, other) < PARKED_TOGETHER_METERS)
        ) {
          mapRef.current?.moveCamera({ center: first });
          return false;
        }
        mapRef.current?.fitCoordinates(positions, { maxZoom: MAX_CLUSTER_ZOOM });
        return true;
      },
    };
  }, [getPosition, mapRef]);

  return { viewport, camera: actions };
}
