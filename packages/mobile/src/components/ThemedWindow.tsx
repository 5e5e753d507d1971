import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';

import { createThemedStyles, useTheme } from '../theme';

interface ThemedWindowProps {
  children: ReactNode;
}

/** The background behind every screen, and a status bar that follows the theme. */
export function ThemedWindow({ children }: ThemedWindowProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View style={styles.window}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, backgroundColor: colors.canvas },
}));
