import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import { Icon } from '../Icon';
import type { StopProgress } from './stopLineItems';

const VEHICLE_SIZE = 24;

interface StopLineRailProps {
  progress: StopProgress;
  isFirst: boolean;
  /** Undefined at the last stop. */
  followingProgress: StopProgress | undefined;
  vehicleIcon?: LucideIcon;
}

const isReached = (progress: StopProgress): boolean =>
  progress === 'visited' || progress === 'skipped';

/** One stop's dot and the line segments above and below it. */
export function StopLineRail({
  progress,
  isFirst,
  followingProgress,
  vehicleIcon,
}: StopLineRailProps) {
  const styles = useStyles();
  const hasVehicle = followingProgress === 'next';
  return (
    <View style={styles.rail}>
      <View
        style={[
          styles.upperSegment,
          !isFirst && styles.segment,
          !isFirst && isReached(progress) && styles.travelled,
        ]}
      />
      <View style={[styles.dot, styles[progress]]} />
      {followingProgress && (
        <View
          style={[
            styles.lowerSegment,
            styles.segment,
            (hasVehicle || isReached(followingProgress)) && styles.travelled,
          ]}
        />
      )}
      {hasVehicle && vehicleIcon && (
        <View style={styles.vehicle}>
          <Icon icon={vehicleIcon} size={14} color="onAccent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { width: VEHICLE_SIZE, alignItems: 'center' },
  segment: { width: 3, backgroundColor: colors.separator },
  upperSegment: { height: 12 },
  lowerSegment: { flex: 1 },
  travelled: { backgroundColor: colors.accent },
  dot: {
    width: 14,
    height: 14,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.accent,
  },
  visited: { backgroundColor: colors.accent },
  skipped: { borderColor: colors.caution },
  next: { backgroundColor: colors.canvas },
  planned: { backgroundColor: colors.canvas },
  pending: { borderColor: colors.outline },
  vehicle: {
    width: VEHICLE_SIZE,
    height: VEHICLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
