// The map once its size is known: camera commands, viewport reports and the marker animator.
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Coordinate } from '../../helpers/distance';
import { usePlatform } from '../../hooks/usePlatform';
import { useSettings } from '../../hooks/useSettings';
import type { MapViewHandle } from '../../platform/map/types';
import { useTheme } from '../../theme';
import { MarkerAnimator, MarkerAnimatorContext } from './MarkerAnimator';
import {
  getCameraViewport,
  getFittingCamera,
  getRegionViewport,
  shiftCameraSouth,
  type Size,
  toLatLng,
} from './projection';
import type { MapContentProps } from './types';
import { useCameraCommands } from './useCameraCommands';

/** Keeps a fitted marker and its label inside the map. */
const FIT_MARGIN = { horizontal: 40, vertical: 30 };

interface SizedMapProps extends MapContentProps {
  size: Size;
}

export function SizedMap({
  ref,
  size,
  initialCoordinates,
  padding: { top = 0, bottom = 0 } = {},
  fitInsetBottom = 0,
  isInteractive = true,
  showsUserLocation = false,
  onPress,
  onPanDrag,
  onViewportChange,
  children,
}: SizedMapProps) {
  const { MapView } = usePlatform().map;
  const { settings } = useSettings();
  const { isDark } = useTheme();
  const mapRef = useRef<MapViewHandle>(null);

  const mapPadding = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);
  const paddedSize = { width: size.width, height: size.height - top - bottom };
  const fitSize = {
    width: paddedSize.width - 2 * FIT_MARGIN.horizontal,
    height: paddedSize.height - 2 * FIT_MARGIN.vertical - fitInsetBottom,
  };
  const getCameraFor = (coordinates: readonly Coordinate[], maxZoom?: number) =>
    shiftCameraSouth(getFittingCamera(coordinates, fitSize, maxZoom), fitInsetBottom / 2);
  const [initialCamera] = useState(() => getCameraFor(initialCoordinates));
  const [viewport, setViewport] = useState(() => getCameraViewport(initialCamera, paddedSize));
  const [animator] = useState(() => new MarkerAnimator());

  useEffect(() => {
    animator.setZoom(viewport.zoom);
    onViewportChange?.(viewport);
  }, [animator, onViewportChange, viewport]);

  const { applyCamera, handleMapReady } = useCameraCommands(mapRef, mapPadding);
  useImperativeHandle(ref, () => ({
    fitCoordinates(coordinates, options) {
      if (coordinates.length > 0) {
        applyCamera(getCameraFor(coordinates, options?.maxZoom), options?.isAnimated);
      }
    },
    moveCamera({ center, zoom }, options) {
      const camera = { center: toLatLng(center), ...(zoom !== undefined && { zoom }) };
      applyCamera(camera, options?.isAnimated);
    },
  }));

  return (
    <MarkerAnimatorContext value={animator}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        mapType={settings.mapType === 'satellite' ? 'hybrid' : 'standard'}
        colorScheme={isDark ? 'dark' : 'light'}
        mapPadding={mapPadding}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        showsUserLocation={showsUserLocation}
        onMapReady={handleMapReady}
        onPress={onPress}
        onPanDrag={onPanDrag}
        onRegionChangeComplete={region => {
          setViewport(getRegionViewport(region, paddedSize));
        }}
      >
        {children}
      </MapView>
    </MarkerAnimatorContext>
  );
}
