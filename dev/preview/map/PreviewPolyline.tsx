import { useLayoutEffect, useRef } from 'react';

import type { PolylineProps } from '../../../packages/mobile/src/platform/map/types';
import { useMapCamera } from './MapCamera';

export function PreviewPolyline({
  coordinates,
  strokeColor,
  strokeWidth,
  zIndex,
  testID,
}: PolylineProps) {
  const camera = useMapCamera();
  const polylineRef = useRef<SVGPolylineElement>(null);

  useLayoutEffect(
    () =>
      camera.subscribe(() => {
        const points = coordinates.map(coordinate => camera.toScreenPoint(coordinate));
        polylineRef.current?.setAttribute(
          'points',
          points.map(({ x, y }) => `${x},${y}`).join(' '),
        );
      }),
    [camera, coordinates],
  );

  return (
    <svg className="map-line" style={{ zIndex }} aria-hidden data-testid={testID}>
      <polyline ref={polylineRef} stroke={strokeColor} strokeWidth={strokeWidth} />
    </svg>
  );
}
