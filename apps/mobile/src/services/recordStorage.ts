export type StorageEntry = [key: string, value: string];

/** Durable key-value storage for the records and the small slices. */
export interface RecordStorage {
  /** Returns the entries whose key starts with `keyPrefix`. */
  readEntries(keyPrefix: string): Promise<StorageEntry[]>;
  /** Stores `entries` and removes `removedKeys`: all of it, or none. */
  writeEntries(entries: StorageEntry[], removedKeys: string[]): Promise<void>;
  /** Calls `listener` with the entries of each write by another browser tab. */
  subscribe(listener: (entries: StorageEntry[]) => void): void;
}
