// Runs the alert queue, the push gateway and the in-app banner for the open organization.

import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useToast } from '../../components/Toast';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrganizationScope } from '../../hooks/useOrganizationScope';
import { navigationRef } from '../../navigation/navigationRef';
import type { RejectedAction } from '../../services/alerts/AlertActionQueue';
import type { Alert } from '../../services/types';
import { AlertBanner } from './AlertBanner';
import { getRejectionMessage } from './alertWording';
import { useAlertNotifications } from './useAlertNotifications';
import { AlertQueueContext } from './useAlertQueue';
import { useAlertSync } from './useAlertSync';

interface AlertsProviderProps {
  children: ReactNode;
}

export function AlertsProvider({ children }: AlertsProviderProps) {
  const navigation = useNavigation();
  const showToast = useToast();
  const formatters = useFormatters();
  const { userId } = useOrganizationScope();
  const queue = useAlertSync();
  const [bannerAlerts, setBannerAlerts] = useState<Alert[]>([]);

  const openAlert = (alertId: string) => {
    setBannerAlerts(alerts => alerts.filter(({ id, isUrgent }) => isUrgent && id !== alertId));
    navigation.navigate('AlertDetail', { alertId });
  };

  useAlertNotifications({
    onNewAlert: alert => {
      if (AppState.currentState !== 'background') {
        setBannerAlerts(alerts => [...alerts, alert]);
      }
    },
    onPress: openAlert,
  });

  // The inbox lists rejections itself, as does the screen of the alert concerned.
  const announceRejection = useEffectEvent((action: RejectedAction) => {
    const route = navigationRef.getCurrentRoute();
    const { alertId } = (route?.params ?? {}) as { alertId?: string };
    if (route?.name !== 'Alerts' && alertId !== action.alert.id) {
      showToast({ message: getRejectionMessage(action, userId, formatters) });
    }
  });
  useEffect(() => queue.subscribeToRejections(action => announceRejection(action)), [queue]);

  return (
    <AlertQueueContext value={queue}>
      {children}
      <AlertBanner
        alerts={bannerAlerts}
        onPress={openAlert}
        onDismiss={() => setBannerAlerts([])}
      />
    </AlertQueueContext>
  );
}
