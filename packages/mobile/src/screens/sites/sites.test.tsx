import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildSite, buildVehicle } from '../../testing/builders';
import { getRow } from '../../testing/listRows';
import { flushRequests, navigateTo, pressButton } from '../../testing/renderApp';
import {
  buildRouteBus,
  renderMorning,
  VEHICLE_ID,
  type MorningOptions,
} from '../../testing/tripFixtures';

async function openSites(options?: MorningOptions) {
  const app = await renderMorning({
    vehicles: [
      buildRouteBus(),
      buildVehicle({ id: 'van-1', label: 'Van 1', mode: 'fleet' }),
      buildVehicle({ id: 'van-2', label: 'Van 2', mode: 'fleet' }),
    ],
    sites: [
      buildSite({
        name: 'North Depot',
        address: '100 Main Street',
        vehicleIds: [VEHICLE_ID, 'van-1'],
      }),
      buildSite({ name: 'Overflow Lot', address: '7 River Road', lat: null, lng: null }),
      buildSite({ name: 'Van Yard', vehicleIds: ['van-2'] }),
    ],
    ...options,
  });
  await navigateTo('Sites');
  return app;
}

test('shows the address', async () => {
  await openSites();

  expect(getRow('North Depot')).toHaveTextContent(/100 Main Street/);
});

test("counts only the current mode's vehicles", async () => {
  await openSites();

  expect(getRow('North Depot')).toHaveTextContent(/1 bus/);
});

test('hides a site that has only vehicles of the other mode', async () => {
  await openSites();

  expect(screen.queryByText('Van Yard')).toBeNull();
});

test.each([
  ['With buses', 'North Depot', 'Overflow Lot'],
  ['Without buses', 'Overflow Lot', 'North Depot'],
])('filters by "%s"', async (filterLabel, expectedName, hiddenName) => {
  await openSites();

  fireEvent.press(screen.getByRole('radio', { name: filterLabel }));

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
  expect(screen.queryByText(hiddenName)).toBeNull();
});

test('shows a new site after a pull to refresh', async () => {
  const { server } = await openSites();
  server.data.sites.push(buildSite({ name: 'East Garage' }));

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await flushRequests();

  expect(screen.getByText('East Garage')).toBeOnTheScreen();
});

test("opens Vehicle Track from a site's bus", async () => {
  await openSites();

  await pressButton(/North Depot/);
  await pressButton(/Bus 14/);

  expect(screen.getByRole('tab', { name: 'Current trip' })).toBeOnTheScreen();
});

test('shows the address of a site that has no coordinates', async () => {
  await openSites();

  await pressButton(/Overflow Lot/);

  expect(screen.getByText('7 River Road')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map of Overflow Lot')).toBeNull();
});

test('points an organization without sites to the web console', async () => {
  await openSites({ sites: [] });

  expect(screen.getByText(/Add depots .* web console/)).toBeOnTheScreen();
});

test('says so when the site no longer exists', async () => {
  await openSites();

  await navigateTo('SiteDetail', { siteId: 'deleted-site' });

  expect(screen.getByText('This site is no longer available')).toBeOnTheScreen();
});
