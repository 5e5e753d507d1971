import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '../../helpers/distance';
import { useTheme } from '../../theme';
import { LabelMarker } from './LabelMarker';
import { MAP_LAYERS } from './layers';
import { toLatLng } from './projection';
import { ViewMarker } from './ViewMarker';

const WIDTH = 30;
const HEIGHT = 39;
/** A teardrop, because a dot would look like the user's own position. */
const PIN_PATH = 'M15 38C9 31 1 24 1 15a14 14 0 0 1 28 0c0 9-8 16-14 23z';
const TIP_ANCHOR = { x: 0.5, y: 1 };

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
        <LabelMarker coordinate={coordinate} text={label} placement="above" offset={HEIGHT + 3} />
      )}
      <ViewMarker
        coordinate={toLatLng(coordinate)}
        anchor={TIP_ANCHOR}
        width={WIDTH}
        height={HEIGHT}
        appearanceKey={color}
        zIndex={MAP_LAYERS.pin}
        accessibilityLabel={accessibilityLabel}
      >
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d={PIN_PATH}
            fill={color}
            stroke={colors.markerOutline}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={WIDTH / 2} cy={WIDTH / 2} r={5} fill={colors.markerOutline} />
        </Svg>
      </ViewMarker>
    </>
  );
}
