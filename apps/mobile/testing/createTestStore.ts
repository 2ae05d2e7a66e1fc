import { clearAllListeners } from '@reduxjs/toolkit';

import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import type { RecordBatch } from '../src/domain/records';
import type { Services } from '../src/services/services';
import { type AppStore, createStore } from '../src/store/createStore';
import { ownerChanged } from '../src/store/lifecycle';
import { diffState } from '../src/store/persistence/diffState';
import { flushWrites, loadStore } from '../src/store/persistence/loadStore';
import { rootReducer } from '../src/store/rootReducer';
import { recordsReceived } from '../src/store/slices/recordsSlice';
import { gapSetupFinished } from '../src/store/slices/sessionSlice';
import { syncNow } from '../src/store/sync/syncNow';

export interface TestStoreOptions {
  records?: RecordBatch;
  services?: FakeServices;
  /** Leaves the app at Welcome. */
  isFirstLaunch?: boolean;
}

export interface TestStore {
  store: AppStore;
  services: FakeServices;
}

/** Puts `records` on the fake server and in storage, as an earlier launch would have left them. */
export async function seedServices(services: FakeServices, records: RecordBatch): Promise<void> {
  const { account } = services.api;
  account.storeRecords(records);
  const credentials = { userId: account.user.id, token: account.token, receivedAt: Date.now() };
  await services.tokenStorage.writeCredentials(credentials);

  let state = rootReducer(undefined, ownerChanged(credentials));
  state = rootReducer(state, recordsReceived(records));
  state = rootReducer(state, gapSetupFinished());
  await services.recordStorage.writeEntries(diffState(null, state).entries, []);
}

/** Launches a store on what `services` hold, and waits for its first sync. */
export async function launchStore(services: Services): Promise<AppStore> {
  const store = createStore(services);
  await store.dispatch(loadStore());
  await store.dispatch(syncNow());
  return store;
}

/** Lets the pending writes finish, then ends every watcher, as the end of the process would. */
export async function stopStore(store: AppStore): Promise<void> {
  await store.dispatch(flushWrites());
  store.dispatch(clearAllListeners());
}

/** Creates a store on fake services, for a user who is past Gap Setup and has `records`. */
export async function createTestStore({
  records = {},
  services = createFakeServices(),
  isFirstLaunch = false,
}: TestStoreOptions = {}): Promise<TestStore> {
  if (!isFirstLaunch) await seedServices(services, records);
  return { store: await launchStore(services), services };
}

export async function restartTestStore({ store, services }: TestStore): Promise<TestStore> {
  await stopStore(store);
  return { store: await launchStore(services), services };
}
