// Alert records, and the alert endpoints of the fake server.
import type { Alert, AlertStatus } from '../services/types';
import { buildMe, createId, getTimestampMinutesAgo, ORGANIZATION_ID } from './builders';
import { createErrorResponse, type RequestHandler } from './FakeServer';

const STATUS_ORDER: AlertStatus[] = ['open', 'acknowledged', 'resolved'];

const COLLEAGUE = { id: 'user-2', name: 'Marcus Bell' };

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const createdAt = overrides.createdAt ?? getTimestampMinutesAgo(0);
  return {
    id: createId('alert'),
    orgId: ORGANIZATION_ID,
    version: 1,
    category: 'vehicle',
    type: 'overspeed',
    isUrgent: false,
    isBackfilled: false,
    message: 'Bus 14 went over the speed limit.',
    details: { speedKmh: 74, limitKmh: 60 },
    vehicleId: null,
    vehicleLabel: 'Bus 14',
    routeId: null,
    routeName: null,
    tripId: null,
    userRef: null,
    lat: null,
    lng: null,
    createdAt,
    occurredAt: createdAt,
    endedAt: null,
    escalatedAt: null,
    status: 'open',
    actedBy: null,
    actedAt: null,
    acknowledgedBy: null,
    acknowledgedByName: null,
    acknowledgedAt: null,
    resolvedBy: null,
    resolvedByName: null,
    resolvedAt: null,
    ...overrides,
  };
}

/** Returns the next version of `alert`, after `user` has set `status`. */
export function applyStatus(alert: Alert, status: AlertStatus, user = COLLEAGUE): Alert {
  const now = getTimestampMinutesAgo(0);
  const stamp =
    status === 'resolved'
      ? { resolvedBy: user.id, resolvedByName: user.name, resolvedAt: now }
      : { acknowledgedBy: user.id, acknowledgedByName: user.name, acknowledgedAt: now };
  return { ...alert, ...stamp, status, actedBy: user.id, actedAt: now, version: alert.version + 1 };
}

/** Serves `alerts`, given newest first. A PATCH changes the record in place, and so can the test. */
export function createAlertHandlers(
  alerts: Alert[],
  pageSize = 50,
): Record<string, RequestHandler> {
  const handlers: Record<string, RequestHandler> = {
    'GET /alerts': ({ query }) => {
      const matches = alerts.filter(({ status, createdAt }) => {
        const date = createdAt.slice(0, 10);
        const isInRange = date >= (query.get('from') ?? date) && date <= (query.get('to') ?? date);
        return isInRange && status === (query.get('status') ?? status);
      });
      const sorted = query.get('sort') === 'oldest' ? matches.reverse() : matches;
      const start = Number(query.get('cursor'));
      const end = start + pageSize;
      return { results: sorted.slice(start, end), next: end < sorted.length ? String(end) : null };
    },
    'GET /alerts/summary': () => {
      const openAlerts = alerts.filter(({ status }) => status === 'open');
      const oldestOpenAt = openAlerts[openAlerts.length - 1]?.createdAt ?? null;
      return { openCount: openAlerts.length, oldestOpenAt };
    },
  };
  for (const alert of alerts) {
    handlers[`GET /alerts/${alert.id}`] = () => alert;
    handlers[`PATCH /alerts/${alert.id}`] = ({ body }) => {
      const status = body.status as AlertStatus;
      if (STATUS_ORDER.indexOf(status) < STATUS_ORDER.indexOf(alert.status)) {
        return createErrorResponse(409, 'invalid_status_transition');
      }
      return status === alert.status
        ? alert
        : Object.assign(alert, applyStatus(alert, status, buildMe()));
    };
  }
  return handlers;
}
