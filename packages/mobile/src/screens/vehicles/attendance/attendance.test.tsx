import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, navigateTo, pressButton } from '../../../testing/renderApp';
import {
  buildActiveTrip,
  buildCompletedTrip,
  buildMapleLoop,
  buildRouteBus,
  buildScan,
  renderMorning,
  VEHICLE_ID,
  type MorningOptions,
} from '../../../testing/tripFixtures';

const SCANS = [
  buildScan('S-1', 'boarded', 0),
  buildScan('S-2', 'boarded', 0),
  buildScan('S-1', 'alighted', 1),
];
const COMPLETED_TRIP = buildCompletedTrip();
const PAST_SCANS = [{ ...buildScan('S-9', 'boarded', 0), tripId: COMPLETED_TRIP.id }];

async function openAttendance(options?: MorningOptions) {
  const app = await renderMorning({ scans: SCANS, ...options });
  await navigateTo('VehicleTrack', { vehicleId: VEHICLE_ID, tab: 'attendance' });
  return app;
}

test('counts students, not repeated scans', async () => {
  await openAttendance({ scans: [...SCANS, buildScan('S-2', 'boarded', 0)] });

  expect(screen.getByLabelText('Boarded: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Alighted: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('On board: 1')).toBeOnTheScreen();
});

test('groups scans by stop, the latest stop first', async () => {
  await openAttendance();

  const texts = screen
    .getAllByText(/^(Birch Ave|Elm Park|\d (on|off))$/)
    .map(text => text.props.children);
  expect(texts).toEqual(['Elm Park', '1 off', 'Birch Ave', '2 on']);
});

test('shows who has no exit scan yet', async () => {
  await openAttendance();

  await pressButton('Show who');

  expect(screen.getByText('S-2')).toBeOnTheScreen();
  expect(screen.queryByText('S-1')).toBeNull();
});

test('shows a scan when the server announces it', async () => {
  const { server } = await openAttendance();

  server.handle('GET /attendance', () => [...SCANS, buildScan('S-3', 'boarded', 1)]);
  act(() => server.sendChanges({ refetch: ['attendance'] }));
  await advanceTime(3000);

  expect(screen.getByText('S-3')).toBeOnTheScreen();
});

test('does not present a search without a match as an absence', async () => {
  await openAttendance();

  fireEvent.changeText(screen.getByLabelText('Find a student'), 'S-77');

  expect(screen.getByText(/A student can ride without scanning/)).toBeOnTheScreen();
});

test('shows no counts for a trip without scans', async () => {
  await openAttendance({ scans: [] });

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Boarded: 0')).toBeNull();
});

test('reports no missing exit on a route that scans boarding only', async () => {
  await openAttendance({ routes: [buildMapleLoop({ scansBoardingOnly: true })] });

  expect(screen.getByText('S-2')).toBeOnTheScreen();
  expect(screen.queryByText(/No exit scan/)).toBeNull();
});

test('shows the latest trip between trips', async () => {
  await openAttendance({ trips: [COMPLETED_TRIP], scans: PAST_SCANS });

  expect(screen.getByText('No exit scan for 1 student')).toBeOnTheScreen();
});

test('switches to an earlier trip', async () => {
  await openAttendance({
    trips: [buildActiveTrip(), COMPLETED_TRIP],
    scans: [...SCANS, ...PAST_SCANS],
  });

  await pressButton('Current trip · Morning run');
  await pressButton(/^Early run/);

  expect(screen.getByText('S-9')).toBeOnTheScreen();
});

test("shows a past trip's scans on its own screen", async () => {
  await renderMorning({ trips: [COMPLETED_TRIP], scans: PAST_SCANS });
  await navigateTo('PastTrip', { tripId: COMPLETED_TRIP.id });

  fireEvent.press(screen.getByRole('tab', { name: 'Attendance' }));

  expect(await screen.findByText('S-9')).toBeOnTheScreen();
});

test('has no Attendance tab in Fleet mode', async () => {
  await renderMorning({
    vehicles: [buildRouteBus({ mode: 'fleet' })],
    settings: { defaultMode: 'fleet' },
  });

  await navigateTo('VehicleTrack', { vehicleId: VEHICLE_ID });

  expect(screen.getByRole('tab', { name: 'Past trips' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Attendance' })).toBeNull();
});
