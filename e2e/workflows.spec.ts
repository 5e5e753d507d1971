// A dispatcher's morning tasks, each of which crosses several screens.

import { expect, type Page, test } from '@playwright/test';

import { signIn } from './support/app';
import { signInToConsole } from './support/console';
import { createNorthLineOrganization, driveNorth } from './support/northLine';
import { postBoarding, type TestOrganization } from './support/server';

/** Bus 1 is between its first two stops, about 10 minutes late. Bus 2 has no run. */
async function createLateBus(): Promise<TestOrganization> {
  const organization = await createNorthLineOrganization({
    stopMeters: [0, 2000, 4000],
    stopMinutes: [-12, -8, -4],
    busLabels: ['Bus 1', 'Bus 2'],
  });
  await driveNorth(organization, 'Bus 1', { toMeters: 1000, endSecondsAgo: 20 });
  return organization;
}

function getLateBusRow(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label} North Line.*min\\slate`) });
}

async function chooseVehicle(consolePage: Page, fieldName: string, label: string): Promise<void> {
  await consolePage.locator(`#id_${fieldName} + .select2`).click();
  await consolePage.locator('.select2-results').getByText(label).click();
}

test('the map leads from a late bus to its next arrival', async ({ page }) => {
  await signIn(page, (await createLateBus()).member);

  await getLateBusRow(page, 'Bus 1').click();
  await page.getByRole('button', { name: 'Track bus' }).click();

  await expect(page.getByLabel(/^Next stop · Stop 2, .*min\slate, Arrives/)).toBeVisible();
});

test("a student's reference leads to the bus that she boarded", async ({ page }) => {
  const organization = await createLateBus();
  await postBoarding(organization, { deviceId: 'Bus 1', studentRef: 'S-1042' });
  await signIn(page, organization.member);

  await page.getByRole('searchbox').fill('s-1042');
  await page.getByRole('button', { name: /^S-1042 Boarded Bus 1/ }).click();

  await expect(page.getByTestId('vehicle-card')).toContainText(/Bus 1.*km to Stop 2/);
});

test('a spare sent in the console takes over the trip on an open map', async ({
  page,
  browser,
}) => {
  const organization = await createLateBus();
  await driveNorth(organization, 'Bus 2', { fromMeters: 1000, toMeters: 1000, finalSpeedKmh: 0 });
  await signIn(page, organization.member);
  await expect(getLateBusRow(page, 'Bus 1')).toBeVisible();
  const consolePage = await browser.newPage();
  await signInToConsole(consolePage, organization.admin);

  await consolePage.getByRole('link', { name: 'Send a spare' }).click();
  await chooseVehicle(consolePage, 'vehicle', 'Bus 1');
  await chooseVehicle(consolePage, 'spare', 'Bus 2');
  await consolePage.getByRole('button', { name: 'Hand over' }).click();

  await expect(getLateBusRow(page, 'Bus 2')).toBeVisible();
  await expect(getLateBusRow(page, 'Bus 1')).toHaveCount(0);
  await consolePage.close();
});
