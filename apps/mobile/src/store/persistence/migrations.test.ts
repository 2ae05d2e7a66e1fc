import { readMigratedEntries } from './migrations';
import { FakeRecordStorage } from '../../../dev/fakes/fakeStorage';

const appendToValue = (suffix) => (entries) => entries.map(([key, value]) => [key, value + suffix]);

async function createStorage(values) {
  const storage = new FakeRecordStorage();
  await storage.writeEntries(Object.entries(values), []);
  return storage;
}

test('gives empty storage the current version', async () => {
  const storage = await createStorage({});

  await readMigratedEntries(storage, [appendToValue('b')]);

  expect(Object.fromEntries(storage.values)).toEqual({ formatVersion: '2' });
});

test('applies the migrations after the stored version, in order', async () => {
  const storage = await createStorage({ formatVersion: '2', draft: 'a' });

  await readMigratedEntries(storage, ['b', 'c', 'd'].map(appendToValue));

  expect(Object.fromEntries(storage.values)).toEqual({ formatVersion: '4', draft: 'acd' });
});

test('removes a key that a migration renames', async () => {
  const storage = await createStorage({ formatVersion: '1', draft: 'a' });
  const renameDraft = (entries) =>
    entries.map(([key, value]) => [key.replace('draft', 'note'), value]);

  await readMigratedEntries(storage, [renameDraft]);

  expect(Object.fromEntries(storage.values)).toEqual({ formatVersion: '2', note: 'a' });
});

test('leaves storage of a later version as it is', async () => {
  const storage = await createStorage({ formatVersion: '3', draft: 'a' });

  await readMigratedEntries(storage, [appendToValue('b')]);

  expect(Object.fromEntries(storage.values)).toEqual({ formatVersion: '3', draft: 'a' });
});
