// Decides which vehicles a dispatcher should look at first.
import { getPunctuality } from '../../../helpers/punctuality';
import { getVehicleStatus } from '../../../helpers/vehicleStatus';
import type { TripSummary, Vehicle } from '../../../services/types';

/** Longer than a traffic light or an ordinary stop. */
const LONG_STOP_MS = 5 * 60 * 1000;
/** After this long without a position, a vehicle is out of service and no longer news. */
const LOST_SIGNAL_RELEVANCE_MS = 24 * 60 * 60 * 1000;

/** In order of urgency. */
export const ATTENTION_REASONS = ['sos', 'late', 'offline', 'stopped', 'early'] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** A trip is already active while the vehicle waits at its first stop for the departure time. */
function isUnderWay(trip: TripSummary | undefined): trip is TripSummary {
  return trip !== undefined && trip.routeId !== null && trip.nextStopIndex !== 0;
}

/** Returns how long the vehicle has stood still on a route, or null if that is not unusual. */
export function getLongStopMs(
  vehicle: Vehicle,
  trip: TripSummary | undefined,
  serverTimeMs: number,
): number | null {
  if (!isUnderWay(trip) || vehicle.stoppedSince === null) {
    return null;
  }
  // Time parked before the trip began is not part of the stop.
  const stoppedAtMs = Math.max(Date.parse(vehicle.stoppedSince), Date.parse(trip.startedAt));
  return serverTimeMs - stoppedAtMs >= LONG_STOP_MS ? serverTimeMs - stoppedAtMs : null;
}

/** Many trackers go silent once parked, so silence matters only on a trip or on the move. */
function hasLostSignal(vehicle: Vehicle, trip: TripSummary | undefined, serverTimeMs: number) {
  const wasLastSeenMoving =
    vehicle.lastUpdate !== null &&
    vehicle.stoppedSince === null &&
    serverTimeMs - Date.parse(vehicle.lastUpdate) < LOST_SIGNAL_RELEVANCE_MS;
  return isUnderWay(trip) || wasLastSeenMoving;
}

export interface AttentionInputs {
  vehicle: Vehicle;
  trip?: TripSummary;
  hasSos?: boolean;
  serverTimeMs: number;
}

export function getAttentionReason({
  vehicle,
  trip,
  hasSos,
  serverTimeMs,
}: AttentionInputs): AttentionReason | null {
  if (hasSos) {
    return 'sos';
  }
  if (getVehicleStatus(vehicle, serverTimeMs) === 'offline') {
    return hasLostSignal(vehicle, trip, serverTimeMs) ? 'offline' : null;
  }
  const punctuality = getPunctuality(trip?.delaySeconds ?? 0).kind;
  if (punctuality === 'late') {
    return 'late';
  }
  if (getLongStopMs(vehicle, trip, serverTimeMs) !== null) {
    return 'stopped';
  }
  return punctuality === 'early' ? 'early' : null;
}
