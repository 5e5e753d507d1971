// Chooses the one answer that the Current trip tab leads with.
import type { Status } from '../../../components/TimeStatus';
import { formatCountdown } from '../../../helpers/eta';
import { getPunctuality } from '../../../helpers/punctuality';
import { formatDuration, formatMeasurement, measureAge } from '../../../helpers/units';
import { VEHICLE_STATUS_STYLES } from '../../../helpers/vehicleStatus';
import { joinDetails } from '../../../helpers/wording';
import type { Formatters } from '../../../hooks/useFormatters';
import type { VehicleProgress } from '../../../hooks/useVehicleProgress';
import type { Vehicle, VehicleRun } from '../../../services/types';

export interface Headline {
  caption: string;
  value: string;
  badge: Status;
  note: string | null;
}

interface HeadlineInputs {
  vehicle: Vehicle;
  progress: VehicleProgress;
  nextRun: VehicleRun | undefined;
  formatters: Formatters;
}

function getRunHeadline(run: VehicleRun, { progress, formatters }: HeadlineInputs): Headline {
  const overdueSeconds = (progress.serverTimeMs - Date.parse(run.plannedStartAt)) / 1000;
  const isOverdue = getPunctuality(overdueSeconds).kind === 'late';
  return {
    caption: joinDetails('Next run', run.runName),
    value: formatters.formatTime(run.plannedStartAt),
    badge: isOverdue
      ? { label: 'Not started', tone: 'critical' }
      : VEHICLE_STATUS_STYLES[progress.status],
    note: formatters.formatDay(run.plannedStartAt),
  };
}

export function getHeadline(inputs: HeadlineInputs): Headline {
  const { vehicle, progress, nextRun, formatters } = inputs;
  const { trip, nextStop, status, serverTimeMs } = progress;
  const arrival = progress.estimate?.arrival;
  const statusBadge = VEHICLE_STATUS_STYLES[status];

  if (!trip && nextRun) {
    return getRunHeadline(nextRun, inputs);
  }
  if (status === 'offline' && vehicle.lastUpdate !== null) {
    return {
      caption: 'Last seen',
      value: formatMeasurement(measureAge(serverTimeMs - Date.parse(vehicle.lastUpdate))),
      badge: statusBadge,
      note: formatters.formatDateTime(vehicle.lastUpdate),
    };
  }
  if (trip && nextStop && arrival) {
    // At the first stop the server estimates the departure.
    const isWaiting = trip.nextStopIndex === 0;
    const verb = isWaiting ? 'Departs' : 'Arrives';
    return {
      caption: joinDetails(isWaiting ? 'First stop' : 'Next stop', nextStop.name),
      value: formatCountdown(arrival.remainingSeconds),
      badge: trip.delaySeconds === null ? statusBadge : getPunctuality(trip.delaySeconds),
      note: `${arrival.isFallback ? 'Around' : verb} ${formatters.formatTime(Math.max(arrival.timeMs, serverTimeMs))}`,
    };
  }
  if (trip) {
    return {
      caption: 'On a trip for',
      value: formatDuration(Math.max(0, serverTimeMs - Date.parse(trip.startedAt)) / 1000),
      badge: statusBadge,
      note: `Started ${formatters.formatDateTime(trip.startedAt)}`,
    };
  }
  return {
    caption: 'No trip in progress',
    value: status === 'moving' ? 'Driving' : 'Parked',
    badge: statusBadge,
    note: vehicle.stoppedSince && `Since ${formatters.formatDateTime(vehicle.stoppedSince)}`,
  };
}
