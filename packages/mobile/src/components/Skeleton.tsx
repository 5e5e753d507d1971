import { View, type DimensionValue } from 'react-native';

import { radii, useTheme } from '../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** One grey block of a loading placeholder. Put the blocks in a SkeletonGroup. */
export function Skeleton({ height, width = '100%', radius = radii.tag }: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <View style={{ height, width, borderRadius: radius, backgroundColor: colors.surfacePressed }} />
  );
}
