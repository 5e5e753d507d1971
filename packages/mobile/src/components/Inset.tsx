import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface InsetProps {
  children: ReactNode;
}

/** A column of cards, tiles or fields inside the screen margin. */
export function Inset({ children }: InsetProps) {
  return <View style={styles.inset}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
