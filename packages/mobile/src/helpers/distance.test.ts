import { getBearingDeg, getDistanceMeters, getCoordinate } from './distance';

test('measures the great-circle distance from London to New York', () => {
  const distanceMeters = getDistanceMeters(
    { lat: 51.5074, lng: -0.1278 },
    { lat: 40.7128, lng: -74.006 },
  );

  expect(distanceMeters / 1000).toBeCloseTo(5570, 0);
});

test('measures across the antimeridian by the short way', () => {
  expect(getDistanceMeters({ lat: 0, lng: 179.995 }, { lat: 0, lng: -179.995 })).toBeCloseTo(
    1112,
    0,
  );
});

test.each([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 90],
  [{ lat: 0, lng: -1 }, 270],
])('gives the bearing from the origin to %j', (destination, expectedDeg) => {
  expect(getBearingDeg({ lat: 0, lng: 0 }, destination)).toBeCloseTo(expectedDeg);
});

test('treats zero as a coordinate, not as a missing one', () => {
  expect(getCoordinate({ lat: 0, lng: 0 })).toEqual({ lat: 0, lng: 0 });
});
