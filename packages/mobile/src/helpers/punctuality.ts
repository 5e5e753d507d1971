import type { Tone } from '../theme';
import { formatDuration } from './units';

const MAX_ON_TIME_EARLY_MINUTES = 1;
const MAX_ON_TIME_LATE_MINUTES = 4;

interface Punctuality {
  kind: 'early' | 'onTime' | 'late';
  label: string;
  tone: Tone;
}

/** Compares in whole minutes, so that the label never contradicts the on-time window. */
export function getPunctuality(delaySeconds: number): Punctuality {
  const delayMinutes = Math.round(delaySeconds / 60);
  if (delayMinutes > MAX_ON_TIME_LATE_MINUTES) {
    return { kind: 'late', label: `${formatDuration(delayMinutes * 60)} late`, tone: 'critical' };
  }
  if (delayMinutes < -MAX_ON_TIME_EARLY_MINUTES) {
    return { kind: 'early', label: `${formatDuration(-delayMinutes * 60)} early`, tone: 'caution' };
  }
  return { kind: 'onTime', label: 'On time', tone: 'positive' };
}

/** Compares the clock minutes of two ISO timestamps, as a reader of both times would. */
export function getStopPunctuality(plannedAt: string, arrivedAt: string): Punctuality {
  const getClockMinute = (timestamp: string): number => Math.floor(Date.parse(timestamp) / 60_000);
  return getPunctuality((getClockMinute(arrivedAt) - getClockMinute(plannedAt)) * 60);
}
