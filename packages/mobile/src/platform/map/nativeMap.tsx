// react-native-maps with the Google provider.
import { useImperativeHandle, useRef, useState } from 'react';
import GoogleMapView, {
  type MapMarker,
  type MapStyleElement,
  Marker as GoogleMarker,
  Polyline as GooglePolyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { GOOGLE_MAP_STYLES } from '../../theme/mapColors';
import type { MapComponents, MapViewProps, MarkerProps, PolylineProps } from './types';

/** An empty list clears the previous style. `undefined` would leave it in place. */
const NO_MAP_STYLE: MapStyleElement[] = [];

function MapView({
  ref,
  initialCamera,
  colorScheme,
  onMapReady,
  onPress,
  onRegionChangeComplete,
  ...props
}: MapViewProps) {
  const mapRef = useRef<GoogleMapView>(null);
  const isFocused = useIsScreenFocused();
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle(
    ref,
    () => ({
      setCamera: camera => mapRef.current?.setCamera(camera),
      animateCamera: camera => mapRef.current?.animateCamera(camera),
    }),
    [],
  );

  // On Android, a map whose screen is detached before it is ready never draws a marker or a line.
  if (!isReady && !isFocused) {
    return null;
  }

  return (
    <GoogleMapView
      {...props}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      // Android reads `heading` and `pitch` without checking that they are present.
      initialCamera={{ ...initialCamera, heading: 0, pitch: 0 }}
      // Android reads `userInterfaceStyle` once, so the theme is applied as a custom style.
      userInterfaceStyle="light"
      customMapStyle={props.mapType === 'hybrid' ? NO_MAP_STYLE : GOOGLE_MAP_STYLES[colorScheme]}
      // `mapPadding` already includes the safe area, which iOS would add again.
      paddingAdjustmentBehavior="never"
      // North stays up: the viewport arithmetic and the marker labels depend on it.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => {
        setIsReady(true);
        onMapReady();
      }}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles up to the map.
        if (nativeEvent.action !== 'marker-press') {
          onPress?.();
        }
      }}
      onRegionChangeComplete={region => {
        onRegionChangeComplete(region);
      }}
    />
  );
}

function Marker({ ref, ...props }: MarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  useImperativeHandle(
    ref,
    () => ({ setCoordinates: coordinate => markerRef.current?.setCoordinates(coordinate) }),
    [],
  );

  return <GoogleMarker {...props} ref={markerRef} />;
}

function Polyline(props: PolylineProps) {
  return <GooglePolyline {...props} lineCap="round" lineJoin="round" />;
}

export function createNativeMap({ hasApiKey }: { hasApiKey: boolean }): MapComponents {
  return { isAvailable: hasApiKey, MapView, Marker, Polyline };
}
