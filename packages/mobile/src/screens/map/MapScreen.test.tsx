import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { navigationRef } from '../../navigation/navigationRef';
import {
  buildOrganization,
  buildRoute,
  buildStop,
  buildTripSummary,
  buildVehicle,
  buildVehicleUpdate,
  getTimestampMinutesAgo,
} from '../../testing/builders';
import { advanceTime, flushRequests, pressButton } from '../../testing/renderApp';
import { getListedLabels, renderMapScreen } from '../../testing/renderMapScreen';

const POLYLINE = [
  [40.76, -111.89],
  [40.77, -111.89],
];

const getCamera = () => screen.getByTestId('map').props.camera;
const getCard = () => within(screen.getByTestId('vehicle-card'));

async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await flushRequests();
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('markers', () => {
  test('turns a marker to its heading', async () => {
    await renderMapScreen({ vehicles: [buildVehicle({ headingDeg: 90 })] });

    expect(screen.getByLabelText('Bus 14, moving')).toHaveProp('rotation', 90);
  });

  test('moves a marker to the position in a socket frame', async () => {
    const bus = buildVehicle({ lat: 40.76 });
    const { server } = await renderMapScreen({ vehicles: [bus] });

    act(() => server.sendChanges({ vehicles: [buildVehicleUpdate(bus, { lat: 40.761 })] }));
    await advanceTime(1000);

    expect(screen.getByLabelText('Bus 14, moving').props.coordinate.latitude).toBe(40.761);
  });

  test('does not re-render a marker for the position of another vehicle', async () => {
    const bus = buildVehicle({ label: 'Bus 1', lat: 40.7 });
    const { server } = await renderMapScreen({ vehicles: [bus, buildVehicle()] });
    await advanceTime(1000);
    const propsBeforeUpdate = screen.getByLabelText('Bus 14, moving').props;

    act(() => server.sendChanges({ vehicles: [buildVehicleUpdate(bus, { lat: 40.701 })] }));
    await advanceTime(2000);

    expect(screen.getByLabelText('Bus 14, moving').props).toBe(propsBeforeUpdate);
  });

  test('labels a vehicle offline after 5 minutes without any message', async () => {
    await renderMapScreen({
      vehicles: [buildVehicle({ lastUpdate: getTimestampMinutesAgo(4.9) })],
    });
    expect(screen.getByLabelText('Bus 14, moving')).toBeOnTheScreen();

    await advanceTime(8000);

    expect(screen.getByText('Bus 14 · offline')).toBeOnTheScreen();
  });

  test('draws the lines of active vehicles only', async () => {
    const routes = ['active', 'silent'].map(id => buildRoute({ id, polyline: POLYLINE }));
    const vehicles = [
      buildVehicle({ routeId: 'active' }),
      buildVehicle({ routeId: 'silent', lastUpdate: getTimestampMinutesAgo(60) }),
    ];

    await renderMapScreen({ routes, vehicles });

    expect(screen.getAllByTestId(/^route-line/).map(line => line.props.testID)).toEqual([
      'route-line-active',
    ]);
  });
});

describe('clusters', () => {
  const distantBus = buildVehicle({ label: 'Bus 3', lat: 40.5 });

  test('zooms in on a cluster whose vehicles can be told apart', async () => {
    const vehicles = [buildVehicle({ label: 'Bus 1', lat: 40.763 }), buildVehicle(), distantBus];
    await renderMapScreen({ vehicles });

    await pressLabel('2 buses');

    expect(screen.getByLabelText('Bus 1, moving')).toBeOnTheScreen();
  });

  test('lists the vehicles of a cluster that is parked together', async () => {
    const vehicles = [buildVehicle({ label: 'Bus 1', lat: 40.7601 }), buildVehicle(), distantBus];
    await renderMapScreen({ vehicles });

    await pressLabel('2 buses');

    expect(getListedLabels()).toEqual(['Bus 1', 'Bus 14']);
  });
});

