import { useState } from 'react';

import { formatCount } from '../../helpers/wording';
import { usePlatform } from '../../hooks/usePlatform';
import { useSessionManager } from '../../hooks/useSessionManager';
import { countUnsentAlertActions } from '../../services/session/sessionStorage';

/**
 * Signs out, after a warning if that would erase alert actions. `queuedActionCount` is the open
 * organization's count in memory, which is right even if the phone's storage is full.
 */
export function useSignOut(queuedActionCount = 0) {
  const { storage } = usePlatform();
  const sessionManager = useSessionManager();
  const [warning, setWarning] = useState({ isVisible: false, actionCount: 0 });

  const signOutOrWarn = async () => {
    const account = sessionManager.getAccount();
    const storedActionCount = account ? await countUnsentAlertActions(storage, account) : 0;
    const actionCount = Math.max(storedActionCount, queuedActionCount);
    if (actionCount > 0) {
      setWarning({ isVisible: true, actionCount });
    } else {
      await sessionManager.signOut();
    }
  };

  return {
    requestSignOut: () => void signOutOrWarn(),
    warningDialogProps: {
      isVisible: warning.isVisible,
      title: `${formatCount(warning.actionCount, 'alert action')} still pending`,
      message:
        'Signing out erases what hasn’t been sent. Pending actions are sent when you’re online with their organization open.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
      onConfirm: () => void sessionManager.signOut(),
      onCancel: () => setWarning({ ...warning, isVisible: false }),
    },
  };
}
