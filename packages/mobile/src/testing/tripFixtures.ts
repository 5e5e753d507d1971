// A school route at 07:42 UTC: Bus 14 has left Birch Ave and is 1 km south of Elm Park.
import type {
  Attendance,
  Route,
  Stop,
  StopEvent,
  Trip,
  Vehicle,
  VehicleRun,
} from '../services/types';
import { buildRoute, buildStop, buildTripSummary, buildVehicle, createId } from './builders';
import { renderApp, type RenderAppOptions } from './renderApp';

export const ROUTE_ID = 'maple-loop';
export const VEHICLE_ID = 'bus-14';
export const TRIP_ID = 'morning-trip';

/** Converts HH:mm to a timestamp on the fixture's date. */
export const getTimestamp = (time: string): string => `2027-01-08T${time}:00+00:00`;

export const STOPS: Stop[] = [
  buildStop({ id: 'birch', name: 'Birch Ave', lat: 40.75, routeIds: [ROUTE_ID] }),
  buildStop({ id: 'elm', name: 'Elm Park', lat: 40.769, routeIds: [ROUTE_ID] }),
  buildStop({
    id: 'lincoln',
    name: 'Lincoln Elementary',
    lat: 40.78,
    kind: 'school',
    routeIds: [ROUTE_ID],
  }),
];
const PLANNED_TIMES = ['07:28', '07:45', '07:55'];

export function buildMapleLoop(overrides: Partial<Route> = {}): Route {
  return buildRoute({
    id: ROUTE_ID,
    stopIds: STOPS.map(stop => stop.id),
    polyline: STOPS.map(({ lat, lng }) => [lat, lng]),
    ...overrides,
  });
}

export function buildRouteBus(overrides: Partial<Vehicle> = {}): Vehicle {
  return buildVehicle({
    id: VEHICLE_ID,
    routeId: ROUTE_ID,
    routeIds: [ROUTE_ID],
    lastUpdate: getTimestamp('07:42'),
    ...overrides,
  });
}

/** Applies each of overrides to the stop event with the same index. */
function buildStopEvents(overrides: Partial<StopEvent>[]): StopEvent[] {
  return STOPS.map(({ id, name, lat, lng }, stopIndex) => ({
    stopId: id,
    stopIndex,
    stopName: name,
    lat,
    lng,
    plannedAt: getTimestamp(PLANNED_TIMES[stopIndex] ?? ''),
    actualAt: null,
    estimatedAt: null,
    state: 'pending',
    ...overrides[stopIndex],
  }));
}

export function buildActiveTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    ...buildTripSummary({
      id: TRIP_ID,
      vehicleId: VEHICLE_ID,
      routeId: ROUTE_ID,
      routeName: 'Maple Loop',
      runId: 'morning-run',
      runName: 'Morning run',
      startedAt: getTimestamp('07:33'),
      nextStopId: 'elm',
      nextStopIndex: 1,
      etaNextStop: getTimestamp('07:46'),
      delaySeconds: 60,
      stopCount: STOPS.length,
    }),
    stopEvents: buildStopEvents([
      { state: 'visited', actualAt: getTimestamp('07:33') },
      { estimatedAt: getTimestamp('07:46') },
      { estimatedAt: getTimestamp('07:56') },
    ]),
    trace: [],
    progressMeters: 1100,
    ...overrides,
  };
}

export function buildCompletedTrip(overrides: Partial<Trip> = {}): Trip {
  const startSeconds = Date.parse(getTimestamp('06:00')) / 1000;
  return buildActiveTrip({
    id: 'early-trip',
    state: 'completed',
    runId: 'early-run',
    runName: 'Early run',
    startedAt: getTimestamp('06:00'),
    endedAt: getTimestamp('06:20'),
    nextStopId: null,
    nextStopIndex: null,
    etaNextStop: null,
    distanceMeters: 3340,
    stopEvents: buildStopEvents([
      { state: 'visited', plannedAt: getTimestamp('06:00'), actualAt: getTimestamp('06:00') },
      { state: 'skipped', plannedAt: getTimestamp('06:08') },
      { state: 'visited', plannedAt: getTimestamp('06:14'), actualAt: getTimestamp('06:20') },
    ]),
    trace: STOPS.map(({ lat, lng }, index) => [lat, lng, startSeconds + index * 600]),
    ...overrides,
  });
}

export function buildAfternoonRun(overrides: Partial<VehicleRun> = {}): VehicleRun {
  return {
    runId: 'afternoon-run',
    runName: 'Afternoon run',
    routeId: ROUTE_ID,
    serviceDate: '2027-01-08',
    plannedStartAt: getTimestamp('15:10'),
    plannedEndAt: getTimestamp('15:30'),
    state: 'upcoming',
    tripId: null,
    stops: STOPS.map(({ id }, stopIndex) => ({
      stopId: id,
      stopIndex,
      plannedAt: getTimestamp(`15:${stopIndex + 1}0`),
    })),
    ...overrides,
  };
}

export function buildScan(
  studentRef: string,
  event: Attendance['event'],
  stopIndex: number,
): Attendance {
  return {
    id: createId('scan'),
    tripId: TRIP_ID,
    vehicleId: VEHICLE_ID,
    vehicleLabel: 'Bus 14',
    stopId: STOPS[stopIndex]?.id ?? null,
    stopIndex,
    stopName: STOPS[stopIndex]?.name ?? null,
    studentRef,
    event,
    at: getTimestamp(`07:3${stopIndex + 3}`),
  };
}

export interface MorningOptions extends RenderAppOptions {
  trips?: Trip[];
  runs?: VehicleRun[];
  scans?: Attendance[];
}

/** Starts the app in School mode with fake timers at the fixture's time. */
export function renderMorning({
  trips = [buildActiveTrip()],
  runs = [],
  scans = [],
  handlers,
  settings,
  ...options
}: MorningOptions = {}) {
  jest.useFakeTimers({ now: Date.parse(getTimestamp('07:42')) });
  return renderApp({
    vehicles: [buildRouteBus()],
    routes: [buildMapleLoop()],
    stops: STOPS,
    trips,
    settings: { defaultMode: 'school', ...settings },
    handlers: {
      ...Object.fromEntries(trips.map(trip => [`GET /trips/${trip.id}`, () => trip])),
      [`GET /vehicles/${VEHICLE_ID}/runs`]: () => runs,
      'GET /attendance': ({ query }) => scans.filter(scan => scan.tripId === query.get('tripId')),
      'GET /schedules': () => [],
      ...handlers,
    },
    ...options,
  });
}
