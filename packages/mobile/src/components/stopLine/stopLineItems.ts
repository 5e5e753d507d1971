// Turns stop events and timetables into the rows of a StopLine.
import { getStopPunctuality } from '../../helpers/punctuality';
import type { Formatters } from '../../hooks/useFormatters';
import type { Stop, StopEvent } from '../../services/types';
import type { Status } from '../TimeStatus';

export type StopProgress = 'visited' | 'skipped' | 'next' | 'pending' | 'planned';

export interface StopLineItem {
  stopId: string | null;
  stopIndex: number;
  name: string;
  progress: StopProgress;
  detail: string;
  time: string | null;
  status: Status | null;
}

/** What the socket says about an active trip. It can be up to 10 s newer than the stop events. */
interface LiveProgress {
  nextStopIndex: number | null;
  nextArrivalMs: number | null;
  isOffline: boolean;
}

type StopOutcome = Pick<StopLineItem, 'progress' | 'time' | 'status'>;

const PASSED: StopOutcome = {
  progress: 'visited',
  time: null,
  status: { label: 'Passed', tone: 'neutral' },
};
const SKIPPED: StopOutcome = {
  progress: 'skipped',
  time: null,
  status: { label: 'Skipped', tone: 'caution' },
};
const NOT_REACHED: StopOutcome = {
  progress: 'pending',
  time: null,
  status: { label: 'Not reached', tone: 'neutral' },
};

const formatStopNumber = (index: number, stopCount: number): string =>
  `Stop ${index + 1} of ${stopCount}`;

function describePendingStop(
  event: StopEvent,
  live: LiveProgress,
  formatters: Formatters,
): StopOutcome {
  if (event.stopIndex < (live.nextStopIndex ?? 0)) {
    return PASSED;
  }
  const progress = event.stopIndex === live.nextStopIndex ? 'next' : 'pending';
  // No later stop may precede the next stop, whose estimate is the more recent.
  const laterArrivalMs =
    event.estimatedAt === null
      ? null
      : Math.max(Date.parse(event.estimatedAt), live.nextArrivalMs ?? 0);
  const arrivalMs = progress === 'next' ? live.nextArrivalMs : laterArrivalMs;
  if (live.isOffline || arrivalMs === null) {
    return { progress, time: null, status: null };
  }
  return {
    progress,
    time: formatters.formatTime(arrivalMs),
    status: { label: 'Expected', tone: 'neutral' },
  };
}

function describeVisitedStop(
  { plannedAt, actualAt }: StopEvent,
  formatters: Formatters,
): StopOutcome {
  if (actualAt === null) {
    return PASSED;
  }
  return {
    progress: 'visited',
    time: formatters.formatTime(actualAt),
    status: plannedAt === null ? null : getStopPunctuality(plannedAt, actualAt),
  };
}

/** Pass null as live for a trip that has ended. */
export function buildTripStopItems(
  stopEvents: readonly StopEvent[],
  live: LiveProgress | null,
  formatters: Formatters,
): StopLineItem[] {
  const lastVisitedIndex = stopEvents.map(event => event.state).lastIndexOf('visited');

  const describeStop = (event: StopEvent, index: number): StopOutcome => {
    if (event.state === 'visited') {
      return describeVisitedStop(event, formatters);
    }
    if (live) {
      return event.state === 'skipped' ? SKIPPED : describePendingStop(event, live, formatters);
    }
    return index < lastVisitedIndex ? SKIPPED : NOT_REACHED;
  };

  return stopEvents.map((event, index) => ({
    stopId: event.stopId,
    stopIndex: event.stopIndex,
    name: event.stopName,
    detail:
      event.plannedAt === null
        ? formatStopNumber(index, stopEvents.length)
        : `Planned ${formatters.formatTime(event.plannedAt)}`,
    ...describeStop(event, index),
  }));
}

/** Each stop's time is already formatted, or null on a route with no timetable. */
export function buildPlannedStopItems(
  stops: readonly { stopId: string; time: string | null }[],
  stopsById: ReadonlyMap<string, Stop>,
): StopLineItem[] {
  return stops.map(({ stopId, time }, index) => ({
    stopId,
    stopIndex: index,
    name: stopsById.get(stopId)?.name ?? 'Stop',
    progress: 'planned',
    detail: formatStopNumber(index, stops.length),
    time,
    status: null,
  }));
}
