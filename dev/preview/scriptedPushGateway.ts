// A push gateway that emits alerts on a script, to try notifications without waiting for a detector.
// Open the preview with ?push=scripted to use it in place of the production gateway.
import { createSocketPushGateway } from '../../packages/mobile/src/platform/push/socketPushGateway';
import type { AlertFeed, PushGateway } from '../../packages/mobile/src/platform/push/types';

const FIRST_DELAY_MS = 2000;
const INTERVAL_MS = 10_000;

/** The script is one open alert of each type, so that a tap opens a record that the server has. */
export function createScriptedPushGateway(feed: AlertFeed): PushGateway {
  return {
    register: () => Promise.resolve('scripted:preview'),
    onMessage(handler) {
      const emittedTypes = new Set<string>();
      let isSubscribed = true;

      async function emitNextAlert(): Promise<void> {
        const alerts = await feed.fetchOpenAlerts().catch(() => []);
        const alert = alerts.find(({ type }) => !emittedTypes.has(type));
        if (!isSubscribed) {
          return;
        }
        if (alert) {
          emittedTypes.add(alert.type);
          handler(alert);
        }
        timer = setTimeout(() => void emitNextAlert(), INTERVAL_MS);
      }

      let timer = setTimeout(() => void emitNextAlert(), FIRST_DELAY_MS);
      return () => {
        isSubscribed = false;
        clearTimeout(timer);
      };
    },
  };
}

export const createPreviewPushGateway =
  new URLSearchParams(window.location.search).get('push') === 'scripted'
    ? createScriptedPushGateway
    : createSocketPushGateway;
