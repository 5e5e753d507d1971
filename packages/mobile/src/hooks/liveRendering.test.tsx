// Counts renders of probes that take the place of two tab screens.
import { act } from '@testing-library/react-native';

import { FLUSH_INTERVAL_MS } from '../services/live/LiveCollection';
import { buildVehicle, buildVehicleUpdate } from '../testing/builders';
import { advanceTime, openTab, renderApp } from '../testing/renderApp';
import { useSites } from './useSites';
import { useStops } from './useStops';
import { useVehicle } from './useVehicle';
import { useVehicles } from './useVehicles';

jest.useFakeTimers();

const mockScreens = { Map: MapProbe, Stops: StopsProbe };
jest.mock('../screens/map/MapScreen', () => ({ MapScreen: () => <mockScreens.Map /> }));
jest.mock('../screens/stops/StopsScreen', () => ({ StopsScreen: () => <mockScreens.Stops /> }));

const vehicles = Array.from({ length: 100 }, (_, index) => buildVehicle({ id: `bus-${index}` }));
const recordRender = jest.fn();

function VehicleProbe({ vehicleId }: { vehicleId: string }) {
  recordRender(vehicleId, useVehicle(vehicleId)?.speedKmh);
  return null;
}

function VehicleListProbe() {
  recordRender('list', useVehicles().data?.length);
  return null;
}

function MapProbe() {
  return (
    <>
      <VehicleListProbe />
      {vehicles.map(({ id }) => (
        <VehicleProbe key={id} vehicleId={id} />
      ))}
    </>
  );
}

function StopsProbe() {
  recordRender('stops', useStops().data, useSites().data);
  return null;
}

async function reportSpeed(app: Awaited<ReturnType<typeof renderApp>>, vehicleCount: number) {
  const updates = vehicles
    .slice(0, vehicleCount)
    .map(vehicle => buildVehicleUpdate(vehicle, { speedKmh: 55 }));
  recordRender.mockClear();
  act(() => app.server.sendChanges({ vehicles: updates }));
  await advanceTime(FLUSH_INTERVAL_MS);
}

test("one vehicle's update re-renders no other vehicle", async () => {
  const app = await renderApp({ vehicles });

  await reportSpeed(app, 1);

  expect(recordRender.mock.calls.filter(([name]) => name !== 'list')).toEqual([['bus-0', 55]]);
});

test('100 vehicles report while another screen is open, and nothing re-renders', async () => {
  const app = await renderApp({ vehicles });
  await openTab('Stops');

  await reportSpeed(app, 100);

  expect(recordRender).not.toHaveBeenCalled();
});

test('a screen shows the updates that it missed when it regains focus', async () => {
  const app = await renderApp({ vehicles });
  await openTab('Stops');
  await reportSpeed(app, 1);

  await openTab('Map');

  expect(recordRender).toHaveBeenCalledWith('bus-0', 55);
});
