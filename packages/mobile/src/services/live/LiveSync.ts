import type { QueryClient } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import type { ConnectivityAdapter } from '../../platform/connectivity/types';
import { queryKeys } from '../queryKeys';
import { getServerTime, serverClock, setServerTime } from '../serverClock';
import type { LiveMessage, ResourceName } from '../types';
import type { CacheSynchronizer } from './CacheSynchronizer';
import type { ConnectionStatus, ConnectionStatusStore } from './connectionStatus';
import type { LiveConnection } from './LiveConnection';

/** Redis delivers a frame at most once, so a periodic refetch repairs a lost one. */
export const REPAIR_INTERVAL_MS = 60_000;
const FAST_CHANGING_RESOURCES: ResourceName[] = ['vehicles', 'trips', 'alerts', 'attendance'];
// Routes, stops and sites are large and rarely change, so only every tenth repair includes them.
const REPAIRS_PER_FULL_REFETCH = 10;

interface LiveSyncOptions {
  live: LiveConnection;
  synchronizer: CacheSynchronizer;
  queryClient: QueryClient;
  connectivity: ConnectivityAdapter;
  statusStore: ConnectionStatusStore;
  onEnterBackground: () => void;
}

/** Decides when to connect and to refetch, and reports how current the data is. */
export class LiveSync {
  private isSocketReady = false;
  private isInBackground = false;
  private lastMessageAt = 0;
  private repairCount = 0;
  private readonly repairTimer = setInterval(() => void this.repairCache(), REPAIR_INTERVAL_MS);
  private readonly unsubscribers: (() => void)[];

  constructor(private readonly options: LiveSyncOptions) {
    this.setStatus('connecting');
    const appStateSubscription = AppState.addEventListener('change', appState => {
      this.handleAppState(appState);
    });
    this.unsubscribers = [
      options.live.subscribe(message => {
        this.handleMessage(message);
      }),
      // The listener's first call opens the socket.
      options.connectivity.subscribe(isOnline => {
        this.handleConnectivity(isOnline);
      }),
      () => {
        appStateSubscription.remove();
      },
    ];
  }

  stop(): void {
    clearInterval(this.repairTimer);
    this.unsubscribers.forEach(unsubscribe => {
      unsubscribe();
    });
    this.options.live.disconnect();
  }

  handleDisconnect(): void {
    const { status, isOnline } = this.options.statusStore.getState();
    this.isSocketReady = false;
    this.setStatus(isOnline ? 'reconnecting' : 'offline');
    // A network that blocks WebSockets must not leave the stored data on screen for a minute.
    if (status === 'connecting') {
      void this.refetchAll();
    }
  }

  private handleMessage(message: LiveMessage): void {
    if (message.type === 'changes') {
      this.options.synchronizer.applyMessage(message);
    } else {
      setServerTime(Date.parse(message.serverTime));
    }
    if (message.type === 'ready') {
      this.isSocketReady = true;
      void this.refetchAll();
    } else if (this.options.statusStore.getState().status === 'live') {
      this.lastMessageAt = getServerTime();
    }
  }

  private handleConnectivity(isOnline: boolean): void {
    this.options.statusStore.setState({ isOnline });
    this.reconnect();
  }

  private handleAppState(appState: AppStateStatus): void {
    if (appState === 'background') {
      this.isInBackground = true;
      this.options.onEnterBackground();
    } else if (appState === 'active' && this.isInBackground) {
      // iOS suspends the socket without closing it, and the network may have changed since.
      this.isInBackground = false;
      this.reconnect();
    }
  }

  /** Also tries when offline, because the phone's connectivity report is only a hint. */
  private reconnect(): void {
    const { status, isOnline } = this.options.statusStore.getState();
    this.isSocketReady = false;
    if (!isOnline) {
      this.setStatus('offline');
    } else if (status !== 'connecting') {
      this.setStatus('reconnecting');
    }
    this.options.live.connect();
  }

  private async refetchAll(): Promise<void> {
    const { queryClient, statusStore, synchronizer } = this.options;
    const getErrorCount = () => queryClient.getQueryState(queryKeys.vehicles)?.errorUpdateCount;
    const previousErrorCount = getErrorCount();
    await synchronizer.refetchAll();
    if (this.isSocketReady && getErrorCount() === previousErrorCount) {
      statusStore.setState({ isOnline: true });
      this.setStatus('live');
    } else {
      this.setStatus(statusStore.getState().isOnline ? 'reconnecting' : 'offline');
    }
  }

  private async repairCache(): Promise<void> {
    this.repairCount += 1;
    const isLive = this.options.statusStore.getState().status === 'live';
    if (isLive && this.repairCount % REPAIRS_PER_FULL_REFETCH !== 0) {
      await this.options.synchronizer.refetchResources(FAST_CHANGING_RESOURCES);
    } else {
      await this.refetchAll();
    }
  }

  private setStatus(status: ConnectionStatus['status']): void {
    const { queryClient, statusStore } = this.options;
    const cachedAt = queryClient.getQueryState(queryKeys.vehicles)?.dataUpdatedAt;
    const lastUpdatedAt = cachedAt
      ? Math.max(cachedAt + serverClock.getState().offsetMs, this.lastMessageAt)
      : null;
    statusStore.setState({ status, lastUpdatedAt });
  }
}
