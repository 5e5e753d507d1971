// Salt Lake City's street grid, in blocks east and south of Main Street and South Temple.
// The grid continues over the rest of the world, without names.
import type { Coordinate } from '../../../packages/mobile/src/helpers/distance';
import type { LatLng } from '../../../packages/mobile/src/platform/map/types';
import demoStreets from '../../demo/streets.json';

export type GridPoint = [east: number, south: number];

const MAIN_STREET_LNG = -111.8911;
const BLOCK_LNG = 0.002865;
const BLOCK_LAT = 0.00217;
/** Blocks differ in length, so rows lie between the streets that the demo drives on. */
const KNOWN_ROWS = demoStreets.eastWest.map(({ name, lat }) => ({
  index: name === 'South Temple' ? 0 : parseInt(name, 10) / 100,
  lat,
}));
const CITY_RADIUS_BLOCKS = 48;

const EAST_WEST_NAMES: Record<number, string> = { [-1]: 'North Temple', 0: 'South Temple' };
const NORTH_SOUTH_NAMES: Record<number, string> = {
  [-1]: 'West Temple',
  0: 'Main St',
  1: 'State St',
};
const MAJOR_NORTH_SOUTH = new Set([-17, -9, -3, 1, 7, 13, 21]);
const MAJOR_EAST_WEST = new Set([-6, -1, 4, 9, 13, 17, 21, 27, 33]);

export const PARKS: { name: string; from: GridPoint; to: GridPoint }[] = [
  { name: 'Liberty Park', from: [5, 9], to: [7, 13] },
  { name: 'Pioneer Park', from: [-4, 3], to: [-3, 4] },
  { name: 'Washington Square', from: [1, 4], to: [2, 5] },
  { name: 'Sugar House Park', from: [13, 21], to: [17, 24] },
  { name: 'Fairmont Park', from: [9, 22], to: [11, 24] },
  { name: 'Jordan Park', from: [-11, 9], to: [-9, 11] },
  { name: 'Sunnyside Park', from: [16, 6], to: [18, 8] },
  { name: 'Memory Grove', from: [1, -7], to: [2, -2] },
  { name: 'City Cemetery', from: [8, -6], to: [12, -2] },
  { name: 'Riverside Park', from: [-15, -8], to: [-13, -6] },
];

// prettier-ignore
export const JORDAN_RIVER: GridPoint[] = [
  [-22, -48], [-18, -24], [-15.5, -12], [-15.5, -5], [-12, -1], [-11.2, 3], [-12.6, 7], [-10.8, 11],
  [-10.4, 14], [-12.6, 18], [-11.4, 23], [-12.8, 30], [-9.5, 38], [-11, 48],
];

// prettier-ignore
export const HIGHWAYS: GridPoint[][] = [
  [[-10, -48], [-9.5, -14], [-7.5, -5], [-7.5, 4], [-4.6, 10], [-4.5, 22], [-4, 34], [-3.5, 48]],
  [[-4.5, 24.5], [6, 24.5], [13, 24.5], [20, 25.5], [30, 27], [48, 24]],
];

/** Return the known row nearest to the north, and the block length in degrees south of it. */
function findRowSpan(isNorthOfTarget: (row: { index: number; lat: number }) => boolean) {
  const position = KNOWN_ROWS.findLastIndex(isNorthOfTarget);
  const north = KNOWN_ROWS[position];
  const south = KNOWN_ROWS[position + 1];
  const blockLat =
    north && south ? (north.lat - south.lat) / (south.index - north.index) : BLOCK_LAT;
  return { index: 0, lat: 0, ...(north ?? south), blockLat };
}

export function toGridLatLng([east, south]: GridPoint): LatLng {
  const span = findRowSpan(row => row.index <= south);
  return {
    latitude: span.lat - (south - span.index) * span.blockLat,
    longitude: MAIN_STREET_LNG + east * BLOCK_LNG,
  };
}

export function toGridPoint({ lat, lng }: Coordinate): GridPoint {
  const span = findRowSpan(row => row.lat >= lat);
  return [(lng - MAIN_STREET_LNG) / BLOCK_LNG, span.index + (span.lat - lat) / span.blockLat];
}

export function isInCity([east, south]: GridPoint): boolean {
  return Math.abs(east) < CITY_RADIUS_BLOCKS && Math.abs(south) < CITY_RADIUS_BLOCKS;
}

export function isInPark([east, south]: GridPoint): boolean {
  return PARKS.some(
    ({ from, to }) => east > from[0] && east < to[0] && south > from[1] && south < to[1],
  );
}

export function isMajorStreet(direction: 'northSouth' | 'eastWest', index: number): boolean {
  const majorIndexes = direction === 'northSouth' ? MAJOR_NORTH_SOUTH : MAJOR_EAST_WEST;
  return majorIndexes.has(index) || (Math.abs(index) > 24 && index % 5 === 0);
}

export function getStreetName(direction: 'northSouth' | 'eastWest', index: number): string {
  const houseNumber = Math.abs(index) * 100;
  return direction === 'northSouth'
    ? (NORTH_SOUTH_NAMES[index] ?? `${houseNumber} ${index > 0 ? 'E' : 'W'}`)
    : (EAST_WEST_NAMES[index] ?? `${houseNumber} ${index > 0 ? 'S' : 'N'}`);
}

/** Return a repeatable pseudo-random number in [0, 1) for a pair of integers. */
export function hashGridPoint([east, south]: GridPoint): number {
  const noise = Math.sin(east * 127.1 + south * 311.7) * 43758.5453;
  return noise - Math.floor(noise);
}
