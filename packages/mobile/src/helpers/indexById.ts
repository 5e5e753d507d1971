const indexesByList = new WeakMap<object, ReadonlyMap<string, unknown>>();

/** Indexes an immutable list. All callers with the same list share one map. */
export function indexById<T extends { id: string }>(records: readonly T[]): ReadonlyMap<string, T> {
  const index = indexesByList.get(records) ?? new Map(records.map(record => [record.id, record]));
  indexesByList.set(records, index);
  return index as ReadonlyMap<string, T>;
}
