// A marker's rotation also turns its text, so the arrow and the label are separate markers.
import { useCallback, useRef, useState } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Coordinate } from '../../helpers/distance';
import { VEHICLE_STATUS_STYLES } from '../../helpers/vehicleStatus';
import type { MarkerHandle } from '../../platform/map/types';
import type { Vehicle } from '../../services/types';
import { useTheme } from '../../theme';
import { LabelMarker } from './LabelMarker';
import { MAP_LAYERS } from './layers';
import { SELECTED_VEHICLE_DIAMETER, TOUCH_TARGET_SIZE, VEHICLE_DIAMETER } from './markerSizes';
import { toLatLng } from './projection';
import { usePositionAnimation } from './usePositionAnimation';
import { ViewMarker } from './ViewMarker';

const CENTER = TOUCH_TARGET_SIZE / 2;
const RING_WIDTH = 2;
const NORTH_ARROW_PATH = 'M0-6.4l4.7 11.2L0 2.2l-4.7 2.6z';

interface VehicleMarkerProps {
  coordinate: Coordinate;
  headingDeg: number;
  status: Vehicle['status'];
  accessibilityLabel: string;
  label?: string;
  /** Null hides the label. */
  labelPlacement?: 'below' | 'above' | null;
  /** Draws a red ring and a red label. */
  isCritical?: boolean;
  isSelected?: boolean;
  isAnimated?: boolean;
  onPress?: () => void;
}

export function VehicleMarker({
  coordinate,
  headingDeg,
  status,
  accessibilityLabel,
  label,
  labelPlacement = 'below',
  isCritical = false,
  isSelected = false,
  isAnimated = true,
  onPress,
}: VehicleMarkerProps) {
  const { colors } = useTheme();
  const diameter = isSelected ? SELECTED_VEHICLE_DIAMETER : VEHICLE_DIAMETER;
  const arrowRef = useRef<MarkerHandle>(null);
  const labelRef = useRef<MarkerHandle>(null);
  // Later positions are sent as commands. A changed prop would jump ahead of the animation.
  const [initialCoordinate] = useState(coordinate);

  const moveMarkers = useCallback((position: Coordinate) => {
    arrowRef.current?.setCoordinates(toLatLng(position));
    labelRef.current?.setCoordinates(toLatLng(position));
  }, []);
  usePositionAnimation(coordinate, isAnimated, moveMarkers);

  return (
    <>
      <LabelMarker
        ref={labelRef}
        coordinate={initialCoordinate}
        text={label ?? ''}
        placement={labelPlacement ?? 'below'}
        offset={diameter / 2 + (isCritical ? RING_WIDTH : 0) + 1}
        isCritical={isCritical}
        isHidden={label === undefined || labelPlacement === null}
        onPress={onPress}
      />
      <ViewMarker
        ref={arrowRef}
        coordinate={toLatLng(initialCoordinate)}
        width={TOUCH_TARGET_SIZE}
        height={TOUCH_TARGET_SIZE}
        appearanceKey={`${status}:${isSelected}:${isCritical}`}
        flat
        rotation={headingDeg}
        zIndex={MAP_LAYERS.vehicle}
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
      >
        <Svg width={TOUCH_TARGET_SIZE} height={TOUCH_TARGET_SIZE}>
          {isSelected && (
            <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.accent} opacity={0.24} />
          )}
          <G transform={`translate(${CENTER} ${CENTER}) scale(${diameter / VEHICLE_DIAMETER})`}>
            {isCritical && <Circle r={VEHICLE_DIAMETER / 2 + RING_WIDTH} fill={colors.critical} />}
            <Circle
              r={(VEHICLE_DIAMETER - RING_WIDTH) / 2}
              fill={colors[VEHICLE_STATUS_STYLES[status].markerColor]}
              stroke={colors.markerOutline}
              strokeWidth={RING_WIDTH}
            />
            <Path
              d={NORTH_ARROW_PATH}
              fill={colors.markerOutline}
              stroke={colors.markerOutline}
              strokeLinejoin="round"
            />
          </G>
        </Svg>
      </ViewMarker>
    </>
  );
}
