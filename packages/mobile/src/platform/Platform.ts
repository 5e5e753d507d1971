// Everything that the app needs from the device. An entry point passes one to <App>.
import type { ConnectivityAdapter } from './connectivity/types';
import type { LocationAdapter } from './location/types';
import type { MapComponents } from './map/types';
import type { Notifications } from './notifications/types';
import type { PhotoPicker } from './photoPicker/types';
import type { CreatePushGateway } from './push/types';
import type { KeyValueStorage } from './storage/types';
import type { TokenStore } from './tokenStore/types';

interface BuildConfig {
  /** The server's origin without a trailing slash, such as `https://fleet.example.org`. */
  serverUrl: string;
  appVersion: string;
}

export interface Platform {
  config: BuildConfig;
  map: MapComponents;
  location: LocationAdapter;
  connectivity: ConnectivityAdapter;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  photoPicker: PhotoPicker;
  notifications: Notifications;
  createPushGateway: CreatePushGateway;
  uses24HourClock: () => boolean;
}
