import {
  formatDuration,
  formatMeasurement,
  measureAge,
  measureDistance,
  measureSpeed,
} from './units';

test.each([
  ['km', '5.0'],
  ['mi', '3.1'],
] as const)('shows a distance to 0.1 %s', (units, expectedValue) => {
  expect(measureDistance(5000, units)).toEqual({ value: expectedValue, unit: units });
});

test('converts a speed to miles per hour', () => {
  expect(measureSpeed(100, 'mi')).toEqual({ value: '62', unit: 'mph' });
});

test.each([
  [89, '1 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formats %d seconds as %s without a breaking space', (durationSeconds, expectedText) => {
  expect(formatDuration(durationSeconds)).toBe(expectedText.replaceAll(' ', '\u00A0'));
});

test.each([
  [-500, '0 s ago'],
  [59_999, '59 s ago'],
  [360_000, '6 min ago'],
  [7_200_000, '2 h ago'],
  [260_000_000, '3 d ago'],
])('formats an age of %d ms as %s', (ageMs, expectedText) => {
  expect(formatMeasurement(measureAge(ageMs))).toBe(expectedText.replaceAll(' ', '\u00A0'));
});
