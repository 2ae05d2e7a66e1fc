/**
 * The keys and values in record storage:
 *
 *     formatVersion                   see `migrations.ts`
 *     device/SLICE                    `preferences`, and `session`, which names the owner
 *     OWNER/SLICE                     any other small slice
 *     OWNER/COLLECTION/ID             the server's version of a record
 *     OWNER/COLLECTION/ID/UPDATED_AT  an unpushed version
 *
 * Each unpushed version has a key of its own, so no other browser tab can overwrite it.
 */
import { PERSISTED_SLICES, type SliceName } from './persistedSlices';
import type { Collection, RecordTypes } from '../../domain/records';

const DEVICE_SLICES: readonly SliceName[] = ['preferences', 'session'];

export const DEVICE_PREFIX = 'device/';

export const SLICE_NAMES = Object.keys(PERSISTED_SLICES) as SliceName[];

export interface StoredRecord {
  record: RecordTypes[Collection];
  /** Present in an unpushed version only. */
  earlierStamps?: readonly string[];
}

/** A null `ownerId` holds the records that are older than their account. */
export function getOwnerPrefix(ownerId: string | null): string {
  return `${ownerId ?? 'unowned'}/`;
}

export function getSliceKey(ownerPrefix: string, name: SliceName): string {
  const prefix = DEVICE_SLICES.includes(name) ? DEVICE_PREFIX : ownerPrefix;
  return prefix + name;
}

export function isSliceKey(key: string): boolean {
  return !key.includes('/', key.indexOf('/') + 1);
}

export function getRecordKey(
  ownerPrefix: string,
  collection: Collection,
  { record, earlierStamps }: StoredRecord,
): string {
  const key = `${ownerPrefix}${collection}/${record.id}`;
  return earlierStamps === undefined ? key : `${key}/${record.updatedAt}`;
}
