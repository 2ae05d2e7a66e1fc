/**
 * The keys and values in record storage:
 *
 *     v1/device/SLICE/VERSION            `preferences`, and `session`, which names the owner
 *     v1/OWNER/SLICE/VERSION             any other small slice
 *     v1/OWNER/COLLECTION/ID             the server's version of a record
 *     v1/OWNER/COLLECTION/ID/UPDATED_AT  an unpushed version
 *
 * Each unpushed version has a key of its own, so no other browser tab can overwrite it.
 */
import { PERSISTED_SLICES, type SliceName } from './persistedSlices';
import type { Collection, RecordTypes } from '../../domain/records';

const LAYOUT_VERSION = 'v1';
const DEVICE_SLICES: readonly SliceName[] = ['preferences', 'session'];

export const DEVICE_PREFIX = `${LAYOUT_VERSION}/device/`;

export const SLICE_NAMES = Object.keys(PERSISTED_SLICES) as SliceName[];

export interface StoredRecord {
  record: RecordTypes[Collection];
  /** Present in an unpushed version only. */
  baseUpdatedAt?: string;
}

/** A null `ownerId` holds the records that are older than their account. */
export function getOwnerPrefix(ownerId: string | null): string {
  return `${LAYOUT_VERSION}/${ownerId ?? 'unowned'}/`;
}

export function getSliceKey(ownerPrefix: string, name: SliceName): string {
  const prefix = DEVICE_SLICES.includes(name) ? DEVICE_PREFIX : ownerPrefix;
  return `${prefix}${name}/${PERSISTED_SLICES[name]?.version}`;
}

export function getRecordKey(
  ownerPrefix: string,
  collection: Collection,
  { record, baseUpdatedAt }: StoredRecord,
): string {
  const key = `${ownerPrefix}${collection}/${record.id}`;
  return baseUpdatedAt === undefined ? key : `${key}/${record.updatedAt}`;
}
