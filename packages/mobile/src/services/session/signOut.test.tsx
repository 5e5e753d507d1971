import { screen } from '@testing-library/react-native';

import { createErrorResponse, type FakeServer } from '../../testing/FakeServer';
import { advanceTime, openTab, pressButton, renderApp } from '../../testing/renderApp';
import { submitSignIn } from '../../testing/submitSignIn';
import { REPAIR_INTERVAL_MS } from '../live/LiveSync';

jest.useFakeTimers();

async function signOut(): Promise<void> {
  await openTab('Menu');
  await pressButton('Sign out');
}

async function renderAppSignedOutOffline() {
  const app = await renderApp();
  await app.setIsOnline(false);
  await signOut();
  return app;
}

function getRevokedTokens(server: FakeServer): unknown[] {
  return server.getRequests('POST /auth/logout').map(({ body }) => body.refreshToken);
}

describe('signing out', () => {
  test('clears the push token', async () => {
    const { server } = await renderApp();

    await signOut();

    expect(server.data.me.pushToken).toBeNull();
  });

  test('revokes the refresh token', async () => {
    const { server } = await renderApp();

    await signOut();

    expect(getRevokedTokens(server)).toEqual(['refresh-token']);
  });

  test('removes the tokens from the phone', async () => {
    const { platform } = await renderApp();

    await signOut();

    expect(await platform.tokenStore.loadTokens()).toBeNull();
  });

  test('removes tokens that the server no longer accepts', async () => {
    const { server, platform } = await renderApp();
    server.handle('POST /auth/logout', () => createErrorResponse(401, 'invalid_token'));

    await signOut();

    expect(await platform.tokenStore.loadTokens()).toBeNull();
  });
});

describe('signing out while offline', () => {
  test('erases everything but the settings from storage', async () => {
    const { platform } = await renderAppSignedOutOffline();

    await advanceTime(REPAIR_INTERVAL_MS);

    expect([...platform.storage.values.keys()]).toEqual(['settings']);
  });

  test('holds after a restart', async () => {
    const { restartApp } = await renderAppSignedOutOffline();

    await restartApp();

    expect(screen.getByText('Sign in to Waybell')).toBeOnTheScreen();
  });

  test('revokes the refresh token when the network returns', async () => {
    const { server, setIsOnline } = await renderAppSignedOutOffline();

    await setIsOnline(true);

    expect(getRevokedTokens(server)).toEqual(['refresh-token']);
  });

  test('clears the push token although the session token has expired since', async () => {
    const { server, setIsOnline } = await renderAppSignedOutOffline();
    server.sessionToken = 'next-token';

    await setIsOnline(true);

    expect(server.data.me.pushToken).toBeNull();
  });

  test('revokes the refresh token at the next start', async () => {
    const { server, restartApp } = await renderAppSignedOutOffline();
    server.isReachable = true;

    await restartApp();

    expect(getRevokedTokens(server)).toEqual(['refresh-token']);
  });

  test('revokes the refresh token at the next sign-in', async () => {
    const { server } = await renderAppSignedOutOffline();
    server.isReachable = true;

    await submitSignIn();

    expect(getRevokedTokens(server)).toEqual(['refresh-token']);
  });

  test('never revokes the tokens of a later sign-in', async () => {
    const { server, setIsOnline } = await renderAppSignedOutOffline();
    server.isReachable = true;
    server.handle('POST /auth/logout', () => new Response('<html>', { status: 502 }));
    server.handle('POST /auth/login', () => ({
      sessionToken: server.sessionToken,
      refreshToken: 'later-token',
    }));
    await submitSignIn();

    await setIsOnline(true);

    expect(getRevokedTokens(server)).not.toContain('later-token');
  });
});
