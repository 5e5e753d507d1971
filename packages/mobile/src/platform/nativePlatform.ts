// The phone's implementation of every capability, configured by the build's .env file.

import { Platform as NativePlatform } from 'react-native';
import Config from 'react-native-config';

import { version } from '../../package.json';
import { createClockFormatReader } from './clock/nativeClockFormat';
import { createNativeConnectivity } from './connectivity/nativeConnectivity';
import { createNativeLocation } from './location/nativeLocation';
import { createNativeMap } from './map/nativeMap';
import { nativeNotifications } from './notifications/nativeNotifications';
import { parseServerUrl } from './parseServerUrl';
import { nativePhotoPicker } from './photoPicker/nativePhotoPicker';
import type { Platform } from './Platform';
import { createSocketPushGateway } from './push/socketPushGateway';
import { nativeStorage } from './storage/nativeStorage';
import { nativeTokenStore } from './tokenStore/nativeTokenStore';

export function createNativePlatform(): Platform {
  const mapsKey =
    NativePlatform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_KEY : Config.GOOGLE_MAPS_ANDROID_KEY;
  return {
    config: {
      serverUrl: parseServerUrl(Config.SERVER_URL, { isCleartextAllowed: __DEV__ }),
      appVersion: version,
    },
    map: createNativeMap({ hasApiKey: Boolean(mapsKey) }),
    location: createNativeLocation(),
    connectivity: createNativeConnectivity(),
    storage: nativeStorage,
    tokenStore: nativeTokenStore,
    photoPicker: nativePhotoPicker,
    notifications: nativeNotifications,
    createPushGateway: createSocketPushGateway,
    uses24HourClock: createClockFormatReader(),
  };
}
