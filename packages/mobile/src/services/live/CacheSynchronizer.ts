import { type QueryClient, type QueryKey, QueryObserver } from '@tanstack/react-query';

import type { ApiClient } from '../api/apiClient';
import { getRoutesQuery, getSitesQuery, getStopsQuery } from '../directoryQueries';
import type { ChangesMessage, ResourceName, TripSummary } from '../types';
import { type ActiveTripCollection, isTripSummary, type VehicleCollection } from './collections';

/** A resource that frames keep naming, as attendance at a school gate, is refetched this often. */
export const REFETCH_INTERVAL_MS = 2000;

interface CacheSynchronizerOptions {
  api: ApiClient;
  queryClient: QueryClient;
  vehicles: VehicleCollection;
  activeTrips: ActiveTripCollection;
  refreshAccount: () => Promise<void>;
}

/** Keeps the query cache equal to the server, from socket frames and refetches. */
export class CacheSynchronizer {
  private readonly staleResources = new Set<ResourceName>();
  private refetchTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly observers;

  constructor(private readonly options: CacheSynchronizerOptions) {
    const { api, queryClient, vehicles, activeTrips } = options;
    // These keep the lists loaded while no screen shows them, so that they are there when offline.
    this.observers = [
      new QueryObserver(queryClient, vehicles.query),
      new QueryObserver(queryClient, activeTrips.query),
      new QueryObserver(queryClient, getRoutesQuery(api)),
      new QueryObserver(queryClient, getStopsQuery(api)),
      new QueryObserver(queryClient, getSitesQuery(api)),
    ];
    this.observers.forEach(observer => observer.subscribe(() => undefined));
  }

  stop(): void {
    clearTimeout(this.refetchTimer);
    this.observers.forEach(observer => {
      observer.destroy();
    });
  }

  applyMessage(message: ChangesMessage): void {
    this.options.vehicles.receiveChanges(message.vehicles);
    this.options.activeTrips.receiveChanges(message.trips);
    message.trips.filter(isTripSummary).forEach(trip => this.refetchQueriesOfTrip(trip));
    message.refetch.forEach(resource => this.staleResources.add(resource));
    if (this.refetchTimer === undefined) {
      this.refetchStaleResources();
    }
  }

  async refetchAll(): Promise<void> {
    await Promise.all([this.invalidateQueries(), this.options.refreshAccount()]);
  }

  async refetchResources(resources: ResourceName[]): Promise<void> {
    await Promise.all(resources.map(resource => this.refetchResource(resource)));
  }

  private refetchStaleResources(): void {
    this.refetchTimer = undefined;
    if (this.staleResources.size > 0) {
      void this.refetchResources([...this.staleResources]);
      this.staleResources.clear();
      this.refetchTimer = setTimeout(() => {
        this.refetchStaleResources();
      }, REFETCH_INTERVAL_MS);
    }
  }

  private refetchResource(resource: ResourceName): Promise<void> {
    return resource === 'me' || resource === 'org'
      ? this.options.refreshAccount()
      : this.invalidateQueries([resource]);
  }

  private async invalidateQueries(queryKey?: QueryKey): Promise<void> {
    const { queryClient } = this.options;
    // Invalidation joins a first load that is in flight, although its response may predate the change.
    await queryClient.refetchQueries(
      { queryKey, fetchStatus: 'fetching', predicate: query => query.state.data === undefined },
      { cancelRefetch: false },
    );
    await queryClient.invalidateQueries({ queryKey });
  }

  /** Refetches the trip queries whose key names the trip that started or ended, or its vehicle. */
  private refetchQueriesOfTrip({ id, vehicleId }: TripSummary): void {
    void this.options.queryClient.invalidateQueries({
      queryKey: ['trips'],
      predicate: ({ queryKey }) => queryKey.includes(id) || queryKey.includes(vehicleId),
    });
  }
}
