import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from '../components/CrashScreen';
import { ThemedWindow } from '../components/ThemedWindow';
import { SessionProvider } from '../context/SessionProvider';
import { useSettings } from '../hooks/useSettings';
import { ThemeProvider } from '../theme';
import { SessionSwitch } from './SessionSwitch';

export function ThemedRoot() {
  const { settings } = useSettings();
  return (
    <ThemeProvider preference={settings.theme}>
      <ThemedWindow>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <SessionProvider>
            <SessionSwitch />
          </SessionProvider>
        </ErrorBoundary>
      </ThemedWindow>
    </ThemeProvider>
  );
}
