// Steps in the app that several browser tests share.

import type { Page } from '@playwright/test';

import { SERVER_PORT, SERVER_URL } from './environment';

export async function signIn(
  page: Page,
  user: { email: string; password: string },
  path = '/',
): Promise<void> {
  await page.goto(path);
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function openMenuItem(page: Page, name: string): Promise<void> {
  await openTab(page, 'Menu');
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export interface ServerConnection {
  block(): Promise<void>;
  restore(): void;
}

/** Lets a test cut HTTP and WebSocket traffic to the server. Call it before the page loads. */
export async function interceptServerConnection(page: Page): Promise<ServerConnection> {
  let isBlocked = false;
  const closeSocketFunctions: (() => Promise<void>)[] = [];
  await page.route(`${SERVER_URL}/**`, route =>
    isBlocked ? route.abort('internetdisconnected') : route.fallback(),
  );
  await page.routeWebSocket(new RegExp(`:${SERVER_PORT}/live`), async socket => {
    if (isBlocked) {
      await socket.close();
      return;
    }
    socket.connectToServer();
    closeSocketFunctions.push(() => socket.close());
  });
  return {
    async block() {
      isBlocked = true;
      await Promise.all(closeSocketFunctions.splice(0).map(closeSocket => closeSocket()));
    },
    restore() {
      isBlocked = false;
    },
  };
}
