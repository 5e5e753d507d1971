import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface LargeTitleProps {
  title: string;
  trailing?: ReactNode;
}

/** The heading of a tab screen. It includes the screen margin. */
export function LargeTitle({ title, trailing }: LargeTitleProps) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
