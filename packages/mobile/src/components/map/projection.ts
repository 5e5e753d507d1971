// Web Mercator arithmetic. Cameras are computed here so that they match on every platform.
import type { Coordinate } from '../../helpers/distance';
import type { Camera, LatLng, Region } from '../../platform/map/types';

/** A line as the API sends it: each point starts with `lat, lng`. */
export type LinePoints = readonly (readonly number[])[];

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport {
  center: Coordinate;
  zoom: number;
  /** The size in points of the map inside its padding. */
  size: Size;
}

export const STREET_ZOOM = 15;
const WORLD_ZOOM = 1;
const WORLD_SIZE_POINTS = 256;
const MAX_MERCATOR_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function toLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates(points: LinePoints): Coordinate[] {
  return points.map(([lat = 0, lng = 0]) => ({ lat, lng }));
}

/** Returns the position in points from the world's north-west corner at `zoom`. */
export function projectCoordinate({ lat, lng }: Coordinate, zoom: number): Point {
  const worldSize = WORLD_SIZE_POINTS * 2 ** zoom;
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  const mercatorY = Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE));
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = WORLD_SIZE_POINTS * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.asin(Math.tanh(mercatorY)) / RADIANS_PER_DEGREE,
    lng: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the closest camera, up to `maxZoom`, that shows all `coordinates` within `size`. */
export function getFittingCamera(
  coordinates: readonly Coordinate[],
  size: Size,
  maxZoom = STREET_ZOOM,
): Camera {
  if (coordinates.length === 0) {
    return { center: { latitude: 20, longitude: 0 }, zoom: WORLD_ZOOM };
  }
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const coordinate of coordinates) {
    const { x, y } = projectCoordinate(coordinate, 0);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const scale = Math.min(
    Math.max(size.width, 1) / (max.x - min.x),
    Math.max(size.height, 1) / (max.y - min.y),
  );
  return {
    center: toLatLng(unprojectPoint({ x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 }, 0)),
    zoom: Math.max(WORLD_ZOOM, Math.min(maxZoom, Math.log2(scale))),
  };
}

export function shiftCameraSouth({ center, zoom }: Camera, distancePoints: number): Camera {
  const { x, y } = projectCoordinate({ lat: center.latitude, lng: center.longitude }, zoom);
  return { center: toLatLng(unprojectPoint({ x, y: y + distancePoints }, zoom)), zoom };
}

export function getRegionViewport(region: Region, size: Size): Viewport {
  return {
    center: { lat: region.latitude, lng: region.longitude },
    zoom: Math.log2((360 * size.width) / (WORLD_SIZE_POINTS * region.longitudeDelta)),
    size,
  };
}

export function getCameraViewport({ center, zoom }: Camera, size: Size): Viewport {
  return { center: { lat: center.latitude, lng: center.longitude }, zoom, size };
}

/** Returns the corners of the viewport, extended on every side by `marginPoints`. */
export function getViewportBounds({ center, zoom, size }: Viewport, marginPoints = 0) {
  const { x, y } = projectCoordinate(center, zoom);
  const halfWidth = size.width / 2 + marginPoints;
  const halfHeight = size.height / 2 + marginPoints;
  return {
    southWest: unprojectPoint({ x: x - halfWidth, y: y + halfHeight }, zoom),
    northEast: unprojectPoint({ x: x + halfWidth, y: y - halfHeight }, zoom),
  };
}

/** Returns the distance in points between two coordinates on a map at `zoom`. */
export function getScreenDistance(from: Coordinate, to: Coordinate, zoom: number): number {
  const start = projectCoordinate(from, zoom);
  const end = projectCoordinate(to, zoom);
  return Math.hypot(end.x - start.x, end.y - start.y);
}
