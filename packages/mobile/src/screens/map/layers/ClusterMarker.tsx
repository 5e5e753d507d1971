import { memo } from 'react';
import { Text, View } from 'react-native';

import { LabelMarker } from '../../../components/map/LabelMarker';
import { MAP_LAYERS } from '../../../components/map/layers';
import { TOUCH_TARGET_SIZE } from '../../../components/map/markerSizes';
import { toLatLng } from '../../../components/map/projection';
import { ViewMarker } from '../../../components/map/ViewMarker';
import { formatVehicleCount } from '../../../helpers/wording';
import type { Mode } from '../../../services/types';
import { createThemedStyles, radii, typography } from '../../../theme';
import type { ClusterMarkerModel } from './buildMarkers';

interface ClusterMarkerProps {
  cluster: ClusterMarkerModel;
  mode: Mode;
  onPress: (vehicleIds: string[]) => void;
}

export const ClusterMarker = memo(function ClusterMarker({
  cluster,
  mode,
  onPress,
}: ClusterMarkerProps) {
  const styles = useStyles();
  const { vehicleIds, needsAttention, label } = cluster;
  const countLabel = formatVehicleCount(vehicleIds.length, mode);

  return (
    <>
      <ViewMarker
        coordinate={toLatLng(cluster)}
        width={TOUCH_TARGET_SIZE}
        height={TOUCH_TARGET_SIZE}
        appearanceKey={`${vehicleIds.length}:${needsAttention}`}
        zIndex={MAP_LAYERS.cluster}
        accessibilityLabel={needsAttention ? `${countLabel}, attention needed` : countLabel}
        onPress={() => onPress(vehicleIds)}
      >
        <View style={styles.circle}>
          <Text allowFontScaling={false} style={styles.count}>
            {vehicleIds.length}
          </Text>
        </View>
        {needsAttention && <View style={styles.attentionDot} />}
      </ViewMarker>
      {label && (
        <LabelMarker
          {...label}
          isCritical
          coordinate={cluster}
          onPress={() => onPress(vehicleIds)}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    minWidth: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.markerOutline,
    backgroundColor: colors.black,
  },
  count: { ...typography.label, color: colors.white, fontVariant: ['tabular-nums'] },
  attentionDot: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.markerOutline,
    backgroundColor: colors.critical,
  },
}));
