import { expect, type Page, test } from '@playwright/test';

import { interceptServerConnection, openTab, signIn } from './support/app';
import { createOrganization, postPositions, type TestOrganization } from './support/server';

const CLOCK_TIME = /\d{1,2}:\d{2}\s[AP]M/;
const DAY_MS = 24 * 60 * 60 * 1000;

function createFleet(): Promise<TestOrganization> {
  return createOrganization({ vehicles: [{ label: 'Van 14', driverPhone: '+18015550142' }] });
}

/** Drives for a minute at 120 km/h, which the server's detector reports. */
function raiseOverspeedAlert(organization: TestOrganization): Promise<void> {
  const positions = [60, 40, 20, 0].map((secondsAgo, index) => ({
    deviceId: 'Van 14',
    lat: 40.74 + index * 0.006,
    lng: -111.89,
    speedKmh: 120,
    secondsAgo,
  }));
  return postPositions(organization, positions);
}

function getAlertRow(page: Page) {
  return page.getByRole('button', { name: /^Overspeed · Van 14/ });
}

function getHistoryEntry(page: Page, title: string) {
  return page.getByRole('listitem').filter({ hasText: title });
}

async function openAlert(page: Page): Promise<void> {
  await openTab(page, 'Alerts');
  await getAlertRow(page).click();
}

test('acknowledges an open overspeed alert, then goes to the vehicle', async ({ page }) => {
  const organization = await createFleet();
  await raiseOverspeedAlert(organization);
  await signIn(page, organization.member);
  await openAlert(page);

  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();

  await expect(getHistoryEntry(page, 'Acknowledged')).toContainText(CLOCK_TIME);

  await page.getByRole('button', { name: 'Go to vehicle' }).click();

  await expect(page.getByRole('heading', { name: 'Van 14' })).toBeVisible();
  await expect(page.getByText('Past trips')).toBeVisible();
});

test('refuses a 100-day range with a 90-day notice', async ({ page }) => {
  await signIn(page, (await createFleet()).member);
  await openTab(page, 'Alerts');
  await page.getByRole('button', { name: 'Last 7 days' }).click();
  const toLabel = await page.getByRole('radio', { name: /^To / }).getAttribute('aria-label');
  const firstDate = new Date(Date.parse(`${toLabel?.slice('To '.length)} UTC`) - 99 * DAY_MS);
  const firstDay = page.getByRole('checkbox', {
    name: firstDate.toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' }),
  });

  while (!(await firstDay.isVisible())) {
    await page.getByRole('button', { name: 'Previous month' }).click();
  }
  await firstDay.click();

  await expect(page.getByText('100 days is over the 90-day limit.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('keeps an offline resolution pending across a reload, and syncs it online', async ({
  page,
  browser,
}) => {
  const organization = await createFleet();
  await raiseOverspeedAlert(organization);
  const connection = await interceptServerConnection(page);
  await signIn(page, organization.member);
  await openTab(page, 'Alerts');
  await expect(getAlertRow(page)).toContainText('Open');
  await connection.block();

  await getAlertRow(page).click();
  await page.getByRole('button', { name: 'Resolve', exact: true }).click();

  await expect(getHistoryEntry(page, 'Resolved')).toContainText('waiting to be sent');

  await page.reload();
  await openTab(page, 'Alerts');

  await expect(getAlertRow(page)).toContainText('Pending');

  connection.restore();

  await expect(getAlertRow(page)).toContainText('Resolved');
  const colleaguePage = await browser.newPage();
  await signIn(colleaguePage, organization.admin);
  await openAlert(colleaguePage);
  await expect(getHistoryEntry(colleaguePage, 'Resolved')).toContainText('By Morgan Member');
  await colleaguePage.close();
});

test('says who acted first when an offline acknowledgement comes too late', async ({
  page,
  browser,
}) => {
  const organization = await createFleet();
  await raiseOverspeedAlert(organization);
  const connection = await interceptServerConnection(page);
  await signIn(page, organization.member);
  await openAlert(page);
  await connection.block();
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  const colleaguePage = await browser.newPage();
  await signIn(colleaguePage, organization.admin);
  await openAlert(colleaguePage);
  await colleaguePage.getByRole('button', { name: 'Resolve', exact: true }).click();
  await expect(getHistoryEntry(colleaguePage, 'Resolved')).toContainText(CLOCK_TIME);
  await colleaguePage.close();

  connection.restore();

  await expect(
    page.getByText(/^Dana Admin resolved “Overspeed · Van 14” first/).filter({ visible: true }),
  ).toBeVisible();
});

test('shows a new alert in a banner that opens it', async ({ page }) => {
  const organization = await createFleet();
  await signIn(page, organization.member);
  await openTab(page, 'Alerts');
  await expect(page.getByText('No alerts in this range')).toBeVisible();

  await raiseOverspeedAlert(organization);
  await page.getByRole('button', { name: /^New alert: Overspeed/ }).click();

  await expect(page.getByText('Van 14 went over the speed limit.')).toBeVisible();
});
