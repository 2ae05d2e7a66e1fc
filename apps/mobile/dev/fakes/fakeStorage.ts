import { STORAGE_SIZE_MB } from '../../plugins/storageSize';
import type { RecordStorage, StorageEntry } from '../../src/services/recordStorage';
import type { Credentials, TokenStorage } from '../../src/services/tokenStorage';

const MEGABYTE = 1024 * 1024;
const MAX_VALUE_BYTES = 2 * MEGABYTE;

function countBytes(key: string, value: string | undefined): number {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

/** Storage in memory, with the limits of AsyncStorage on Android. */
export class FakeRecordStorage implements RecordStorage {
  readonly values = new Map<string, string>();
  capacityBytes = STORAGE_SIZE_MB * MEGABYTE;
  private usedBytes = 0;
  private listener: ((entries: StorageEntry[]) => void) | undefined;

  async readEntries(keyPrefix: string): Promise<StorageEntry[]> {
    return [...this.values].filter((entry) => entry[0].startsWith(keyPrefix));
  }

  async writeEntries(entries: StorageEntry[], removedKeys: string[]): Promise<void> {
    let usedBytes = this.usedBytes;
    for (const [key, value] of entries) {
      const byteCount = countBytes(key, value);
      // Android stores such a value, and then cannot read it.
      if (byteCount > MAX_VALUE_BYTES) throw new Error(`The value of ${key} is over 2 MB.`);
      usedBytes += byteCount - countBytes(key, this.values.get(key));
    }
    for (const key of removedKeys) usedBytes -= countBytes(key, this.values.get(key));
    if (usedBytes > this.capacityBytes) throw new Error('database or disk is full');
    this.usedBytes = usedBytes;
    for (const [key, value] of entries) this.values.set(key, value);
    for (const key of removedKeys) this.values.delete(key);
  }

  subscribe(listener: (entries: StorageEntry[]) => void): void {
    this.listener = listener;
  }

  /** Returns this storage as another browser tab uses it: the subscriber hears of its writes. */
  createOtherTabView(): RecordStorage {
    return {
      readEntries: (keyPrefix) => this.readEntries(keyPrefix),
      writeEntries: async (entries, removedKeys) => {
        await this.writeEntries(entries, removedKeys);
        this.listener?.(entries);
      },
      subscribe: () => {},
    };
  }
}

export class FakeTokenStorage implements TokenStorage {
  credentials: Credentials | null = null;
  replacementTimeoutMs = 0;
  private listener: (() => void) | undefined;

  async readCredentials(): Promise<Credentials | null> {
    return this.credentials;
  }

  async writeCredentials(credentials: Credentials | null): Promise<void> {
    this.credentials = credentials;
  }

  subscribe(listener: () => void): void {
    this.listener = listener;
  }

  writeFromOtherTab(credentials: Credentials | null): void {
    this.credentials = credentials;
    this.listener?.();
  }
}
