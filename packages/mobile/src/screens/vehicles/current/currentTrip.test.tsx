import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { layOutMap } from '../../../testing/layOutMap';
import { advanceTime, navigateTo, pressButton } from '../../../testing/renderApp';
import {
  buildActiveTrip,
  buildAfternoonRun,
  buildRouteBus,
  buildScan,
  getTimestamp,
  renderMorning,
  TRIP_ID,
  VEHICLE_ID,
  type MorningOptions,
} from '../../../testing/tripFixtures';

async function openCurrentTrip(options?: MorningOptions) {
  const app = await renderMorning(options);
  await navigateTo('VehicleTrack', { vehicleId: VEHICLE_ID });
  return app;
}

const getCameraLatitude = (): number => screen.getByTestId('map').props.camera.center.latitude;

test('leads with the next stop, its countdown and punctuality', async () => {
  await openCurrentTrip();

  expect(
    screen.getByLabelText('Next stop · Elm Park, 4 min, On time, Arrives 7:46 AM'),
  ).toBeOnTheScreen();
});

test('counts down between positions', async () => {
  await openCurrentTrip();

  await advanceTime(60_000);

  expect(screen.getByText('3 min')).toBeOnTheScreen();
});

test('estimates 30 min for a stopped bus 5 km away when the server has no ETA', async () => {
  await openCurrentTrip({
    vehicles: [buildRouteBus({ lat: 40.769 - 0.044966, speedKmh: 0, status: 'idle' })],
    trips: [buildActiveTrip({ etaNextStop: null, delaySeconds: null })],
  });

  expect(screen.getByText('30 min')).toBeOnTheScreen();
});

test('shows lateness as soon as the socket reports it', async () => {
  const { server } = await openCurrentTrip();

  act(() => server.sendChanges({ trips: [buildActiveTrip({ version: 2, delaySeconds: 540 })] }));
  await advanceTime(500);

  expect(screen.getByLabelText(/^Next stop · Elm Park, .*9 min late/)).toBeOnTheScreen();
});

test('shows when an offline bus was last seen instead of a countdown', async () => {
  await openCurrentTrip({ vehicles: [buildRouteBus({ lastUpdate: getTimestamp('07:36') })] });

  expect(screen.getByLabelText('Last seen, 6 min ago, Offline, 7:36 AM')).toBeOnTheScreen();
  expect(screen.queryByText('Expected')).toBeNull();
});

test('shows distance and speed in miles when chosen', async () => {
  await openCurrentTrip({ settings: { units: 'mi' } });

  expect(screen.getByLabelText('Distance: 0.6 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Speed: 22 mph')).toBeOnTheScreen();
});

test('counts the students on board from their scans', async () => {
  await openCurrentTrip({
    scans: [buildScan('S-1', 'boarded', 0), buildScan('S-2', 'boarded', 0)],
  });

  expect(screen.getByLabelText('On board: 2')).toBeOnTheScreen();
});

test('does not claim that a bus without scans is empty', async () => {
  await openCurrentTrip();

  expect(screen.queryByText('On board')).toBeNull();
});

test('shows the next run between trips', async () => {
  await openCurrentTrip({ trips: [], runs: [buildAfternoonRun()] });

  expect(screen.getByLabelText(/^Next run · Afternoon run, 3:10 PM, .*Today/)).toBeOnTheScreen();
});

test('flags a run that should have started', async () => {
  await openCurrentTrip({
    trips: [],
    runs: [buildAfternoonRun({ plannedStartAt: getTimestamp('07:30') })],
  });

  expect(screen.getByText('Not started')).toBeOnTheScreen();
});

test('shows the duration of a trip that has no route', async () => {
  const trip = buildActiveTrip({
    routeId: null,
    nextStopId: null,
    nextStopIndex: null,
    stopCount: 0,
    stopEvents: [],
  });
  await openCurrentTrip({ trips: [trip] });

  expect(screen.getByLabelText(/^On a trip for, 9 min/)).toBeOnTheScreen();
});

test('explains a bus that never reported', async () => {
  await openCurrentTrip({
    trips: [],
    vehicles: [buildRouteBus({ lat: null, lng: null, lastUpdate: null })],
  });

  expect(screen.getByRole('heading', { name: 'No position yet' })).toBeOnTheScreen();
});

test('says so when the bus is deleted while its screen is open', async () => {
  const { server } = await openCurrentTrip();

  server.data.vehicles = [];
  act(() => server.sendChanges({ refetch: ['vehicles'] }));
  await advanceTime(2000);

  expect(screen.getByText('This bus is no longer available')).toBeOnTheScreen();
});

test('refetches later stops once in 10 seconds, however many positions arrive', async () => {
  const { server } = await openCurrentTrip();

  for (let second = 1; second <= 15; second += 1) {
    act(() => server.sendChanges({ vehicles: [buildRouteBus({ version: second + 1 })] }));
    await advanceTime(1000);
  }

  expect(server.getRequests(`GET /trips/${TRIP_ID}`)).toHaveLength(2);
});

test('dials the driver', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openCurrentTrip({ vehicles: [buildRouteBus({ driverPhone: '+18015550142' })] });

  fireEvent.press(screen.getByLabelText('Call driver'));

  expect(openUrl).toHaveBeenCalledWith('tel:+18015550142');
});

test('offers no call without a phone number', async () => {
  await openCurrentTrip();

  expect(screen.queryByRole('button', { name: /Call driver/ })).toBeNull();
});

describe('the map', () => {
  async function openMap() {
    const { server } = await openCurrentTrip();
    await layOutMap('Map following Bus 14');
    return async function moveBus(lat: number) {
      act(() => server.sendChanges({ vehicles: [buildRouteBus({ version: 2, lat })] }));
      await advanceTime(500);
    };
  }

  test('follows the bus', async () => {
    const moveBus = await openMap();

    await moveBus(40.765);

    expect(getCameraLatitude()).toBeCloseTo(40.765, 4);
  });

  test('stays where the user dragged it', async () => {
    const moveBus = await openMap();

    act(() => screen.getByTestId('map').props.onPanDrag());
    await moveBus(40.765);

    expect(getCameraLatitude()).toBeCloseTo(40.76, 4);
  });

  test('returns to the bus on request', async () => {
    const moveBus = await openMap();
    act(() => screen.getByTestId('map').props.onPanDrag());
    await moveBus(40.765);

    await pressButton('Follow bus');

    expect(getCameraLatitude()).toBeCloseTo(40.765, 4);
  });
});
