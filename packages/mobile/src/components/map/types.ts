import type { ReactNode, Ref } from 'react';

import type { Coordinate } from '../../helpers/distance';
import type { Viewport } from './projection';

interface CameraOptions {
  /** Defaults to true. The system's reduced-motion setting overrides it. */
  isAnimated?: boolean;
}

export interface AppMapHandle {
  fitCoordinates(
    coordinates: readonly Coordinate[],
    options?: CameraOptions & { maxZoom?: number },
  ): void;
  moveCamera(camera: { center: Coordinate; zoom?: number }, options?: CameraOptions): void;
}

/** The points that other views cover. The camera and the Google logo stay clear of them. */
export interface MapPadding {
  top?: number;
  bottom?: number;
}

export interface MapContentProps {
  ref?: Ref<AppMapHandle>;
  /** The map opens on these. A single coordinate opens at street zoom. */
  initialCoordinates: readonly Coordinate[];
  padding?: MapPadding;
  /** Further points above the bottom padding that fitted coordinates stay out of. */
  fitInsetBottom?: number;
  isInteractive?: boolean;
  showsUserLocation?: boolean;
  onPress?: () => void;
  onPanDrag?: () => void;
  /** Called with the first viewport, then whenever the camera comes to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Markers and lines only: other views crash the native map. */
  children?: ReactNode;
}
