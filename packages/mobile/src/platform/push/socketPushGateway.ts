// The production gateway. With no push vendor, alerts come from the socket while the app runs, and
// those raised while it was suspended or disconnected are fetched when it reconnects.

import type { Alert } from '../../services/types';
import type { AlertFeed, PushGateway, PushMessageHandler } from './types';

// Timestamps are whole seconds.
const TIMESTAMP_RESOLUTION_MS = 1000;

export function createSocketPushGateway(feed: AlertFeed): PushGateway {
  // The token only labels the registration; the socket has its own authentication.
  const token = `socket:${Date.now().toString(36)}${Math.random().toString(36).slice(2)}`;
  return {
    register: () => Promise.resolve(token),
    onMessage: handler => subscribeToNewAlerts(feed, handler),
  };
}

function subscribeToNewAlerts(feed: AlertFeed, handler: PushMessageHandler): () => void {
  const subscribedAt = Date.now();
  const seenIds = new Set<string>();
  let isSubscribed = true;

  function deliverAlerts(alerts: Alert[]): void {
    // Converted on each call, because the server's clock is unknown until the socket connects.
    const startTime = feed.getServerTime() - (Date.now() - subscribedAt) - TIMESTAMP_RESOLUTION_MS;
    // A backfilled alert loses that flag if recent positions show that its condition still holds.
    for (const alert of alerts.filter(({ isBackfilled }) => !isBackfilled)) {
      const isNew = !seenIds.has(alert.id) && Date.parse(alert.createdAt) >= startTime;
      seenIds.add(alert.id);
      if (isSubscribed && isNew && alert.status === 'open') {
        handler(alert);
      }
    }
  }

  const unsubscribeFromAlerts = feed.subscribeToAlerts(deliverAlerts);
  const unsubscribeFromResync = feed.subscribeToResync(() => {
    feed.fetchOpenAlerts().then(
      newestFirst => deliverAlerts([...newestFirst].reverse()),
      // The next resync fetches again.
      () => undefined,
    );
  });
  return () => {
    isSubscribed = false;
    unsubscribeFromAlerts();
    unsubscribeFromResync();
  };
}