describe('vehicle card', () => {
  test('shows the plate, route, speed and age of the position', async () => {
    const route = buildRoute();
    const bus = buildVehicle({ routeId: route.id, lastUpdate: getTimestampMinutesAgo(2) });
    await renderMapScreen({ routes: [route], vehicles: [bus], settings: { units: 'mi' } });

    await pressLabel('Bus 14, moving');

    expect(getCard().getByText(/SLC 4821/)).toBeOnTheScreen();
    expect(getCard().getByText('Maple Loop')).toBeOnTheScreen();
    expect(getCard().getByLabelText('Speed: 22 mph')).toBeOnTheScreen();
    expect(getCard().getByLabelText('Updated: 2 min ago')).toBeOnTheScreen();
  });

  test.each([
    ['a countdown for a bus that reports', 0, 1],
    ['no countdown for an offline bus', 6, 0],
  ])('shows %s', async (_, ageMinutes, expectedCount) => {
    const stop = buildStop();
    const bus = buildVehicle({ lastUpdate: getTimestampMinutesAgo(ageMinutes) });
    const etaNextStop = getTimestampMinutesAgo(-4);
    const trip = buildTripSummary({ vehicleId: bus.id, nextStopId: stop.id, etaNextStop });
    await renderMapScreen({ vehicles: [bus], stops: [stop], trips: [trip] });

    await pressLabel(/^Bus 14, /);

    expect(getCard().queryAllByLabelText('Next stop: 4 min')).toHaveLength(expectedCount);
  });

  test('leads to Vehicle Track', async () => {
    const bus = buildVehicle();
    await renderMapScreen({ vehicles: [bus] });
    await pressLabel('Bus 14, moving');

    await pressButton('Track bus');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'VehicleTrack',
      params: { vehicleId: bus.id },
    });
  });

  test('closes when its vehicle is deleted', async () => {
    const vehicles = [buildVehicle({ label: 'Bus 1', lat: 40.7 }), buildVehicle()];
    const { server } = await renderMapScreen({ vehicles });
    await pressLabel('Bus 14, moving');

    server.data.vehicles.pop();
    act(() => server.sendChanges({ refetch: ['vehicles'] }));
    await flushRequests();

    expect(getListedLabels()).toEqual(['Bus 1']);
  });

  test('closes on the Android back button', async () => {
    await renderMapScreen({ vehicles: [buildVehicle()] });
    jest.replaceProperty(Platform, 'OS', 'android');
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressLabel('Bus 14, moving');

    act(() => void (addBackListener.mock.lastCall?.[1] as () => boolean)());

    expect(screen.queryByTestId('vehicle-card')).not.toBeOnTheScreen();
  });
});

describe('following', () => {
  async function selectMovingBus() {
    const bus = buildVehicle({ lat: 40.76 });
    const { server } = await renderMapScreen({ vehicles: [bus] });
    await pressLabel('Bus 14, moving');
    return async function moveBus(lat: number) {
      act(() => server.sendChanges({ vehicles: [buildVehicleUpdate(bus, { lat })] }));
      await advanceTime(1000);
    };
  }

  test('keeps the selected vehicle in view', async () => {
    const moveBus = await selectMovingBus();

    await moveBus(40.77);

    expect(getCamera().center.latitude).toBe(40.77);
  });

  test('leaves the camera alone after the user pans', async () => {
    const moveBus = await selectMovingBus();
    fireEvent(screen.getByTestId('map'), 'panDrag');

    await moveBus(40.77);

    expect(getCamera().center.latitude).toBe(40.76);
  });
});

describe('controls', () => {
  test('a status chip filters the markers', async () => {
    const idleBus = buildVehicle({ label: 'Bus 1', status: 'idle', lat: 40.7 });
    await renderMapScreen({ vehicles: [idleBus, buildVehicle()] });

    await pressLabel('Idle 1');

    expect(screen.getByLabelText('Bus 1, idle')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Bus 14, moving')).not.toBeOnTheScreen();
  });

  test('the route chip keeps the vehicles assigned to that route', async () => {
    const route = buildRoute({ polyline: POLYLINE });
    const assignedBus = buildVehicle({ label: 'Bus 1', routeIds: [route.id] });
    await renderMapScreen({ routes: [route], vehicles: [assignedBus, buildVehicle()] });

    await pressButton('All routes');
    await pressButton('Maple Loop');

    expect(getListedLabels()).toEqual(['Bus 1']);
  });

  test('the mode switch shows the vehicles of the other mode', async () => {
    const van = buildVehicle({ label: 'Van 2', mode: 'fleet', lat: 41.2 });
    await renderMapScreen({ vehicles: [van, buildVehicle()] });

    await pressLabel('Fleet');

    expect(screen.getByLabelText('Van 2, moving')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Bus 14, moving')).not.toBeOnTheScreen();
  });

  test('an organization without School mode has no mode switch', async () => {
    await renderMapScreen({ organizations: [buildOrganization({ modes: ['fleet'] })] });

    expect(screen.queryByLabelText('School')).not.toBeOnTheScreen();
  });

  test('the satellite toggle selects hybrid imagery', async () => {
    await renderMapScreen({ vehicles: [buildVehicle()] });

    await pressButton('Show satellite map');

    expect(screen.getByTestId('map')).toHaveProp('mapType', 'hybrid');
  });
});
