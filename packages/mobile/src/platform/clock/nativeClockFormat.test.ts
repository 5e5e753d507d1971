import { AppState } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import { createClockFormatReader } from './nativeClockFormat';

jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn() }));

beforeEach(() => uses24HourClock.mockReset().mockReturnValue(false));

test('repeated reads make one native call', () => {
  const readClockFormat = createClockFormatReader();

  readClockFormat();
  readClockFormat();

  expect(uses24HourClock).toHaveBeenCalledTimes(1);
});

test('a changed setting is read when the app resumes', () => {
  const readClockFormat = createClockFormatReader();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  uses24HourClock.mockReturnValue(true);
  emitAppState('active');

  expect(readClockFormat()).toBe(true);
});
