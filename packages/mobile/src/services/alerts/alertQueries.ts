import { infiniteQueryOptions, queryOptions, skipToken } from '@tanstack/react-query';

import { type RangeSelection, resolveRange } from '../../helpers/dateRange';
import type { ApiClient } from '../api/apiClient';
import { readData } from '../api/readData';
import type { Alert, AlertStatus } from '../types';

export interface AlertFilter {
  /** A relative range keeps its query key, and so its offline data, across midnight. */
  range: RangeSelection;
  status: AlertStatus | null;
  sort: 'newest' | 'oldest';
}

export const DEFAULT_ALERT_FILTER: AlertFilter = { range: 7, status: null, sort: 'newest' };

export interface AlertPage {
  results: Alert[];
  next: string | null;
  /** The phone's time when the request started, in Unix milliseconds. */
  requestedAt: number;
}

export interface ReceivedAlert {
  alert: Alert;
  /** The phone's time, in Unix milliseconds. */
  receivedAt: number;
}

export const ALERT_LIST_KEY = ['alerts', 'list'] as const;

export function getAlertListQuery(api: ApiClient, filter: AlertFilter, getToday: () => string) {
  return infiniteQueryOptions({
    queryKey: [...ALERT_LIST_KEY, filter],
    queryFn: async ({ pageParam, signal }): Promise<AlertPage> => {
      const requestedAt = Date.now();
      const query = {
        ...resolveRange(filter.range, getToday()),
        status: filter.status ?? undefined,
        sort: filter.sort,
        cursor: pageParam ?? undefined,
      };
      return {
        ...(await readData(api.GET('/alerts', { params: { query }, signal }))),
        requestedAt,
      };
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next,
  });
}

export function fetchAlert(api: ApiClient, id: string, signal?: AbortSignal): Promise<Alert> {
  return readData(api.GET('/alerts/{id}', { params: { path: { id } }, signal }));
}

export function getAlertQuery(api: ApiClient, alertId: string) {
  return queryOptions({
    queryKey: ['alerts', 'detail', alertId],
    queryFn: ({ signal }) => fetchAlert(api, alertId, signal),
  });
}

export function getAlertSummaryQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['alerts', 'summary'],
    queryFn: ({ signal }) => readData(api.GET('/alerts/summary', { signal })),
  });
}

/**
 * Records from socket frames and from the user's own actions. Screens lay them over the fetched
 * data, so a slow response cannot undo a newer change. As a query, they are persisted too.
 */
export const receivedAlertsQuery = queryOptions<ReceivedAlert[]>({
  queryKey: ['alerts', 'received'],
  queryFn: skipToken,
});
