import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionStatus {
  /** `connecting` is the first attempt after a start. `live` means connected and refetched. */
  status: 'connecting' | 'live' | 'reconnecting' | 'offline';
  /** Whether the phone has a network. Requests can succeed while the socket is down. */
  isOnline: boolean;
  /** Server time, in Unix milliseconds, of the last data. It is not advanced while `live`. */
  lastUpdatedAt: number | null;
}

export type ConnectionStatusStore = StoreApi<ConnectionStatus>;

export function createConnectionStatusStore(): ConnectionStatusStore {
  return createStore<ConnectionStatus>(() => ({
    status: 'connecting',
    isOnline: true,
    lastUpdatedAt: null,
  }));
}
