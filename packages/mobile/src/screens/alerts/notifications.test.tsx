import { act, screen } from '@testing-library/react-native';

import type { NotificationTarget } from '../../platform/notifications/types';
import type { Alert } from '../../services/types';
import { applyStatus, buildAlert, createAlertHandlers } from '../../testing/alerts';
import { getTimestampMinutesAgo, ORGANIZATION_ID } from '../../testing/builders';
import { createFakePlatform } from '../../testing/fakePlatform';
import type { FakeServer } from '../../testing/FakeServer';
import {
  advanceTime,
  flushRequests,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';
import { BANNER_DURATION_MS } from './AlertBanner';

beforeEach(() => jest.useFakeTimers());

async function sendAlerts(server: FakeServer, ...alerts: Alert[]): Promise<void> {
  act(() => server.sendChanges({ alerts }));
  await flushRequests();
}

function buildSosAlert(): Alert {
  return buildAlert({ type: 'sos', isUrgent: true, details: {} });
}

function queryBanner() {
  return screen.queryByRole('button', { name: /^New alert/ });
}

/** Starts the app as a tap on a notification does. */
function renderAppFromNotification(alert: Alert, organizationId: string) {
  const platform = createFakePlatform();
  platform.notifications.onPress.mockImplementation(
    (handler: (target: NotificationTarget) => void) => {
      handler({ alertId: alert.id, organizationId });
      return () => undefined;
    },
  );
  return renderApp({ platform, handlers: createAlertHandlers([alert]) });
}

test('sends the push token once', async () => {
  const { server } = await renderApp();

  await advanceTime(61_000);

  expect(server.getRequests('PATCH /me').map(request => request.body)).toEqual([
    { pushToken: expect.stringMatching(/^socket:/) },
  ]);
});

test('notifies once for an alert that changes later', async () => {
  const { server, platform } = await renderApp();
  const alert = buildAlert();

  await sendAlerts(server, alert);
  await sendAlerts(server, { ...alert, version: 2 });

  expect(platform.notifications.display.mock.calls).toEqual([
    [expect.objectContaining({ alertId: alert.id, title: 'Overspeed · Bus 14' })],
  ]);
});

test.each<[string, () => Partial<Alert>]>([
  ['is from a late upload', () => ({ isBackfilled: true })],
  ['was raised before the app started', () => ({ createdAt: getTimestampMinutesAgo(5) })],
  ['is in a category that is turned off', () => ({ category: 'expiry' })],
])('does not notify for an alert that %s', async (_, getFields) => {
  const { server, platform } = await renderApp({ settings: { pushCategories: ['vehicle'] } });

  await sendAlerts(server, buildAlert(getFields()));

  expect(platform.notifications.display).not.toHaveBeenCalled();
  expect(queryBanner()).toBeNull();
});

test('notifies when recent positions confirm an alert from a late upload', async () => {
  const { server, platform } = await renderApp();
  const alert = buildAlert({ isBackfilled: true });
  await sendAlerts(server, alert);

  await sendAlerts(server, { ...alert, version: 2, isBackfilled: false });

  expect(platform.notifications.display).toHaveBeenCalledTimes(1);
});

test('notifies on a phone whose clock is 4 minutes fast', async () => {
  const { server, platform, setIsOnline } = await renderApp();
  server.clockOffsetMs = -4 * 60_000;
  await setIsOnline(true);

  await sendAlerts(server, buildAlert({ createdAt: server.getServerTime() }));

  expect(platform.notifications.display).toHaveBeenCalledTimes(1);
});

test('notifies on resume for an alert that was raised in the background', async () => {
  const alerts: Alert[] = [];
  const { platform, setAppState } = await renderApp({ handlers: createAlertHandlers(alerts) });
  await setAppState('background');
  alerts.push(buildAlert());

  await setAppState('active');

  expect(platform.notifications.display).toHaveBeenCalledTimes(1);
});

test('withdraws the notification and the banner when a colleague acts', async () => {
  const { server, platform } = await renderApp();
  const alert = buildSosAlert();
  await sendAlerts(server, alert);

  await sendAlerts(server, applyStatus(alert, 'acknowledged'));

  expect(platform.notifications.cancel).toHaveBeenCalledWith(alert.id);
  expect(queryBanner()).toBeNull();
});

test('opens Alert Detail from the banner', async () => {
  const alert = buildAlert();
  const { server } = await renderApp({ handlers: createAlertHandlers([alert]) });
  await sendAlerts(server, alert);

  await pressButton(/^New alert/);

  expect(screen.getByText(alert.message)).toBeOnTheScreen();
});

test('hides the banner after a few seconds', async () => {
  const { server } = await renderApp();
  await sendAlerts(server, buildAlert());

  await advanceTime(BANNER_DURATION_MS);

  expect(queryBanner()).toBeNull();
});

test('keeps an urgent alert in the banner over later ones', async () => {
  const { server } = await renderApp();
  await sendAlerts(server, buildSosAlert(), buildAlert());

  await advanceTime(BANNER_DURATION_MS);

  expect(queryBanner()).toHaveAccessibleName(/SOS/);
});

test('opens Alert Detail when a notification starts the app', async () => {
  const alert = buildAlert({ isBackfilled: true });

  await renderAppFromNotification(alert, ORGANIZATION_ID);

  expect(screen.getByText(alert.message)).toBeOnTheScreen();
});

test('ignores a tap on a notification of another organization', async () => {
  const alert = buildAlert({ isBackfilled: true });

  await renderAppFromNotification(alert, 'other-organization');

  expect(screen.queryByText(alert.message)).toBeNull();
});

test('removes the notifications on sign-out', async () => {
  const { platform } = await renderApp();
  await openTab('Menu');

  await pressButton('Sign out');

  expect(platform.notifications.cancelAll).toHaveBeenCalled();
});

test('leaves the notifications when the app closes', async () => {
  const { platform, restartApp } = await renderApp();

  await restartApp();

  expect(platform.notifications.cancelAll).not.toHaveBeenCalled();
});
