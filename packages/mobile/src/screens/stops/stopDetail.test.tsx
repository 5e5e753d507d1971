import { act, screen } from '@testing-library/react-native';

import type { StopArrival } from '../../services/types';
import { getRow } from '../../testing/listRows';
import { advanceTime, navigateTo, pressButton } from '../../testing/renderApp';
import {
  buildActiveTrip,
  buildRouteBus,
  getTimestamp,
  renderMorning,
  ROUTE_ID,
  TRIP_ID,
  VEHICLE_ID,
  type MorningOptions,
} from '../../testing/tripFixtures';

function buildArrival(overrides: Partial<StopArrival> = {}): StopArrival {
  return {
    routeId: ROUTE_ID,
    runId: 'morning-run',
    runName: 'Morning run',
    tripId: TRIP_ID,
    vehicleId: VEHICLE_ID,
    stopIndex: 2,
    state: 'arriving',
    plannedAt: getTimestamp('07:55'),
    estimatedAt: getTimestamp('07:56'),
    actualAt: null,
    delaySeconds: 60,
    ...overrides,
  };
}

function buildVisit(state: StopArrival['state'], plannedTime: string): StopArrival {
  return buildArrival({
    state,
    tripId: null,
    estimatedAt: null,
    plannedAt: getTimestamp(plannedTime),
  });
}

async function openStop(arrivals: StopArrival[], options?: MorningOptions) {
  const app = await renderMorning({
    handlers: { 'GET /stops/lincoln/arrivals': () => arrivals },
    ...options,
  });
  await navigateTo('StopDetail', { stopId: 'lincoln' });
  return app;
}

test('shows the ETA to this stop, not to the next one', async () => {
  await openStop([buildArrival()]);

  expect(getRow('Bus 14')).toHaveTextContent(/2 stops away.*14 min.*On time/);
});

test("uses the socket's ETA once this is the next stop", async () => {
  const { server } = await openStop([buildArrival()]);

  act(() =>
    server.sendChanges({
      trips: [
        buildActiveTrip({
          version: 2,
          nextStopId: 'lincoln',
          nextStopIndex: 2,
          etaNextStop: getTimestamp('07:45'),
        }),
      ],
    }),
  );
  await advanceTime(500);

  expect(getRow('Bus 14')).toHaveTextContent(/Next stop.*3 min/);
});

test('shows when an offline bus was last seen instead of a countdown', async () => {
  await openStop([buildArrival()], {
    vehicles: [buildRouteBus({ lastUpdate: getTimestamp('07:30') })],
  });

  expect(getRow('Bus 14')).toHaveTextContent(/Last seen 7:30 AM/);
  expect(screen.queryByText('14 min')).toBeNull();
});

test('shows no countdown for a trip that has ended', async () => {
  await openStop([buildArrival()], { trips: [] });

  expect(getRow('Bus 14')).not.toHaveTextContent(/min/);
});

test('lists the routes and buses that serve it when none is arriving', async () => {
  await openStop([]);

  expect(getRow('Maple Loop')).toHaveTextContent(/3 stops/);
  expect(getRow('Bus 14')).toHaveTextContent(/SLC 4821/);
});

test.each([
  [{ ...buildVisit('passed', '06:10'), actualAt: getTimestamp('06:17') }, /6:17 AM.*7 min late/],
  [buildVisit('skipped', '06:30'), /6:30 AM.*Skipped/],
  [buildVisit('scheduled', '06:40'), /6:40 AM.*Not tracked/],
  [buildVisit('scheduled', '15:30'), /3:30 PM.*Scheduled/],
  [buildVisit('cancelled', '16:30'), /4:30 PM.*Cancelled/],
])("describes today's visit %#", async (visit, expectedText) => {
  await openStop([visit]);

  expect(getRow('Morning run')).toHaveTextContent(expectedText);
});

test('reveals the rest of a long list of visits on request', async () => {
  await openStop(
    ['13:00', '14:00', '15:00', '16:00', '17:00'].map(time => buildVisit('scheduled', time)),
  );

  await pressButton('Show 2 more');

  expect(screen.getByText('5:00 PM')).toBeOnTheScreen();
});

test("leaves out the visits of the other mode's routes", async () => {
  await openStop([{ ...buildVisit('scheduled', '15:30'), routeId: 'parcels' }]);

  expect(screen.queryByText('3:30 PM')).toBeNull();
});

test('refetches arrivals every 10 seconds', async () => {
  const { server } = await openStop([buildArrival()]);

  await advanceTime(25_000);

  expect(server.getRequests('GET /stops/lincoln/arrivals')).toHaveLength(3);
});

test('stops refetching behind another screen', async () => {
  const { server } = await openStop([buildArrival()]);

  await pressButton(/Bus 14/);
  await advanceTime(25_000);

  expect(server.getRequests('GET /stops/lincoln/arrivals')).toHaveLength(1);
});

describe('while offline', () => {
  beforeEach(async () => {
    const { setIsOnline } = await renderMorning();
    await setIsOnline(false);
    await navigateTo('StopDetail', { stopId: 'lincoln' });
    await advanceTime(8000);
  });

  test('explains the missing arrivals', () => {
    expect(screen.getByText('Waybell needs a connection to load arrivals.')).toBeOnTheScreen();
  });

  test('keeps the routes', () => {
    expect(screen.getByText('Maple Loop')).toBeOnTheScreen();
  });
});

test('says so when the stop no longer exists', async () => {
  await openStop([], { stops: [] });

  expect(screen.getByText('This stop is no longer available')).toBeOnTheScreen();
});
