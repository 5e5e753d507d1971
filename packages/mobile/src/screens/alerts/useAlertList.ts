import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '../../hooks/useApi';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import {
  applyAlertFilter,
  getCachedAlerts,
  mergeAlertPages,
} from '../../services/alerts/alertCache';
import {
  type AlertFilter,
  getAlertListQuery,
  type ReceivedAlert,
  receivedAlertsQuery,
} from '../../services/alerts/alertQueries';
import { getServerTime } from '../../services/serverClock';
import { useToday } from './useToday';

const NO_RECEIVED_ALERTS: ReceivedAlert[] = [];

export function useReceivedAlerts(): ReceivedAlert[] {
  const subscribed = useIsScreenFocused();
  return useQuery({ ...receivedAlertsQuery, subscribed }).data ?? NO_RECEIVED_ALERTS;
}

export function useAlertListQuery(filter: AlertFilter) {
  const { getDateKey } = useFormatters();
  return useInfiniteQuery({
    ...getAlertListQuery(useApi(), filter, () => getDateKey(getServerTime())),
    subscribed: useIsScreenFocused(),
  });
}

/**
 * The alerts that match `filter`. Until the server has answered for this filter, they come from
 * the other cached lists, so filters respond at once and work offline.
 */
export function useAlertList(filter: AlertFilter) {
  const queryClient = useQueryClient();
  const query = useAlertListQuery(filter);
  const received = useReceivedAlerts();
  const today = useToday();
  const { data } = query;

  const alerts = useMemo(() => {
    const candidates = data
      ? mergeAlertPages(data.pages, received, filter.sort)
      : getCachedAlerts(queryClient, received);
    const matches = applyAlertFilter(candidates, filter, today);
    return data || matches.length > 0 ? matches : undefined;
  }, [data, received, filter, today, queryClient]);

  return { alerts, query };
}
