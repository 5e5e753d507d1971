import { View } from 'react-native';

import type { Coordinate } from '../../helpers/distance';
import { createThemedStyles } from '../../theme';
import { MAP_LAYERS } from './layers';
import { TOUCH_TARGET_SIZE } from './markerSizes';
import { toLatLng } from './projection';
import { useLineColor } from './useLineColor';
import { ViewMarker } from './ViewMarker';

const DOT_DIAMETER = 12;

interface StopMarkerProps {
  coordinate: Coordinate;
  color: string;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export function StopMarker({ coordinate, color, accessibilityLabel, onPress }: StopMarkerProps) {
  const styles = useStyles();
  const borderColor = useLineColor(color);
  const size = onPress ? TOUCH_TARGET_SIZE : DOT_DIAMETER;

  return (
    <ViewMarker
      coordinate={toLatLng(coordinate)}
      width={size}
      height={size}
      appearanceKey={borderColor}
      zIndex={MAP_LAYERS.stop}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      <View style={[styles.dot, { borderColor }]} />
    </ViewMarker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    borderWidth: 2.5,
    backgroundColor: colors.markerOutline,
  },
}));
