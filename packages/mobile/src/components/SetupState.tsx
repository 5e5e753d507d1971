import type { LucideIcon } from 'lucide-react-native';
import { Linking } from 'react-native';

import { useOrganization } from '../hooks/useOrganization';
import { usePlatform } from '../hooks/usePlatform';
import { EmptyState } from './EmptyState';

interface SetupStateProps {
  icon: LucideIcon;
  title: string;
  adminMessage: string;
  isCompact?: boolean;
}

/** The empty state of records that are created in the web console, which only admins can use. */
export function SetupState({ adminMessage, ...emptyStateProps }: SetupStateProps) {
  const isAdmin = useOrganization().role === 'admin';
  const consoleUrl = `${usePlatform().config.serverUrl}/console/`;

  return isAdmin ? (
    <EmptyState
      {...emptyStateProps}
      message={adminMessage}
      action={{ label: 'Open web console', onPress: () => void Linking.openURL(consoleUrl) }}
    />
  ) : (
    <EmptyState
      {...emptyStateProps}
      message="They appear here once an administrator adds them in the web console."
    />
  );
}
