// Local notifications in the system's notification centre.

import type { Alert } from '../../services/types';

/** The alert that a tap on a notification opens. */
export interface NotificationTarget {
  alertId: string;
  organizationId: string;
}

export interface LocalNotification extends NotificationTarget {
  category: Alert['category'];
  title: string;
  body: string;
}

export interface Notifications {
  /** Prompts if the user has not yet decided. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  display(notification: LocalNotification): Promise<void>;
  cancel(alertId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Calls `handler` once for each tap, including a tap that preceded the subscription, such as the
   * one that launched the app. Returns a function that unsubscribes.
   */
  onPress(handler: (target: NotificationTarget) => void): () => void;
}
