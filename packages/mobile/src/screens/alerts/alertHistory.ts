// The entries of an alert's history, in time order.

import type { AlertAction } from '../../services/alerts/AlertActionQueue';
import type { Alert } from '../../services/types';
import { ALERT_STATUS_STYLES } from './alertStyles';

export interface HistoryEntry {
  title: string;
  detail: string;
  /** Null for an action that the server has not confirmed. */
  time: string | null;
}

const TYPE_WORDING: Record<Alert['type'], { source: string; start?: string; end: string }> = {
  sos: { source: 'From the tracker’s SOS button', start: 'SOS sent', end: 'Alarm stopped' },
  student_not_alighted: {
    source: 'From the card scans',
    start: 'Trip ended',
    end: 'Later scans arrived',
  },
  overspeed: { source: 'From the tracker', start: 'Went over the limit', end: 'Speeding ended' },
  signal_lost: { source: 'No positions received', start: 'Last position', end: 'Reporting again' },
  off_route: { source: 'From the tracker', start: 'Left the route', end: 'Detour ended' },
  running_late: { source: 'From the timetable', start: 'Fell behind', end: 'Delay ended' },
  trip_not_started: { source: 'From the timetable', start: 'Due to depart', end: 'Trip started' },
  login_locked: { source: 'From the sign-in check', end: 'Lock lifted' },
  document_expiry: { source: 'From the documents on file', end: 'Renewed, or date reached' },
};

// A start that is closer than this to the alert adds nothing to its history.
const MIN_START_LEAD_MS = 60_000;

export function getAlertHistory(
  alert: Alert,
  pendingActions: AlertAction[],
  userId: string,
): HistoryEntry[] {
  const { source, start, end } = TYPE_WORDING[alert.type];
  const formatActor = (actorId: string | null, name: string | null) =>
    `By ${actorId === userId ? 'you' : (name ?? 'a former member')}`;
  const hasEarlierStart =
    Date.parse(alert.createdAt) - Date.parse(alert.occurredAt) >= MIN_START_LEAD_MS;

  const recordedEntries = [
    { title: start ?? 'Began', detail: '', time: hasEarlierStart ? alert.occurredAt : null },
    {
      title: 'Raised',
      detail: alert.isBackfilled ? 'From positions uploaded late' : source,
      time: alert.createdAt,
    },
    { title: 'Sent to all admins', detail: 'Not acknowledged in time', time: alert.escalatedAt },
    { title: end, detail: '', time: alert.endedAt },
    {
      title: 'Acknowledged',
      detail: formatActor(alert.acknowledgedBy, alert.acknowledgedByName),
      time: alert.acknowledgedAt,
    },
    {
      title: 'Resolved',
      detail: formatActor(alert.resolvedBy, alert.resolvedByName),
      time: alert.resolvedAt,
    },
  ]
    .flatMap(({ time, ...entry }) => (time === null ? [] : [{ ...entry, time }]))
    .sort((first, second) => Date.parse(first.time) - Date.parse(second.time));

  const pendingEntries = pendingActions.map(({ status }) => ({
    title: ALERT_STATUS_STYLES[status].label,
    detail: 'By you, waiting to be sent',
    time: null,
  }));
  return [...recordedEntries, ...pendingEntries];
}
