import { expect, test, type Page } from '@playwright/test';

import { createNorthLineOrganization, driveNorth } from './support/northLine';
import { openMenuItem, signIn } from './support/app';
import type { TestOrganization } from './support/server';

async function openVehicleTrack(page: Page, organization: TestOrganization): Promise<void> {
  await signIn(page, organization.member);
  await openMenuItem(page, 'Routes');
  await page.getByRole('button', { name: /North Line/ }).click();
  await page.getByTestId('vehicle-table-row').click();
}

test('estimates about 30 min for a stopped bus 5 km from its next stop', async ({ page }) => {
  // With no timetable and no earlier trip, the server has no estimate.
  const organization = await createNorthLineOrganization({
    stopMeters: [0, 6000],
    busLabels: ['Bus 1'],
  });
  await driveNorth(organization, 'Bus 1', { toMeters: 1000, finalSpeedKmh: 0 });

  await openVehicleTrack(page, organization);

  await expect(page.getByLabel(/^Next stop · Stop 2, 30\smin/)).toBeVisible();
  await expect(page.getByLabel('Distance: 5.0 km')).toBeVisible();
  await expect(page.getByLabel('Speed: 0 km/h')).toBeVisible();
});

test('advances the schedule when the bus passes a stop', async ({ page }) => {
  const organization = await createNorthLineOrganization({
    stopMeters: [0, 1100, 3000],
    busLabels: ['Bus 1'],
    stopMinutes: [-3, 0, 4],
  });
  await driveNorth(organization, 'Bus 1', { toMeters: 1000, endSecondsAgo: 40 });
  await openVehicleTrack(page, organization);
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await expect(page.getByRole('button', { name: /^Stop 2, next stop/ })).toBeVisible();

  await driveNorth(organization, 'Bus 1', { fromMeters: 1100, toMeters: 1400 });

  await expect(page.getByRole('button', { name: /^Stop 3, next stop/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Stop 2, \d+:\d+.*On time, Planned/ }),
  ).toBeVisible();
});

test('draws and scrubs a completed trip', async ({ page }) => {
  const organization = await createNorthLineOrganization({
    stopMeters: [0, 1000, 2000],
    busLabels: ['Bus 1'],
  });
  await driveNorth(organization, 'Bus 1', { toMeters: 2000, finalSpeedKmh: 0 });
  await openVehicleTrack(page, organization);
  await page.getByRole('tab', { name: 'Past trips' }).click();
  await page.getByRole('button', { name: /North Line.*2\.0\skm/ }).click();
  await expect(page.getByTestId('trip-trace')).toBeAttached();
  const marker = page.getByLabel(/^Bus 1 at /);
  const getMarkerTop = async () => (await marker.boundingBox())?.y ?? NaN;
  const endTop = await getMarkerTop();

  await page.getByRole('slider', { name: 'Replay time' }).click({ position: { x: 30, y: 22 } });

  await expect.poll(getMarkerTop).toBeGreaterThan(endTop + 100);
});
