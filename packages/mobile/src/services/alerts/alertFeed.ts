import type { AlertFeed } from '../../platform/push/types';
import { readData } from '../api/readData';
import { REPAIR_INTERVAL_MS } from '../live/LiveSync';
import type { OrganizationScope } from '../OrganizationScope';
import { getServerTime } from '../serverClock';

export function createAlertFeed({ api, live }: OrganizationScope): AlertFeed {
  return {
    subscribeToAlerts: listener =>
      live.subscribe(message => {
        if (message.type === 'changes' && message.alerts.length > 0) {
          listener(message.alerts);
        }
      }),
    subscribeToResync: listener => {
      const timer = setInterval(listener, REPAIR_INTERVAL_MS);
      const unsubscribe = live.subscribe(message => {
        if (message.type === 'ready') {
          listener();
        }
      });
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    fetchOpenAlerts: async () => {
      const page = await readData(api.GET('/alerts', { params: { query: { status: 'open' } } }));
      return page.results;
    },
    getServerTime,
  };
}
