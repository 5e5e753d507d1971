import { applyStatus, buildAlert } from '../../testing/alerts';
import { getTimestampMinutesAgo } from '../../testing/builders';
import type { Alert } from '../types';
import { mergeAlertPages } from './alertCache';

const REQUESTED_AT = 1000;

function mergeAlerts(
  results: Alert[],
  alert: Alert,
  receivedAt: number,
  next: string | null = null,
) {
  const page = { results, next, requestedAt: REQUESTED_AT };
  return mergeAlertPages([page], [{ alert, receivedAt }], 'newest');
}

test('keeps a received change over an older response', () => {
  const alert = buildAlert();
  const resolvedAlert = applyStatus(alert, 'resolved');

  expect(mergeAlerts([alert], resolvedAlert, REQUESTED_AT - 1)).toEqual([resolvedAlert]);
});

test('keeps a response over an older received record', () => {
  const alert = buildAlert();
  const resolvedAlert = applyStatus(alert, 'resolved');

  expect(mergeAlerts([resolvedAlert], alert, REQUESTED_AT + 1)).toEqual([resolvedAlert]);
});

test('adds an alert that was received after the request', () => {
  const alert = buildAlert();

  expect(mergeAlerts([], alert, REQUESTED_AT + 1)).toEqual([alert]);
});

test('omits a received alert that a later response no longer lists', () => {
  expect(mergeAlerts([], buildAlert(), REQUESTED_AT - 1)).toEqual([]);
});

test('omits a received alert that belongs to a page that is not loaded', () => {
  const alert = buildAlert();
  const olderAlert = buildAlert({ createdAt: getTimestampMinutesAgo(60) });

  expect(mergeAlerts([alert], olderAlert, REQUESTED_AT + 1, 'cursor')).toEqual([alert]);
});
