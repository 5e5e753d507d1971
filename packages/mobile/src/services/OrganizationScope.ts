import type { Platform } from '../platform/Platform';
import { type ApiClient, type Authorize, createApiClient } from './api/apiClient';
import { hasErrorCode } from './api/ApiError';
import { createQueryClient } from './cache/createQueryClient';
import { QueryPersister } from './cache/QueryPersister';
import { restoreQueries } from './cache/restoreQueries';
import { reportStorageError } from './jsonStorage';
import { CacheSynchronizer } from './live/CacheSynchronizer';
import {
  type ActiveTripCollection,
  createActiveTripCollection,
  createVehicleCollection,
  type VehicleCollection,
} from './live/collections';
import { createConnectionStatusStore } from './live/connectionStatus';
import { LiveConnection } from './live/LiveConnection';
import { LiveSync } from './live/LiveSync';
import { ScopedStorage } from './ScopedStorage';
import type { Authenticator } from './session/Authenticator';
import { getOrganizationKeyPrefix } from './session/sessionStorage';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const ACCESS_ENDED_CLOSE_CODE = 4403;

interface OrganizationScopeOptions {
  platform: Platform;
  authenticator: Authenticator;
  userId: string;
  organizationId: string;
  /** Refetches the user and the memberships. It never rejects. */
  refreshAccount: () => Promise<void>;
  onAccessRemoved: () => void;
}

/**
 * The client, cache, storage and socket of one user in one organization. Switching organization
 * replaces the whole scope, so no record or late response can reach another one.
 */
export class OrganizationScope {
  readonly userId: string;
  readonly organizationId: string;
  readonly api: ApiClient;
  readonly queryClient = createQueryClient();
  readonly storage: ScopedStorage;
  readonly live: LiveConnection;
  readonly statusStore = createConnectionStatusStore();
  readonly vehicles: VehicleCollection;
  readonly activeTrips: ActiveTripCollection;

  private persister: QueryPersister | undefined;
  private synchronizer: CacheSynchronizer | undefined;
  private liveSync: LiveSync | undefined;

  constructor(private readonly options: OrganizationScopeOptions) {
    const { platform, authenticator, userId, organizationId } = options;
    const { serverUrl } = platform.config;
    this.userId = userId;
    this.organizationId = organizationId;
    this.api = createApiClient(serverUrl, this.authorize);
    this.storage = new ScopedStorage(
      platform.storage,
      getOrganizationKeyPrefix(userId, organizationId),
    );
    this.vehicles = createVehicleCollection(this.queryClient, this.api);
    this.activeTrips = createActiveTripCollection(this.queryClient, this.api);
    this.live = new LiveConnection({
      serverUrl,
      organizationId,
      getToken: () => authenticator.getSessionToken(),
      onDisconnect: (closeCode, token) => this.handleDisconnect(closeCode, token),
    });
  }

  readonly authorize: Authorize = async send => {
    try {
      return await this.options.authenticator.authorize(headers =>
        send({ ...headers, 'X-Organization-Id': this.organizationId }),
      );
    } catch (error) {
      if (hasErrorCode(error, 'access_removed')) {
        this.options.onAccessRemoved();
      }
      throw error;
    }
  };

  restoreCache(): Promise<void> {
    return restoreQueries(this.queryClient, this.storage).catch(reportStorageError);
  }

  startSync(): void {
    const { api, queryClient, vehicles, activeTrips, live, statusStore } = this;
    const { platform, refreshAccount } = this.options;
    this.persister = new QueryPersister(queryClient, this.storage);
    this.synchronizer = new CacheSynchronizer({
      api,
      queryClient,
      vehicles,
      activeTrips,
      refreshAccount,
    });
    this.liveSync = new LiveSync({
      live,
      synchronizer: this.synchronizer,
      queryClient,
      connectivity: platform.connectivity,
      statusStore,
      onEnterBackground: () => void this.persister?.flush(),
    });
  }

  close(): void {
    this.storage.close();
    this.liveSync?.stop();
    this.synchronizer?.stop();
    this.persister?.stop();
    this.vehicles.stop();
    this.activeTrips.stop();
    this.queryClient.clear();
  }

  private async handleDisconnect(closeCode: number | undefined, token: string): Promise<void> {
    this.liveSync?.handleDisconnect();
    if (closeCode === INVALID_TOKEN_CLOSE_CODE) {
      // A refusal ends the session through the authenticator. Other failures recur on the next attempt.
      await this.options.authenticator.replaceSessionToken(token).catch(() => undefined);
    } else if (closeCode === ACCESS_ENDED_CLOSE_CODE) {
      // The responses tell a removed membership from a disabled account.
      await this.options.refreshAccount();
    }
  }
}
