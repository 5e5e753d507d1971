// The wording of a vehicle's state, shared by its list row and its card.
import Siren from 'lucide-react-native/icons/siren';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { VEHICLE_ICONS } from '../../../components/vehicleIcons';
import { estimateNextStop, measureCountdown } from '../../../helpers/eta';
import { getPunctuality } from '../../../helpers/punctuality';
import { formatDuration, formatMeasurement } from '../../../helpers/units';
import { getVehicleStatus, VEHICLE_STATUS_STYLES } from '../../../helpers/vehicleStatus';
import type { Formatters } from '../../../hooks/useFormatters';
import type { Route, Stop, TripSummary, Vehicle } from '../../../services/types';
import type { Tone } from '../../../theme';
import { getAttentionReason, getLongStopMs } from '../fleet/attention';

/** A shorter distance would read "0.0 mi". */
const AT_STOP_METERS = 81;

export interface VehicleState {
  vehicle: Vehicle;
  trip: TripSummary | undefined;
  route: Route | undefined;
  nextStop: Stop | undefined;
  hasSos: boolean;
  serverTimeMs: number;
  formatters: Formatters;
}

function getBadge(state: VehicleState): { label: string; tone: Tone } {
  const { vehicle, trip, serverTimeMs } = state;
  const status = getVehicleStatus(vehicle, serverTimeMs);
  const attentionReason = getAttentionReason(state);
  if (attentionReason === 'sos') {
    return { label: 'SOS', tone: 'critical' };
  }
  if (attentionReason === 'stopped') {
    return { label: 'Stopped', tone: 'caution' };
  }
  if (status !== 'offline' && typeof trip?.delaySeconds === 'number') {
    return getPunctuality(trip.delaySeconds);
  }
  const isParked = status === 'idle' && vehicle.currentTripId === null;
  return isParked ? { label: 'Parked', tone: 'neutral' } : VEHICLE_STATUS_STYLES[status];
}

/** Returns a lower-case phrase for a vehicle that is silent or standing, such as "stopped for 6 min". */
function describeInactivity(state: VehicleState): string | null {
  const { vehicle, trip, serverTimeMs, formatters } = state;
  if (vehicle.lastUpdate === null) {
    return 'no position yet';
  }
  if (getVehicleStatus(vehicle, serverTimeMs) === 'offline') {
    return `last seen ${formatters.formatDateTime(vehicle.lastUpdate)}`;
  }
  const longStopMs = getLongStopMs(vehicle, trip, serverTimeMs);
  if (longStopMs !== null) {
    return `stopped for ${formatDuration(longStopMs / 1000)}`;
  }
  if (!trip && vehicle.status === 'idle' && vehicle.stoppedSince !== null) {
    return `since ${formatters.formatDateTime(vehicle.stoppedSince)}`;
  }
  return null;
}

/** Returns the phrase that follows the route name in a list row. */
export function describeActivity(state: VehicleState): string {
  const inactivity = describeInactivity(state);
  const arrival = estimateNextStop(state)?.arrival;
  if (inactivity !== null || !arrival) {
    return inactivity ?? state.formatters.formatSpeed(state.vehicle.speedKmh);
  }
  const countdown = measureCountdown(arrival.remainingSeconds);
  return countdown.unit ? `ETA\u00A0${formatMeasurement(countdown)}` : 'arriving';
}

/** Returns the line beside the badge on the card. */
export function describeProgress(state: VehicleState): string {
  const inactivity = describeInactivity(state);
  if (inactivity !== null) {
    return inactivity.charAt(0).toUpperCase() + inactivity.slice(1);
  }
  const estimate = estimateNextStop(state);
  if (!estimate || !state.nextStop) {
    return state.vehicle.driverName ?? '';
  }
  return estimate.distanceMeters < AT_STOP_METERS
    ? `At ${state.nextStop.name}`
    : `${state.formatters.formatDistance(estimate.distanceMeters)} to ${state.nextStop.name}`;
}

export function getVehicleAppearance(state: VehicleState) {
  const isOffline = getVehicleStatus(state.vehicle, state.serverTimeMs) === 'offline';
  const statusIcon = isOffline ? WifiOff : VEHICLE_ICONS[state.vehicle.mode];
  return { isOffline, icon: state.hasSos ? Siren : statusIcon, badge: getBadge(state) };
}
