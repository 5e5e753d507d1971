import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused';

/** While `isEnabled` on a focused screen, Android's back button calls `onBack` and nothing else. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
