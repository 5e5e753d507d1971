import { act, fireEvent, getDefaultNormalizer, screen } from '@testing-library/react-native';

import type { Alert } from '../../services/types';
import { applyStatus, buildAlert, createAlertHandlers } from '../../testing/alerts';
import { buildVehicle, getTimestampMinutesAgo } from '../../testing/builders';
import { createErrorResponse } from '../../testing/FakeServer';
import {
  advanceTime,
  flushRequests,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

const DAY_MINUTES = 24 * 60;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));

function buildAlertAt(vehicleLabel: string, minutesAgo: number): Alert {
  return buildAlert({ vehicleLabel, createdAt: getTimestampMinutesAgo(minutesAgo) });
}

async function openInbox(alerts: Alert[], pageSize?: number) {
  const app = await renderApp({ handlers: createAlertHandlers(alerts, pageSize) });
  await openTab('Alerts');
  return app;
}

function getRowTitles(): string[] {
  const normalizeText = getDefaultNormalizer();
  return screen
    .queryAllByText(/^Overspeed · /)
    .map(element => normalizeText(String(element.props.children)));
}

async function pressOption(role: 'radio' | 'checkbox', name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushRequests();
}

test('groups alerts by day', async () => {
  await openInbox([buildAlertAt('Bus 1', 5), buildAlertAt('Bus 2', 2 * DAY_MINUTES)]);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Friday, Jan 8' })).toBeOnTheScreen();
});

test('names the default range when it has no alerts', async () => {
  await openInbox([]);

  expect(screen.getByText('Nothing was raised from Jan 4 to Jan 10.')).toBeOnTheScreen();
});

test('sorts oldest first', async () => {
  await openInbox([buildAlertAt('Bus 1', 5), buildAlertAt('Bus 2', 10)]);

  await pressButton('Newest');

  expect(getRowTitles()).toEqual(['Overspeed · Bus 2', 'Overspeed · Bus 1']);
});

test('filters the saved alerts by status while offline', async () => {
  const resolvedAlert = applyStatus(buildAlertAt('Bus 2', 10), 'resolved');
  const { setIsOnline } = await openInbox([buildAlertAt('Bus 1', 5), resolvedAlert]);
  await setIsOnline(false);

  await pressOption('radio', 'Resolved');

  expect(getRowTitles()).toEqual(['Overspeed · Bus 2']);
});

test('loads the next page at the end of the list', async () => {
  await openInbox([buildAlertAt('Bus 1', 5), buildAlertAt('Bus 2', 10)], 1);

  expect(await screen.findByText('Overspeed · Bus 2')).toBeOnTheScreen();
});

test('offers Retry when the first load fails', async () => {
  const { server } = await renderApp({
    handlers: { 'GET /alerts': () => createErrorResponse(500, 'error') },
  });
  await openTab('Alerts');
  await advanceTime(2000);
  server.handle('GET /alerts', () => ({ results: [buildAlert()], next: null }));

  await pressButton('Retry');

  expect(getRowTitles()).toHaveLength(1);
});

test('adds an alert from the socket without refetching the list', async () => {
  const { server } = await openInbox([]);
  const requestCount = server.getRequests('GET /alerts').length;

  act(() => server.sendChanges({ alerts: [buildAlert({ isBackfilled: true })] }));
  await flushRequests();

  expect(getRowTitles()).toEqual(['Overspeed · Bus 14']);
  expect(server.getRequests('GET /alerts')).toHaveLength(requestCount);
});

test('counts open alerts of any date on the tab', async () => {
  await openInbox([buildAlertAt('Bus 1', 5), buildAlertAt('Bus 2', 200 * DAY_MINUTES)]);

  expect(screen.getByLabelText('Alerts, 2 open')).toBeOnTheScreen();
});

test('leads to an open alert that is older than the range', async () => {
  await openInbox([buildAlertAt('Bus 2', 200 * DAY_MINUTES)]);

  await pressButton('Show');

  expect(getRowTitles()).toEqual(['Overspeed · Bus 2']);
});

test('applies a preset range', async () => {
  await openInbox([applyStatus(buildAlertAt('Bus 2', 20 * DAY_MINUTES), 'resolved')]);
  await pressButton('Last 7 days');

  await pressOption('radio', 'Last 30 days');

  expect(getRowTitles()).toEqual(['Overspeed · Bus 2']);
});

test('applies a range from the calendar', async () => {
  await openInbox([]);
  await pressButton('Last 7 days');

  await pressOption('checkbox', /January 2,/);
  await pressOption('checkbox', /January 5,/);
  await pressButton('Apply');

  expect(screen.getByText('Nothing was raised from Jan 2 to Jan 5.')).toBeOnTheScreen();
});

test('refuses a range of 100 days', async () => {
  await openInbox([]);
  await pressButton('Last 7 days');

  for (let monthCount = 0; monthCount < 3; monthCount += 1) {
    await pressButton('Previous month');
  }
  await pressOption('checkbox', /October 3,/);

  expect(screen.getByText('100 days is over the 90-day limit.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('switches to the mode of the vehicle on "Go to vehicle"', async () => {
  const vehicle = buildVehicle({ label: 'Van 3', mode: 'fleet' });
  const alert = buildAlert({ vehicleId: vehicle.id });
  await renderApp({ vehicles: [vehicle], handlers: createAlertHandlers([alert]) });
  await openTab('Alerts');
  await pressButton(/^Overspeed/);

  await pressButton(/^Go to vehicle/);
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Map');

  expect(screen.getByRole('radio', { name: 'Fleet' })).toBeChecked();
});

test('does not resolve an alert on a double tap on Acknowledge', async () => {
  const alert = buildAlert();
  await openInbox([alert]);
  await pressButton(/^Overspeed/);

  await pressButton('Acknowledge');
  await pressButton('Resolve');

  expect(alert.status).toBe('acknowledged');
});

test('shows who acknowledged an alert that is open on the screen', async () => {
  const alert = buildAlert();
  const { server } = await openInbox([alert]);
  await pressButton(/^Overspeed/);

  act(() => server.sendChanges({ alerts: [applyStatus(alert, 'acknowledged')] }));

  expect(await screen.findByText('By Marcus Bell')).toBeOnTheScreen();
});
