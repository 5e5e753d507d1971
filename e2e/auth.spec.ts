import { expect, test } from '@playwright/test';

import { openTab, signIn } from './support/app';
import {
  addMember,
  createOrganization,
  disableUser,
  removeMember,
  revokeSessions,
} from './support/server';

const STOP_POSITION = { lat: 40.76, lng: -111.89 };

test('acceptance 1: a fresh install shows Sign-in with no sign-up option', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Sign in to Waybell' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['', 'Sign in', 'Forgot password']);
  await expect(page.getByText(/sign up|register|create/i)).toHaveCount(0);
});

test('a wrong password is explained', async ({ page }) => {
  const { member } = await createOrganization();

  await signIn(page, { ...member, password: 'wrong password' });

  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
});

test('a disabled account is explained', async ({ page }) => {
  const { member } = await createOrganization();
  await disableUser(member);

  await signIn(page, member);

  await expect(page.getByRole('alert')).toContainText('This account is disabled');
});

test('"Forgot password" opens the reset form of the web console', async ({ page }) => {
  await page.goto('/');

  const resetPagePromise = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Forgot password' }).click();

  await expect((await resetPagePromise).locator('input[name="email"]')).toBeVisible();
});

test("switching organization shows only the new one's records", async ({ page }) => {
  const [lakeview, depot] = await Promise.all([
    createOrganization({ name: 'Lakeview', stops: [{ name: 'Elm Park', ...STOP_POSITION }] }),
    createOrganization({ name: 'Depot Co', stops: [{ name: 'Dock 9', ...STOP_POSITION }] }),
  ]);
  await addMember(depot, lakeview.member);
  await signIn(page, lakeview.member);
  await page.getByRole('button', { name: /Lakeview/ }).click();
  await openTab(page, 'Stops');
  await expect(page.getByText('Elm Park')).toBeVisible();

  await openTab(page, 'Menu');
  await page.getByRole('button', { name: /^Organization/ }).click();
  await page.getByRole('button', { name: 'Switch organization' }).click();
  await page.getByRole('button', { name: /Depot Co/ }).click();
  await openTab(page, 'Stops');

  await expect(page.getByText('Dock 9')).toBeVisible();
  await expect(page.getByText('Elm Park')).toHaveCount(0);
});

test('an expired session returns to Sign-in with an explanation', async ({ page }) => {
  const { member } = await createOrganization();
  await signIn(page, member);
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

  await revokeSessions(member);

  await expect(page.getByText('Your session has expired')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(member.email);
});

test('removal shows "Access removed", erases the data and offers the other organization', async ({
  page,
}) => {
  const [lakeview, depot] = await Promise.all([
    createOrganization({ name: 'Lakeview', stops: [{ name: 'Elm Park', ...STOP_POSITION }] }),
    createOrganization({ name: 'Depot Co' }),
  ]);
  await addMember(depot, lakeview.member);
  await signIn(page, lakeview.member);
  await page.getByRole('button', { name: /Lakeview/ }).click();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Elm Park');

  await removeMember(lakeview, lakeview.member);

  await expect(page.getByRole('heading', { name: 'Access removed' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Depot Co/ })).toBeVisible();
  await expect.poll(readStorage).not.toContain('Elm Park');
});
