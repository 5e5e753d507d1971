import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Locator, type Page, test } from '@playwright/test';

import { openTab, signIn } from './support/app';
import { CONSOLE_URL, CONSOLE_VIEWPORT, openSection, signInToConsole } from './support/console';
import { MAIL_DIRECTORY } from './support/environment';
import { createOrganization, runServerPython } from './support/server';

const NEW_PASSWORD = 'a-long-new-password';

const VEHICLES_CSV = 'Our buses\n\nBUS;License plate;Device ID\nBus 12;Z41 7KD;0012\n';
const STOPS_CSV = 'Name;Lat;Lon\nWest Gate;40,7607;-111,8997\nEast Gate;40,7607;-111,8710\n';
const TIMETABLE_CSV = [
  'Route,Run,Vehicle,Stop,Time,Days',
  'Route 12,Morning,Bus 12,West Gate,7:05 AM,Mon-Fri',
  'Route 12,Morning,Bus 12,East Gate,7:25 AM,Mon-Fri',
].join('\n');
const LINE_GPX = `<gpx><rte>
  <rtept lat="40.7607" lon="-111.8997"/><rtept lat="40.7607" lon="-111.8710"/>
</rte></gpx>`;

async function readMailedLink(email: string): Promise<string> {
  const fileNames = await readdir(MAIL_DIRECTORY);
  const messages = await Promise.all(
    fileNames.map(name => readFile(path.join(MAIL_DIRECTORY, name), 'utf8')),
  );
  const link = messages.find(message => message.includes(`To: ${email}`))?.match(/http\S+/)?.[0];
  if (!link) {
    throw new Error(`No message in ${MAIL_DIRECTORY} has a link for ${email}.`);
  }
  return link;
}

async function chooseFile(page: Page, name: string, content: string): Promise<void> {
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
  await page.locator('input[type=file]').setInputFiles(file);
}

async function importSheet(page: Page, checklistStep: string, content: string): Promise<void> {
  await openSection(page, 'Home');
  await page.getByRole('link', { name: checklistStep }).click();
  await chooseFile(page, 'sheet.csv', content);
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByText(/^\s*Imported \d/)).toBeVisible();
}

async function sendPosition(trackerUrl: string, lng: number, secondsAgo: number): Promise<void> {
  const timestamp = Math.floor(Date.now() / 1000) - secondsAgo;
  const query = `id=0012&lat=40.7607&lon=${lng}&timestamp=${timestamp}&speed=19&bearing=90`;
  expect((await fetch(`${trackerUrl}?${query}`)).status).toBe(200);
}

test('a new organization gets a bus moving in the app', async ({ page, context }) => {
  test.slow();
  const admin = { email: `admin-${Date.now()}@example.org`, password: NEW_PASSWORD };
  const consolePage = await context.newPage();
  await consolePage.setViewportSize(CONSOLE_VIEWPORT);

  await test.step('create the organization and accept the invitation', async () => {
    await runServerPython([
      ...['-m', 'django', 'create_organization', `District ${Date.now()}`, admin.email],
      ...['--time-zone', 'America/Denver', '--mode', 'school'],
    ]);
    await consolePage.goto(await readMailedLink(admin.email));
    await consolePage.getByLabel('Your name').fill('Lee Carter');
    await consolePage.getByLabel('Choose a password').fill(admin.password);
    await consolePage.getByRole('button', { name: 'Accept invitation' }).click();
    await expect(consolePage.getByText('0 of 6 steps done')).toBeVisible();
  });

  await test.step('import vehicles, stops and the timetable', async () => {
    await importSheet(consolePage, 'Import vehicles', VEHICLES_CSV);
    await importSheet(consolePage, 'Import stops', STOPS_CSV);
    await importSheet(consolePage, 'Import timetable', TIMETABLE_CSV);
  });

  await test.step('give the route a line', async () => {
    await consolePage.getByRole('link', { name: 'Route 12' }).click();
    await consolePage.getByLabel('Line on the map').selectOption('From a GPX or GeoJSON file');
    await chooseFile(consolePage, 'route-12.gpx', LINE_GPX);
    await consolePage.getByRole('button', { name: 'Save' }).click();
    await expect(consolePage.getByText('2 stops · The line follows the roads')).toBeVisible();
  });

  const trackerUrl = await test.step('create a tracker key', async () => {
    await openSection(consolePage, 'Home');
    await consolePage.getByRole('link', { name: 'Create key' }).click();
    await consolePage.getByLabel('Name').fill("Drivers' phones");
    await consolePage.getByRole('button', { name: 'Create key' }).click();
    return consolePage.getByLabel('Server URL', { exact: true }).inputValue();
  });

  await test.step('the first position ends the checklist', async () => {
    await openSection(consolePage, 'Home');
    await expect(consolePage.getByText('4 of 6 steps done')).toBeVisible();
    await sendPosition(trackerUrl, -111.8882, 30);
    await expect(consolePage.getByText('Vehicles reporting')).toBeVisible();
  });

  await test.step('the bus moves in the app', async () => {
    await page.bringToFront();
    await signIn(page, admin);
    const marker = page.getByTestId('map').getByRole('button', { name: 'Bus 12, moving' });
    // The click waits until the camera is at rest.
    await marker.click({ trial: true });
    const getMarkerX = async () => (await marker.boundingBox())?.x ?? NaN;
    const startX = await getMarkerX();

    await sendPosition(trackerUrl, -111.8852, 0);

    await expect.poll(getMarkerX).toBeGreaterThan(startX + 20);
  });
});

