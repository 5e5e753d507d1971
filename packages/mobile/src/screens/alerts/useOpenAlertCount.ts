import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useApi } from '../../hooks/useApi';
import type { AlertQueueState } from '../../services/alerts/AlertActionQueue';
import { getAlertSummaryQuery } from '../../services/alerts/alertQueries';
import { useAlertQueue } from './useAlertQueue';

function countPendingOpenAlerts({ actions }: AlertQueueState): number {
  const openAlerts = actions.map(action => action.alert).filter(alert => alert.status === 'open');
  return new Set(openAlerts.map(alert => alert.id)).size;
}

/** Open alerts of any date, without those that the user has acted on offline. */
export function useOpenAlertCount(): number {
  const { data: summary } = useQuery(getAlertSummaryQuery(useApi()));
  const pendingCount = useStore(useAlertQueue().store, countPendingOpenAlerts);
  return Math.max(0, (summary?.openCount ?? 0) - pendingCount);
}
