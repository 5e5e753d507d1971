// The phone's own position. It is only ever drawn on the map, never stored or sent.

/** `unavailable` means that location services are off or that the phone has no position. */
export type LocationPermission = 'granted' | 'denied' | 'unavailable';

export type LocationResult =
  { status: 'granted'; lat: number; lng: number } | { status: 'denied' | 'unavailable' };

export interface LocationAdapter {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<LocationPermission>;
  /** Rereads the permission without a prompt. Valid only after `requestPermission`. */
  checkPermission(): Promise<LocationPermission>;
  getCurrentPosition(): Promise<LocationResult>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