test('a stop added in the console appears in an open app', async ({ page, context }) => {
  const organization = await createOrganization();
  await signIn(page, organization.member);
  await openTab(page, 'Stops');
  const consolePage = await context.newPage();
  await signInToConsole(consolePage, organization.admin);

  await importSheet(consolePage, 'Import stops', STOPS_CSV);

  await expect(page.getByText('West Gate')).toBeVisible();
});

/** Opens a route through Oak and Elm, adds an unsaved row for Pine, and returns the rows. */
async function openRouteWithNewStop(page: Page): Promise<Locator> {
  const stops = ['Oak', 'Elm', 'Pine'].map((name, index) => ({
    name,
    lat: 40.7,
    lng: index / 100,
  }));
  const organization = await createOrganization({
    stops,
    routes: [{ name: 'Crosstown', stops: ['Oak', 'Elm'] }],
  });
  await signInToConsole(page, organization.admin);
  await openSection(page, 'Routes');
  await page.getByRole('link', { name: 'Crosstown' }).click();
  const rows = page.locator('#route_stops-data tbody.form-group:visible');

  await page.getByText('Add another Stop').click();
  await rows.nth(2).getByRole('combobox').click();
  await page.getByRole('option', { name: 'Pine' }).click();
  return rows;
}

test("a route's new stop is moved with the arrow buttons", async ({ page }) => {
  const rows = await openRouteWithNewStop(page);

  await rows.nth(2).getByRole('button', { name: 'Move up' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('3 stops · Straight lines')).toBeVisible();
  await expect(rows.getByRole('combobox')).toHaveText(['Oak', 'Pine', 'Elm']);
});

test("a route's saved stops are reordered by dragging", async ({ page }) => {
  const rows = await openRouteWithNewStop(page);

  await rows.nth(1).getByText('drag_indicator').dragTo(rows.nth(0), { steps: 10 });
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('3 stops · Straight lines')).toBeVisible();
  await expect(rows.getByRole('combobox')).toHaveText(['Elm', 'Oak', 'Pine']);
});

test('removing a member ends their access in an open app', async ({ page, context }) => {
  const organization = await createOrganization();
  await signIn(page, organization.member);
  await openTab(page, 'Stops');
  const consolePage = await context.newPage();
  await signInToConsole(consolePage, organization.admin);

  await openSection(consolePage, 'Members');
  await consolePage.getByRole('link', { name: organization.member.name }).click();
  await consolePage.getByRole('link', { name: 'Remove member' }).click();
  await consolePage.getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByText('Access removed')).toBeVisible();
});

test('a password reset signs an open app out', async ({ page, context }) => {
  const { member } = await createOrganization();
  await signIn(page, member);
  await openTab(page, 'Stops');
  const resetPage = await context.newPage();

  await resetPage.goto(`${CONSOLE_URL}password-reset/`);
  await resetPage.getByLabel('E-mail').fill(member.email);
  await resetPage.getByRole('button', { name: 'Send link' }).click();
  await expect(resetPage.getByText('Check your e-mail')).toBeVisible();
  await resetPage.goto(await readMailedLink(member.email));
  await resetPage.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await resetPage.getByLabel('New password again').fill(NEW_PASSWORD);
  await resetPage.getByRole('button', { name: 'Change password' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
