import Supercluster from 'supercluster';

import { getViewportBounds, type Viewport } from '../../../components/map/projection';
import { type Coordinate, getCoordinate } from '../../../helpers/distance';
import type { VehicleSnapshot } from '../fleet/snapshots';

/** Covers the map under the header and under a lowered sheet, and the start of a pan. */
const VIEWPORT_MARGIN_POINTS = 180;

export interface MarkerGroup {
  coordinate: Coordinate;
  /** One member is drawn as a vehicle, and several as a cluster. */
  members: VehicleSnapshot[];
}

/** A few vehicles cluster only where one would cover another's arrow. A wider radius bounds a large fleet's markers. */
function getClusterRadiusPoints(vehicleCount: number): number {
  if (vehicleCount <= 40) {
    return 20;
  }
  return vehicleCount <= 150 ? 44 : 68;
}

/** Groups the vehicles in and near the viewport. The selected vehicle is always on its own. */
export function clusterVehicles(
  snapshots: readonly VehicleSnapshot[],
  viewport: Viewport,
  selectedVehicleId: string | null,
): MarkerGroup[] {
  const { southWest, northEast } = getViewportBounds(viewport, VIEWPORT_MARGIN_POINTS);
  const isNearViewport = ({ lat, lng }: Coordinate) =>
    lat >= southWest.lat && lat <= northEast.lat && lng >= southWest.lng && lng <= northEast.lng;

  const groups: MarkerGroup[] = [];
  const points: GeoJSON.Feature<GeoJSON.Point, { group: MarkerGroup }>[] = [];
  for (const snapshot of snapshots) {
    const coordinate = getCoordinate(snapshot.vehicle);
    if (coordinate && snapshot.vehicle.id === selectedVehicleId) {
      groups.push({ coordinate, members: [snapshot] });
    } else if (coordinate && isNearViewport(coordinate)) {
      points.push({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [coordinate.lng, coordinate.lat] },
        properties: { group: { coordinate, members: [snapshot] } },
      });
    }
  }

  // Supercluster works at whole zoom levels, so the radius absorbs the fraction.
  const zoom = Math.max(0, Math.floor(viewport.zoom));
  const index = new Supercluster<{ group: MarkerGroup }, Record<string, never>>({
    extent: 256,
    minZoom: zoom,
    maxZoom: zoom,
    radius: getClusterRadiusPoints(points.length) / 2 ** (viewport.zoom - zoom),
  }).load(points);

  for (const { geometry, properties } of index.getClusters([-180, -90, 180, 90], zoom)) {
    if ('cluster_id' in properties) {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      const members = leaves.flatMap(leaf => leaf.properties.group.members);
      groups.push({ coordinate: { lat, lng }, members });
    } else {
      groups.push(properties.group);
    }
  }
  return groups;
}
