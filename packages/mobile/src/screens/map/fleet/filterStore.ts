import { createStore, type StoreApi } from 'zustand';

import type { Mode } from '../../../services/types';
import type { FleetFilter } from './snapshots';

/** A store, so that a status chip re-renders the chips, the list and the markers only. */
export type FilterStore = StoreApi<FleetFilter>;

export function createFilterStore(mode: Mode): FilterStore {
  return createStore<FleetFilter>(() => ({ mode, routeId: null, statuses: [] }));
}
