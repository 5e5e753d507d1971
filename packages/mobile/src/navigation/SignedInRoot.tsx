import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { ConnectionBarLayout } from '../components/ConnectionBarLayout';
import { ToastProvider } from '../components/Toast';
import { AlertsProvider } from '../screens/alerts/AlertsProvider';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';

export function SignedInRoot() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.canvas,
        card: colors.canvas,
        text: colors.textPrimary,
        border: colors.separator,
        notification: colors.critical,
      },
    }),
    [colors, isDark],
  );

  return (
    <ToastProvider>
      <ConnectionBarLayout>
        <NavigationContainer ref={navigationRef} theme={navigationTheme}>
          <AlertsProvider>
            <RootStack />
          </AlertsProvider>
        </NavigationContainer>
      </ConnectionBarLayout>
    </ToastProvider>
  );
}
