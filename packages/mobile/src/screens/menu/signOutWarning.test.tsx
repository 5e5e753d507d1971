import { screen } from '@testing-library/react-native';

import { buildAlert, createAlertHandlers } from '../../testing/alerts';
import { buildOrganization } from '../../testing/builders';
import { navigateTo, openTab, pressButton, renderApp } from '../../testing/renderApp';

jest.useFakeTimers();

async function acknowledgeAlertOffline() {
  const alert = buildAlert();
  const app = await renderApp({
    organizations: [buildOrganization(), buildOrganization({ id: 'depot', name: 'Depot Co' })],
    handlers: createAlertHandlers([alert]),
  });
  await navigateTo('AlertDetail', { alertId: alert.id });
  await app.setIsOnline(false);
  await pressButton('Acknowledge');
  await pressButton('Back');
  await openTab('Menu');
  return app;
}

test('signing out with a pending alert action warns first', async () => {
  const { platform } = await acknowledgeAlertOffline();

  await pressButton('Sign out');

  expect(screen.getByText('1 alert action still pending')).toBeOnTheScreen();
  expect(await platform.tokenStore.loadTokens()).not.toBeNull();
});

test('the warning also counts the actions of an organization that is not open', async () => {
  await acknowledgeAlertOffline();
  await navigateTo('OrganizationPicker');
  await pressButton(/Depot Co/);
  await openTab('Menu');

  await pressButton('Sign out');

  expect(screen.getByText('1 alert action still pending')).toBeOnTheScreen();
});

test('"Sign out anyway" erases the pending action', async () => {
  const { platform } = await acknowledgeAlertOffline();
  await pressButton('Sign out');

  await pressButton('Sign out anyway');

  expect([...platform.storage.values.keys()]).toEqual(['settings']);
});
