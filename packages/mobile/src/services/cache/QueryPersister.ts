import type { Query, QueryClient } from '@tanstack/react-query';

import type { KeyValueStorage } from '../../platform/storage/types';
import { reportStorageError } from '../jsonStorage';
import { saveQuery } from './queryStorage';

/** A query that keeps changing, as the vehicle list does, is written at most this often. */
export const MIN_SAVE_INTERVAL_MS = 15_000;

/** Writes each query's data to storage when it changes: at once, then throttled per query. */
export class QueryPersister {
  private readonly timers = new Map<Query, ReturnType<typeof setTimeout>>();
  private readonly unsavedQueries = new Set<Query>();
  private pendingWrites = Promise.resolve();
  private readonly unsubscribe: () => void;

  constructor(
    queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
  ) {
    this.unsubscribe = queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        this.handleUpdate(event.query as Query);
      }
    });
  }

  /** Writes the throttled changes now. Resolves when everything is stored. */
  flush(): Promise<void> {
    this.unsavedQueries.forEach(query => {
      this.enqueueWrite(query);
    });
    return this.pendingWrites;
  }

  stop(): void {
    this.unsubscribe();
    this.timers.forEach(timer => {
      clearTimeout(timer);
    });
  }

  private handleUpdate(query: Query): void {
    if (query.meta?.isPersisted === false) {
      return;
    }
    if (this.timers.has(query)) {
      this.unsavedQueries.add(query);
      return;
    }
    this.enqueueWrite(query);
    const timer = setTimeout(() => {
      this.timers.delete(query);
      if (this.unsavedQueries.has(query)) {
        this.handleUpdate(query);
      }
    }, MIN_SAVE_INTERVAL_MS);
    this.timers.set(query, timer);
  }

  private enqueueWrite(query: Query): void {
    this.unsavedQueries.delete(query);
    const { queryKey, queryHash } = query;
    const { data, dataUpdatedAt: updatedAt } = query.state;
    this.pendingWrites = this.pendingWrites
      .then(() => saveQuery(this.storage, { queryKey, queryHash, updatedAt }, data))
      .catch(reportStorageError);
  }
}
