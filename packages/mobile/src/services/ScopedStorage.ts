import type { KeyValueStorage } from '../platform/storage/types';

/** A view of the keys under `prefix`. Once closed it drops writes, so erased data cannot return. */
export class ScopedStorage implements KeyValueStorage {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  close(): void {
    this.isClosed = true;
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  async getAllKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.prefix))
      .map(key => key.slice(this.prefix.length));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (!this.isClosed) {
      const prefixedEntries = Object.entries(entries).map(
        ([key, value]) => [this.prefix + key, value] as const,
      );
      await this.storage.setMany(Object.fromEntries(prefixedEntries));
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    if (!this.isClosed && keys.length > 0) {
      await this.storage.removeMany(keys.map(key => this.prefix + key));
    }
  }
}
