// Steps in the web console that several browser tests share.

import type { Page } from '@playwright/test';

import { SERVER_URL } from './environment';

export const CONSOLE_URL = `${SERVER_URL}/console/`;
export const CONSOLE_VIEWPORT = { width: 1280, height: 860 };

export async function signInToConsole(page: Page, user: { email: string; password: string }) {
  await page.setViewportSize(CONSOLE_VIEWPORT);
  await page.goto(CONSOLE_URL);
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openSection(page: Page, name: string): Promise<void> {
  await page.locator('#nav-sidebar-apps').getByText(name, { exact: true }).click();
}
