// A straight school route that runs due north, so that a position is a distance from its start.

import { createOrganization, postPositions, type TestOrganization } from './server';

const ROUTE_NAME = 'North Line';
const START = { lat: 40.72, lng: -111.89 };
const METERS_PER_DEGREE_OF_LATITUDE = 111_195;
const REPORT_SPACING_METERS = 100;
const METERS_PER_SECOND = 10;

interface NorthLineSpec {
  stopMeters: number[];
  /** Defaults to "Stop 1", "Stop 2" and so on. */
  stopNames?: string[];
  /** Adds a run for the first bus, with each stop's planned time in minutes from now. */
  stopMinutes?: number[];
  busLabels: string[];
}

interface Drive {
  fromMeters?: number;
  toMeters: number;
  endSecondsAgo?: number;
  finalSpeedKmh?: number;
}

function getPosition(meters: number): { lat: number; lng: number } {
  return { lat: START.lat + meters / METERS_PER_DEGREE_OF_LATITUDE, lng: START.lng };
}

export function createNorthLineOrganization({
  stopMeters,
  stopNames,
  stopMinutes,
  busLabels,
}: NorthLineSpec): Promise<TestOrganization> {
  const stops = stopMeters.map((meters, index) => ({
    name: stopNames?.[index] ?? `Stop ${index + 1}`,
    kind: 'pickup',
    ...getPosition(meters),
  }));
  return createOrganization({
    stops,
    routes: [
      {
        name: ROUTE_NAME,
        mode: 'school',
        stops: stops.map(stop => stop.name),
        polyline: stops.map(({ lat, lng }) => [lat, lng]),
      },
    ],
    vehicles: busLabels.map(label => ({ label, mode: 'school', routes: [ROUTE_NAME] })),
    runs: stopMinutes && [
      { name: 'Morning run', route: ROUTE_NAME, vehicle: busLabels[0], stopMinutes },
    ],
  });
}

/** Reports a drive at 36 km/h, with a position every 100 m. */
export function driveNorth(
  organization: TestOrganization,
  deviceId: string,
  { fromMeters = 0, toMeters, endSecondsAgo = 0, finalSpeedKmh }: Drive,
): Promise<void> {
  const positions = [];
  for (let meters = fromMeters; meters <= toMeters; meters += REPORT_SPACING_METERS) {
    positions.push({
      deviceId,
      ...getPosition(meters),
      secondsAgo: endSecondsAgo + (toMeters - meters) / METERS_PER_SECOND,
      speedKmh: (meters === toMeters ? finalSpeedKmh : undefined) ?? METERS_PER_SECOND * 3.6,
      headingDeg: 0,
    });
  }
  return postPositions(organization, positions);
}
