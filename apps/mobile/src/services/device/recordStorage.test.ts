import 'fake-indexeddb/auto';

import { createBrowserRecordStorage } from './browserRecordStorage';
import { phoneRecordStorage } from './phoneRecordStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => jest.useRealTimers());

describe.each([
  ['AsyncStorage', phoneRecordStorage],
  ['IndexedDB', createBrowserRecordStorage({ postMessage: () => {} })],
])('on %s', (_name, storage) => {
  test('reads only the entries with the prefix', async () => {
    await storage.writeEntries(
      [
        ['first/a', '1'],
        ['firstborn/a', '2'],
      ],
      [],
    );

    expect(await storage.readEntries('first/')).toEqual([['first/a', '1']]);
  });

  test('stores and removes entries in one write', async () => {
    await storage.writeEntries([['second/a', '1']], []);

    await storage.writeEntries([['second/b', '2']], ['second/a']);

    expect(await storage.readEntries('second/')).toEqual([['second/b', '2']]);
  });

  test('reads 1,200 entries', async () => {
    const entries = Array.from({ length: 1_200 }, (_, index) => [`third/${index}`, 'value']);

    await storage.writeEntries(entries, []);

    expect(await storage.readEntries('third/')).toHaveLength(1_200);
  });
});
