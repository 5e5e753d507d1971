import { useEffect, useMemo } from 'react';

import { useOrganizationScope } from '../../hooks/useOrganizationScope';
import { AlertActionQueue } from '../../services/alerts/AlertActionQueue';
import { storeReceivedAlerts } from '../../services/alerts/alertCache';
import { createAlertFeed } from '../../services/alerts/alertFeed';
import { DEFAULT_ALERT_FILTER, getAlertSummaryQuery } from '../../services/alerts/alertQueries';
import type { OrganizationScope } from '../../services/OrganizationScope';
import { useAlertListQuery } from './useAlertList';

// Every phone of the organization gets the same frames, so each limits its requests.
const SUMMARY_REFETCH_INTERVAL_MS = 3000;

/** Applies socket frames to the cache and runs the action queue, which it returns. */
export function useAlertSync(): AlertActionQueue {
  const scope = useOrganizationScope();
  const queue = useMemo(() => createQueue(scope), [scope]);

  // Keeps the inbox cached while it is closed, so that it is there offline.
  useAlertListQuery(DEFAULT_ALERT_FILTER);

  useEffect(() => subscribeToAlertFrames(scope), [scope]);

  useEffect(() => {
    queue.start();
    const unsubscribe = scope.statusStore.subscribe((current, previous) => {
      const hasReconnected = current.status === 'live' && previous.status !== 'live';
      if (hasReconnected || (current.isOnline && !previous.isOnline)) {
        void queue.replay();
      }
    });
    return () => {
      unsubscribe();
      queue.stop();
    };
  }, [queue, scope]);

  return queue;
}

function createQueue(scope: OrganizationScope): AlertActionQueue {
  const { api, storage, userId, queryClient, statusStore } = scope;
  return new AlertActionQueue({
    api,
    storage,
    userId,
    isServerReachable: () => statusStore.getState().status === 'live',
    onSettled: alert => {
      storeReceivedAlerts(queryClient, [alert]);
      // The tab badge subtracts the action until the server's count includes it.
      return refetchSummary(scope);
    },
  });
}

function refetchSummary({ api, queryClient }: OrganizationScope): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getAlertSummaryQuery(api).queryKey });
}

function subscribeToAlertFrames(scope: OrganizationScope): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let nextRefetchAt = 0;

  const unsubscribe = createAlertFeed(scope).subscribeToAlerts(alerts => {
    storeReceivedAlerts(scope.queryClient, alerts);
    timer ??= setTimeout(
      () => {
        timer = undefined;
        nextRefetchAt = Date.now() + SUMMARY_REFETCH_INTERVAL_MS;
        void refetchSummary(scope);
      },
      Math.max(0, nextRefetchAt - Date.now()),
    );
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
