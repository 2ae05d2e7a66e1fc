import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import type { RecordBatch } from '../src/domain/records';
import { type AppStore, createStore } from '../src/store/createStore';
import { recordsReceived } from '../src/store/slices/recordsSlice';
import { gapSetupFinished, sessionStarted } from '../src/store/slices/sessionSlice';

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

/** Creates a store on fake services, for a user who is past Gap Setup and has `records`. */
export async function createTestStore({
  records = {},
  services = createFakeServices(),
  isFirstLaunch = false,
}: TestStoreOptions = {}): Promise<TestStore> {
  const store = createStore(services);
  if (!isFirstLaunch) {
    store.dispatch(sessionStarted());
    store.dispatch(gapSetupFinished());
    store.dispatch(recordsReceived(records));
  }
  return { store, services };
}
