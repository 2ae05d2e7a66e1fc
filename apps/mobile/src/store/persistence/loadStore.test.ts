import { flushWrites } from './loadStore';
import { buildDataset } from '../../../benchmarks/buildDataset';
import { buildItem, buildStep } from '../../../testing/builders';
import {
  createTestStore,
  launchStore,
  restartTestStore,
  stopStore,
} from '../../../testing/createTestStore';
import { selectItem, selectItems } from '../selectors/records';
import { appearanceChosen } from '../slices/preferencesSlice';
import { syncNow } from '../sync/syncNow';
import { editRecords } from '../thunks/editRecords';
import { setStepDone, updateItem } from '../thunks/items';
import { updateSettings } from '../thunks/settings';

async function createOfflineStore(records = {}) {
  const testStore = await createTestStore({ records });
  testStore.services.connectivity.setConnected(false);
  await testStore.store.dispatch(flushWrites());
  return testStore;
}

function findKeys(services, id) {
  return [...services.recordStorage.values.keys()].filter((key) => key.includes(id));
}

describe('a restart', () => {
  test('keeps an offline edit, still queued', async () => {
    const item = buildItem();
    const testStore = await createOfflineStore({ items: [item] });
    testStore.store.dispatch(updateItem({ id: item.id, title: 'Edited' }));

    const { store } = await restartTestStore(testStore);

    expect(selectItem(store.getState(), item.id).title).toBe('Edited');
    expect([...store.getState().records.outbox.keys()]).toEqual([item.id]);
  });

  test('keeps the settings and the preferences', async () => {
    const testStore = await createOfflineStore();
    testStore.store.dispatch(updateSettings({ usualGapMinutes: 45 }));
    testStore.store.dispatch(appearanceChosen('dark'));

    const { store } = await restartTestStore(testStore);

    expect(store.getState().account.settings.usualGapMinutes).toBe(45);
    expect(store.getState().preferences.appearance).toBe('dark');
  });

  test('pulls from the stored cursor', async () => {
    const testStore = await createTestStore({ records: { items: [buildItem()] } });
    const pull = jest.spyOn(testStore.services.api, 'pullRecords');

    await restartTestStore(testStore);

    expect(pull).not.toHaveBeenCalledWith(null);
  });

  test('does not bring back a purged item', async () => {
    const item = buildItem();
    const testStore = await createTestStore({ records: { items: [item] } });
    testStore.store.dispatch(updateItem({ id: item.id, title: 'Edited' }));
    await testStore.store.dispatch(flushWrites());
    testStore.services.api.account.purgeRecord('items', item.id);
    await testStore.store.dispatch(syncNow());

    const { store } = await restartTestStore(testStore);

    expect(selectItems(store.getState())).toEqual([]);
  });

  test('keeps 10,000 items with their steps within the storage limits of Android', async () => {
    const testStore = await createOfflineStore();
    testStore.store.dispatch(editRecords({ create: buildDataset(10_000) }));

    const { records } = (await restartTestStore(testStore)).store.getState();

    expect([records.items.size, records.steps.size]).toEqual([10_000, 30_000]);
  });
});

describe('a write', () => {
  test('holds only the changed record', async () => {
    const item = buildItem();
    const [step, otherStep] = [buildStep(item), buildStep(item, { order: 1 })];
    const { store, services } = await createTestStore({
      records: { ...buildDataset(100), items: [item], steps: [step, otherStep] },
    });
    await store.dispatch(flushWrites());
    const write = jest.spyOn(services.recordStorage, 'writeEntries');

    store.dispatch(setStepDone(step.id, true));
    await store.dispatch(flushWrites());

    const writtenKeys = write.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
    expect(writtenKeys).toEqual([expect.stringContaining(step.id)]);
  });

  test('leaves one key for a record once its edits are pushed', async () => {
    const item = buildItem();
    const { store, services } = await createTestStore({ records: { items: [item] } });
    for (const title of ['First', 'Second']) {
      store.dispatch(updateItem({ id: item.id, title }));
      await store.dispatch(flushWrites());
    }

    await store.dispatch(syncNow());
    await store.dispatch(flushWrites());

    expect(findKeys(services, item.id)).toHaveLength(1);
  });

  test('that fails is reported', async () => {
    const { store, services } = await createOfflineStore();
    services.recordStorage.capacityBytes = 0;

    store.dispatch(editRecords({ create: { items: [buildItem()] } }));
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().device.hasFailedWrite).toBe(true);
  });

  test('that failed is made up by the next one', async () => {
    const testStore = await createOfflineStore();
    const { store, services } = testStore;
    services.recordStorage.capacityBytes = 0;
    store.dispatch(editRecords({ create: { items: [buildItem()] } }));
    await jest.advanceTimersByTimeAsync(0);
    services.recordStorage.capacityBytes = Infinity;

    store.dispatch(editRecords({ create: { items: [buildItem()] } }));

    expect(selectItems((await restartTestStore(testStore)).store.getState())).toHaveLength(2);
  });
});

describe('damaged storage', () => {
  const DAMAGES = {
    empty: ({ recordStorage }) => recordStorage.values.clear(),
    unreadable: ({ recordStorage }) =>
      jest.spyOn(recordStorage, 'readEntries').mockRejectedValue(new Error('corrupt')),
    'partly corrupt': (services, item) =>
      services.recordStorage.values.set(findKeys(services, item.id)[0], '{"rec'),
  };

  test.each(Object.keys(DAMAGES))(
    'that is %s is pulled again, and nothing is pushed',
    async (damage) => {
      const item = buildItem();
      const { store, services } = await createTestStore({ records: { items: [item] } });
      await stopStore(store);
      DAMAGES[damage](services, item);
      const push = jest.spyOn(services.api, 'pushRecords');

      const nextStore = await launchStore(services);

      expect(selectItems(nextStore.getState())).toEqual([item]);
      expect(push).not.toHaveBeenCalled();
    },
  );
});

describe('two tabs', () => {
  test('keep the offline additions of both', async () => {
    const testStore = await createOfflineStore();
    const otherTab = await launchStore(testStore.services);
    otherTab.dispatch(editRecords({ create: { items: [buildItem()] } }));
    testStore.store.dispatch(editRecords({ create: { items: [buildItem()] } }));
    await stopStore(otherTab);

    const { store } = await restartTestStore(testStore);

    expect(selectItems(store.getState())).toHaveLength(2);
  });

  test('keep the unpushed edit of one when the other stores an older version', async () => {
    const item = buildItem();
    const testStore = await createOfflineStore({ items: [item] });
    const { services } = testStore;
    const otherTab = await launchStore(services);
    otherTab.dispatch(updateItem({ id: item.id, title: 'Unpushed' }));
    await stopStore(otherTab);
    services.api.account.storeRecords({ items: [{ ...item, title: 'Older' }] });
    services.connectivity.setConnected(true);
    await testStore.store.dispatch(syncNow());

    const { store } = await restartTestStore(testStore);

    expect(selectItem(store.getState(), item.id).title).toBe('Unpushed');
  });
});
