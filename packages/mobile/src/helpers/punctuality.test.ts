import { getPunctuality, getStopPunctuality } from './punctuality';

test.each([
  [-120, '2\u00A0min early'],
  [-60, 'On time'],
  [240, 'On time'],
  [300, '5\u00A0min late'],
])('labels a delay of %d seconds as %s', (delaySeconds, expectedLabel) => {
  expect(getPunctuality(delaySeconds).label).toBe(expectedLabel);
});

test('agrees with the clock times that a stop row shows', () => {
  expect(getStopPunctuality('2027-01-08T07:28:00Z', '2027-01-08T07:32:55Z').label).toBe('On time');
});
