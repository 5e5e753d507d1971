// JSON values in device storage, tagged with a format version.
import type { KeyValueStorage } from '../platform/storage/types';

interface Envelope<T> {
  formatVersion: number;
  value: T;
}

export function serializeValue(value: unknown, formatVersion: number): string {
  return JSON.stringify({ formatVersion, value });
}

/** Returns null if the value is missing, unreadable or in another format. */
export async function loadValue<T>(
  storage: Pick<KeyValueStorage, 'getItem'>,
  key: string,
  formatVersion: number,
): Promise<T | null> {
  try {
    const text = await storage.getItem(key);
    const envelope = text === null ? null : (JSON.parse(text) as Envelope<T>);
    return envelope?.formatVersion === formatVersion ? envelope.value : null;
  } catch (error) {
    reportStorageError(error);
    return null;
  }
}

/** Never rejects: the app keeps working from memory when the phone's storage is full. */
export function saveValue(
  storage: Pick<KeyValueStorage, 'setItem'>,
  key: string,
  formatVersion: number,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, serializeValue(value, formatVersion)).catch(reportStorageError);
}

export function reportStorageError(error: unknown): void {
  console.warn('A device storage operation failed.', error);
}
