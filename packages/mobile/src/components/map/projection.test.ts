import {
  getCameraViewport,
  getFittingCamera,
  getRegionViewport,
  getViewportBounds,
  projectCoordinate,
  STREET_ZOOM,
  unprojectPoint,
} from './projection';

const SIZE = { width: 320, height: 300 };
const DOWNTOWN = { lat: 40.7694, lng: -111.8911 };
const SUGAR_HOUSE = { lat: 40.7255, lng: -111.8596 };

test('projects the equator at the prime meridian to the centre of the world', () => {
  expect(projectCoordinate({ lat: 0, lng: 0 }, 1)).toEqual({ x: 256, y: 256 });
});

test('projects a pole to a finite point', () => {
  expect(projectCoordinate({ lat: 90, lng: 0 }, 0).y).toBeCloseTo(0);
});

test('unprojectPoint inverts projectCoordinate', () => {
  expect(unprojectPoint(projectCoordinate(DOWNTOWN, 13), 13)).toEqual({
    lat: expect.closeTo(DOWNTOWN.lat, 8),
    lng: expect.closeTo(DOWNTOWN.lng, 8),
  });
});

test('fits coordinates so that they reach the edges of the limiting dimension', () => {
  const camera = getFittingCamera([DOWNTOWN, SUGAR_HOUSE], SIZE);

  const { northEast, southWest } = getViewportBounds(getCameraViewport(camera, SIZE));

  expect(northEast.lat).toBeCloseTo(DOWNTOWN.lat, 6);
  expect(southWest.lat).toBeCloseTo(SUGAR_HOUSE.lat, 6);
});

test('fits a single coordinate at street zoom', () => {
  expect(getFittingCamera([DOWNTOWN], SIZE).zoom).toBe(STREET_ZOOM);
});

test('returns a finite camera for a map that its padding covers', () => {
  const camera = getFittingCamera([DOWNTOWN, SUGAR_HOUSE], { width: 320, height: -20 });

  expect(Number.isFinite(camera.zoom)).toBe(true);
});

test('derives the zoom from the longitude span of a region', () => {
  const region = { latitude: 0, longitude: 0, latitudeDelta: 1, longitudeDelta: 360 / 1024 };

  expect(getRegionViewport(region, { width: 256, height: 256 }).zoom).toBe(10);
});
