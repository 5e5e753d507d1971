import { createOrganization, postBoarding } from '../support/server';
import { DEMO_USERS, type Phone, type Scenes } from './Phone';

/** At some times no bus is late. */
const LIST_HEADING = /Needs attention|On the road/;

async function openMap(phone: Phone): Promise<void> {
  await phone.signIn();
  await phone.waitForText(LIST_HEADING);
}

async function searchMap(phone: Phone, text: string): Promise<void> {
  await openMap(phone);
  await phone.page.getByRole('searchbox').fill(text);
}

export async function openVehicleCard(phone: Phone, label: string): Promise<void> {
  await searchMap(phone, label);
  await phone.press(new RegExp(`^${label} `));
  await phone.waitForText('Track bus');
}

export const mapScenes: Scenes = {
  map: openMap,
  'map-fleet': async phone => {
    await openMap(phone);
    await phone.press('Fleet', 'radio');
  },
  'map-satellite': async phone => {
    await openMap(phone);
    await phone.press('Show satellite map');
  },
  'map-list': phone => searchMap(phone, ''),
  'map-search-student': async phone => {
    const organization = await createOrganization({
      vehicles: [{ label: 'Bus 1', mode: 'school' }],
    });
    await postBoarding(organization, { deviceId: 'Bus 1', studentRef: 'S-1042' });
    await phone.signIn(organization.member);
    await phone.page.getByRole('searchbox').fill('S-1042');
    await phone.waitForText('Last scan today');
  },
  'map-search-empty': async phone => {
    await searchMap(phone, 'S-0000');
    await phone.waitForText('No scan recorded today');
  },
  'map-route-picker': async phone => {
    await openMap(phone);
    await phone.press('All routes');
  },
  'map-card': phone => openVehicleCard(phone, 'Bus 18'),
  'map-card-offline-vehicle': phone => openVehicleCard(phone, 'Bus 31'),
  'map-location-denied': async phone => {
    await phone.signIn(DEMO_USERS.member, { location: 'denied' });
    await phone.waitForText(LIST_HEADING);
  },
  'map-offline': async phone => {
    await openMap(phone);
    await phone.goOffline();
  },
  'map-loading': async phone => {
    await phone.stallRequests('/vehicles');
    await phone.startOnTab('Map');
  },
  'map-error': async phone => {
    await phone.failRequests('/vehicles');
    await phone.signIn();
    await phone.waitForText('Couldn’t load');
  },
  'map-empty': async phone => {
    await phone.signIn((await createOrganization()).admin);
    await phone.waitForText('No vehicles yet');
  },
};
