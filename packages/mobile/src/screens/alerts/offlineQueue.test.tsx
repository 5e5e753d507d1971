import { screen } from '@testing-library/react-native';

import { RETRY_INTERVAL_MS } from '../../services/alerts/AlertActionQueue';
import type { Alert } from '../../services/types';
import { applyStatus, buildAlert, createAlertHandlers } from '../../testing/alerts';
import { createErrorResponse, type FakeServer } from '../../testing/FakeServer';
import { advanceTime, navigateTo, openTab, pressButton, renderApp } from '../../testing/renderApp';
import { submitSignIn } from '../../testing/submitSignIn';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));

async function renderOfflineInbox(...alerts: Alert[]) {
  const app = await renderApp({ handlers: createAlertHandlers(alerts) });
  await openTab('Alerts');
  await app.setIsOnline(false);
  return app;
}

async function changeStatus(alert: Alert, buttonName: 'Acknowledge' | 'Resolve'): Promise<void> {
  await navigateTo('AlertDetail', { alertId: alert.id });
  await pressButton(buttonName);
  await pressButton('Back');
}

function getSentActions(server: FakeServer): string[] {
  return server.requests
    .filter(({ method, path }) => method === 'PATCH' && path.startsWith('/alerts/'))
    .map(({ path, body }) => `${path.replace('/alerts/', '')} ${String(body.status)}`);
}

test('shows an offline action as pending', async () => {
  const alert = buildAlert();
  await renderOfflineInbox(alert);

  await changeStatus(alert, 'Resolve');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('leaves a pending alert out of the tab badge', async () => {
  const alert = buildAlert();
  await renderOfflineInbox(alert, buildAlert());

  await changeStatus(alert, 'Resolve');

  expect(screen.getByLabelText('Alerts, 1 open')).toBeOnTheScreen();
});

test('replays actions in order on reconnect', async () => {
  const [first, second] = [buildAlert({ id: 'first' }), buildAlert({ id: 'second' })];
  const { server, setIsOnline } = await renderOfflineInbox(first, second);
  await changeStatus(second, 'Acknowledge');
  await changeStatus(first, 'Resolve');
  await changeStatus(second, 'Resolve');

  await setIsOnline(true);

  expect(getSentActions(server)).toEqual([
    'second acknowledged',
    'first resolved',
    'second resolved',
  ]);
  expect(screen.queryByText('Pending')).toBeNull();
});

test('keeps an action across a restart', async () => {
  const alert = buildAlert();
  const { restartApp, setIsOnline } = await renderOfflineInbox(alert);
  await changeStatus(alert, 'Resolve');

  await restartApp();
  await setIsOnline(true);

  expect(alert.status).toBe('resolved');
});

test('keeps an action across an expired session', async () => {
  const alert = buildAlert();
  const { server, setIsOnline } = await renderOfflineInbox(alert);
  await changeStatus(alert, 'Resolve');
  server.sessionToken = 'new-session-token';
  server.handle('POST /auth/refresh', () => createErrorResponse(401, 'invalid_token'));
  await setIsOnline(true);
  expect(alert.status).toBe('open');

  await submitSignIn();

  expect(alert.status).toBe('resolved');
});

test.each(['Acknowledge', 'Resolve'] as const)(
  'says who resolved the alert first after %s',
  async buttonName => {
    const alert = buildAlert();
    const { setIsOnline } = await renderOfflineInbox(alert);
    await changeStatus(alert, buttonName);
    Object.assign(alert, applyStatus(alert, 'resolved'));

    await setIsOnline(true);

    expect(screen.getByText(/^Marcus Bell resolved “Overspeed · Bus 14” first/)).toBeOnTheScreen();
  },
);

test('announces a rejection on another tab', async () => {
  const alert = buildAlert();
  const { setIsOnline } = await renderOfflineInbox(alert);
  await changeStatus(alert, 'Acknowledge');
  Object.assign(alert, applyStatus(alert, 'resolved'));
  await openTab('Menu');

  await setIsOnline(true);

  expect(screen.getByText(/^Marcus Bell resolved/)).toBeOnTheScreen();
});

test('keeps the notice of a refused action across a restart', async () => {
  const alert = buildAlert();
  const { server, setIsOnline, restartApp } = await renderOfflineInbox(alert);
  await changeStatus(alert, 'Resolve');
  server.handle(`PATCH /alerts/${alert.id}`, () => createErrorResponse(404, 'not_found'));
  await setIsOnline(true);

  await restartApp();
  await openTab('Alerts');

  expect(screen.getByText(/couldn’t be resolved/)).toBeOnTheScreen();
});

test('keeps an action that a captive portal answers', async () => {
  const alert = buildAlert();
  const { server, setIsOnline } = await renderOfflineInbox(alert);
  await changeStatus(alert, 'Resolve');
  server.handle(`PATCH /alerts/${alert.id}`, () => new Response('<html>', { status: 405 }));

  await setIsOnline(true);

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

describe('when the server fails on one action', () => {
  async function failFirstAction() {
    const [first, second] = [buildAlert(), buildAlert()];
    const { server, setIsOnline } = await renderOfflineInbox(first, second);
    await changeStatus(first, 'Resolve');
    await changeStatus(second, 'Resolve');
    server.handle(`PATCH /alerts/${first.id}`, () => createErrorResponse(500, 'error'));
    await setIsOnline(true);
    return { server, first, second };
  }

  test('sends the others', async () => {
    const { second } = await failFirstAction();

    expect(second.status).toBe('resolved');
  });

  test('retries it', async () => {
    const { server, first } = await failFirstAction();
    const endpoint = `PATCH /alerts/${first.id}`;
    server.handle(endpoint, request => createAlertHandlers([first])[endpoint]?.(request));

    await advanceTime(RETRY_INTERVAL_MS);

    expect(first.status).toBe('resolved');
  });

  test('lets the user give it up', async () => {
    await failFirstAction();

    await pressButton('Stop trying');

    expect(screen.queryByText('Pending')).toBeNull();
  });
});
