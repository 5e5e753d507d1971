// The only module that imports Notifee.

import notifee, {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { lightColors } from '../../theme/colors';
import { enqueuePermissionRequest } from '../enqueuePermissionRequest';
import type { LocalNotification, Notifications, NotificationTarget } from './types';

const CATEGORY_CHANNELS: Record<LocalNotification['category'], AndroidChannel> = {
  vehicle: { id: 'vehicle', name: 'Vehicle alerts', importance: AndroidImportance.HIGH },
  user: { id: 'user', name: 'User alerts', importance: AndroidImportance.DEFAULT },
  expiry: { id: 'expiry', name: 'Expiry alerts', importance: AndroidImportance.DEFAULT },
};

// The open app shows its own banner. On Android only a channel can hold back the system's.
const FOREGROUND_CHANNEL: AndroidChannel = {
  id: 'foreground',
  name: 'Alerts while Waybell is open',
  importance: AndroidImportance.DEFAULT,
};

let pressHandler: ((target: NotificationTarget) => void) | null = null;
let undeliveredTarget: NotificationTarget | null = null;
// One tap can arrive both as an event and as the initial notification.
const pressedAlertIds = new Set<string>();

function handlePress(notification: Notification | undefined): void {
  const { alertId, organizationId } = notification?.data ?? {};
  if (typeof alertId !== 'string' || typeof organizationId !== 'string') {
    return;
  }
  if (!pressedAlertIds.has(alertId)) {
    pressedAlertIds.add(alertId);
    undeliveredTarget = { alertId, organizationId };
    deliverPress();
  }
}

function deliverPress(): void {
  const target = undeliveredTarget;
  if (pressHandler && target) {
    undeliveredTarget = null;
    pressHandler(target);
  }
}

function handleEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) {
    handlePress(detail.notification);
  }
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Call it from index.js: a tap can start the app, and arrives before any component mounts. */
export function registerBackgroundNotificationHandler(): void {
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  notifee.onForegroundEvent(handleEvent);
}

export const nativeNotifications: Notifications = {
  requestPermission: () =>
    enqueuePermissionRequest(() => notifee.requestPermission()).then(isAuthorized),

  hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),

  async display({ alertId, organizationId, category, title, body }) {
    const channel =
      AppState.currentState === 'active' ? FOREGROUND_CHANNEL : CATEGORY_CHANNELS[category];
    // Creating a channel that exists changes nothing, and iOS ignores the call.
    await notifee.createChannel({ ...channel, sound: 'default' });
    pressedAlertIds.delete(alertId);
    await notifee.displayNotification({
      id: alertId,
      // Android reads the text as HTML.
      title: escapeText(title),
      body: escapeText(body),
      data: { alertId, organizationId },
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        color: lightColors.brand,
        showTimestamp: true,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      },
      ios: {
        sound: 'default',
        threadId: category,
        foregroundPresentationOptions: { alert: false, banner: false, list: true, sound: true },
      },
    });
  },

  cancel: alertId => notifee.cancelDisplayedNotification(alertId),

  cancelAll: () => notifee.cancelDisplayedNotifications(),

  onPress(handler) {
    pressHandler = handler;
    notifee.getInitialNotification().then(
      initial => handlePress(initial?.notification),
      (error: unknown) => console.warn('Reading the initial notification failed.', error),
    );
    deliverPress();
    return () => {
      if (pressHandler === handler) {
        pressHandler = null;
      }
    };
  },
};

function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}
