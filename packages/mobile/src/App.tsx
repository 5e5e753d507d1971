import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformContext } from './context/contexts';
import { SettingsProvider } from './context/SettingsProvider';
import { ThemedRoot } from './navigation/ThemedRoot';
import type { Platform } from './platform/Platform';

interface AppProps {
  platform: Platform;
}

export function App({ platform }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <SettingsProvider>
            <ThemedRoot />
          </SettingsProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
