import { act, render, screen } from '@testing-library/react-native';
import { createRef, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePlatform } from '../../hooks/usePlatform';
import { fakeMap } from '../../testing/fakeMap';
import { layOutMap } from '../../testing/layOutMap';
import { AppMap, type AppMapHandle } from './AppMap';
import { RouteLine } from './RouteLine';
import { VehicleMarker } from './VehicleMarker';

jest.mock('../../hooks/usePlatform');
jest.mock('../../hooks/useSettings', () => ({
  useSettings: () => ({ settings: { mapType: 'standard' } }),
}));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const START = { lat: 40.76, lng: -111.89 };
const mapRef = createRef<AppMapHandle>();

function setMapComponents(map: typeof fakeMap) {
  (usePlatform as jest.Mock).mockReturnValue({ map });
}

function buildMap(children?: ReactNode) {
  return (
    <AppMap ref={mapRef} accessibilityLabel="Map" initialCoordinates={[START]}>
      {children}
    </AppMap>
  );
}

function buildMapWithBus(lat: number, status: 'moving' | 'idle' = 'moving') {
  return buildMap(
    <VehicleMarker
      coordinate={{ ...START, lat }}
      headingDeg={0}
      status={status}
      accessibilityLabel="Bus 7"
    />,
  );
}

async function renderMap(map: React.ReactElement) {
  render(map);
  await layOutMap('Map');
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

const getBusProps = () => screen.getByLabelText('Bus 7').props;

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  setMapComponents(fakeMap);
});

test('shows a notice and mounts no native map in a build without a key', async () => {
  setMapComponents({ ...fakeMap, isAvailable: false });

  await renderMap(buildMap());

  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).not.toBeOnTheScreen();
});

test('applies a camera command that precedes onMapReady once the map is ready', async () => {
  const readyHandlers: (() => void)[] = [];
  setMapComponents({
    ...fakeMap,
    MapView: props => {
      readyHandlers.push(props.onMapReady);
      return <fakeMap.MapView {...props} onMapReady={() => undefined} />;
    },
  });
  await renderMap(buildMap());

  act(() => mapRef.current?.moveCamera({ center: START, zoom: 9 }));
  expect(screen.getByTestId('map').props.camera.zoom).not.toBe(9);
  act(() => readyHandlers[0]?.());

  expect(screen.getByTestId('map').props.camera.zoom).toBe(9);
});

test('keeps the camera when asked to fit no coordinates', async () => {
  await renderMap(buildMap());
  const { camera } = screen.getByTestId('map').props;

  act(() => mapRef.current?.fitCoordinates([]));

  expect(screen.getByTestId('map')).toHaveProp('camera', camera);
});

test('draws no line with fewer than two points', async () => {
  await renderMap(buildMap(<RouteLine points={[[40.76, -111.89]]} color="#0761E0" />));

  expect(screen.queryByTestId('polyline')).not.toBeOnTheScreen();
});

test('animates a marker over the interval between its positions', async () => {
  await renderMap(buildMapWithBus(40.76));
  advanceTime(4000);

  screen.rerender(buildMapWithBus(40.761));

  advanceTime(2000);
  expect(getBusProps().coordinate.latitude).toBeCloseTo(40.7605, 4);
  advanceTime(2100);
  expect(getBusProps().coordinate.latitude).toBe(40.761);
});

test('moves a marker at once when motion is reduced', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  await renderMap(buildMapWithBus(40.76));

  screen.rerender(buildMapWithBus(40.761));

  expect(getBusProps().coordinate.latitude).toBe(40.761);
});

test('moves a marker at once to a distant position', async () => {
  await renderMap(buildMapWithBus(40.76));

  screen.rerender(buildMapWithBus(41));

  expect(getBusProps().coordinate.latitude).toBe(41);
});

test('stops tracking view changes once a marker is drawn', async () => {
  await renderMap(buildMapWithBus(40.76));

  advanceTime(600);

  expect(getBusProps().tracksViewChanges).toBe(false);
});

test('tracks view changes again when a marker changes colour', async () => {
  await renderMap(buildMapWithBus(40.76));
  advanceTime(600);

  screen.rerender(buildMapWithBus(40.76, 'idle'));

  expect(getBusProps().tracksViewChanges).toBe(true);
});
