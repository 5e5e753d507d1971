import type { LinePoints } from '../../../components/map/projection';
import {
  getBearingDeg,
  getDistanceMeters,
  interpolateCoordinate,
  type Coordinate,
} from '../../../helpers/distance';

// Shorter segments are GPS noise around a parked vehicle, and their bearing is random.
const MIN_HEADING_SEGMENT_METERS = 5;
const MIN_MOVING_SPEED_KMH = 3;

interface TracePoint extends Coordinate {
  timeMs: number;
  /** The heading and mean speed from this point to the next. */
  headingDeg: number;
  speedKmh: number;
}

export interface ReplayFrame extends TracePoint {
  /** The index of the last trace point at or before timeMs. */
  pointIndex: number;
  isMoving: boolean;
}

/** Each point of trace is [lat, lng, Unix seconds], in time order. */
export function parseTrace(trace: LinePoints): TracePoint[] {
  const fixes = trace.map(([lat = 0, lng = 0, seconds = 0]) => ({
    lat,
    lng,
    timeMs: seconds * 1000,
  }));
  let headingDeg = 0;
  return fixes.map((fix, index) => {
    const next = fixes[index + 1] ?? fix;
    const distanceMeters = getDistanceMeters(fix, next);
    const durationMs = next.timeMs - fix.timeMs;
    if (distanceMeters >= MIN_HEADING_SEGMENT_METERS) {
      headingDeg = getBearingDeg(fix, next);
    }
    return {
      ...fix,
      headingDeg,
      speedKmh: durationMs > 0 ? (distanceMeters / durationMs) * 3600 : 0,
    };
  });
}

/** The vehicle at fraction (0 to 1) of the trace's duration, or null for an empty trace. */
export function getReplayFrame(
  points: readonly TracePoint[],
  fraction: number,
): ReplayFrame | null {
  const startMs = points[0]?.timeMs ?? 0;
  const timeMs = startMs + ((points.at(-1)?.timeMs ?? 0) - startMs) * fraction;
  const nextIndex = points.findIndex(point => point.timeMs > timeMs);
  const pointIndex = (nextIndex === -1 ? points.length : nextIndex) - 1;
  const point = points[pointIndex];
  if (!point) {
    return null;
  }
  const next = points[nextIndex];
  const position = next
    ? interpolateCoordinate(point, next, (timeMs - point.timeMs) / (next.timeMs - point.timeMs))
    : point;
  return {
    ...point,
    ...position,
    timeMs,
    pointIndex,
    isMoving: point.speedKmh >= MIN_MOVING_SPEED_KMH,
  };
}
