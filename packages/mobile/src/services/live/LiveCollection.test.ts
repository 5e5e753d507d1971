import { buildTripSummary, buildVehicle, buildVehicleUpdate } from '../../testing/builders';
import type { ApiClient } from '../api/apiClient';
import { createQueryClient } from '../cache/createQueryClient';
import type { TripSummary, Vehicle } from '../types';
import { createActiveTripCollection, createVehicleCollection } from './collections';
import { FLUSH_INTERVAL_MS } from './LiveCollection';

jest.useFakeTimers();

/** Returns an API client whose one pending request the test resolves. */
function createDeferredApi() {
  let resolveRequest: (result: object) => void;
  const api = { GET: () => new Promise(resolve => (resolveRequest = resolve)) };
  return { api: api as unknown as ApiClient, respond: (data: unknown) => resolveRequest({ data }) };
}

function createVehicles(records?: Vehicle[]) {
  const queryClient = createQueryClient();
  const { api, respond } = createDeferredApi();
  const vehicles = createVehicleCollection(queryClient, api);
  queryClient.setQueryData(vehicles.query.queryKey, records);
  const refetch = () => queryClient.fetchQuery({ ...vehicles.query, staleTime: 0 });
  return { vehicles, refetch, respond };
}

function createTrips(records: TripSummary[]) {
  const queryClient = createQueryClient();
  const { api, respond } = createDeferredApi();
  const trips = createActiveTripCollection(queryClient, api);
  queryClient.setQueryData(trips.query.queryKey, records);
  const refetch = () => queryClient.fetchQuery({ ...trips.query, staleTime: 0 });
  return { trips, refetch, respond };
}

const bus = buildVehicle({ id: 'bus', label: 'Bus 7', version: 5, speedKmh: 10 });

test('an update changes its fields and keeps the others', () => {
  const { vehicles } = createVehicles([bus]);

  vehicles.receiveChanges([buildVehicleUpdate(bus, { speedKmh: 40 })]);

  expect(vehicles.getRecord('bus')).toMatchObject({ label: 'Bus 7', speedKmh: 40, version: 6 });
});

test('an update with a lower version is ignored', () => {
  const { vehicles } = createVehicles([bus]);

  vehicles.receiveChanges([buildVehicleUpdate(bus, { version: 4, speedKmh: 40 })]);

  expect(vehicles.getRecord('bus')).toEqual(bus);
});

test('a complete record with the same version replaces the derived fields', () => {
  const { vehicles } = createVehicles([bus]);

  vehicles.receiveChanges([{ ...bus, routeIds: ['route'] }]);

  expect(vehicles.getRecord('bus')?.routeIds).toEqual(['route']);
});

test('a complete record of an unknown vehicle is added', () => {
  const { vehicles } = createVehicles([]);

  vehicles.receiveChanges([bus]);

  expect(vehicles.getRecords()).toEqual([bus]);
});

test('an update of an unknown vehicle adds no partial record', () => {
  const { vehicles } = createVehicles([]);

  vehicles.receiveChanges([buildVehicleUpdate(bus)]);

  expect(vehicles.getRecords()).toEqual([]);
});

test.each([
  ['refetch', [bus]],
  ['first load', undefined],
])('a slow %s does not undo a newer frame', async (_, cachedRecords) => {
  const { vehicles, refetch, respond } = createVehicles(cachedRecords);
  const request = refetch();
  vehicles.receiveChanges([buildVehicleUpdate(bus, { speedKmh: 40 })]);

  respond([bus]);
  await request;

  expect(vehicles.getRecord('bus')?.speedKmh).toBe(40);
});

test('a refetch removes a deleted vehicle', async () => {
  const { vehicles, refetch, respond } = createVehicles([bus]);
  const request = refetch();

  respond([]);
  await request;

  expect(vehicles.getRecord('bus')).toBeUndefined();
});

test('a slow refetch does not bring back a trip that has ended', async () => {
  const trip = buildTripSummary({ vehicleId: 'bus' });
  const { trips, refetch, respond } = createTrips([trip]);
  const request = refetch();
  trips.receiveChanges([{ ...trip, version: 2, state: 'completed' }]);

  respond({ results: [trip], next: null });
  await request;

  expect(trips.getRecords()).toEqual([]);
});

test('the end of one trip does not notify the subscribers of another', () => {
  const endingTrip = buildTripSummary({ vehicleId: 'bus' });
  const { trips } = createTrips([endingTrip, buildTripSummary({ vehicleId: 'van' })]);
  const listener = jest.fn();
  trips.subscribeToRecord('van', listener);

  trips.receiveChanges([{ ...endingTrip, version: 2, state: 'completed' }]);

  expect(listener).not.toHaveBeenCalled();
});

test('a trip that moves to a spare bus leaves the first one', () => {
  const trip = buildTripSummary({ vehicleId: 'bus' });
  const { trips } = createTrips([trip]);

  trips.receiveChanges([{ ...trip, version: 2, vehicleId: 'spare' }]);

  expect([trips.getRecord('bus')?.id, trips.getRecord('spare')?.id]).toEqual([undefined, trip.id]);
});

test('a burst of frames is applied as the first frame and then one batch', () => {
  const { vehicles } = createVehicles([bus]);
  const versions: (number | undefined)[] = [];
  vehicles.subscribe(([changedVehicle]) => versions.push(changedVehicle?.version));

  [6, 7, 8, 9].forEach(version => vehicles.receiveChanges([buildVehicleUpdate(bus, { version })]));
  jest.advanceTimersByTime(FLUSH_INTERVAL_MS);

  expect(versions).toEqual([6, 9]);
});

test('frames are still applied while timers are stopped', () => {
  const { vehicles } = createVehicles([bus]);
  vehicles.receiveChanges([buildVehicleUpdate(bus, { version: 6 })]);

  jest.setSystemTime(Date.now() + 2 * FLUSH_INTERVAL_MS);
  vehicles.receiveChanges([buildVehicleUpdate(bus, { version: 7 })]);

  expect(vehicles.getRecord('bus')?.version).toBe(7);
});
