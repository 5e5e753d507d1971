import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { Alert, AlertStatus } from '../../services/types';
import { spacing } from '../../theme';
import { useAlertQueue } from './useAlertQueue';

interface AlertActionsProps {
  alert: Alert;
  /** The alert's status after the user's pending actions. */
  status: AlertStatus;
}

export function AlertActions({ alert, status }: AlertActionsProps) {
  const queue = useAlertQueue();
  if (status === 'resolved') {
    return null;
  }
  const isOpen = status === 'open';
  // Both buttons keep their positions, so a double tap on Acknowledge cannot land on Resolve.
  return (
    <View style={styles.actions}>
      <Button
        label="Acknowledge"
        variant={isOpen ? 'primary' : 'neutral'}
        isDisabled={!isOpen}
        onPress={() => queue.enqueue(alert, 'acknowledged')}
        style={styles.action}
      />
      <Button
        label="Resolve"
        icon={Check}
        variant={isOpen ? 'secondary' : 'primary'}
        onPress={() => queue.enqueue(alert, 'resolved')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
