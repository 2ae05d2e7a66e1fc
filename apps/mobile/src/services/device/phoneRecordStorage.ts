import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RecordStorage, StorageEntry } from '../recordStorage';

/** `multiGet` takes time quadratic in its number of keys. */
const KEYS_PER_READ = 500;

/** Marks a removal, so that one `multiSet`, which is atomic, holds the whole write. */
const REMOVED_VALUE = '';

export const phoneRecordStorage: RecordStorage = {
  async readEntries(keyPrefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const entries: StorageEntry[] = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const pairs = await AsyncStorage.multiGet(keys.slice(start, start + KEYS_PER_READ));
      for (const [key, value] of pairs) {
        if (value !== null && value !== REMOVED_VALUE) entries.push([key, value]);
      }
    }
    return entries;
  },

  async writeEntries(entries, removedKeys) {
    const removals = removedKeys.map((key): StorageEntry => [key, REMOVED_VALUE]);
    await AsyncStorage.multiSet([...entries, ...removals]);
    if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
  },

  subscribe: () => {},
};
