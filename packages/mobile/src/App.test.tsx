import { screen } from '@testing-library/react-native';

import { REPAIR_INTERVAL_MS } from './services/live/LiveSync';
import { buildRoute, buildSite, buildStop, buildVehicle } from './testing/builders';
import { PHONE_POSITION } from './testing/fakePlatform';
import { layOutMap } from './testing/layOutMap';
import { advanceTime, navigateTo, openTab, pressButton, renderApp } from './testing/renderApp';

jest.useFakeTimers();

describe('a cold start in airplane mode', () => {
  async function restartOffline() {
    const { setIsOnline, restartApp } = await renderApp({
      vehicles: [buildVehicle({ label: 'Bus 14' })],
      routes: [buildRoute({ name: 'Maple Loop' })],
      stops: [buildStop({ name: 'Elm Park' })],
      sites: [buildSite({ name: 'North Depot' })],
    });
    await setIsOnline(false);
    await restartApp();
  }

  test('shows the vehicles on the map under the "Last updated" bar', async () => {
    await restartOffline();

    await layOutMap('Map of buses');

    expect(screen.getByLabelText('Bus 14, moving')).toBeOnTheScreen();
    expect(screen.getByText(/Offline · Last updated/)).toBeOnTheScreen();
  });

  test.each([
    ['Routes', 'Maple Loop'],
    ['Sites', 'North Depot'],
  ] as const)('shows %s although it was never opened', async (screenName, expectedText) => {
    await restartOffline();

    await navigateTo(screenName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Stops', 'Elm Park'],
    ['Alerts', 'No alerts in this range'],
  ])('shows the %s tab although it was never opened', async (tabName, expectedText) => {
    await restartOffline();

    await openTab(tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test("the phone's location is in no request and no storage", async () => {
  const { server, platform, setAppState } = await renderApp({ vehicles: [buildVehicle()] });
  await layOutMap('Map of buses');
  await pressButton('Show my location');
  for (const tabName of ['Stops', 'Alerts', 'Menu', 'Map']) {
    await openTab(tabName);
  }
  await advanceTime(REPAIR_INTERVAL_MS);
  await setAppState('background');

  const outputText = JSON.stringify([
    server.requests.map(request => ({ ...request, query: request.query.toString() })),
    server.sockets.map(({ url, sentMessages }) => [url, sentMessages]),
    [...platform.storage.values],
    await platform.tokenStore.loadTokens(),
  ]);

  expect(platform.location.getCurrentPosition).toHaveBeenCalled();
  // Two decimals also catch a rounded position.
  expect(outputText).not.toContain(PHONE_POSITION.lat.toFixed(2));
  expect(outputText).not.toContain(PHONE_POSITION.lng.toFixed(2));
});
