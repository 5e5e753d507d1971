import { useStore } from 'zustand';

import type { ConnectionStatus } from '../services/live/connectionStatus';
import { useOrganizationScope } from './useOrganizationScope';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useOrganizationScope().statusStore);
}
