import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { View } from 'react-native';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { GOOGLE_MAP_STYLES } from '../../theme/mapColors';
import { createNativeMap } from './nativeMap';
import type { MapViewHandle, MapViewProps, MarkerHandle } from './types';

const mockCommands = { animateCamera: jest.fn(), setCamera: jest.fn(), setCoordinates: jest.fn() };

jest.mock('../../hooks/useIsScreenFocused');
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View: NativeView } = jest.requireActual('react-native');
  const createNativeComponent = (testID: string) =>
    function NativeComponent({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockCommands);
      return createElement(NativeView, { ...props, testID });
    };
  return {
    __esModule: true,
    default: createNativeComponent('google-map'),
    Marker: createNativeComponent('google-marker'),
    Polyline: createNativeComponent('google-polyline'),
    PROVIDER_GOOGLE: 'google',
  };
});

const { MapView, Marker } = createNativeMap({ hasApiKey: true });
const COORDINATE = { latitude: 40.76, longitude: -111.89 };

function buildMap(props: Partial<MapViewProps> = {}) {
  return (
    <MapView
      initialCamera={{ center: COORDINATE, zoom: 12 }}
      mapType="standard"
      colorScheme="light"
      mapPadding={{ top: 0, right: 0, bottom: 272, left: 0 }}
      scrollEnabled
      zoomEnabled
      showsUserLocation={false}
      onMapReady={jest.fn()}
      onRegionChangeComplete={jest.fn()}
      {...props}
    />
  );
}

function renderMap(props: Partial<MapViewProps> = {}) {
  render(buildMap(props));
  return screen.getByTestId('google-map');
}

function blurScreen() {
  jest.mocked(useIsScreenFocused).mockReturnValue(false);
  screen.rerender(buildMap());
}

beforeEach(() => jest.mocked(useIsScreenFocused).mockReturnValue(true));

test('discards a map whose screen loses focus before it is ready', () => {
  renderMap();

  blurScreen();

  expect(screen.queryByTestId('google-map')).not.toBeOnTheScreen();
});

test('keeps a ready map when its screen loses focus', () => {
  fireEvent(renderMap(), 'mapReady');

  blurScreen();

  expect(screen.getByTestId('google-map')).toBeOnTheScreen();
});

test('is unavailable in a build without a Maps key', () => {
  expect(createNativeMap({ hasApiKey: false }).isAvailable).toBe(false);
});

test('uses the Google provider without its own toolbar or marker behaviour', () => {
  expect(renderMap().props).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
    moveOnMarkerPress: false,
  });
});

test('completes the initial camera with the fields that Android requires', () => {
  expect(renderMap()).toHaveProp('initialCamera', {
    center: COORDINATE,
    zoom: 12,
    heading: 0,
    pitch: 0,
  });
});

test('applies the dark theme as a custom style', () => {
  expect(renderMap({ colorScheme: 'dark' })).toHaveProp('customMapStyle', GOOGLE_MAP_STYLES.dark);
});

test('clears the custom style over satellite imagery', () => {
  expect(renderMap({ colorScheme: 'dark', mapType: 'hybrid' })).toHaveProp('customMapStyle', []);
});

test('reports a press on the map', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), { nativeEvent: { action: 'press' } });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('ignores a press that bubbles up from a marker', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test.each(['animateCamera', 'setCamera'] as const)('forwards %s to the native map', command => {
  const ref = createRef<MapViewHandle>();
  renderMap({ ref });

  ref.current?.[command]({ center: COORDINATE });

  expect(mockCommands[command]).toHaveBeenCalledWith({ center: COORDINATE });
});

test('forwards setCoordinates to the native marker', () => {
  const ref = createRef<MarkerHandle>();
  render(
    <Marker
      ref={ref}
      coordinate={COORDINATE}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={1}
      tracksViewChanges={false}
    >
      <View />
    </Marker>,
  );

  ref.current?.setCoordinates({ latitude: 1, longitude: 2 });

  expect(mockCommands.setCoordinates).toHaveBeenCalledWith({ latitude: 1, longitude: 2 });
});
