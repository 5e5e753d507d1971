import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import type { FleetSampler } from './FleetSampler';
import type { VehicleSnapshot } from './snapshots';

type FleetSelector<Selection> = (snapshots: readonly VehicleSnapshot[]) => Selection;

const isNeverFrozen = () => false;

function createSelectionGetter<Selection>(
  sampler: FleetSampler,
  select: FleetSelector<Selection>,
  isFrozen: () => boolean,
): () => Selection {
  let snapshots = sampler.getSnapshots();
  let selection = select(snapshots);
  return () => {
    if (sampler.getSnapshots() !== snapshots) {
      snapshots = sampler.getSnapshots();
      selection = isFrozen() ? selection : replaceEqualDeep(selection, select(snapshots));
    }
    return selection;
  };
}

/**
 * Returns `select` of the latest sample, and re-renders only when the result differs by value.
 * Samples are skipped while `isFrozen` returns true. Both functions must be stable.
 */
export function useFleetSelector<Selection>(
  sampler: FleetSampler,
  select: FleetSelector<Selection>,
  isFrozen = isNeverFrozen,
): Selection {
  const getSelection = useMemo(
    () => createSelectionGetter(sampler, select, isFrozen),
    [isFrozen, sampler, select],
  );
  return useSyncExternalStore(sampler.subscribe, getSelection);
}
