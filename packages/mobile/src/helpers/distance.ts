const EARTH_RADIUS_METERS = 6_371_008.8;

export interface Coordinate {
  lat: number;
  lng: number;
}

const convertToRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** The initial bearing, in degrees clockwise from north, from 0 to 360. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lngDelta = convertToRadians(to.lng - from.lng);
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

/** Returns null for a record without coordinates, such as a vehicle that never reported. */
export function getCoordinate({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Coordinate | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Linear in degrees, which is accurate over a road segment. A fraction outside 0 to 1 extrapolates. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
