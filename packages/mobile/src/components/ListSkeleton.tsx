import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

interface ListSkeletonProps {
  rowCount?: number;
  /** Skeleton blocks to show above the rows. */
  children?: ReactNode;
}

export function ListSkeleton({ rowCount = 8, children }: ListSkeletonProps) {
  return (
    <SkeletonGroup style={styles.list}>
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.field} />
          <View style={styles.text}>
            <Skeleton width={index % 2 === 0 ? '62%' : '48%'} height={14} />
            <Skeleton width="32%" height={11} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    overflow: 'hidden',
  },
  row: { height: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
