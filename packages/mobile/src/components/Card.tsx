import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** The accessible name of a pressable card. Defaults to the card's text. */
  label?: string;
}

/** A grey panel that lays out its children in a row. */
export function Card({ children, onPress, label }: CardProps) {
  const styles = useStyles();
  if (!onPress) {
    return <View style={styles.card}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  pressed: { backgroundColor: colors.surfacePressed },
}));
