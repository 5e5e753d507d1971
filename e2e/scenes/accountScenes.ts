import { createOrganization, removeMember, revokeSessions } from '../support/server';
import { DEMO_USERS, type Scenes } from './Phone';

export const accountScenes: Scenes = {
  'sign-in': async phone => {
    await phone.launch();
    await phone.waitForText('Sign in to Waybell');
  },
  'sign-in-invalid': async phone => {
    await phone.launch();
    await phone.press('Sign in');
  },
  'sign-in-disabled': async phone => {
    await phone.signIn(DEMO_USERS.disabled);
    await phone.waitForText('This account is disabled');
  },
  'sign-in-expired': async phone => {
    const { member } = await createOrganization();
    await phone.signIn(member);
    await phone.waitForText('No vehicles yet');
    await revokeSessions(member);
    await phone.waitForText('Your session has expired');
  },
  'sign-in-organizations': async phone => {
    await phone.signIn(DEMO_USERS.admin);
    await phone.waitForText('Choose an organization');
  },
  'sign-in-access-removed': async phone => {
    const organization = await createOrganization();
    await phone.signIn(organization.member);
    await phone.waitForText('No vehicles yet');
    await removeMember(organization, organization.member);
    await phone.waitForText('Access removed');
  },
};
