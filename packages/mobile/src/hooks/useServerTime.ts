import { useEffect, useState } from 'react';

import { getServerTime, serverClock } from '../services/serverClock';
import { subscribeToTicks } from '../services/ticker';
import { useIsScreenFocused } from './useIsScreenFocused';

const MAX_DRIFT_ON_FOCUS_MS = 1000;

/** Returns the server time in Unix milliseconds, updated every `intervalMs` on a focused screen. */
export function useServerTime(intervalMs: number): number {
  const isFocused = useIsScreenFocused();
  const [serverTimeMs, setServerTimeMs] = useState(getServerTime);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const updateTime = () => {
      setServerTimeMs(getServerTime());
    };
    const correctDrift = () => {
      const nowMs = getServerTime();
      setServerTimeMs(shownMs =>
        Math.abs(nowMs - shownMs) > MAX_DRIFT_ON_FOCUS_MS ? nowMs : shownMs,
      );
    };
    correctDrift();
    const unsubscribeFromTicks = subscribeToTicks(intervalMs, updateTime);
    const unsubscribeFromClock = serverClock.subscribe(updateTime);
    return () => {
      unsubscribeFromTicks();
      unsubscribeFromClock();
    };
  }, [intervalMs, isFocused]);

  return serverTimeMs;
}
