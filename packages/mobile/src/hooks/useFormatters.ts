import { useMemo } from 'react';

import {
  formatDateTime,
  formatDay,
  formatPlannedTime,
  formatPlannedTimeRange,
  formatTime,
  formatTimeRange,
  getDateKey,
  type ClockOptions,
  type Instant,
} from '../helpers/time';
import { formatMeasurement, measureDistance, measureSpeed, type Units } from '../helpers/units';
import { getServerTime } from '../services/serverClock';
import { useOrganization } from './useOrganization';
import { usePlatform } from './usePlatform';
import { useSettings } from './useSettings';

export function createFormatters(units: Units, clock: ClockOptions) {
  return {
    measureDistance: (distanceMeters: number) => measureDistance(distanceMeters, units),
    measureSpeed: (speedKmh: number) => measureSpeed(speedKmh, units),
    formatDistance: (distanceMeters: number) =>
      formatMeasurement(measureDistance(distanceMeters, units)),
    formatSpeed: (speedKmh: number) => formatMeasurement(measureSpeed(speedKmh, units)),
    formatTime: (instant: Instant) => formatTime(instant, clock),
    formatTimeRange: (start: Instant, end: Instant) => formatTimeRange(start, end, clock),
    formatPlannedTime: (plannedTime: string) => formatPlannedTime(plannedTime, clock),
    formatPlannedTimeRange: (start: string, end: string) =>
      formatPlannedTimeRange(start, end, clock),
    formatDay: (instant: Instant) => formatDay(instant, getServerTime(), clock),
    formatDateTime: (instant: Instant) => formatDateTime(instant, getServerTime(), clock),
    getDateKey: (instant: Instant) => getDateKey(instant, clock),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Formatters bound to the user's units, the phone's clock format and the organization's zone. */
export function useFormatters(): Formatters {
  const { units } = useSettings().settings;
  const { utcOffsetMinutes } = useOrganization();
  const uses24HourClock = usePlatform().uses24HourClock();
  return useMemo(
    () => createFormatters(units, { uses24HourClock, utcOffsetMinutes }),
    [units, uses24HourClock, utcOffsetMinutes],
  );
}
