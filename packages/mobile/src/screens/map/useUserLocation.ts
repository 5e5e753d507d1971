import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useToast } from '../../components/Toast';
import type { Coordinate } from '../../helpers/distance';
import { usePlatform } from '../../hooks/usePlatform';
import { useSettings } from '../../hooks/useSettings';
import type { LocationPermission } from '../../platform/location/types';

/** Asks for permission when the map opens, and rechecks it whenever the app resumes. */
export function useUserLocation() {
  const { location } = usePlatform();
  const isEnabled = useSettings().settings.showMyLocation;
  const showToast = useToast();
  const [permission, setPermission] = useState<LocationPermission>();
  const [isBannerDismissed, setIsBannerDismissed] = useState(false);
  const isAnswered = permission !== undefined;

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    if (!isAnswered) {
      void location.requestPermission().then(setPermission);
      return undefined;
    }
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void location.checkPermission().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [isAnswered, isEnabled, location]);

  /** Returns the phone's position, or tells the user why there is none. */
  async function findPosition(): Promise<Coordinate | null> {
    const result = await location.getCurrentPosition();
    setPermission(result.status);
    setIsBannerDismissed(false);
    if (result.status === 'unavailable') {
      showToast({ message: 'Can’t find your location. Check that location services are on.' });
    }
    return result.status === 'granted' ? result : null;
  }

  return {
    isEnabled,
    isDotVisible: isEnabled && permission === 'granted',
    isBannerVisible: isEnabled && permission === 'denied' && !isBannerDismissed,
    dismissBanner: () => setIsBannerDismissed(true),
    findPosition,
  };
}

/** Calls `onPosition` once with the phone's position, unless `isEnabled` turns false first. */
export function useInitialUserPosition(
  isEnabled: boolean,
  onPosition: (position: Coordinate) => void,
) {
  const { location } = usePlatform();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isCurrent = true;
    void location.getCurrentPosition().then(result => {
      if (isCurrent && result.status === 'granted') {
        onPosition(result);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [isEnabled, location, onPosition]);
}
