// A phone that stands in the demo's city. Open the preview with `?location=denied` or
// `?location=unavailable` for the other outcomes of the permission prompt.
import type {
  LocationAdapter,
  LocationPermission,
} from '../../packages/mobile/src/platform/location/types';

/** Liberty Park, Salt Lake City. */
export const PREVIEW_POSITION = { lat: 40.7462, lng: -111.8742 };

const requestedOutcome = new URLSearchParams(window.location.search).get('location');
let permission: LocationPermission =
  requestedOutcome === 'denied' || requestedOutcome === 'unavailable'
    ? requestedOutcome
    : 'granted';

export const previewLocation: LocationAdapter = {
  requestPermission: () => Promise.resolve(permission),
  checkPermission: () => Promise.resolve(permission),
  getCurrentPosition: () =>
    Promise.resolve(
      permission === 'granted'
        ? { status: permission, ...PREVIEW_POSITION }
        : { status: permission },
    ),
  /** Acts as a user who grants the permission in the system settings and returns to the app. */
  openSettings() {
    permission = 'granted';
    document.dispatchEvent(new Event('visibilitychange'));
    return Promise.resolve();
  },
};
