import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Attendance } from '../../../services/types';
import { buildAlert } from '../../../testing/alerts';
import {
  buildRoute,
  buildTripSummary,
  buildVehicle,
  getTimestampMinutesAgo,
} from '../../../testing/builders';
import { createErrorResponse } from '../../../testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '../../../testing/renderApp';
import { getListedLabels } from '../../../testing/renderMapScreen';

function buildBuses(...numbers: number[]) {
  return numbers.map(number => buildVehicle({ id: `bus-${number}`, label: `Bus ${number}` }));
}

function buildLateTrip(vehicleId: string, delayMinutes: number) {
  return buildTripSummary({ vehicleId, delaySeconds: delayMinutes * 60 });
}

async function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText(/^Search/), text);
  await advanceTime(500);
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('list', () => {
  test('orders labels by their numbers', async () => {
    await renderApp({ vehicles: buildBuses(14, 9, 2) });

    expect(getListedLabels()).toEqual(['Bus 2', 'Bus 9', 'Bus 14']);
  });

  test('puts the latest bus first', async () => {
    const trips = [buildLateTrip('bus-2', 6), buildLateTrip('bus-3', 20)];

    await renderApp({ vehicles: buildBuses(1, 2, 3), trips });

    expect(getListedLabels()).toEqual(['Bus 3', 'Bus 2', 'Bus 1']);
  });

  test.each([
    ['open', ['Bus 2', 'Bus 1']],
    ['resolved', ['Bus 1', 'Bus 2']],
  ] as const)(
    'with a late Bus 1 and an %s SOS from Bus 2, lists %j',
    async (status, expectedLabels) => {
      const results = [buildAlert({ type: 'sos', vehicleId: 'bus-2', status })];

      await renderApp({
        vehicles: buildBuses(1, 2),
        trips: [buildLateTrip('bus-1', 20)],
        handlers: { 'GET /alerts': () => ({ results, next: null }) },
      });

      expect(getListedLabels()).toEqual(expectedLabels);
    },
  );

  test('shows how late a bus is', async () => {
    await renderApp({ vehicles: buildBuses(1), trips: [buildLateTrip('bus-1', 9)] });

    expect(screen.getByText('9 min late')).toBeOnTheScreen();
  });

  test('lists a vehicle that never reported', async () => {
    await renderApp({ vehicles: [buildVehicle({ lat: null, lng: null, lastUpdate: null })] });

    expect(screen.getByText('SLC 4821 · no position yet')).toBeOnTheScreen();
  });

  test('reorders only after the finger has left', async () => {
    const { server } = await renderApp({ vehicles: buildBuses(1, 2) });
    fireEvent(screen.getByTestId('vehicle-list'), 'touchStart');

    act(() => server.sendChanges({ trips: [buildLateTrip('bus-2', 9)] }));
    await advanceTime(10_000);
    expect(screen.queryByText('Needs attention')).not.toBeOnTheScreen();
    fireEvent(screen.getByTestId('vehicle-list'), 'touchEnd');
    await advanceTime(5000);

    expect(screen.getByText('Needs attention')).toBeOnTheScreen();
  });

  test('offers to clear filters that match nothing', async () => {
    await renderApp({ vehicles: buildBuses(1) });
    fireEvent.press(screen.getByLabelText('Offline 0'));

    await pressButton('Clear filters');

    expect(getListedLabels()).toEqual(['Bus 1']);
  });
});

describe('vehicle search', () => {
  const route = buildRoute({ name: 'Riverside' });
  const busDetails = { plate: 'UT 77-B', driverName: 'José Ortiz', routeId: route.id };

  test.each(['bus 7', 'ut77b', 'jose', 'river'])('finds a bus by "%s"', async searchText => {
    const vehicles = [buildVehicle({ label: 'Bus 7', ...busDetails }), buildVehicle()];
    await renderApp({ routes: [route], vehicles });

    await typeSearchText(searchText);

    expect(getListedLabels()).toEqual(['Bus 7']);
  });

  test('finds a bus that the chips hide', async () => {
    await renderApp({ vehicles: buildBuses(1) });
    fireEvent.press(screen.getByLabelText('Offline 0'));

    await typeSearchText('bus 1');

    expect(getListedLabels()).toEqual(['Bus 1']);
  });
});

describe('student search', () => {
  function buildScan(event: Attendance['event'], stopName: string): Attendance {
    return {
      id: event,
      tripId: 'trip-1',
      vehicleId: 'bus-1',
      vehicleLabel: 'Bus 1',
      stopId: null,
      stopIndex: null,
      stopName,
      studentRef: 'S-1042',
      event,
      at: getTimestampMinutesAgo(5),
    };
  }

  function renderWithAttendance(response: unknown) {
    return renderApp({ vehicles: buildBuses(1), handlers: { 'GET /attendance': () => response } });
  }

  test('answers with the last scan', async () => {
    await renderWithAttendance([buildScan('boarded', 'Elm Park'), buildScan('alighted', 'School')]);

    await typeSearchText('s-1042');

    expect(screen.getByText('Alighted from Bus 1 · School')).toBeOnTheScreen();
  });

  test('says that no scan was recorded', async () => {
    await renderWithAttendance([]);

    await typeSearchText('S-1042');

    expect(screen.getByText('No scan recorded today')).toBeOnTheScreen();
  });

  test('does not present a failed request as a missing scan', async () => {
    await renderWithAttendance(createErrorResponse(400, 'validation_error'));

    await typeSearchText('S-1042');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByText('No scan recorded today')).not.toBeOnTheScreen();
  });

  test('does not store the student reference on the phone', async () => {
    const { platform } = await renderWithAttendance([buildScan('boarded', 'Elm Park')]);

    await typeSearchText('S-1042');

    expect(JSON.stringify([...platform.storage.values])).not.toContain('S-1042');
  });

  test('sends no request in Fleet mode', async () => {
    const { server } = await renderApp({
      vehicles: [buildVehicle({ mode: 'fleet' })],
      settings: { defaultMode: 'fleet' },
    });

    await typeSearchText('S-1042');

    expect(server.getRequests('GET /attendance')).toEqual([]);
  });
});

describe('without vehicles', () => {
  test('points an admin to the web console', async () => {
    await renderApp();

    expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open web console' })).toBeOnTheScreen();
  });

  test('offers the mode that has vehicles', async () => {
    await renderApp({ vehicles: [buildVehicle({ label: 'Van 2', mode: 'fleet' })] });

    await pressButton('Switch to Fleet');

    expect(screen.getByText('Van 2')).toBeOnTheScreen();
  });

  test('offers Retry when the vehicles fail to load', async () => {
    await renderApp({ handlers: { 'GET /vehicles': () => createErrorResponse(400, 'error') } });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
