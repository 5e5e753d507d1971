// Inclusive ranges of calendar dates. A date is a YYYY-MM-DD string, so dates compare as strings.

import moment from 'moment';

export const MAX_RANGE_DAYS = 90;

export interface DateRange {
  from: string;
  to: string;
}

/** A number is that many days up to and including today. */
export type RangeSelection = number | DateRange;

function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format('YYYY-MM-DD');
}

export function countDays({ from, to }: DateRange): number {
  return moment.utc(to).diff(moment.utc(from), 'days') + 1;
}

export function resolveRange(selection: RangeSelection, today: string): DateRange {
  return typeof selection === 'number'
    ? { from: addDays(today, 1 - selection), to: today }
    : selection;
}

/** The longest allowed range that starts on `from`. */
export function getLongestRange(from: string, today: string): DateRange {
  const lastAllowedDate = addDays(from, MAX_RANGE_DAYS - 1);
  return { from, to: lastAllowedDate < today ? lastAllowedDate : today };
}

/** Returns the reason to refuse `range`, in the user's words, or null if it is allowed. */
export function getRangeError(range: DateRange): string | null {
  const dayCount = countDays(range);
  if (dayCount < 1) {
    return 'The end date can’t be before the start date.';
  }
  if (dayCount > MAX_RANGE_DAYS) {
    return `${dayCount} days is over the ${MAX_RANGE_DAYS}-day limit.`;
  }
  return null;
}

/** "Jan 4", with the year if it is not that of `referenceDate`. */
export function formatDate(date: string, referenceDate: string): string {
  const day = moment.utc(date);
  return day.format(
    day.isSame(moment.utc(referenceDate), 'year') ? 'MMM\u00A0D' : 'MMM\u00A0D, YYYY',
  );
}

export function formatRangeSelection(selection: RangeSelection, today: string): string {
  if (typeof selection === 'number') {
    return selection === 1 ? 'Today' : `Last ${selection} days`;
  }
  const { from, to } = selection;
  // The start leaves out a year that it shares with the end.
  return from === to
    ? formatDate(from, today)
    : `${formatDate(from, to)} – ${formatDate(to, today)}`;
}

/** The month of `date` as six weeks from Sunday. Cells outside the month are null. */
export function getMonthWeeks(date: string): (string | null)[][] {
  const firstDay = moment.utc(date).startOf('month');
  const firstDate = firstDay.format('YYYY-MM-DD');
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, weekday) => {
      const dayIndex = weekIndex * 7 + weekday - firstDay.day();
      return dayIndex >= 0 && dayIndex < firstDay.daysInMonth()
        ? addDays(firstDate, dayIndex)
        : null;
    }),
  );
}
