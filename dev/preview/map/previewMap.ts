// An offline drawing in place of Google Maps. It requests no tiles.
import './map.css';

import type { MapComponents } from '../../../packages/mobile/src/platform/map/types';
import { PreviewMapView } from './PreviewMapView';
import { PreviewMarker } from './PreviewMarker';
import { PreviewPolyline } from './PreviewPolyline';

export const previewMap: MapComponents = {
  isAvailable: true,
  MapView: PreviewMapView,
  Marker: PreviewMarker,
  Polyline: PreviewPolyline,
};
