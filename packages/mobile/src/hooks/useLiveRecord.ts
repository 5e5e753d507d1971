import { useCallback, useSyncExternalStore } from 'react';

import type { VersionedRecord } from '../services/live/applyChanges';
import type { LiveCollection } from '../services/live/LiveCollection';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Re-renders only when this vehicle's record changes, and only on a focused screen. */
export function useLiveRecord<TRecord extends VersionedRecord, TUpdate extends VersionedRecord>(
  collection: LiveCollection<TRecord, TUpdate>,
  vehicleId: string | null | undefined,
): TRecord | undefined {
  const isFocused = useIsScreenFocused();
  const subscribe = useCallback(
    (onChange: () => void) =>
      isFocused && vehicleId ? collection.subscribeToRecord(vehicleId, onChange) : () => undefined,
    [collection, vehicleId, isFocused],
  );
  return useSyncExternalStore(subscribe, () =>
    vehicleId ? collection.getRecord(vehicleId) : undefined,
  );
}
