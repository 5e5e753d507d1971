import { screen } from '@testing-library/react-native';

import { buildVehicle } from '../../testing/builders';
import { createFakePlatform, PHONE_POSITION } from '../../testing/fakePlatform';
import { advanceTime, pressButton } from '../../testing/renderApp';
import { renderMapScreen } from '../../testing/renderMapScreen';

const BANNER_TEXT = /^Location is off/;

function renderWithDeniedLocation() {
  const platform = createFakePlatform();
  platform.location.requestPermission.mockResolvedValue('denied');
  return renderMapScreen({ platform });
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('shows the blue dot once permission is granted', async () => {
  await renderMapScreen({});

  expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', true);
});

test('shows a banner in place of the blue dot when permission is denied', async () => {
  await renderWithDeniedLocation();

  expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', false);
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
});

test('opens the system settings from the banner', async () => {
  const { platform } = await renderWithDeniedLocation();

  await pressButton('Settings');

  expect(platform.location.openSettings).toHaveBeenCalledTimes(1);
});

test('removes the banner when the app resumes with permission', async () => {
  const { setAppState } = await renderWithDeniedLocation();

  await setAppState('active');

  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});

test('asks for no permission when the setting is off', async () => {
  const { platform } = await renderMapScreen({ settings: { showMyLocation: false } });

  expect(platform.location.requestPermission).not.toHaveBeenCalled();
});

test('opens on the phone when no vehicle has a position', async () => {
  await renderMapScreen({ vehicles: [] });

  expect(screen.getByTestId('map').props.camera.center.latitude).toBe(PHONE_POSITION.lat);
});

test('centres the map on the phone', async () => {
  await renderMapScreen({ vehicles: [buildVehicle()] });

  await pressButton('Show my location');

  expect(screen.getByTestId('map').props.camera.center.latitude).toBe(PHONE_POSITION.lat);
});

test('explains why the phone has no position', async () => {
  const { platform } = await renderMapScreen({});
  platform.location.getCurrentPosition.mockResolvedValue({ status: 'unavailable' });

  await pressButton('Show my location');

  expect(screen.getByText(/^Can’t find your location/)).toBeOnTheScreen();
});

test('neither sends nor stores the position of the phone', async () => {
  const { platform, server } = await renderMapScreen({});

  await pressButton('Show my location');
  await advanceTime(20_000);

  const output = server.requests.map(({ query, ...request }) => [request, query.toString()]);
  expect(JSON.stringify([output, [...platform.storage.values]])).not.toContain('40.123');
});
