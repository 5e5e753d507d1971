import { expect, test } from '@playwright/test';

import { openMenuItem, signIn } from './support/app';
import { createOrganization } from './support/server';

test("opens Vehicle Track from a site's assigned bus", async ({ page }) => {
  const organization = await createOrganization({
    sites: [{ name: 'North Depot', address: '100 Main Street', lat: 40.76, lng: -111.89 }],
    vehicles: [{ label: 'Bus 1', mode: 'school', site: 'North Depot' }],
  });
  await signIn(page, organization.member);
  await openMenuItem(page, 'Sites');

  await page.getByRole('button', { name: /North Depot 100 Main Street 1\sbus/ }).click();
  await page.getByRole('button', { name: /^Bus 1/ }).click();

  await expect(page.getByRole('tab', { name: 'Current trip' })).toBeVisible();
});
