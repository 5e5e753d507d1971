// What the user reads about an alert. Measured values appear in the user's units.

import { countDays, formatDate } from '../../helpers/dateRange';
import { formatDuration } from '../../helpers/units';
import { formatCount, joinDetails } from '../../helpers/wording';
import type { Formatters } from '../../hooks/useFormatters';
import type { RejectedAction } from '../../services/alerts/AlertActionQueue';
import { getAlertDate } from '../../services/alerts/alertCache';
import type { Alert } from '../../services/types';

const TYPE_NAMES: Record<Alert['type'], string> = {
  sos: 'SOS',
  student_not_alighted: 'No exit scan',
  overspeed: 'Overspeed',
  signal_lost: 'Signal lost',
  off_route: 'Off route',
  running_late: 'Running late',
  trip_not_started: 'Trip not started',
  login_locked: 'Sign-in locked',
  document_expiry: 'Document expiring',
};

export function getAlertName({ type, details, createdAt }: Alert): string {
  if (details.documentName && details.expiresOn) {
    const isDue = details.expiresOn <= getAlertDate(createdAt);
    return `${details.documentName} ${isDue ? 'due' : 'expiring'}`;
  }
  return details.vehicleCount === undefined ? TYPE_NAMES[type] : 'Tracking outage';
}

/** The name with its vehicle, for rows and notifications. */
export function getAlertTitle(alert: Alert): string {
  if (alert.type === 'student_not_alighted' && alert.vehicleLabel) {
    return `Check ${alert.vehicleLabel}`;
  }
  return joinDetails(getAlertName(alert), alert.category === 'vehicle' && alert.vehicleLabel);
}

/** One line of measured values. `today` is a YYYY-MM-DD date. */
export function getAlertSummary(alert: Alert, formatters: Formatters, today: string): string {
  const { details, routeName } = alert;
  switch (alert.type) {
    case 'sos':
      return (details.signalCount ?? 1) > 1
        ? `Emergency alarm, sent ${details.signalCount} times`
        : 'Emergency alarm';
    case 'student_not_alighted':
      return getExitScanSummary(alert);
    case 'overspeed': {
      const speed = formatters.formatSpeed(details.speedKmh ?? 0);
      return `${speed}, limit ${formatters.formatSpeed(details.limitKmh ?? 0)}`;
    }
    case 'signal_lost':
      return getSilenceSummary(alert, formatters);
    case 'off_route':
      return `${formatters.formatDistance(details.distanceMeters ?? 0)} from ${routeName ?? 'its route'}`;
    case 'running_late':
      return `${formatDuration(details.delaySeconds ?? 0)} behind on ${routeName ?? 'its route'}`;
    case 'trip_not_started':
      return joinDetails(routeName, `due ${formatters.formatTime(alert.occurredAt)}`);
    case 'login_locked':
      return joinDetails(
        formatCount(details.failedAttemptCount ?? 0, 'failed attempt'),
        alert.userRef,
      );
    case 'document_expiry':
      return joinDetails(alert.vehicleLabel, formatExpiry(alert, today));
  }
}

function getExitScanSummary({ details }: Alert): string {
  const missingCount =
    (details.studentRefs?.length ?? 0) - (details.laterScannedStudentRefs?.length ?? 0);
  return missingCount > 0
    ? `No exit scan for ${formatCount(missingCount, 'student')}`
    : 'Later scans have arrived';
}

function getSilenceSummary(alert: Alert, formatters: Formatters): string {
  const { details, occurredAt, endedAt } = alert;
  const silence = endedAt
    ? `Silent for ${formatDuration((Date.parse(endedAt) - Date.parse(occurredAt)) / 1000)}`
    : `Silent since ${formatters.formatDateTime(occurredAt)}`;
  return joinDetails(
    silence,
    details.vehicleCount !== undefined && formatCount(details.vehicleCount, 'tracker'),
  );
}

function formatExpiry({ details, endedAt }: Alert, today: string): string {
  const expiresOn = details.expiresOn ?? today;
  // The document may have been renewed since, so its old date is not counted down.
  if (endedAt) {
    return `was due ${formatDate(expiresOn, today)}`;
  }
  const dayCount = countDays({ from: today, to: expiresOn }) - 1;
  if (dayCount === 0) {
    return 'expires today';
  }
  return dayCount > 0
    ? `in ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} ago`;
}

export function getRejectionMessage(
  { alert, status, reason }: RejectedAction,
  userId: string,
  formatters: Formatters,
): string {
  const title = `“${getAlertTitle(alert)}”`;
  if (reason === 'refused') {
    return `${title} couldn’t be ${status}. The alert may no longer exist.`;
  }
  const actorName = alert.resolvedAt ? alert.resolvedByName : alert.acknowledgedByName;
  const actor = alert.actedBy === userId ? 'You' : (actorName ?? 'Someone else');
  const time = formatters.formatDateTime(alert.actedAt ?? alert.createdAt);
  return `${actor} ${alert.status} ${title} first, at ${time}.`;
}
