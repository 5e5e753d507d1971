import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface StatRowProps {
  children: ReactNode;
}

/** Lays out StatTiles side by side, and wraps them at large text sizes. */
export function StatRow({ children }: StatRowProps) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
