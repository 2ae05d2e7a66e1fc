import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../fileSharing';

const MIME_TYPE = 'application/json';
const DOWNLOAD_TIMEOUT_MS = 60_000;

export const phoneFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    // The receiving app can read the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(json);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.json' });
  },
};

export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: MIME_TYPE }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS);
  },
};
