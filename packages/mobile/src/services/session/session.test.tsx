import { act, screen } from '@testing-library/react-native';

import { buildMe, buildOrganization, buildStop, ORGANIZATION_ID } from '../../testing/builders';
import type { FakePlatform } from '../../testing/fakePlatform';
import { createErrorResponse } from '../../testing/FakeServer';
import {
  advanceTime,
  flushRequests,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';
import { submitSignIn } from '../../testing/submitSignIn';
import { REPAIR_INTERVAL_MS } from '../live/LiveSync';
import { getOrganizationKeyPrefix } from './sessionStorage';

jest.useFakeTimers();

const KEY_PREFIX = getOrganizationKeyPrefix(buildMe().id, ORGANIZATION_ID);
const UNSENT_DATA_KEY = `${KEY_PREFIX}unsentData`;

function getOrganizationKeys(platform: FakePlatform): string[] {
  return [...platform.storage.values.keys()].filter(key => key.startsWith(KEY_PREFIX));
}

function buildTwoOrganizations() {
  return {
    organizations: [buildOrganization(), buildOrganization({ id: 'depot', name: 'Depot Co' })],
    stops: [buildStop({ name: 'Elm Park' }), buildStop({ name: 'Dock 9', orgId: 'depot' })],
  };
}

async function renderAppWithExpiredSession() {
  const app = await renderApp();
  await app.platform.storage.setItem(UNSENT_DATA_KEY, '[]');
  app.server.sessionToken = 'next-token';
  app.server.handle('POST /auth/refresh', () => createErrorResponse(401, 'invalid_token'));
  await advanceTime(REPAIR_INTERVAL_MS);
  return app;
}

describe('token refresh', () => {
  test('concurrent requests with an expired token share one refresh', async () => {
    const { server } = await renderApp();
    server.sessionToken = 'next-token';

    act(() => server.sendChanges({ refetch: ['vehicles', 'routes', 'stops'] }));
    await flushRequests();

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
    expect(server.getRequests('GET /stops').at(-1)?.headers.authorization).toBe(
      'Bearer next-token',
    );
  });

  test('the renewed token is stored', async () => {
    const { server, platform } = await renderApp();
    server.sessionToken = 'next-token';

    await advanceTime(REPAIR_INTERVAL_MS);

    expect((await platform.tokenStore.loadTokens())?.sessionToken).toBe('next-token');
  });

  test('a server error during a refresh does not sign the user out', async () => {
    const { server } = await renderApp();
    server.sessionToken = 'next-token';
    server.handle('POST /auth/refresh', () => new Response('<html>', { status: 502 }));

    await advanceTime(REPAIR_INTERVAL_MS);

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  test('being offline with an expired token does not sign the user out', async () => {
    const { server, setIsOnline, restartApp } = await renderApp();
    await setIsOnline(false);
    server.sessionToken = 'next-token';

    await restartApp();
    await advanceTime(2 * REPAIR_INTERVAL_MS);

    expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  test('returns to Sign-in with an explanation and the e-mail filled in', async () => {
    await renderAppWithExpiredSession();

    expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(buildMe().email);
  });

  test('is noticed at once when the server closes the socket', async () => {
    const { server } = await renderApp();
    server.handle('POST /auth/refresh', () => createErrorResponse(401, 'invalid_token'));

    act(() => server.closeSockets(4401));
    await flushRequests();

    expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
  });

  test('erases the cache', async () => {
    const { platform } = await renderAppWithExpiredSession();

    expect(getOrganizationKeys(platform).filter(key => key.includes('cache'))).toEqual([]);
  });

  test('leaves unsent data for the same user to send', async () => {
    const { platform, restartApp } = await renderAppWithExpiredSession();
    await restartApp();

    await submitSignIn();

    expect(getOrganizationKeys(platform)).toContain(UNSENT_DATA_KEY);
  });

  test('leaves nothing for a different user', async () => {
    const { server, platform } = await renderAppWithExpiredSession();
    server.data.me = buildMe({ id: 'user-2' });

    await submitSignIn();

    expect(getOrganizationKeys(platform)).toEqual([]);
  });
});

test('disabling the account returns to Sign-in and says so', async () => {
  const { server } = await renderApp();
  server.handle('GET /me', () => createErrorResponse(403, 'account_disabled'));

  act(() => server.closeSockets(4403));

  expect(await screen.findByText(/This account is disabled/)).toBeOnTheScreen();
});

describe('removal from the organization', () => {
  test('shows "Access removed" when the socket is closed for it', async () => {
    const { server } = await renderApp();
    server.data.organizations = [];

    act(() => server.closeSockets(4403));

    expect(await screen.findByText('Access removed')).toBeOnTheScreen();
    expect(screen.getByText(/no longer a member of Lakeview School District/)).toBeOnTheScreen();
  });

  test('erases the data of that organization when a request is refused', async () => {
    const { server, platform } = await renderApp();
    expect(getOrganizationKeys(platform)).not.toEqual([]);
    server.data.organizations = [];

    act(() => server.sendChanges({ refetch: ['stops'] }));
    await advanceTime(REPAIR_INTERVAL_MS);

    expect(getOrganizationKeys(platform)).toEqual([]);
  });

  test('offers the other organizations', async () => {
    const { server } = await renderApp(buildTwoOrganizations());
    server.data.organizations.shift();
    act(() => server.closeSockets(4403));

    await pressButton(/Depot Co/);
    await openTab('Stops');

    expect(screen.getByText('Dock 9')).toBeOnTheScreen();
  });
});

describe('switching organization', () => {
  test('shows no record of the previous one while the new one loads', async () => {
    const { server } = await renderApp(buildTwoOrganizations());
    await openTab('Stops');
    expect(screen.getByText('Elm Park')).toBeOnTheScreen();
    server.handle('GET /stops', () => new Promise(() => undefined));
    await navigateTo('OrganizationPicker');

    await pressButton(/Depot Co/);
    await openTab('Stops');

    expect(screen.queryByText('Elm Park', { includeHiddenElements: true })).toBeNull();
  });

  test('leaves only a socket for the new one', async () => {
    const { server } = await renderApp(buildTwoOrganizations());
    await navigateTo('OrganizationPicker');

    await pressButton(/Depot Co/);

    const openSockets = server.sockets.filter(socket => socket.isOpen);
    expect(openSockets.map(socket => socket.sentMessages)).toEqual([
      [{ type: 'authenticate', token: 'session-token', organizationId: 'depot' }],
    ]);
  });

  test('completes when the account changes while the cache is being restored', async () => {
    const { server, platform } = await renderApp(buildTwoOrganizations());
    await navigateTo('OrganizationPicker');
    let resolveKeys;
    jest
      .spyOn(platform.storage, 'getAllKeys')
      .mockReturnValueOnce(new Promise(resolve => (resolveKeys = resolve)));
    await pressButton(/Depot Co/);

    server.data.me = buildMe({ name: 'New Name' });
    act(() => server.sendChanges({ refetch: ['me'] }));
    await flushRequests();
    resolveKeys([]);
    await flushRequests();

    expect(server.sockets.at(-1).sentMessages).toMatchObject([{ organizationId: 'depot' }]);
  });

  test('holds after a restart', async () => {
    const { restartApp } = await renderApp(buildTwoOrganizations());
    await navigateTo('OrganizationPicker');
    await pressButton(/Depot Co/);

    await restartApp();
    await openTab('Stops');

    expect(screen.getByText('Dock 9')).toBeOnTheScreen();
  });
});
