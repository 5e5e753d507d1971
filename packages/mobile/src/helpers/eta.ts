import type { TripSummary, Vehicle } from '../services/types';
import { getDistanceMeters, getCoordinate, type Coordinate } from './distance';
import { formatMeasurement, measureDuration, type Measurement } from './units';
import { getVehicleStatus } from './vehicleStatus';

const MIN_FALLBACK_SPEED_KMH = 10;

interface NextStopEstimate {
  /** The great-circle distance to the next stop. */
  distanceMeters: number;
  /** Null while the vehicle is offline, because a countdown from an old position would mislead. */
  arrival: {
    timeMs: number;
    remainingSeconds: number;
    /** True when the server has no estimate and the time comes from distance and speed. */
    isFallback: boolean;
  } | null;
}

interface NextStopInputs {
  vehicle: Pick<Vehicle, 'lat' | 'lng' | 'speedKmh' | 'status' | 'lastUpdate'>;
  trip: Pick<TripSummary, 'etaNextStop'> | null | undefined;
  nextStop: Coordinate | null | undefined;
  serverTimeMs: number;
}

export function getRemainingSeconds(arrivalTimeMs: number, serverTimeMs: number): number {
  return Math.max(0, (arrivalTimeMs - serverTimeMs) / 1000);
}

/** Returns null when the vehicle has no trip, no next stop or no position. */
export function estimateNextStop({
  vehicle,
  trip,
  nextStop,
  serverTimeMs,
}: NextStopInputs): NextStopEstimate | null {
  const position = getCoordinate(vehicle);
  if (!trip || !nextStop || !position) {
    return null;
  }
  const distanceMeters = getDistanceMeters(position, nextStop);
  if (getVehicleStatus(vehicle, serverTimeMs) === 'offline') {
    return { distanceMeters, arrival: null };
  }
  const fallbackSpeedMetersPerSecond = Math.max(vehicle.speedKmh, MIN_FALLBACK_SPEED_KMH) / 3.6;
  const timeMs =
    trip.etaNextStop === null
      ? serverTimeMs + (distanceMeters / fallbackSpeedMetersPerSecond) * 1000
      : Date.parse(trip.etaNextStop);
  return {
    distanceMeters,
    arrival: {
      timeMs,
      remainingSeconds: getRemainingSeconds(timeMs, serverTimeMs),
      isFallback: trip.etaNextStop === null,
    },
  };
}

/** "Due" within the last half minute, otherwise whole minutes. */
export function measureCountdown(remainingSeconds: number): Measurement {
  return remainingSeconds < 30 ? { value: 'Due', unit: '' } : measureDuration(remainingSeconds);
}

export function formatCountdown(remainingSeconds: number): string {
  return formatMeasurement(measureCountdown(remainingSeconds));
}
