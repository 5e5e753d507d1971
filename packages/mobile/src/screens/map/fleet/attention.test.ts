import type { TripSummary, Vehicle } from '../../../services/types';
import { buildTripSummary, buildVehicle, getTimestampMinutesAgo } from '../../../testing/builders';
import { getAttentionReason } from './attention';

function getReason(vehicle: Partial<Vehicle>, trip?: Partial<TripSummary>) {
  const routeTrip = trip && buildTripSummary({ routeId: 'route-1', nextStopIndex: 3, ...trip });
  return getAttentionReason({
    vehicle: buildVehicle(vehicle),
    trip: routeTrip,
    serverTimeMs: Date.now(),
  });
}

function buildStoppedState(minutes: number): Partial<Vehicle> {
  return { status: 'idle', speedKmh: 0, stoppedSince: getTimestampMinutesAgo(minutes) };
}

test.each([
  [5 * 60, 'late'],
  [4 * 60, null],
  [-60, null],
  [-2 * 60, 'early'],
])('a delay of %i s gives the reason %s', (delaySeconds, expectedReason) => {
  expect(getReason({}, { delaySeconds })).toBe(expectedReason);
});

test('flags a bus that has stood on its route for 6 minutes', () => {
  expect(getReason(buildStoppedState(6), {})).toBe('stopped');
});

test('ignores a short stop', () => {
  expect(getReason(buildStoppedState(2), {})).toBeNull();
});

test('ignores a bus that waits at its first stop', () => {
  expect(getReason(buildStoppedState(9), { nextStopIndex: 0 })).toBeNull();
});

test('ignores a bus parked between runs', () => {
  expect(getReason(buildStoppedState(90))).toBeNull();
});

test('ignores a parked bus whose tracker went silent', () => {
  const vehicle = { ...buildStoppedState(90), lastUpdate: getTimestampMinutesAgo(80) };

  expect(getReason(vehicle)).toBeNull();
});

test('reports a silent bus on a trip as offline, whatever its last delay', () => {
  const vehicle = { ...buildStoppedState(7), lastUpdate: getTimestampMinutesAgo(6) };

  expect(getReason(vehicle, { delaySeconds: 600 })).toBe('offline');
});

test('flags a vehicle that went silent while moving', () => {
  expect(getReason({ lastUpdate: getTimestampMinutesAgo(45) })).toBe('offline');
});

test('ignores a vehicle that has been silent for days', () => {
  expect(getReason({ lastUpdate: getTimestampMinutesAgo(3 * 24 * 60) })).toBeNull();
});

test('ignores a vehicle that never reported', () => {
  expect(getReason({ lastUpdate: null, lat: null, lng: null })).toBeNull();
});
