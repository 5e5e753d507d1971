import { useEffect, useEffectEvent, useMemo } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useOrganizationScope } from '../../hooks/useOrganizationScope';
import { usePlatform } from '../../hooks/usePlatform';
import { useSessionManager } from '../../hooks/useSessionManager';
import { useSettings } from '../../hooks/useSettings';
import type { PushGateway } from '../../platform/push/types';
import { storeReceivedAlerts } from '../../services/alerts/alertCache';
import { createAlertFeed } from '../../services/alerts/alertFeed';
import type { OrganizationScope } from '../../services/OrganizationScope';
import { getServerTime } from '../../services/serverClock';
import type { Alert } from '../../services/types';
import { getAlertSummary, getAlertTitle } from './alertWording';

interface AlertNotificationHandlers {
  /** Called for each new alert in a category that the user has turned on. */
  onNewAlert: (alert: Alert) => void;
  onPress: (alertId: string) => void;
}

function reportNotificationError(error: unknown): void {
  console.warn('A notification call failed.', error);
}

/** Registers with the push gateway and shows its alerts as system notifications. */
export function useAlertNotifications({ onNewAlert, onPress }: AlertNotificationHandlers): void {
  const { notifications, createPushGateway } = usePlatform();
  const scope = useOrganizationScope();
  const sessionManager = useSessionManager();
  const { pushCategories } = useSettings().settings;
  const formatters = useFormatters();
  const feed = useMemo(() => createAlertFeed(scope), [scope]);
  const gateway = useMemo(() => createPushGateway(feed), [createPushGateway, feed]);

  const handleAlert = useEffectEvent((alert: Alert) => {
    storeReceivedAlerts(scope.queryClient, [alert]);
    if (!pushCategories.includes(alert.category)) {
      return;
    }
    onNewAlert(alert);
    notifications
      .display({
        alertId: alert.id,
        organizationId: alert.orgId,
        category: alert.category,
        title: getAlertTitle(alert),
        body: getAlertSummary(alert, formatters, formatters.getDateKey(getServerTime())),
      })
      .catch(reportNotificationError);
  });
  const handlePress = useEffectEvent(onPress);

  useEffect(() => registerPushToken(gateway, scope), [gateway, scope]);

  useEffect(() => gateway.onMessage(alert => handleAlert(alert)), [gateway]);

  useEffect(() => {
    notifications.requestPermission().catch(reportNotificationError);
    const unsubscribeFromPresses = notifications.onPress(({ alertId, organizationId }) => {
      if (organizationId === scope.organizationId) {
        handlePress(alertId);
      }
    });
    const unsubscribeFromAlerts = feed.subscribeToAlerts(alerts => {
      for (const alert of alerts.filter(({ status }) => status !== 'open')) {
        notifications.cancel(alert.id).catch(reportNotificationError);
      }
    });
    return () => {
      unsubscribeFromPresses();
      unsubscribeFromAlerts();
      // Notifications end with the user's stay in the organization, but outlive a closed app.
      const session = sessionManager.store.getState();
      if (session.status !== 'restoring' && session.scope !== scope) {
        notifications.cancelAll().catch(reportNotificationError);
      }
    };
  }, [feed, notifications, scope, sessionManager]);
}

/** Sends the token whenever the socket connects, until one attempt succeeds. */
function registerPushToken(gateway: PushGateway, scope: OrganizationScope): () => void {
  let isRegistered = false;
  const sendToken = () => {
    if (!isRegistered) {
      isRegistered = true;
      gateway
        .register()
        .then(pushToken => scope.api.PATCH('/me', { body: { pushToken } }))
        .catch(() => {
          isRegistered = false;
        });
    }
  };
  sendToken();
  return createAlertFeed(scope).subscribeToResync(sendToken);
}
