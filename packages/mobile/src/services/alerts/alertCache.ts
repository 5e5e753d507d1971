// Combines fetched alerts with received ones. The higher version of a record always wins.

import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { resolveRange } from '../../helpers/dateRange';
import type { Alert } from '../types';
import {
  ALERT_LIST_KEY,
  type AlertFilter,
  type AlertPage,
  type ReceivedAlert,
  receivedAlertsQuery,
} from './alertQueries';

// Lists are refetched every minute, so a record is needed here only until then.
const MAX_RECEIVED_COUNT = 200;

export function keepLatestVersions(alerts: Alert[]): Alert[] {
  const alertsById = new Map<string, Alert>();
  for (const alert of alerts) {
    if (alert.version >= (alertsById.get(alert.id)?.version ?? 0)) {
      alertsById.set(alert.id, alert);
    }
  }
  return [...alertsById.values()];
}

export function storeReceivedAlerts(queryClient: QueryClient, alerts: Alert[]): void {
  const receivedAt = Date.now();
  const ids = new Set(alerts.map(alert => alert.id));
  queryClient.setQueryData(receivedAlertsQuery.queryKey, (entries = []) => {
    const previousAlerts = entries.map(entry => entry.alert).filter(alert => ids.has(alert.id));
    return [
      ...entries.filter(entry => !ids.has(entry.alert.id)),
      ...keepLatestVersions([...previousAlerts, ...alerts]).map(alert => ({ alert, receivedAt })),
    ].slice(-MAX_RECEIVED_COUNT);
  });
}

/** Every alert of every cached list, for a filter or an alert that has no response of its own. */
export function getCachedAlerts(queryClient: QueryClient, received: ReceivedAlert[]): Alert[] {
  const lists = queryClient.getQueriesData<InfiniteData<AlertPage>>({ queryKey: ALERT_LIST_KEY });
  return keepLatestVersions([
    ...lists.flatMap(([, list]) => list?.pages.flatMap(page => page.results) ?? []),
    ...received.map(entry => entry.alert),
  ]);
}

function compareAlerts(first: Alert, second: Alert, sort: AlertFilter['sort']): number {
  const difference = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return sort === 'oldest' ? difference : -difference;
}

/** The date in the organization's time zone, whose offset the timestamp carries. */
export function getAlertDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

export function applyAlertFilter(alerts: Alert[], filter: AlertFilter, today: string): Alert[] {
  const { from, to } = resolveRange(filter.range, today);
  return alerts
    .filter(alert => {
      const date = getAlertDate(alert.createdAt);
      return date >= from && date <= to && (filter.status ?? alert.status) === alert.status;
    })
    .sort((first, second) => compareAlerts(first, second, filter.sort));
}

export function mergeAlertPages(
  pages: AlertPage[],
  received: ReceivedAlert[],
  sort: AlertFilter['sort'],
): Alert[] {
  const fetchedAlerts = pages.flatMap(page => page.results);
  const fetchedIds = new Set(fetchedAlerts.map(alert => alert.id));
  const requestedAt = pages[0]?.requestedAt ?? 0;
  const lastAlert = pages[pages.length - 1]?.next ? fetchedAlerts[fetchedAlerts.length - 1] : null;

  // A record that a later response omits no longer matches; one past the last page is not due yet.
  const isMissing = ({ alert, receivedAt }: ReceivedAlert) =>
    receivedAt >= requestedAt && (!lastAlert || compareAlerts(alert, lastAlert, sort) <= 0);
  const changedAlerts = received
    .filter(entry => fetchedIds.has(entry.alert.id) || isMissing(entry))
    .map(entry => entry.alert);
  return keepLatestVersions([...fetchedAlerts, ...changedAlerts]);
}
