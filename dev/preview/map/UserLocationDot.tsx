import { toLatLng } from '../../../packages/mobile/src/components/map/projection';
import { PREVIEW_POSITION } from '../previewLocation';
import { PreviewMarker } from './PreviewMarker';

export function UserLocationDot() {
  return (
    <PreviewMarker
      coordinate={toLatLng(PREVIEW_POSITION)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={2}
      tracksViewChanges={false}
      accessibilityLabel="Your location"
    >
      <div className="map-user-location" />
    </PreviewMarker>
  );
}
