// The subset of react-native-maps that the app uses, with the library's own prop names.
import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface LatLng {
  latitude: number;
  longitude: number;
}

export interface Region extends LatLng {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface Camera {
  center: LatLng;
  /** At zoom 0 the world is 256 points wide. Each level doubles it. */
  zoom: number;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewHandle {
  setCamera(camera: Partial<Camera>): void;
  animateCamera(camera: Partial<Camera>): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  style?: StyleProp<ViewStyle>;
  initialCamera: Camera;
  mapType: 'standard' | 'hybrid';
  colorScheme: 'light' | 'dark';
  /** The camera centre, the reported region and the Google logo are inside this padding. */
  mapPadding: EdgePadding;
  scrollEnabled: boolean;
  zoomEnabled: boolean;
  showsUserLocation: boolean;
  onMapReady: () => void;
  onPress?: () => void;
  onPanDrag?: () => void;
  onRegionChangeComplete: (region: Region) => void;
  /** Markers and polylines only. They mount once the map is ready. */
  children?: ReactNode;
}

export interface MarkerHandle {
  /** Moves the marker without a React render. */
  setCoordinates(coordinate: LatLng): void;
}

export interface MarkerProps {
  ref?: Ref<MarkerHandle>;
  coordinate: LatLng;
  /** The point of the child view that lies on the coordinate, as fractions of its size. */
  anchor: { x: number; y: number };
  /** Degrees clockwise from north. */
  rotation?: number;
  flat?: boolean;
  opacity?: number;
  /** Must not change after mount: a change reorders native children, which can crash Android. */
  zIndex: number;
  tracksViewChanges: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  children: ReactNode;
}

export interface PolylineProps {
  coordinates: LatLng[];
  strokeColor: string;
  strokeWidth: number;
  /** Must not change after mount, as for markers. */
  zIndex: number;
  testID?: string;
}

export interface MapComponents {
  /** False in a build without a Maps key, where mounting `MapView` crashes natively. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MarkerProps>;
  Polyline: ComponentType<PolylineProps>;
}
