import { useEffect, useState } from 'react';

import { getServerTime } from '../services/serverClock';
import { useConnectionStatus } from './useConnectionStatus';

/** A routine reconnection, as after a token renewal, is over within this time. */
export const RECONNECT_GRACE_MS = 2500;
const MAX_AGE_FOR_GRACE_MS = 60_000;

/** Whether the user should be told that the data on screen is not live. */
export function useIsDataStale(): boolean {
  const { status, lastUpdatedAt } = useConnectionStatus();
  const [isStale, setIsStale] = useState(false);

  const isOutdated =
    status === 'reconnecting' &&
    lastUpdatedAt !== null &&
    getServerTime() - lastUpdatedAt > MAX_AGE_FOR_GRACE_MS;
  const isLive = status === 'live';
  if (isLive && isStale) {
    setIsStale(false);
  } else if (!isStale && (status === 'offline' || isOutdated)) {
    setIsStale(true);
  }

  useEffect(() => {
    const timer = isLive ? undefined : setTimeout(() => setIsStale(true), RECONNECT_GRACE_MS);
    return () => clearTimeout(timer);
  }, [isLive]);

  return isStale;
}
