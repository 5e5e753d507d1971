import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';

import { usePlatform } from '../hooks/usePlatform';
import { eraseCaches } from '../services/session/sessionStorage';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { storage } = usePlatform();

  // A cached record that cannot be rendered would otherwise crash every restart.
  const restartApp = async () => {
    await eraseCaches(storage);
    resetErrorBoundary();
  };

  return (
    <Screen hasBottomInset>
      <EmptyState
        icon={TriangleAlert}
        tone="critical"
        title="Something went wrong"
        message="Restart Waybell to carry on. You stay signed in, and pending alert actions are kept."
        action={{ label: 'Restart', onPress: () => void restartApp() }}
      />
    </Screen>
  );
}
