import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { REQUEST_TIMEOUT_MS } from '../../services/api/sendRequest';
import { buildOrganization } from '../../testing/builders';
import { createFakePlatform } from '../../testing/fakePlatform';
import { createErrorResponse, PASSWORD, SERVER_URL } from '../../testing/FakeServer';
import { advanceTime, pressButton, renderApp } from '../../testing/renderApp';
import { submitSignIn } from '../../testing/submitSignIn';

jest.useFakeTimers();

test('a fresh install shows Sign-in without a sign-up option', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByText('Sign in to Waybell')).toBeOnTheScreen();
  expect(screen.queryByText(/sign up|register|create/i)).toBeNull();
});

test('a fresh install discards the tokens that the keychain kept from an earlier install', async () => {
  const platform = createFakePlatform();
  await platform.tokenStore.saveTokens({ sessionToken: 'session-token', refreshToken: 'old' });

  await renderApp({ isSignedIn: false, platform });

  expect(screen.getByText('Sign in to Waybell')).toBeOnTheScreen();
  expect(await platform.tokenStore.loadTokens()).toBeNull();
});

test('a user with one organization goes straight to the map', async () => {
  await renderApp({ isSignedIn: false });

  await submitSignIn();

  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('a user with several organizations chooses one, which is stored as active', async () => {
  const organizations = [buildOrganization(), buildOrganization({ id: 'depot', name: 'Depot Co' })];
  const { server } = await renderApp({ isSignedIn: false, organizations });
  await submitSignIn();

  await pressButton(/Depot Co/);

  expect(server.data.me.activeOrgId).toBe('depot');
  expect(server.getRequests('GET /vehicles')[0]?.headers['x-organization-id']).toBe('depot');
});

test('the session survives a restart', async () => {
  const { restartApp } = await renderApp({ isSignedIn: false });
  await submitSignIn();

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

test('neither the tokens nor the password are written to plain storage', async () => {
  const { platform } = await renderApp({ isSignedIn: false });

  await submitSignIn();

  const storedText = [...platform.storage.values.values()].join();
  expect(storedText).toContain('dana@example.org');
  expect(storedText).not.toMatch(new RegExp(`session-token|refresh-token|${PASSWORD}`));
});

test.each([
  [401, 'bad_credentials', 'Wrong e-mail or password.'],
  [403, 'account_disabled', /This account is disabled/],
  [429, 'login_locked', /Too many failed attempts/],
  [502, 'unexpected_response', /Something went wrong/],
])('explains a %i %s response', async (status, code, expectedMessage) => {
  const handlers = { 'POST /auth/login': () => createErrorResponse(status, code) };
  await renderApp({ isSignedIn: false, handlers });

  await submitSignIn();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('says that the phone is offline and keeps what was typed', async () => {
  const { setIsOnline } = await renderApp({ isSignedIn: false });
  await setIsOnline(false);

  await submitSignIn();

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test('gives up on a server that never answers', async () => {
  const handlers = { 'POST /auth/login': () => new Promise(() => undefined) };
  await renderApp({ isSignedIn: false, handlers });
  await submitSignIn();

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('names the empty fields without calling the server', async () => {
  const { server } = await renderApp({ isSignedIn: false });

  await pressButton('Sign in');

  expect(screen.getByText('Enter your e-mail.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('"Forgot password" opens the reset page of the web console', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApp({ isSignedIn: false });

  fireEvent.press(screen.getByRole('button', { name: 'Forgot password' }));

  expect(openUrl).toHaveBeenCalledWith(`${SERVER_URL}/console/password-reset/`);
});
