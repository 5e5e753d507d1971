export interface VersionedRecord {
  id: string;
  version: number;
}

export interface ChangeRules<TRecord, TUpdate> {
  /** Tells a whole record from an update, which holds only the fields that a position changes. */
  isCompleteRecord: (change: TRecord | TUpdate) => change is TRecord;
  /** Whether the record still belongs in the list after a change. */
  isListed: (record: TRecord) => boolean;
}

/**
 * Merges `changes` into `records`, keeping the higher version of each record. Unchanged records keep
 * their identity and their order, and `records` itself is returned if nothing changed.
 */
export function applyChanges<TRecord extends VersionedRecord, TUpdate extends VersionedRecord>(
  records: TRecord[],
  changes: (TRecord | TUpdate)[],
  rules: ChangeRules<TRecord, TUpdate>,
): TRecord[] {
  const recordsById = new Map<string, TRecord>();
  records.forEach(record => recordsById.set(record.id, record));

  let hasChanged = false;
  for (const change of changes) {
    const current = recordsById.get(change.id);
    if (rules.isCompleteRecord(change)) {
      // A timetable edit changes a record's derived fields without increasing its version.
      if (!current || change.version >= current.version) {
        recordsById.set(change.id, change);
        hasChanged = true;
      }
    } else if (current && change.version > current.version) {
      recordsById.set(change.id, { ...current, ...change });
      hasChanged = true;
    }
  }
  return hasChanged ? [...recordsById.values()].filter(rules.isListed) : records;
}
