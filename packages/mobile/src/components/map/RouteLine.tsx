import { memo, useMemo } from 'react';

import { usePlatform } from '../../hooks/usePlatform';
import { applyOpacity } from '../../theme';
import { MAP_LAYERS } from './layers';
import { type LinePoints, toCoordinates, toLatLng } from './projection';
import { useLineColor } from './useLineColor';

const LINE_STYLES = {
  normal: { width: 3.5, opacity: 1 },
  strong: { width: 5, opacity: 1 },
  thin: { width: 1.5, opacity: 0.7 },
  faded: { width: 3.5, opacity: 0.28 },
};

interface RouteLineProps {
  points: LinePoints;
  /** `#RRGGBB`. */
  color: string;
  emphasis?: keyof typeof LINE_STYLES;
  testID?: string;
}

export const RouteLine = memo(function RouteLine({
  points,
  color,
  emphasis = 'normal',
  testID,
}: RouteLineProps) {
  const { Polyline } = usePlatform().map;
  const lineColor = useLineColor(color);
  const coordinates = useMemo(() => toCoordinates(points).map(toLatLng), [points]);
  const { width, opacity } = LINE_STYLES[emphasis];

  // The native polyline needs two points.
  if (coordinates.length < 2) {
    return null;
  }
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={applyOpacity(lineColor, opacity)}
      strokeWidth={width}
      zIndex={MAP_LAYERS.line}
      testID={testID}
    />
  );
});
