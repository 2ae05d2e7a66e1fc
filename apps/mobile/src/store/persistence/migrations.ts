import type { RecordStorage, StorageEntry } from '../../services/recordStorage';

/** Takes every entry in storage to the next format version. */
export type Migration = (entries: StorageEntry[]) => StorageEntry[];

/**
 * The migration at index `n` takes storage from version `n + 1` to `n + 2`. Append one whenever a
 * key or a stored field changes its name or meaning. A field added to a small slice needs none.
 */
const MIGRATIONS: readonly Migration[] = [];

const VERSION_KEY = 'formatVersion';

/** Returns every entry, after one atomic write of the migrations that storage has not had yet. */
export async function readMigratedEntries(
  storage: RecordStorage,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<StorageEntry[]> {
  const oldEntries = await storage.readEntries('');
  const version = oldEntries.find((entry) => entry[0] === VERSION_KEY)?.[1];
  const pendingMigrations = migrations.slice(Number(version ?? 1) - 1);
  if (version && pendingMigrations.length === 0) return oldEntries;

  const values = new Map(
    pendingMigrations.reduce((entries, migrate) => migrate(entries), oldEntries),
  );
  values.set(VERSION_KEY, String(migrations.length + 1));
  const removedKeys = oldEntries.map(([key]) => key).filter((key) => !values.has(key));
  await storage.writeEntries([...values], removedKeys);
  return [...values];
}
