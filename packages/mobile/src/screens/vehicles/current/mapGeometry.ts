import type { LinePoints } from '../../../components/map/projection';
import { toCoordinates } from '../../../components/map/projection';
import {
  getDistanceMeters,
  interpolateCoordinate,
  type Coordinate,
} from '../../../helpers/distance';

// Leaves room around the next stop for its label.
const NEXT_STOP_MARGIN_FACTOR = 1.4;

/** Coordinates whose bounds are centred on the vehicle and contain its next stop. */
export function getFollowCoordinates(
  position: Coordinate,
  nextStop: Coordinate | undefined,
): Coordinate[] {
  if (!nextStop) {
    return [position];
  }
  return [-NEXT_STOP_MARGIN_FACTOR, NEXT_STOP_MARGIN_FACTOR].map(fraction =>
    interpolateCoordinate(position, nextStop, fraction),
  );
}

/** Splits line at distanceMeters from its start. Both parts contain the split point. */
export function splitLine(
  line: LinePoints,
  distanceMeters: number,
): { travelled: LinePoints; remaining: LinePoints } {
  const points = toCoordinates(line);
  let remainingMeters = distanceMeters;
  for (const [index, start] of points.entries()) {
    const end = points[index + 1] ?? start;
    const segmentMeters = getDistanceMeters(start, end);
    if (remainingMeters < segmentMeters) {
      const { lat, lng } = interpolateCoordinate(start, end, remainingMeters / segmentMeters);
      return {
        travelled: [...line.slice(0, index + 1), [lat, lng]],
        remaining: [[lat, lng], ...line.slice(index + 1)],
      };
    }
    remainingMeters -= segmentMeters;
  }
  return { travelled: line, remaining: [] };
}
