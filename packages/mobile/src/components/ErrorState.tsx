import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What failed to load, in the user's words: "stops" or "this trip". */
  subject: string;
  onRetry: () => void;
  isOffline?: boolean;
  isCompact?: boolean;
}

export function ErrorState({ subject, onRetry, isOffline = false, isCompact }: ErrorStateProps) {
  return (
    <EmptyState
      icon={isOffline ? WifiOff : TriangleAlert}
      tone="caution"
      title={isOffline ? 'No connection' : `Couldn’t load ${subject}`}
      message={
        isOffline
          ? `Waybell needs a connection to load ${subject}.`
          : 'Something went wrong on the server. Try again in a moment.'
      }
      action={{ label: 'Retry', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
