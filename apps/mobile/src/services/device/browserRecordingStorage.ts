import { clear, createStore, del, get, set } from 'idb-keyval';

import type { RecordingStorage } from '../recorder';

/** IndexedDB, because a `blob:` URI ends with its page. */
export function createBrowserRecordingStorage(): RecordingStorage {
  const store = createStore('meantime-recordings', 'recordings');
  return {
    async keepAudio(uri, recordingId) {
      const response = await fetch(uri);
      await set(recordingId, await response.blob(), store);
      URL.revokeObjectURL(uri);
    },
    dropAudio: (uri) => URL.revokeObjectURL(uri),
    readRecording: (recordingId) => get<Blob>(recordingId, store),
    deleteRecording: (recordingId) => del(recordingId, store),
    deleteAllRecordings: () => clear(store),
  };
}
