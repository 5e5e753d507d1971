import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../helpers/wording';
import { useSessionManager } from '../../hooks/useSessionManager';
import { usePendingAlertActionCount } from '../alerts/usePendingAlertActionCount';

export function SignOutRow() {
  const sessionManager = useSessionManager();
  const pendingActionCount = usePendingAlertActionCount();
  const [isWarningVisible, setIsWarningVisible] = useState(false);
  const signOut = () => void sessionManager.signOut();

  return (
    <>
      <ListRow
        title="Sign out"
        titleColor="critical"
        leading={<IconTile icon={LogOut} tone="critical" />}
        hasChevron={false}
        onPress={pendingActionCount > 0 ? () => setIsWarningVisible(true) : signOut}
      />
      <ConfirmDialog
        isVisible={isWarningVisible && pendingActionCount > 0}
        title={`${formatCount(pendingActionCount, 'alert action')} still pending`}
        message="Signing out now erases what hasn’t been sent, and your team won’t see it. Stay signed in to send it when you’re back online."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsWarningVisible(false)}
      />
    </>
  );
}
