import { createStore, promisifyRequest } from 'idb-keyval';

import type { RecordStorage, StorageEntry } from '../recordStorage';

const HIGHEST_CHARACTER = '\uffff';

/** IndexedDB, because a browser gives AsyncStorage only about 5 MB. */
export function createBrowserRecordStorage(otherTabs: BroadcastChannel): RecordStorage {
  const runTransaction = createStore('meantime', 'entries');
  return {
    readEntries: (keyPrefix) =>
      runTransaction('readonly', async (store) => {
        const range = IDBKeyRange.bound(keyPrefix, keyPrefix + HIGHEST_CHARACTER);
        const [keys, values] = await Promise.all([
          promisifyRequest(store.getAllKeys(range)),
          promisifyRequest<string[]>(store.getAll(range)),
        ]);
        return values.map((value, index): StorageEntry => [String(keys[index]), value]);
      }),

    async writeEntries(entries, removedKeys) {
      await runTransaction('readwrite', (store) => {
        for (const [key, value] of entries) store.put(value, key);
        for (const key of removedKeys) store.delete(key);
        // An automatic commit waits for the page, so closing it meanwhile would lose the write.
        store.transaction.commit();
        return promisifyRequest<void>(store.transaction);
      });
      otherTabs.postMessage(entries);
    },

    subscribe: (listener) =>
      otherTabs.addEventListener('message', ({ data }: MessageEvent<StorageEntry[]>) =>
        listener(data),
      ),
  };
}
