import { Directory, File, Paths } from 'expo-file-system';

import type { RecordingStorage } from '../recorder';

/** In the document directory, because the system may empty the cache at any time. */
function getDirectory(): Directory {
  return new Directory(Paths.document, 'recordings');
}

/** Derived from the id on each use: iOS moves the app's directories when the app is updated. */
function getFile(recordingId: string): File {
  return new File(getDirectory(), `${recordingId}.m4a`);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const phoneRecordingStorage: RecordingStorage = {
  async keepAudio(uri, recordingId) {
    getDirectory().create({ idempotent: true });
    await new File(uri).move(getFile(recordingId));
  },
  dropAudio: (uri) => deleteEntry(new File(uri)),
  async readRecording(recordingId) {
    const file = getFile(recordingId);
    return file.exists ? { uri: file.uri, name: file.name, type: 'audio/mp4' } : undefined;
  },
  deleteRecording: async (recordingId) => deleteEntry(getFile(recordingId)),
  deleteAllRecordings: async () => deleteEntry(getDirectory()),
};
