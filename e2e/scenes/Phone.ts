// The steps that scenes are written in.

import { expect, type Page } from '@playwright/test';

import credentials from '../../dev/demo/credentials.json';
import { openMenuItem, openTab, signIn } from '../support/app';
import { SERVER_URL } from '../support/environment';

/** Longer than a camera move, a sheet's spring and a modal's fade. */
const ANIMATION_DURATION_MS = 900;

export const DEMO_USERS = credentials.users;

type SearchParameters = Record<string, string>;

/** Each scene starts from a fresh install, and leaves the shared demo data unchanged. */
export type Scenes = Record<string, (phone: Phone) => Promise<void>>;

export class Phone {
  constructor(
    readonly page: Page,
    private readonly fontScale?: number,
  ) {}

  async launch(parameters?: SearchParameters): Promise<void> {
    await this.page.goto(this.getPath(parameters));
  }

  async signIn(user = DEMO_USERS.member, parameters?: SearchParameters): Promise<void> {
    await signIn(this.page, user, this.getPath(parameters));
  }

  /** Signs in as the demo's member, and opens a tab. */
  async startOnTab(name: string): Promise<void> {
    await this.signIn();
    await openTab(this.page, name);
  }

  /** Signs in as the demo's member, and opens an item of the menu. */
  async startOnMenuItem(name: string, parameters?: SearchParameters): Promise<void> {
    await this.signIn(DEMO_USERS.member, parameters);
    await openMenuItem(this.page, name);
  }

  async press(name: string | RegExp, role: 'button' | 'radio' | 'tab' = 'button'): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).first().click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** A list with more pages keeps a skeleton below the screen. */
  async waitUntilLoaded(): Promise<void> {
    await expect(this.page.getByRole('progressbar').first()).not.toBeInViewport();
  }

  async waitForAnimations(): Promise<void> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
  }

  async goOffline(): Promise<void> {
    await this.waitUntilLoaded();
    await this.page.context().setOffline(true);
    await this.waitForText('Last updated');
  }

  /** Leaves the requests to `pathPattern` unanswered. */
  async stallRequests(pathPattern: string): Promise<void> {
    await this.page.route(SERVER_URL + pathPattern, () => {});
  }

  async failRequests(pathPattern: string, status = 500): Promise<void> {
    await this.page.route(SERVER_URL + pathPattern, route => route.fulfill({ status, json: {} }));
  }

  private getPath(parameters: SearchParameters = {}): string {
    const fontScaleParameter = this.fontScale && { fontScale: String(this.fontScale) };
    return `/?${new URLSearchParams({ ...parameters, ...fontScaleParameter })}`;
  }
}
