import { createFormatters } from '../../hooks/useFormatters';
import type { Alert } from '../../services/types';
import { buildAlert } from '../../testing/alerts';
import { getAlertSummary, getAlertTitle } from './alertWording';

const TODAY = '2027-01-10';
const TIME = `${TODAY}T07:30:00-07:00`;
const CLOCK = { uses24HourClock: true, utcOffsetMinutes: -420 };

function describeAlert(fields: Partial<Alert>, units: 'km' | 'mi' = 'km'): string {
  const alert = buildAlert({ createdAt: TIME, routeName: 'Riverside', ...fields });
  const summary = getAlertSummary(alert, createFormatters(units, CLOCK), TODAY);
  return `${getAlertTitle(alert)} / ${summary}`.replace(/\u00A0/g, ' ');
}

const INSURANCE = { type: 'document_expiry', category: 'expiry' } as const;

test.each<[Partial<Alert>, string]>([
  [{}, 'Overspeed · Bus 14 / 74 km/h, limit 60 km/h'],
  [{ type: 'sos', details: { signalCount: 3 } }, 'SOS · Bus 14 / Emergency alarm, sent 3 times'],
  [
    { type: 'off_route', details: { distanceMeters: 400 } },
    'Off route · Bus 14 / 0.4 km from Riverside',
  ],
  [
    { type: 'running_late', details: { delaySeconds: 660 } },
    'Running late · Bus 14 / 11 min behind on Riverside',
  ],
  [{ type: 'trip_not_started', details: {} }, 'Trip not started · Bus 14 / Riverside · due 07:30'],
  [
    { type: 'signal_lost', details: {}, endedAt: `${TODAY}T07:42:00-07:00` },
    'Signal lost · Bus 14 / Silent for 12 min',
  ],
  [
    {
      type: 'student_not_alighted',
      details: { studentRefs: ['S-1', 'S-2'], laterScannedStudentRefs: ['S-2'] },
    },
    'Check Bus 14 / No exit scan for 1 student',
  ],
  [
    { ...INSURANCE, details: { documentName: 'Insurance', expiresOn: '2027-01-24' } },
    'Insurance expiring / Bus 14 · in 14 days',
  ],
  [
    { ...INSURANCE, details: { documentName: 'Insurance', expiresOn: TODAY } },
    'Insurance due / Bus 14 · expires today',
  ],
])('describes %j', (fields, expected) => {
  expect(describeAlert(fields)).toBe(expected);
});

test('gives speeds in the chosen units', () => {
  expect(describeAlert({}, 'mi')).toContain('46 mph, limit 37 mph');
});
