// Dates and clock times in the organization's time zone, wherever the phone is.

import moment, { type Moment } from 'moment';

/** An ISO 8601 timestamp with the organization's UTC offset, or Unix milliseconds. */
export type Instant = string | number;

export interface ClockOptions {
  uses24HourClock: boolean;
  /** Applies to Unix milliseconds. An ISO timestamp carries its own offset. */
  utcOffsetMinutes: number;
}

function parseInstant(instant: Instant, { utcOffsetMinutes }: ClockOptions): Moment {
  return typeof instant === 'string'
    ? moment.parseZone(instant)
    : moment(instant).utcOffset(utcOffsetMinutes);
}

function formatClock(time: Moment, { uses24HourClock }: ClockOptions): string {
  return time.format(uses24HourClock ? 'HH:mm' : 'h:mm\u00A0A');
}

function formatClockRange(start: Moment, end: Moment, options: ClockOptions): string {
  const sharesMeridiem = !options.uses24HourClock && start.format('A') === end.format('A');
  return `${sharesMeridiem ? start.format('h:mm') : formatClock(start, options)} – ${formatClock(end, options)}`;
}

// UTC has no daylight saving gap that could shift a timetable time.
const parsePlannedTime = (plannedTime: string): Moment => moment.utc(plannedTime, 'HH:mm');

export function formatTime(instant: Instant, options: ClockOptions): string {
  return formatClock(parseInstant(instant, options), options);
}

/** "7:20 – 8:08 AM" */
export function formatTimeRange(start: Instant, end: Instant, options: ClockOptions): string {
  return formatClockRange(parseInstant(start, options), parseInstant(end, options), options);
}

/** Formats a timetable time of the form HH:mm. */
export function formatPlannedTime(plannedTime: string, options: ClockOptions): string {
  return formatClock(parsePlannedTime(plannedTime), options);
}

export function formatPlannedTimeRange(start: string, end: string, options: ClockOptions): string {
  return formatClockRange(parsePlannedTime(start), parsePlannedTime(end), options);
}

/** The calendar date, as YYYY-MM-DD. */
export function getDateKey(instant: Instant, options: ClockOptions): string {
  return parseInstant(instant, options).format('YYYY-MM-DD');
}

function getDayOffset(instant: Instant, nowMs: number, options: ClockOptions): number {
  return moment
    .utc(getDateKey(instant, options))
    .diff(moment.utc(getDateKey(nowMs, options)), 'days');
}

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today", "Yesterday", "Tomorrow" or "Friday, Jan 8", with the year if it is not the current one. */
export function formatDay(instant: Instant, nowMs: number, options: ClockOptions): string {
  const time = parseInstant(instant, options);
  const isCurrentYear = time.year() === parseInstant(nowMs, options).year();
  return (
    RELATIVE_DAY_NAMES[getDayOffset(instant, nowMs, options)] ??
    time.format(isCurrentYear ? 'dddd, MMM D' : 'dddd, MMM D, YYYY')
  );
}

/** "7:36 AM" today, otherwise "Jan 8, 7:36 AM". */
export function formatDateTime(instant: Instant, nowMs: number, options: ClockOptions): string {
  const time = formatTime(instant, options);
  return getDayOffset(instant, nowMs, options) === 0
    ? time
    : `${parseInstant(instant, options).format('MMM D')}, ${time}`;
}

/** Formats weekdays (0 = Sunday) as "Every day", "Mon – Fri" or "Mon, Wed". */
export function formatWeekdays(days: readonly number[]): string {
  const mondayFirst = [1, 2, 3, 4, 5, 6, 0];
  const selectedDays = mondayFirst.filter(day => days.includes(day));
  const names = selectedDays.map(day => moment.weekdaysShort(day));
  if (names.length === 0) {
    return 'Selected dates';
  }
  if (names.length === mondayFirst.length) {
    return 'Every day';
  }
  const isConsecutive = mondayFirst.join('').includes(selectedDays.join(''));
  return isConsecutive && names.length > 2
    ? `${names[0]} – ${names[names.length - 1]}`
    : names.join(', ');
}
