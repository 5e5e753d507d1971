// Shows notifications through the browser. They appear only while the preview's tab is hidden, because
// the visible app shows its own banner.
import type {
  Notifications,
  NotificationTarget,
} from '../../packages/mobile/src/platform/notifications/types';

const displayedNotifications = new Map<string, Notification>();
let pressHandler: ((target: NotificationTarget) => void) | null = null;

function closeNotification(alertId: string): void {
  displayedNotifications.get(alertId)?.close();
  displayedNotifications.delete(alertId);
}

export const previewNotifications: Notifications = {
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',

  hasPermission: () => Promise.resolve(Notification.permission === 'granted'),

  display({ alertId, organizationId, title, body }) {
    if (document.hidden && Notification.permission === 'granted') {
      const notification = new Notification(title, { body, tag: alertId });
      notification.addEventListener('click', () => {
        window.focus();
        closeNotification(alertId);
        pressHandler?.({ alertId, organizationId });
      });
      displayedNotifications.set(alertId, notification);
    }
    return Promise.resolve();
  },

  cancel: alertId => Promise.resolve(closeNotification(alertId)),

  cancelAll: () => Promise.resolve([...displayedNotifications.keys()].forEach(closeNotification)),

  onPress(handler) {
    pressHandler = handler;
    return () => {
      pressHandler = null;
    };
  },
};
