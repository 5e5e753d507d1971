import Geolocation from '@react-native-community/geolocation';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { enqueuePermissionRequest } from '../enqueuePermissionRequest';
import type { LocationAdapter, LocationPermission, LocationResult } from './types';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 };
const PERMISSION_DENIED_CODE = 1;

function getCurrentPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'granted', lat: coords.latitude, lng: coords.longitude }),
      ({ code }) => resolve({ status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

/** On iOS a repeated requestAuthorization never calls back, so a position request reads the state. */
async function readIosPermission(): Promise<LocationPermission> {
  return (await getCurrentPosition()).status;
}

/** Approximate location is enough, and a grant of precise location includes it. */
async function checkAndroidPermission(): Promise<LocationPermission> {
  const { ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) ? 'granted' : 'denied';
}

async function requestAndroidPermission(): Promise<LocationPermission> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // Asking again after a grant of approximate location would prompt for precise location.
  if ((await checkAndroidPermission()) === 'denied') {
    await enqueuePermissionRequest(() =>
      PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]),
    );
  }
  return checkAndroidPermission();
}

/** Without the permission, the library reports an unavailable position and not a denial. */
async function getAndroidPosition(): Promise<LocationResult> {
  const isDenied = (await checkAndroidPermission()) === 'denied';
  return isDenied ? { status: 'denied' } : getCurrentPosition();
}

export function createNativeLocation(): LocationAdapter {
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    requestPermission: isAndroid ? requestAndroidPermission : readIosPermission,
    checkPermission: isAndroid ? checkAndroidPermission : readIosPermission,
    getCurrentPosition: isAndroid ? getAndroidPosition : getCurrentPosition,
    openSettings: () => Linking.openSettings(),
  };
}
