import { openMenuItem } from '../support/app';
import { DEMO_USERS, type Phone, type Scenes } from './Phone';

async function openOrganizationAsAdmin(phone: Phone): Promise<void> {
  await phone.signIn(DEMO_USERS.admin);
  await phone.press(/Wasatch Valley Schools/);
  await openMenuItem(phone.page, 'Organization');
}

export const menuScenes: Scenes = {
  menu: phone => phone.startOnTab('Menu'),
  settings: phone => phone.startOnMenuItem('Settings'),
  profile: phone => phone.startOnMenuItem('Profile'),
  'profile-invalid': async phone => {
    await phone.startOnMenuItem('Profile');
    await phone.page.getByLabel('Phone').fill('555');
    await phone.press('Save');
  },
  'profile-unsaved': async phone => {
    await phone.startOnMenuItem('Profile');
    await phone.page.getByLabel('Name').fill('Marc Bell');
    await phone.press('Back');
  },
  'profile-photo-source': async phone => {
    await phone.startOnMenuItem('Profile');
    await phone.press('Change photo');
  },
  'profile-camera-denied': async phone => {
    await phone.startOnMenuItem('Profile', { camera: 'denied' });
    await phone.press('Change photo');
    await phone.press(/^Camera/);
    await phone.waitForText('Use gallery');
  },
  'profile-upload-failed': async phone => {
    await phone.failRequests('/me/photo');
    await phone.startOnMenuItem('Profile');
    await phone.press('Change photo');
    await phone.press(/^Camera/);
    await phone.waitForText('Retry');
  },
  'profile-offline': async phone => {
    await phone.startOnMenuItem('Profile');
    await phone.goOffline();
  },
  'organization-member': phone => phone.startOnMenuItem('Organization'),
  'organization-admin': openOrganizationAsAdmin,
  'organization-switch': async phone => {
    await openOrganizationAsAdmin(phone);
    await phone.press('Switch organization');
  },
};
