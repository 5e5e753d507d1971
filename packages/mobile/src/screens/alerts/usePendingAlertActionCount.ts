import { useStore } from 'zustand';

import { useAlertQueue } from './useAlertQueue';

export function usePendingAlertActionCount(): number {
  return useStore(useAlertQueue().store, state => state.actions.length);
}
