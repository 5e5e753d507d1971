import { expect, type Page, test } from '@playwright/test';

import { interceptServerConnection, openTab, signIn } from './support/app';
import { createOrganization, postPositions } from './support/server';

const BUS_POSITION = { deviceId: 'Bus 7', lat: 40.76, lng: -111.89 };

/** Signs in, opens only the map, and restarts the app with the server out of reach. */
async function restartOffline(page: Page) {
  const organization = await createOrganization({
    sites: [{ name: 'North Depot' }],
    stops: [
      { name: 'Elm Park', lat: 40.75, lng: -111.88 },
      { name: 'Birch Ave', lat: 40.74, lng: -111.88 },
    ],
    routes: [{ name: 'Maple Loop', stops: ['Elm Park', 'Birch Ave'], mode: 'school' }],
    vehicles: [{ label: 'Bus 7', mode: 'school' }],
  });
  await postPositions(organization, [{ ...BUS_POSITION, speedKmh: 0, secondsAgo: 10 }]);
  const connection = await interceptServerConnection(page);
  await signIn(page, organization.member);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  for (const text of ['Bus 7', 'North Depot', 'Elm Park', 'Maple Loop', 'pageParams']) {
    await expect.poll(readStorage).toContain(text);
  }
  await connection.block();
  await page.reload();
  return { organization, connection };
}

test('a cold start offline shows the map and every list under the bar', async ({ page }) => {
  await restartOffline(page);
  const expectOnScreen = async (text: string) => {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
    await expect(page.getByText(/Last updated \d+:\d\d/)).toBeVisible();
  };

  await expect(page.getByTestId('map').getByLabel('Bus 7, idle')).toBeVisible();
  await openTab(page, 'Stops');
  await expectOnScreen('Elm Park');
  await openTab(page, 'Alerts');
  await expectOnScreen('No alerts in this range');
  await openTab(page, 'Menu');
  await page.getByRole('button', { name: /^Sites/ }).click();
  await expectOnScreen('North Depot');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Routes/ }).click();
  await expectOnScreen('Maple Loop');
});

test('the app catches up by itself when the server is back', async ({ page }) => {
  const { organization, connection } = await restartOffline(page);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await postPositions(organization, [{ ...BUS_POSITION, lat: 40.761, speedKmh: 40 }]);

  connection.restore();

  await expect(page.getByTestId('map').getByLabel('Bus 7, moving')).toBeVisible();
  await expect(page.getByText(/Last updated/)).toBeHidden();
});
