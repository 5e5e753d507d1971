import {
  hashKey,
  type QueryClient,
  type QueryKey,
  queryOptions,
  replaceEqualDeep,
} from '@tanstack/react-query';

import { applyChanges, type ChangeRules, type VersionedRecord } from './applyChanges';

/** Changes that arrive within this interval of each other cause one render. */
export const FLUSH_INTERVAL_MS = 200;

interface LiveCollectionOptions<TRecord, TUpdate> extends ChangeRules<TRecord, TUpdate> {
  queryKey: QueryKey;
  fetchRecords: (signal: AbortSignal) => Promise<TRecord[]>;
  getVehicleId: (record: TRecord) => string;
}

/**
 * A list in the query cache that socket frames patch, with an index by vehicle id. The index lets a
 * component subscribe to one vehicle without the cost of a query observer for each.
 */
export class LiveCollection<TRecord extends VersionedRecord, TUpdate extends VersionedRecord> {
  readonly query;

  private records: TRecord[] = [];
  private readonly recordsByVehicleId = new Map<string, TRecord>();
  private readonly recordListeners = new Map<string, Set<() => void>>();
  private readonly listeners = new Set<(changedRecords: TRecord[]) => void>();
  private bufferedChanges: (TRecord | TUpdate)[] = [];
  private flushTimer: ReturnType<typeof setTimeout> | undefined;
  private lastFlushAt = 0;
  /** For each request in flight, the changes that have arrived since it started. */
  private readonly changeLogs = new Set<(TRecord | TUpdate)[]>();
  private readonly unsubscribeFromCache: () => void;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly options: LiveCollectionOptions<TRecord, TUpdate>,
  ) {
    this.query = queryOptions({
      queryKey: options.queryKey,
      queryFn: ({ signal }) => this.fetchRecords(signal),
      staleTime: Infinity,
    });
    const queryHash = hashKey(options.queryKey);
    this.unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ query }) => {
      if (query.queryHash === queryHash) {
        this.updateIndex(query.state.data as TRecord[] | undefined);
      }
    });
  }

  getRecords(): TRecord[] {
    return this.records;
  }

  getRecord(vehicleId: string): TRecord | undefined {
    return this.recordsByVehicleId.get(vehicleId);
  }

  /** Calls `listener` whenever the list changes, with the records that were added or changed. */
  subscribe(listener: (changedRecords: TRecord[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  subscribeToRecord(vehicleId: string, listener: () => void): () => void {
    const listeners = this.recordListeners.get(vehicleId) ?? new Set();
    this.recordListeners.set(vehicleId, listeners.add(listener));
    return () => listeners.delete(listener);
  }

  receiveChanges(changes: (TRecord | TUpdate)[]): void {
    for (const change of changes) {
      this.bufferedChanges.push(change);
      this.changeLogs.forEach(changeLog => changeLog.push(change));
    }
    // Android stops timers in the background while frames keep arriving, so the clock is checked too.
    if (this.flushTimer === undefined || Date.now() - this.lastFlushAt > FLUSH_INTERVAL_MS) {
      this.flushChanges();
    }
  }

  stop(): void {
    clearTimeout(this.flushTimer);
    this.unsubscribeFromCache();
  }

  private flushChanges(): void {
    const changes = this.bufferedChanges;
    this.bufferedChanges = [];
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    this.lastFlushAt = Date.now();
    if (changes.length === 0) {
      return;
    }
    this.flushTimer = setTimeout(() => {
      this.flushChanges();
    }, FLUSH_INTERVAL_MS);
    this.queryClient.setQueryData<TRecord[]>(this.options.queryKey, records => {
      const patchedRecords = records && applyChanges(records, changes, this.options);
      return patchedRecords === records ? undefined : patchedRecords;
    });
  }

  /** A response can be older than the frames that overtook it, so they are applied to it again. */
  private async fetchRecords(signal: AbortSignal): Promise<TRecord[]> {
    const changeLog: (TRecord | TUpdate)[] = [];
    this.changeLogs.add(changeLog);
    try {
      const fetchedRecords = await this.options.fetchRecords(signal);
      return applyChanges(fetchedRecords, changeLog, this.options);
    } finally {
      this.changeLogs.delete(changeLog);
    }
  }

  private updateIndex(records: TRecord[] | undefined): void {
    if (records === undefined || records === this.records) {
      return;
    }
    const { getVehicleId } = this.options;
    const previousRecords = this.records;
    this.records = records;
    // Only the list entries that differ are examined, so the cost follows the size of the change.
    const newEntries = records.filter((record, index) => record !== previousRecords[index]);
    const oldEntries = previousRecords.filter((record, index) => record !== records[index]);

    const listedIds = new Set(newEntries.map(getVehicleId));
    const removedIds = oldEntries.map(getVehicleId).filter(id => !listedIds.has(id));
    // The cache shares structure by list index, so a removal copies every record after it.
    const changedRecords = newEntries.filter(record => {
      const indexedRecord = this.getRecord(getVehicleId(record));
      return replaceEqualDeep(indexedRecord, record) !== indexedRecord;
    });
    removedIds.forEach(vehicleId => this.recordsByVehicleId.delete(vehicleId));
    changedRecords.forEach(record => this.recordsByVehicleId.set(getVehicleId(record), record));

    for (const vehicleId of [...removedIds, ...changedRecords.map(getVehicleId)]) {
      this.recordListeners.get(vehicleId)?.forEach(listener => listener());
    }
    this.listeners.forEach(listener => listener(changedRecords));
  }
}
