import { expect, test, type Page } from '@playwright/test';

import { openMenuItem, signIn } from './support/app';
import { createNorthLineOrganization, driveNorth } from './support/northLine';
import type { TestOrganization } from './support/server';

async function openRouteWithThreeBuses(page: Page): Promise<TestOrganization> {
  const organization = await createNorthLineOrganization({
    stopMeters: [0, 2000, 4000, 6000, 8000, 10_000, 12_000, 14_000],
    busLabels: ['Bus 1', 'Bus 2', 'Bus 3'],
  });
  await driveNorth(organization, 'Bus 1', { toMeters: 800, endSecondsAgo: 60 });
  await driveNorth(organization, 'Bus 2', { toMeters: 1000 });
  await driveNorth(organization, 'Bus 3', { toMeters: 1500 });
  await signIn(page, organization.member);
  await openMenuItem(page, 'Routes');
  await page.getByRole('button', { name: /North Line/ }).click();
  return organization;
}

test('counts 3 buses and 8 stops, with a table row for each bus', async ({ page }) => {
  await openRouteWithThreeBuses(page);

  await expect(page.getByLabel('Buses: 3')).toBeVisible();
  await expect(page.getByLabel('Stops: 8')).toBeVisible();
  await expect(page.getByTestId('vehicle-table-row')).toHaveCount(3);
});

test('updates a row when its bus reports', async ({ page }) => {
  const organization = await openRouteWithThreeBuses(page);
  const row = page.getByTestId('vehicle-table-row').filter({ hasText: 'Bus 1' });
  await expect(row).toContainText('1.2 km');

  await driveNorth(organization, 'Bus 1', { fromMeters: 900, toMeters: 1300, finalSpeedKmh: 52 });

  await expect(row).toContainText('0.7 km');
  await expect(row).toContainText('52 km/h');
});
