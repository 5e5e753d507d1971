import { estimateNextStop, formatCountdown } from './eta';

const NOW = '2027-01-08T07:00:00Z';
const STOP_5_KM_NORTH = { lat: 0.044966, lng: 0 };

function getArrival({ speedKmh = 0, lastUpdate = NOW, etaNextStop = null as string | null }) {
  return estimateNextStop({
    vehicle: { lat: 0, lng: 0, status: 'idle', speedKmh, lastUpdate },
    trip: { etaNextStop },
    nextStop: STOP_5_KM_NORTH,
    serverTimeMs: Date.parse(NOW),
  })?.arrival;
}

test("prefers the server's estimate", () => {
  expect(getArrival({ etaNextStop: '2027-01-08T07:04:00Z' })?.remainingSeconds).toBe(240);
});

test('falls back to distance over speed', () => {
  expect(getArrival({ speedKmh: 60 })?.remainingSeconds).toBeCloseTo(300, 0);
});

test('assumes 10 km/h for a stopped vehicle', () => {
  expect(getArrival({ speedKmh: 0 })?.remainingSeconds).toBeCloseTo(1800, 0);
});

test('never counts below zero', () => {
  expect(getArrival({ etaNextStop: '2027-01-08T06:58:00Z' })?.remainingSeconds).toBe(0);
});

test('gives no arrival for an offline vehicle', () => {
  expect(
    getArrival({ lastUpdate: '2027-01-08T06:54:00Z', etaNextStop: '2027-01-08T07:04:00Z' }),
  ).toBeNull();
});

test('says "Due" instead of 0 min', () => {
  expect(formatCountdown(29)).toBe('Due');
});
