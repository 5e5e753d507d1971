// A map for Jest. Features render as plain views that expose their props, and the camera reports
// its region at once.
import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type {
  Camera,
  MapComponents,
  MapViewProps,
  MarkerProps,
  PolylineProps,
} from '../platform/map/types';

export const FAKE_MAP_SIZE = { width: 390, height: 760 };

function FakeMapView({
  ref,
  initialCamera,
  onMapReady,
  onRegionChangeComplete,
  children,
  ...props
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);

  function moveCamera(change: Partial<Camera>) {
    const { center, zoom } = { ...camera, ...change };
    const delta = (360 * FAKE_MAP_SIZE.width) / (256 * 2 ** zoom);
    setCamera({ center, zoom });
    onRegionChangeComplete({ ...center, latitudeDelta: delta, longitudeDelta: delta });
  }

  useImperativeHandle(ref, () => ({ setCamera: moveCamera, animateCamera: moveCamera }));
  useEffect(onMapReady, [onMapReady]);

  return (
    <View testID="map" {...{ ...props, camera }}>
      {children}
    </View>
  );
}

function FakeMarker({ ref, coordinate, accessibilityLabel, onPress, ...props }: MarkerProps) {
  const [movedCoordinate, setCoordinates] = useState<MarkerProps['coordinate']>();
  useImperativeHandle(ref, () => ({ setCoordinates }), []);

  return (
    <Pressable
      testID="marker"
      aria-label={accessibilityLabel}
      aria-hidden={props.opacity === 0}
      onPress={onPress}
      {...{ ...props, coordinate: movedCoordinate ?? coordinate }}
    />
  );
}

function FakePolyline({ testID = 'polyline', ...props }: PolylineProps) {
  return <View {...{ ...props, testID }} />;
}

export const fakeMap: MapComponents = {
  isAvailable: true,
  MapView: FakeMapView,
  Marker: FakeMarker,
  Polyline: FakePolyline,
};
