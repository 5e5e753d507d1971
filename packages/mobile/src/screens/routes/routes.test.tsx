import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schedule } from '../../services/types';
import { buildRoute } from '../../testing/builders';
import { getRow, sortByScreenPosition } from '../../testing/listRows';
import { advanceTime, navigateTo, pressButton } from '../../testing/renderApp';
import {
  buildActiveTrip,
  buildMapleLoop,
  buildRouteBus,
  getTimestamp,
  renderMorning,
  ROUTE_ID,
  STOPS,
  type MorningOptions,
} from '../../testing/tripFixtures';

describe('the Routes list', () => {
  async function openRoutes(options?: MorningOptions) {
    await renderMorning(options);
    await navigateTo('Routes');
  }

  test("lists only the current mode's routes", async () => {
    await openRoutes({
      routes: [buildMapleLoop(), buildRoute({ name: 'Parcel Round', mode: 'fleet' })],
    });

    expect(screen.getByText('Maple Loop')).toBeOnTheScreen();
    expect(screen.queryByText('Parcel Round')).toBeNull();
  });

  test('flags a route with a late bus', async () => {
    await openRoutes({ trips: [buildActiveTrip({ delaySeconds: 600 })] });

    expect(getRow('Maple Loop')).toHaveTextContent(/1 late/);
  });

  test('points an organization without routes to the web console', async () => {
    await openRoutes({ routes: [] });

    expect(screen.getByText(/Add routes .* web console/)).toBeOnTheScreen();
  });
});

describe('the Route Monitor', () => {
  const buildSecondTrip = () =>
    buildActiveTrip({ id: 'second-trip', vehicleId: 'bus-6', etaNextStop: getTimestamp('07:50') });
  const schedules: Schedule[] = STOPS.map((stop, stopIndex) => ({
    id: `schedule-${stopIndex}`,
    routeId: ROUTE_ID,
    stopId: stop.id,
    stopIndex,
    plannedTime: `07:${stopIndex + 2}0`,
    days: [1, 2, 3, 4, 5],
    runId: 'morning-run',
    runName: 'Morning run',
    vehicleId: null,
  }));

  async function openMonitor(options?: MorningOptions) {
    const app = await renderMorning({
      routes: [buildMapleLoop({ runCount: 1 })],
      vehicles: [
        buildRouteBus({ id: 'bus-2', label: 'Bus 2', lastUpdate: getTimestamp('07:30') }),
        buildRouteBus({ id: 'bus-6', label: 'Bus 6', speedKmh: 20 }),
        buildRouteBus(),
        buildRouteBus({ id: 'bus-30', label: 'Bus 30', routeId: null, routeIds: [] }),
      ],
      trips: [buildActiveTrip(), buildSecondTrip()],
      handlers: { 'GET /schedules': () => schedules },
      ...options,
    });
    await navigateTo('RouteMonitor', { routeId: ROUTE_ID });
    return app;
  }

  const getRowLabels = (): string[] =>
    sortByScreenPosition(screen.getAllByTestId('vehicle-table-row')).map(
      row => row.props.accessibilityLabel.split(',')[0],
    );
  const buildOvertakingUpdate = () => ({
    trips: [{ ...buildSecondTrip(), version: 2, etaNextStop: getTimestamp('07:43') }],
  });

  test.each(['Buses: 3', 'Stops: 3', 'Schedules: 1'])('shows the count "%s"', async label => {
    await openMonitor();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('shows distance, ETA and speed', async () => {
    await openMonitor();

    expect(
      screen.getByLabelText('Bus 14, On time, 1.0 km to next stop, ETA 4 min, 36 km/h'),
    ).toBeOnTheScreen();
  });

  test('shows when an offline bus was last seen', async () => {
    await openMonitor();

    expect(screen.getByLabelText('Bus 2, Offline, Last seen 7:30 AM')).toBeOnTheScreen();
  });

  test('gives no ETA for a bus that is on its other route', async () => {
    await openMonitor({
      trips: [buildActiveTrip({ routeId: 'riverside', routeName: 'Riverside' })],
    });

    expect(screen.getByLabelText('Bus 14, On Riverside, 36 km/h')).toBeOnTheScreen();
  });

  test('sorts by ETA at first', async () => {
    await openMonitor();

    expect(getRowLabels()).toEqual(['Bus 14', 'Bus 6', 'Bus 2']);
  });

  test('sorts labels by their number', async () => {
    await openMonitor();

    await pressButton('Sort by Bus');

    expect(getRowLabels()).toEqual(['Bus 2', 'Bus 6', 'Bus 14']);
  });

  test('keeps rows without a value last when the order is reversed', async () => {
    await openMonitor();

    await pressButton('Sorted by ETA, ascending');

    expect(getRowLabels()).toEqual(['Bus 6', 'Bus 14', 'Bus 2']);
  });

  test('updates values but not the order under a finger', async () => {
    const { server } = await openMonitor();

    fireEvent(screen.getByTestId('route-monitor'), 'touchStart');
    act(() => server.sendChanges(buildOvertakingUpdate()));
    await advanceTime(6000);

    expect(screen.getByLabelText(/^Bus 6, .*ETA 1 min/)).toBeOnTheScreen();
    expect(getRowLabels()).toEqual(['Bus 14', 'Bus 6', 'Bus 2']);
  });

  test('reorders shortly after the finger lifts', async () => {
    const { server } = await openMonitor();
    fireEvent(screen.getByTestId('route-monitor'), 'touchStart');
    act(() => server.sendChanges(buildOvertakingUpdate()));

    fireEvent(screen.getByTestId('route-monitor'), 'touchEnd');
    await advanceTime(3000);

    expect(getRowLabels()).toEqual(['Bus 6', 'Bus 14', 'Bus 2']);
  });

  test('opens Vehicle Track from a row', async () => {
    await openMonitor();

    await pressButton(/^Bus 14, On time/);

    expect(screen.getByRole('tab', { name: 'Current trip' })).toBeOnTheScreen();
  });

  test("opens a run's stop times", async () => {
    await openMonitor();

    await pressButton('Mon – Fri · 7:20 – 7:40 AM');

    expect(screen.getByLabelText('Elm Park, 7:30 AM, Stop 2 of 3')).toBeOnTheScreen();
  });

  test('starts a long timetable at the current run', async () => {
    const hourlySchedules = ['05', '06', '07', '08', '09', '10'].flatMap(hour =>
      schedules.map(schedule => ({
        ...schedule,
        runId: hour,
        runName: `Run ${hour}`,
        plannedTime: `${hour}:4${schedule.stopIndex * 4}`,
      })),
    );

    await openMonitor({ vehicles: [], handlers: { 'GET /schedules': () => hourlySchedules } });

    expect(
      sortByScreenPosition(screen.getAllByText(/^Run \d/)).map(text => text.props.children),
    ).toEqual(['Run 07', 'Run 08', 'Run 09']);
  });

  test('says so when the route no longer exists', async () => {
    await openMonitor({ routes: [] });

    expect(screen.getByText('This route is no longer available')).toBeOnTheScreen();
  });
});
