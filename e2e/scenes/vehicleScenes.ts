import { openVehicleCard } from './mapScenes';
import type { Phone, Scenes } from './Phone';

async function trackVehicle(phone: Phone, label: string, tab = 'Current trip'): Promise<void> {
  await openVehicleCard(phone, label);
  await phone.press('Track bus');
  await phone.press(tab, 'tab');
  await phone.waitUntilLoaded();
}

async function openPastTrip(phone: Phone): Promise<void> {
  await trackVehicle(phone, 'Bus 18', 'Past trips');
  await phone.press(/\d\skm/);
}

export const vehicleScenes: Scenes = {
  'vehicle-current': phone => trackVehicle(phone, 'Bus 18'),
  'vehicle-schedule': phone => trackVehicle(phone, 'Bus 18', 'Schedule'),
  'vehicle-attendance': phone => trackVehicle(phone, 'Bus 18', 'Attendance'),
  'vehicle-past-trips': phone => trackVehicle(phone, 'Bus 18', 'Past trips'),
  'vehicle-past-trips-empty': phone => trackVehicle(phone, 'Bus 40', 'Past trips'),
  'vehicle-offline': phone => trackVehicle(phone, 'Bus 31'),
  'vehicle-parked': phone => trackVehicle(phone, 'Bus 34'),
  'vehicle-never-reported': phone => trackVehicle(phone, 'Bus 40'),
  'vehicle-past-trip': async phone => {
    await openPastTrip(phone);
    await phone.page.getByRole('slider').click();
  },
  'vehicle-past-trip-attendance': async phone => {
    await openPastTrip(phone);
    await phone.page.getByRole('slider').waitFor();
    await phone.press('Attendance', 'tab');
    await phone.waitUntilLoaded();
  },
  'vehicle-past-trip-loading': async phone => {
    await phone.stallRequests('/trips/*');
    await openVehicleCard(phone, 'Bus 18');
    await phone.press('Track bus');
    await phone.press('Past trips', 'tab');
    await phone.press(/\d\skm/);
  },
  'vehicle-past-trip-removed': async phone => {
    await trackVehicle(phone, 'Bus 18', 'Past trips');
    await phone.failRequests('/trips/*', 404);
    await phone.press(/\d\skm/);
    await phone.waitUntilLoaded();
  },
};
