import { AppState } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

/**
 * Returns a cached `uses24HourClock`. Every list row calls it while rendering, and the library's
 * function is a blocking native call that creates a date formatter on iOS.
 */
export function createClockFormatReader(): () => boolean {
  let is24HourClock = uses24HourClock();
  // The user has to leave the app to change the setting.
  AppState.addEventListener('change', () => {
    is24HourClock = uses24HourClock();
  });
  return () => is24HourClock;
}
