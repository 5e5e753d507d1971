import { expect, type Page, test } from '@playwright/test';

import { openMenuItem, openTab, signIn } from './support/app';
import { SERVER_URL } from './support/environment';
import { createOrganization } from './support/server';

async function takePhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Change photo' }).click();
  await page.getByRole('button', { name: 'Camera' }).click();
}

test('acceptance 10: a camera photo is the avatar after a reload', async ({ page }) => {
  const { member } = await createOrganization();
  await signIn(page, member);
  await openMenuItem(page, 'Profile');

  await takePhoto(page);
  await expect(page.getByText('Photo updated')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await page.reload();
  await openTab(page, 'Menu');

  const avatar = page.getByAltText(`Photo of ${member.name}`);
  await expect(avatar).toHaveAttribute('src', /^data:image\/jpeg/);
  await expect(avatar).toHaveJSProperty('naturalWidth', 512);
});

test('Retry completes a failed photo upload', async ({ page }) => {
  const { member } = await createOrganization();
  await signIn(page, member);
  await openMenuItem(page, 'Profile');
  await page.route(`${SERVER_URL}/me/photo`, route => route.abort(), { times: 1 });
  await takePhoto(page);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Photo updated')).toBeVisible();
});

test('a phone number with separators is stored normalized', async ({ page }) => {
  const { member } = await createOrganization();
  await signIn(page, member);
  await openMenuItem(page, 'Profile');

  await page.getByLabel('Phone').fill('+1 (801) 555-0142');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  await page.reload();
  await openMenuItem(page, 'Profile');

  await expect(page.getByLabel('Phone')).toHaveValue('+18015550142');
});

test('acceptance 12: a member sees the organization read-only', async ({ page }) => {
  const { member } = await createOrganization({ name: 'Lakeview' });
  await signIn(page, member);

  await openMenuItem(page, 'Organization');

  await expect(page.getByLabel('Name')).toHaveValue('Lakeview');
  for (const label of ['Name', 'Contact phone', 'Logo text']) {
    await expect(page.getByLabel(label)).not.toBeEditable();
  }
  await expect(page.getByRole('button', { name: 'Save' })).toHaveCount(0);
});

test("an admin's new organization name reaches a member's open app", async ({ page, browser }) => {
  const { admin, member } = await createOrganization({ name: 'Lakeview' });
  const memberPage = await browser.newPage();
  await signIn(memberPage, member);
  await openTab(memberPage, 'Menu');
  await signIn(page, admin);
  await openMenuItem(page, 'Organization');

  await page.getByLabel('Name').fill('Hillcrest Schools');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(memberPage.getByText('Hillcrest Schools')).toBeVisible();
  await memberPage.close();
});

test('signing out revokes the refresh token on the server', async ({ page, request }) => {
  const { member } = await createOrganization();
  await signIn(page, member);
  const logoutResponsePromise = page.waitForResponse(`${SERVER_URL}/auth/logout`);

  await openMenuItem(page, 'Sign out');

  const data = (await logoutResponsePromise).request().postDataJSON();
  expect((await request.post(`${SERVER_URL}/auth/refresh`, { data })).status()).toBe(401);
  await expect(page.getByRole('heading', { name: 'Sign in to Waybell' })).toBeVisible();
});
