import { expect, test, type Page } from '@playwright/test';

import { openTab, signIn } from './support/app';
import { createNorthLineOrganization, driveNorth } from './support/northLine';

async function searchForCafe(page: Page): Promise<void> {
  const organization = await createNorthLineOrganization({
    stopMeters: [0, 2000, 4000],
    stopNames: ['Birch Ave', 'Elm Park', 'Café Río'],
    stopMinutes: [-2, 2, 6],
    busLabels: ['Bus 1'],
  });
  await driveNorth(organization, 'Bus 1', { toMeters: 1000 });
  await signIn(page, organization.member);
  await openTab(page, 'Stops');
  await expect(page.getByRole('button', { name: /, Pickup/ })).toHaveCount(3);
  await page.getByRole('searchbox', { name: 'Search stops' }).fill('cafe');
}

test('keeps only the stops that match part of a name', async ({ page }) => {
  await searchForCafe(page);

  await expect(page.getByRole('button', { name: /, Pickup/ })).toHaveText([/Café Río/]);
});

test("lists a found stop's routes and arriving buses", async ({ page }) => {
  await searchForCafe(page);

  await page.getByRole('button', { name: /^Café Río/ }).click();

  await expect(page.getByRole('button', { name: /North Line 3\sstops/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Bus 1 North Line · 2\sstops away \d+\smin/ }),
  ).toBeVisible();
});
