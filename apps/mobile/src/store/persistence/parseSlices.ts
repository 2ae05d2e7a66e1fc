import { getSliceKey } from './layout';
import { parseJson } from './parseRecords';
import type { SliceName } from './persistedSlices';
import type { StorageEntry } from '../../services/recordStorage';
import type { RootState } from '../types';

/** Returns those of `names` that `entries` hold, with `base`'s value for each unstored field. */
export function parseSlices(
  entries: readonly StorageEntry[],
  ownerPrefix: string,
  names: readonly SliceName[],
  base: RootState,
): Partial<RootState> {
  const jsonByKey = new Map(entries);
  const slices: Record<string, object> = {};
  for (const name of names) {
    const fields = parseJson<object>(jsonByKey.get(getSliceKey(ownerPrefix, name)));
    if (fields) slices[name] = { ...base[name], ...fields };
  }
  return slices;
}
