import { openMenuItem } from '../support/app';
import { createOrganization } from '../support/server';
import { DEMO_USERS, type Phone, type Scenes } from './Phone';

async function openAlerts(phone: Phone): Promise<void> {
  await phone.startOnTab('Alerts');
  await phone.waitUntilLoaded();
}

async function openAlert(phone: Phone, name: RegExp): Promise<void> {
  await openAlerts(phone);
  await phone.press(name);
  await phone.waitForText('History');
}

/** The phone stays offline, so the action never reaches the demo. */
async function resolveAlertOffline(phone: Phone): Promise<void> {
  await openAlert(phone, /, Open$/);
  await phone.goOffline();
  await phone.press('Resolve');
  await phone.waitForText('Pending');
}

export const alertScenes: Scenes = {
  alerts: openAlerts,
  'alerts-empty': async phone => {
    await phone.signIn((await createOrganization()).member);
    await phone.press('Alerts', 'tab');
    await phone.waitForText('No alerts in this range');
  },
  'alerts-range-picker': async phone => {
    await openAlerts(phone);
    await phone.press('Last 7 days');
  },
  'alerts-range-refused': async phone => {
    await openAlerts(phone);
    await phone.press('Last 7 days');
    for (let monthCount = 0; monthCount < 4; monthCount++) {
      await phone.press('Previous month');
    }
    await phone.page.getByRole('dialog').getByRole('checkbox').first().click();
    await phone.waitForText('90-day limit');
  },
  'alerts-pending': async phone => {
    await resolveAlertOffline(phone);
    await phone.press('Back');
  },
  'alerts-pending-sign-out': async phone => {
    await resolveAlertOffline(phone);
    await phone.press('Back');
    await openMenuItem(phone.page, 'Sign out');
  },
  'alerts-banner': async phone => {
    await phone.signIn(DEMO_USERS.member, { push: 'scripted' });
    await phone.page.getByRole('button', { name: /^New alert/ }).waitFor();
  },
  'alert-overspeed': phone => openAlert(phone, /^Overspeed/),
  'alert-no-exit-scan': phone => openAlert(phone, /^Check Bus/),
  'alert-expiry': phone => openAlert(phone, /expir/),
  'alert-pending': resolveAlertOffline,
};
