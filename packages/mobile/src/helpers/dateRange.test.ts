import {
  formatRangeSelection,
  getLongestRange,
  getMonthWeeks,
  getRangeError,
  resolveRange,
} from './dateRange';

const TODAY = '2027-01-10';

test('counts today as one of the last 7 days', () => {
  expect(resolveRange(7, TODAY)).toEqual({ from: '2027-01-04', to: TODAY });
});

test('allows 90 days', () => {
  expect(getRangeError(resolveRange(90, TODAY))).toBeNull();
});

test('refuses 91 days', () => {
  expect(getRangeError(resolveRange(91, TODAY))).toContain('90-day limit');
});

test('refuses an end before the start', () => {
  expect(getRangeError({ from: TODAY, to: '2027-01-09' })).toContain('before the start');
});

test('ends the longest range after 90 days', () => {
  expect(getLongestRange('2026-01-01', TODAY).to).toBe('2026-03-31');
});

test('ends the longest range no later than today', () => {
  expect(getLongestRange('2026-12-20', TODAY).to).toBe(TODAY);
});

test('names the year of a date in another year', () => {
  expect(formatRangeSelection({ from: '2026-12-20', to: TODAY }, TODAY)).toBe(
    'Dec\u00A020, 2026 – Jan\u00A010',
  );
});

test('starts a month on its weekday', () => {
  expect(getMonthWeeks(TODAY)[0]).toEqual([...Array(5).fill(null), '2027-01-01', '2027-01-02']);
});
