import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { Alert } from '../../services/types';
import { createThemedStyles, spacing } from '../../theme';
import { useAlertQueue, usePendingActions } from './useAlertQueue';

// Resolve grows into the area of Acknowledge and cannot be undone, so it ignores a double tap.
const DOUBLE_TAP_INTERVAL_MS = 400;

interface AlertActionsProps {
  alert: Alert;
}

export function AlertActions({ alert }: AlertActionsProps) {
  const styles = useStyles();
  const queue = useAlertQueue();
  const pendingStatus = usePendingActions(alert).pop()?.status;
  const isLive = useConnectionStatus().status === 'live';
  const [isJustAcknowledged, setIsJustAcknowledged] = useState(false);
  const status = pendingStatus ?? alert.status;
  const isWaitingForConnection = pendingStatus !== undefined && !isLive;

  useEffect(() => {
    if (!isJustAcknowledged) {
      return undefined;
    }
    const timer = setTimeout(() => setIsJustAcknowledged(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isJustAcknowledged]);

  if (status === 'resolved' && !isWaitingForConnection) {
    return null;
  }
  const acknowledgeAlert = () => {
    setIsJustAcknowledged(true);
    queue.enqueue(alert, 'acknowledged');
  };

  return (
    <View style={styles.footer}>
      {isWaitingForConnection && (
        <Notice
          icon={CloudUpload}
          message={`Saved on this phone as ${status}. Your team will see it once you’re back online.`}
        />
      )}
      {status !== 'resolved' && (
        <View style={styles.buttons}>
          {status === 'open' && (
            <Button label="Acknowledge" onPress={acknowledgeAlert} style={styles.button} />
          )}
          <Button
            label="Resolve"
            icon={Check}
            variant={status === 'open' ? 'secondary' : 'primary'}
            isDisabled={isJustAcknowledged}
            onPress={() => queue.enqueue(alert, 'resolved')}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
