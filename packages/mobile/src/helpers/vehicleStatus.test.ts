import { getVehicleStatus } from './vehicleStatus';

const VEHICLE = { status: 'moving', lastUpdate: '2027-01-08T07:00:00Z' } as const;

test('keeps the reported status at exactly 5 minutes', () => {
  expect(getVehicleStatus(VEHICLE, Date.parse('2027-01-08T07:05:00Z'))).toBe('moving');
});

test('is offline after more than 5 minutes', () => {
  expect(getVehicleStatus(VEHICLE, Date.parse('2027-01-08T07:05:01Z'))).toBe('offline');
});

test('is offline for a vehicle that never reported', () => {
  expect(getVehicleStatus({ status: 'idle', lastUpdate: null }, 0)).toBe('offline');
});
