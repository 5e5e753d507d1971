import {
  formatDateTime,
  formatDay,
  formatPlannedTimeRange,
  formatTime,
  formatWeekdays,
} from './time';

const DENVER_12_HOUR = { uses24HourClock: false, utcOffsetMinutes: -420 };
const DENVER_24_HOUR = { uses24HourClock: true, utcOffsetMinutes: -420 };
// Still January 10 in Denver, although it is January 11 in UTC.
const NOW_MS = Date.parse('2027-01-10T20:00:00-07:00');

test('shows a timestamp at its own offset, which keeps summer trips right in winter', () => {
  expect(formatTime('2026-07-01T07:05:00-06:00', DENVER_24_HOUR)).toBe('07:05');
});

test("shows Unix time in the organization's zone", () => {
  expect(formatTime(NOW_MS, DENVER_12_HOUR)).toBe('8:00\u00A0PM');
});

test.each([
  ['07:20', '08:08', '7:20 – 8:08\u00A0AM'],
  ['23:40', '00:15', '11:40\u00A0PM – 12:15\u00A0AM'],
])('formats the range from %s to %s', (start, end, expectedText) => {
  expect(formatPlannedTimeRange(start, end, DENVER_12_HOUR)).toBe(expectedText);
});

test.each([
  ['2027-01-10T00:05:00-07:00', 'Today'],
  ['2027-01-09T23:55:00-07:00', 'Yesterday'],
  ['2027-01-11T07:00:00-07:00', 'Tomorrow'],
  ['2027-01-08T07:00:00-07:00', 'Friday, Jan 8'],
  ['2026-12-31T07:00:00-07:00', 'Thursday, Dec 31, 2026'],
])('names the day of %s as %s', (timestamp, expectedText) => {
  expect(formatDay(timestamp, NOW_MS, DENVER_12_HOUR)).toBe(expectedText);
});

test('adds the date to a time that is not today', () => {
  expect(formatDateTime('2027-01-08T07:36:00-07:00', NOW_MS, DENVER_24_HOUR)).toBe('Jan 8, 07:36');
});

test.each([
  [[1, 2, 3, 4, 5], 'Mon – Fri'],
  [[0, 6], 'Sat, Sun'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[], 'Selected dates'],
])('formats the weekdays %j as %s', (days, expectedText) => {
  expect(formatWeekdays(days)).toBe(expectedText);
});
