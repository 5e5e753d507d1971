import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDataStale } from '../hooks/useIsDataStale';
import { ConnectionBar } from './ConnectionBar';

interface ConnectionBarLayoutProps {
  children: ReactNode;
}

/** Puts the "Last updated" bar above `children`. The bar takes over the top safe-area inset. */
export function ConnectionBarLayout({ children }: ConnectionBarLayoutProps) {
  const insets = useSafeAreaInsets();
  const isBarVisible = useIsDataStale();
  const contentInsets = useMemo(
    () => (isBarVisible ? { ...insets, top: 0 } : insets),
    [insets, isBarVisible],
  );

  return (
    <View style={styles.fill}>
      {isBarVisible && <ConnectionBar />}
      <SafeAreaInsetsContext value={contentInsets}>
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
