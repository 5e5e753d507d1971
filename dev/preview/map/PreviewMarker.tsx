import { useCallback, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import type { LatLng, MarkerProps } from '../../../packages/mobile/src/platform/map/types';
import { useMapCamera } from './MapCamera';

export function PreviewMarker({
  ref,
  coordinate: { latitude, longitude },
  anchor,
  rotation = 0,
  opacity = 1,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MarkerProps) {
  const camera = useMapCamera();
  const elementRef = useRef<HTMLDivElement>(null);
  const coordinateRef = useRef({ latitude, longitude });

  const setCoordinates = useCallback(
    (coordinate: LatLng) => {
      coordinateRef.current = coordinate;
      const { x, y } = camera.toScreenPoint(coordinate);
      elementRef.current?.style.setProperty(
        'translate',
        `calc(${x}px - ${anchor.x * 100}%) calc(${y}px - ${anchor.y * 100}%)`,
      );
    },
    [anchor.x, anchor.y, camera],
  );

  useImperativeHandle(ref, () => ({ setCoordinates }), [setCoordinates]);
  useLayoutEffect(
    () => camera.subscribe(() => setCoordinates(coordinateRef.current)),
    [camera, setCoordinates],
  );
  useLayoutEffect(() => {
    setCoordinates({ latitude, longitude });
  }, [latitude, longitude, setCoordinates]);

  const labelledRole = onPress ? 'button' : 'img';
  return (
    <div
      ref={elementRef}
      className="map-marker"
      role={accessibilityLabel === undefined ? undefined : labelledRole}
      aria-label={accessibilityLabel}
      style={{
        zIndex,
        rotate: `${rotation}deg`,
        visibility: opacity === 0 ? 'hidden' : undefined,
        pointerEvents: onPress ? 'auto' : 'none',
      }}
      onClick={event => {
        event.stopPropagation();
        onPress?.();
      }}
    >
      {children}
    </div>
  );
}
