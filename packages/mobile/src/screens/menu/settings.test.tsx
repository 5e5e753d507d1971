import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrganization, buildRoute } from '../../testing/builders';
import { flushRequests, navigateTo, renderApp } from '../../testing/renderApp';
import { darkColors } from '../../theme';

jest.useFakeTimers();

const routes = [
  buildRoute({ name: 'Maple Loop', mode: 'school' }),
  buildRoute({ name: 'Parcel Run', mode: 'fleet' }),
];

async function chooseOption(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushRequests();
}

test.each(['Satellite', 'mi', 'Fleet', 'Dark'])('the choice %s survives a restart', async name => {
  const { restartApp } = await renderApp();
  await navigateTo('Settings');
  await chooseOption(name);

  await restartApp();
  await navigateTo('Settings');

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

test.each(['Show my location', 'Vehicles', 'Users', 'Expiry'])(
  'turning off %s survives a restart',
  async name => {
    const { restartApp } = await renderApp();
    await navigateTo('Settings');
    fireEvent(screen.getByLabelText(name), 'valueChange', false);
    await flushRequests();

    await restartApp();
    await navigateTo('Settings');

    expect(screen.getByLabelText(name)).toHaveProp('value', false);
  },
);

test('the dark theme applies at once', async () => {
  await renderApp();
  await navigateTo('Settings');

  await chooseOption('Dark');

  expect(screen.getByText('Settings')).toHaveStyle({ color: darkColors.textPrimary });
});

test('the app starts in the chosen mode', async () => {
  await renderApp({ routes, settings: { defaultMode: 'fleet' } });

  await navigateTo('Routes');

  expect(screen.getByText('Parcel Run')).toBeOnTheScreen();
  expect(screen.queryByText('Maple Loop')).toBeNull();
});

test('an organization without School mode starts in Fleet mode', async () => {
  const organizations = [buildOrganization({ modes: ['fleet'] })];
  await renderApp({ routes, organizations, settings: { defaultMode: 'school' } });

  await navigateTo('Routes');

  expect(screen.getByText('Parcel Run')).toBeOnTheScreen();
});

test('an organization with one mode is offered no starting mode', async () => {
  await renderApp({ organizations: [buildOrganization({ modes: ['school'] })] });

  await navigateTo('Settings');

  expect(screen.getByText('Theme')).toBeOnTheScreen();
  expect(screen.queryByText('Start in')).toBeNull();
});

test('says when the system blocks notifications', async () => {
  const { platform } = await renderApp();
  platform.notifications.hasPermission.mockResolvedValue(false);

  await navigateTo('Settings');

  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
});

test('says that notifications need the app running and that urgent alerts are e-mailed', async () => {
  await renderApp();

  await navigateTo('Settings');

  expect(screen.getByText(/only while Waybell is running.*also sent by e-mail/)).toBeOnTheScreen();
});
