import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';
import { LabelMarker } from './LabelMarker';
import { MAP_LAYERS } from './layers';
import { TOUCH_TARGET_SIZE } from './markerSizes';
import { type Coordinate, toLatLng } from './projection';
import { ViewMarker } from './ViewMarker';

const CENTER = TOUCH_TARGET_SIZE / 2;

interface PinMarkerProps {
  coordinate: Coordinate;
  color: string;
  accessibilityLabel: string;
  label?: string;
}

/** Marks the one location that a screen is about, such as a stop, a site or an alert. */
export function PinMarker({ coordinate, color, accessibilityLabel, label }: PinMarkerProps) {
  const { colors } = useTheme();

  return (
    <>
      {label !== undefined && (
        <LabelMarker coordinate={coordinate} text={label} placement="above" offset={CENTER + 3} />
      )}
      <ViewMarker
        coordinate={toLatLng(coordinate)}
        width={TOUCH_TARGET_SIZE}
        height={TOUCH_TARGET_SIZE}
        appearanceKey={color}
        zIndex={MAP_LAYERS.pin}
        accessibilityLabel={accessibilityLabel}
      >
        <Svg width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE}>
          <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={color} opacity={0.2} />
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={9}
            fill={color}
            stroke={colors.markerOutline}
            strokeWidth={3}
          />
        </Svg>
      </ViewMarker>
    </>
  );
}
