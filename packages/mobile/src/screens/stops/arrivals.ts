// Groups a stop's visits and describes each one.
import type { Status } from '../../components/TimeStatus';
import { estimateNextStop, formatCountdown, getRemainingSeconds } from '../../helpers/eta';
import { getPunctuality, getStopPunctuality } from '../../helpers/punctuality';
import { getVehicleStatus, VEHICLE_STATUS_STYLES } from '../../helpers/vehicleStatus';
import { formatCount, formatLastSeen } from '../../helpers/wording';
import type { Formatters } from '../../hooks/useFormatters';
import type { Stop, StopArrival, TripSummary, Vehicle } from '../../services/types';

interface ArrivalGroups {
  /** Soonest first. */
  arriving: StopArrival[];
  later: StopArrival[];
  /** Latest first. */
  earlier: StopArrival[];
}

function getVisitTimeMs({ actualAt, estimatedAt, plannedAt }: StopArrival): number {
  const timestamp = actualAt ?? estimatedAt ?? plannedAt;
  return timestamp === null ? Number.MAX_SAFE_INTEGER : Date.parse(timestamp);
}

/** Keeps the visits of routeIds, which leaves out the other mode's routes. */
export function groupArrivals(
  arrivals: readonly StopArrival[],
  routeIds: readonly string[],
  serverTimeMs: number,
): ArrivalGroups {
  const groups: ArrivalGroups = { arriving: [], later: [], earlier: [] };
  const visits = arrivals
    .filter(({ routeId }) => routeIds.includes(routeId))
    .sort((first, second) => getVisitTimeMs(first) - getVisitTimeMs(second));
  for (const visit of visits) {
    if (visit.state === 'arriving') {
      groups.arriving.push(visit);
    } else if (
      visit.state === 'passed' ||
      visit.state === 'skipped' ||
      getVisitTimeMs(visit) < serverTimeMs
    ) {
      groups.earlier.unshift(visit);
    } else {
      groups.later.push(visit);
    }
  }
  return groups;
}

/** The status of a visit that no vehicle is approaching. */
export function getVisitStatus(visit: StopArrival, serverTimeMs: number): Status {
  if (visit.state === 'skipped' || visit.state === 'cancelled') {
    return { label: visit.state === 'skipped' ? 'Skipped' : 'Cancelled', tone: 'caution' };
  }
  if (visit.state === 'passed') {
    return visit.plannedAt && visit.actualAt
      ? getStopPunctuality(visit.plannedAt, visit.actualAt)
      : { label: 'Passed', tone: 'neutral' };
  }
  return {
    label: getVisitTimeMs(visit) < serverTimeMs ? 'Not tracked' : 'Scheduled',
    tone: 'neutral',
  };
}

interface ApproachInputs {
  arrival: StopArrival;
  stop: Stop;
  vehicle: Vehicle;
  /** The vehicle's active trip from the socket, which can be up to 10 s newer than arrival. */
  activeTrip: TripSummary | undefined;
  serverTimeMs: number;
  formatters: Formatters;
}

interface Approach {
  countdown: string | null;
  status: Status | null;
  detail: string | null;
}

export function describeApproach({
  arrival,
  stop,
  vehicle,
  activeTrip,
  serverTimeMs,
  formatters,
}: ApproachInputs): Approach {
  if (getVehicleStatus(vehicle, serverTimeMs) === 'offline') {
    return {
      countdown: null,
      status: VEHICLE_STATUS_STYLES.offline,
      detail: formatLastSeen(vehicle.lastUpdate, formatters),
    };
  }
  // A cached arrival can outlive its trip.
  if (activeTrip?.id !== arrival.tripId || activeTrip.nextStopIndex === null) {
    return { countdown: null, status: null, detail: null };
  }
  const stopsAwayCount = arrival.stopIndex - activeTrip.nextStopIndex + 1;
  if (stopsAwayCount <= 0) {
    return { countdown: null, status: { label: 'Just passed', tone: 'neutral' }, detail: null };
  }

  const isNextStop = stopsAwayCount === 1;
  const serverArrivalMs =
    arrival.estimatedAt === null ? undefined : Date.parse(arrival.estimatedAt);
  const arrivalMs = isNextStop
    ? estimateNextStop({ vehicle, trip: activeTrip, nextStop: stop, serverTimeMs })?.arrival?.timeMs
    : serverArrivalMs;
  return {
    countdown:
      arrivalMs === undefined
        ? null
        : formatCountdown(getRemainingSeconds(arrivalMs, serverTimeMs)),
    status: activeTrip.delaySeconds === null ? null : getPunctuality(activeTrip.delaySeconds),
    detail: isNextStop ? 'Next stop' : `${formatCount(stopsAwayCount, 'stop')} away`,
  };
}
