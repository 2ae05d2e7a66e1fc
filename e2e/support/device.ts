import { getApiUrl } from './account';
import { createFakeServices } from '../../apps/mobile/dev/fakes/createFakeServices';
import { createHttpApi } from '../../apps/mobile/src/api/createHttpApi';
import type { AuthResponse } from '../../apps/mobile/src/api/generated';
import type { Item } from '../../apps/mobile/src/domain/records';
import type { Api } from '../../apps/mobile/src/services/api';
import { ApiError } from '../../apps/mobile/src/services/apiErrors';
import { type AppStore, createStore } from '../../apps/mobile/src/store/createStore';
import { loadStore } from '../../apps/mobile/src/store/persistence/loadStore';
import { syncNow } from '../../apps/mobile/src/store/sync/syncNow';
import { stopStore } from '../../apps/mobile/testing/createTestStore';

export const NETWORK_MODES = [
  'working',
  'dropsRequests',
  'dropsPushResponses',
  'dropsPullResponses',
] as const;

export type NetworkMode = (typeof NETWORK_MODES)[number];

/** The app's store and sync engine in Node, on the real server, with its own storage and clock. */
class Device {
  networkMode: NetworkMode = 'working';
  clockErrorMs = 0;
  /** Replaced by each launch. */
  store: AppStore;
  private readonly services = createFakeServices();

  constructor({ token, user }: AuthResponse) {
    this.services.tokenStorage.credentials = { userId: user.id, token, receivedAt: Date.now() };
    this.store = this.createStore();
  }

  async launch(): Promise<void> {
    await this.store.dispatch(loadStore());
  }

  stop(): Promise<void> {
    return stopStore(this.store);
  }

  /** The requests that are in flight still reach the server, but their responses are lost. */
  async restart(): Promise<void> {
    await this.stop();
    this.store = this.createStore();
    await this.launch();
  }

  sync(): Promise<boolean> {
    return this.store.dispatch(syncNow());
  }

  /** Also returns a deleted item. */
  getItem(id: string): Item | undefined {
    return this.store.getState().records.items.get(id);
  }

  private createStore(): AppStore {
    const httpApi = createHttpApi(getApiUrl());
    const sendRequest = async <Body>(
      responseDropMode: NetworkMode,
      request: () => Promise<Body>,
    ): Promise<Body> => {
      const mode = this.store === store ? this.networkMode : 'dropsRequests';
      if (mode === 'dropsRequests') throw new ApiError('unreachable');
      const body = await request();
      if (mode === responseDropMode) throw new ApiError('unreachable');
      return body;
    };
    const api: Api = {
      ...httpApi,
      pushRecords: (body) => sendRequest('dropsPushResponses', () => httpApi.pushRecords(body)),
      pullRecords: (cursor) => sendRequest('dropsPullResponses', () => httpApi.pullRecords(cursor)),
    };
    const getDeviceTime = (): number => Date.now() + this.clockErrorMs;
    const store = createStore({ ...this.services, api, getDeviceTime });
    return store;
  }
}

/** Runs `runScenario` with three synced devices of one new account, and stops them afterwards. */
export async function withDevices(
  runScenario: (devices: [Device, Device, Device]) => Promise<void>,
): Promise<void> {
  const account = await createHttpApi(getApiUrl()).createAnonymousAccount({ timezone: 'UTC' });
  const devices: [Device, Device, Device] = [
    new Device(account),
    new Device(account),
    new Device(account),
  ];
  try {
    for (const device of devices) {
      await device.launch();
      await device.sync();
    }
    await runScenario(devices);
  } finally {
    for (const device of devices) await device.stop();
  }
}

/** Repairs every network, and syncs until no device has anything left to push or pull. */
export async function syncAll(devices: readonly Device[]): Promise<void> {
  for (const device of devices) device.networkMode = 'working';
  // A stamp that the first round finds too far ahead is pushed in the second, and pulled in the third.
  for (let round = 0; round < 3; round += 1) {
    for (const device of devices) await device.sync();
  }
}
