import type { Ref } from 'react';
import { Text, View } from 'react-native';

import type { Coordinate } from '../../helpers/distance';
import type { MarkerHandle } from '../../platform/map/types';
import { createThemedStyles, typography } from '../../theme';
import { getLabelWidth, LABEL_HEIGHT, LABEL_OFFSET } from './markerSizes';
import { MAP_LAYERS } from './layers';
import { toLatLng } from './projection';
import { ViewMarker } from './ViewMarker';

const PLACEMENTS = {
  above: { anchor: { x: 0.5, y: 1 }, marginProperty: 'marginBottom' },
  below: { anchor: { x: 0.5, y: 0 }, marginProperty: 'marginTop' },
  right: { anchor: { x: 0, y: 0.5 }, marginProperty: 'marginLeft' },
};

interface LabelMarkerProps {
  ref?: Ref<MarkerHandle>;
  coordinate: Coordinate;
  text: string;
  placement: keyof typeof PLACEMENTS;
  /** The distance in points from the coordinate to the label's nearest edge. */
  offset?: number;
  /** Hides the label but keeps it mounted, which leaves the map's native children unchanged. */
  isHidden?: boolean;
  isCritical?: boolean;
  onPress?: () => void;
}

export function LabelMarker({
  ref,
  coordinate,
  text,
  placement,
  offset = LABEL_OFFSET,
  isHidden = false,
  isCritical = false,
  onPress,
}: LabelMarkerProps) {
  const styles = useStyles();
  const { anchor, marginProperty } = PLACEMENTS[placement];
  const maxWidth = getLabelWidth(text);
  const isBeside = placement === 'right';

  return (
    <ViewMarker
      ref={ref}
      coordinate={toLatLng(coordinate)}
      anchor={anchor}
      width={maxWidth + (isBeside ? offset : 0)}
      height={LABEL_HEIGHT + (isBeside ? 0 : offset)}
      appearanceKey={`${placement}:${offset}:${isCritical}:${text}`}
      opacity={isHidden ? 0 : 1}
      zIndex={MAP_LAYERS.label}
      onPress={isHidden ? undefined : onPress}
    >
      <View
        style={[
          styles.pill,
          isBeside && styles.beside,
          isCritical && styles.criticalPill,
          { maxWidth, [marginProperty]: offset },
        ]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, isCritical && styles.criticalText]}
        >
          {text}
        </Text>
      </View>
    </ViewMarker>
  );
}

const useStyles = createThemedStyles(theme => ({
  pill: {
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: LABEL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: theme.colors.separator,
    backgroundColor: theme.colors.surfaceFloating,
  },
  criticalPill: { borderColor: theme.colors.critical, backgroundColor: theme.colors.criticalTint },
  criticalText: { color: theme.colors.critical },
  beside: { alignSelf: 'flex-start' },
  text: { ...typography.caption, color: theme.colors.textPrimary },
}));
