// Routes, stops and sites.

import { openMenuItem, openTab } from '../support/app';
import { createOrganization } from '../support/server';
import type { Phone, Scenes } from './Phone';

const LONG_STOP_NAME = 'Abernathy Memorial Intermediate School Northeast Entry Gate';
const LONG_ROUTE_NAME = 'Cottonwood Heights and Holladay Afternoon Activities Shuttle';
const LONG_VEHICLE_LABEL = 'Wheelchair-accessible minibus 1042';

async function openRouteMonitor(phone: Phone): Promise<void> {
  await phone.startOnMenuItem('Routes');
  await phone.press(/Liberty Park/);
  await phone.waitUntilLoaded();
}

async function searchStops(phone: Phone, text: string): Promise<void> {
  await phone.startOnTab('Stops');
  await phone.page.getByLabel('Search stops').fill(text);
}

async function signInWithLongNames(phone: Phone): Promise<void> {
  const stops = [
    { name: LONG_STOP_NAME, lat: 40.75, lng: -111.89, kind: 'school' },
    { name: 'Elm Park', lat: 40.76, lng: -111.89 },
  ];
  const { member } = await createOrganization({
    stops,
    routes: [{ name: LONG_ROUTE_NAME, stops: stops.map(({ name }) => name), mode: 'school' }],
    vehicles: [{ label: LONG_VEHICLE_LABEL, mode: 'school', routes: [LONG_ROUTE_NAME] }],
    runs: [{ name: 'Late run', route: LONG_ROUTE_NAME, stopMinutes: [20, 30] }],
  });
  await phone.signIn(member);
}

export const directoryScenes: Scenes = {
  routes: phone => phone.startOnMenuItem('Routes'),
  'routes-empty': async phone => {
    await phone.signIn((await createOrganization()).member);
    await openMenuItem(phone.page, 'Routes');
  },
  'route-monitor': openRouteMonitor,
  'route-monitor-long-names': async phone => {
    await signInWithLongNames(phone);
    await openMenuItem(phone.page, 'Routes');
    await phone.press(/Cottonwood/);
    await phone.waitUntilLoaded();
  },
  'route-run': async phone => {
    await openRouteMonitor(phone);
    await phone.press(/Every day/);
  },
  stops: phone => phone.startOnTab('Stops'),
  'stops-no-match': phone => searchStops(phone, 'Harbor'),
  'stops-loading': async phone => {
    await phone.stallRequests('/stops');
    await phone.startOnTab('Stops');
  },
  'stops-error': async phone => {
    await phone.failRequests('/stops');
    await phone.startOnTab('Stops');
    await phone.waitForText('Couldn’t load');
  },
  stop: async phone => {
    await searchStops(phone, '9th & 9th');
    await phone.press(/^9th & 9th/);
    await phone.waitUntilLoaded();
  },
  'stop-long-names': async phone => {
    await signInWithLongNames(phone);
    await openTab(phone.page, 'Stops');
    await phone.press(/^Abernathy/);
    await phone.waitUntilLoaded();
  },
  sites: phone => phone.startOnMenuItem('Sites'),
  site: async phone => {
    await phone.startOnMenuItem('Sites');
    await phone.press(/East Bus Yard/);
  },
};
