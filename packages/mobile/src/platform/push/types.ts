// Delivery of new alerts to the running app, independent of any push vendor.

import type { Alert } from '../../services/types';

export type PushMessageHandler = (alert: Alert) => void;

export interface PushGateway {
  /** Resolves to the token that identifies this installation to the server. */
  register(): Promise<string>;
  /** Calls `handler` once for each new alert. Returns a function that unsubscribes. */
  onMessage(handler: PushMessageHandler): () => void;
}

/** The alerts of the signed-in user's active organization. */
export interface AlertFeed {
  /** Calls `listener` with the alert records of each socket frame. */
  subscribeToAlerts(listener: (alerts: Alert[]) => void): () => void;
  /** Calls `listener` whenever frames may have been missed: on connection, and periodically. */
  subscribeToResync(listener: () => void): () => void;
  fetchOpenAlerts(): Promise<Alert[]>;
  /** Unix milliseconds. */
  getServerTime(): number;
}

export type CreatePushGateway = (feed: AlertFeed) => PushGateway;
