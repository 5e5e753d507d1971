import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../testing/FakeServer';
import { getRow } from '../../../testing/listRows';
import { advanceTime, navigateTo, pressButton } from '../../../testing/renderApp';
import {
  buildActiveTrip,
  buildAfternoonRun,
  buildCompletedTrip,
  getTimestamp,
  renderMorning,
  TRIP_ID,
  VEHICLE_ID,
  type MorningOptions,
} from '../../../testing/tripFixtures';

async function openSchedule(options?: MorningOptions) {
  const app = await renderMorning(options);
  await navigateTo('VehicleTrack', { vehicleId: VEHICLE_ID, tab: 'schedule' });
  return app;
}

test('shows the planned and actual time of a visited stop', async () => {
  await openSchedule();

  expect(
    screen.getByLabelText('Birch Ave, 7:33 AM, 5 min late, Planned 7:28 AM'),
  ).toBeOnTheScreen();
});

test('shows the expected time of a later stop', async () => {
  await openSchedule();

  expect(
    screen.getByLabelText('Lincoln Elementary, 7:56 AM, Expected, Planned 7:55 AM'),
  ).toBeOnTheScreen();
});

test('advances to the next stop before the stop times are refetched', async () => {
  const { server } = await openSchedule();

  const { id, vehicleId, state } = buildActiveTrip();
  const update = {
    nextStopId: 'lincoln',
    nextStopIndex: 2,
    etaNextStop: getTimestamp('07:52'),
    delaySeconds: 0,
  };
  act(() => server.sendChanges({ trips: [{ id, vehicleId, state, version: 2, ...update }] }));
  await advanceTime(500);

  expect(screen.getByLabelText(/^Lincoln Elementary, next stop, 7:52 AM/)).toBeOnTheScreen();
});

test("lists the bus's other runs today", async () => {
  await openSchedule({
    runs: [
      buildAfternoonRun({
        runId: 'morning-run',
        runName: 'Morning run',
        state: 'active',
        tripId: TRIP_ID,
      }),
      buildAfternoonRun(),
    ],
  });

  expect(screen.getAllByRole('button', { name: / run/ })).toHaveLength(1);
  expect(getRow('Afternoon run')).toHaveTextContent(/3:10 – 3:30 PM.*Upcoming/);
});

test("opens a completed run's trip", async () => {
  const trip = buildCompletedTrip();
  await openSchedule({
    trips: [trip],
    runs: [buildAfternoonRun({ runName: 'Early run', state: 'completed', tripId: trip.id })],
  });

  await pressButton(/Early run/);

  expect(screen.getByText('Bus 14 · Early run')).toBeOnTheScreen();
});

test("shows the next run's stop times between trips", async () => {
  await openSchedule({ trips: [], runs: [buildAfternoonRun()] });

  expect(screen.getByLabelText('Elm Park, 3:20 PM, Stop 2 of 3')).toBeOnTheScreen();
});

test('explains a bus with no runs', async () => {
  await openSchedule({ trips: [] });

  expect(screen.getByText('No scheduled runs')).toBeOnTheScreen();
});

test('loads the runs on Retry after a server error', async () => {
  const endpoint = `GET /vehicles/${VEHICLE_ID}/runs`;
  const { server } = await openSchedule({
    trips: [],
    handlers: { [endpoint]: () => createErrorResponse(500, 'server_error') },
  });
  await advanceTime(10_000);
  server.handle(endpoint, () => [buildAfternoonRun()]);

  await pressButton('Retry');

  expect(screen.getByText('Afternoon run')).toBeOnTheScreen();
});
