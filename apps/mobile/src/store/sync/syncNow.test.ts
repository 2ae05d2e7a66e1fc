import { syncNow } from './syncNow';
import { buildCapture, buildItem, buildPickEvent, buildStep } from '../../../testing/builders';
import { createStoreWithItem } from '../../../testing/createStoreWithItem';
import { createTestStore, restartTestStore } from '../../../testing/createTestStore';
import { ApiError } from '../../services/apiErrors';
import { selectItem, selectItems, selectSteps } from '../selectors/records';
import { selectFirstRejectedRecord, selectSyncStatus } from '../selectors/sync';
import { buildDeletionPatch, editRecords } from '../thunks/editRecords';
import { updateItem } from '../thunks/items';
import { updateSettings } from '../thunks/settings';

const ONE_MINUTE_MS = 60_000;

/** Runs `action` while the next request to `route` is in flight. */
function interruptRequest(api, route, action) {
  const sendRequest = api[route];
  jest.spyOn(api, route).mockImplementationOnce(async (argument) => {
    const response = await sendRequest(argument);
    action();
    return response;
  });
}

function rejectNextPush(api, id) {
  jest.spyOn(api, 'pushRecords').mockResolvedValueOnce({
    rejectedRecords: [{ id, code: 'invalid_record' }],
    serverTime: new Date().toISOString(),
  });
}

describe('push', () => {
  test('keeps an edit made while a push is in flight visible and queued', async () => {
    const { store, services, item, getLocalTitle } = await createStoreWithItem();
    store.dispatch(updateItem({ id: item.id, title: 'First' }));
    interruptRequest(services.api, 'pushRecords', () =>
      store.dispatch(updateItem({ id: item.id, title: 'Second' })),
    );

    await store.dispatch(syncNow());

    expect(getLocalTitle()).toBe('Second');
    expect(store.getState().records.outbox.has(item.id)).toBe(true);
  });

  test('splits 2,500 records into pushes of at most 1,000', async () => {
    const { store, services } = await createTestStore();
    const push = jest.spyOn(services.api, 'pushRecords');
    const items = Array.from({ length: 2_500 }, () => buildItem());

    store.dispatch(editRecords({ create: { items } }));
    await store.dispatch(syncNow());

    expect(push.mock.calls.map(([body]) => body.items.length)).toEqual([1_000, 1_000, 500]);
  });

  test('keeps each push of long notes below 5 MB', async () => {
    const { store, services } = await createTestStore();
    const push = jest.spyOn(services.api, 'pushRecords');
    const items = Array.from({ length: 200 }, () => buildItem({ notes: '語'.repeat(10_000) }));

    store.dispatch(editRecords({ create: { items } }));
    await store.dispatch(syncNow());

    const sizes = push.mock.calls.map(([body]) => Buffer.byteLength(JSON.stringify(body)));
    expect(Math.max(...sizes)).toBeLessThan(5_000_000);
  });

  test('keeps a rejected record on the device and reports it', async () => {
    const { store, services, item } = await createStoreWithItem();
    rejectNextPush(services.api, item.id);

    store.dispatch(updateItem({ id: item.id, title: 'Refused' }));
    await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

    expect(selectFirstRejectedRecord(store.getState())).toMatchObject({ title: 'Refused' });
  });

  test('pushes a rejected record again once it is edited', async () => {
    const { store, services, item, getServerItem } = await createStoreWithItem();
    rejectNextPush(services.api, item.id);
    store.dispatch(updateItem({ id: item.id, title: 'Refused' }));
    await store.dispatch(syncNow());

    store.dispatch(updateItem({ id: item.id, title: 'Fixed' }));
    await store.dispatch(syncNow());

    expect(getServerItem().title).toBe('Fixed');
  });

  test('deletes on the server what was deleted offline before a restart', async () => {
    const testStore = await createStoreWithItem();
    const { store, services, item, getServerItem } = testStore;
    services.connectivity.setConnected(false);
    store.dispatch(updateItem(buildDeletionPatch(item.id)));
    await restartTestStore(testStore);

    services.connectivity.setConnected(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getServerItem().deletedAt).not.toBeNull();
  });
});

describe('pull', () => {
  test('keeps an edit made while an older version is being pulled', async () => {
    const { store, services, item, getLocalTitle } = await createStoreWithItem();
    interruptRequest(services.api, 'pullRecords', () =>
      store.dispatch(updateItem({ id: item.id, title: 'Local' })),
    );

    services.api.account.storeRecords({ items: [{ ...item, title: 'Remote' }] });
    await jest.advanceTimersByTimeAsync(0);

    expect(getLocalTitle()).toBe('Local');
  });

  test('takes the version of the server in a tie', async () => {
    const { store, services, item, getLocalTitle } = await createStoreWithItem();
    store.dispatch(updateItem({ id: item.id, title: 'Local' }));
    const { updatedAt } = selectItem(store.getState(), item.id);

    services.api.account.storeRecords({ items: [{ ...item, title: 'Remote', updatedAt }] });
    await store.dispatch(syncNow());

    expect(getLocalTitle()).toBe('Remote');
  });

  test('takes a sort result whose capture has a newer unpushed edit', async () => {
    const capture = buildCapture({ state: 'sorting' });
    const { store, services } = await createTestStore({ records: { captures: [capture] } });
    const { id, createdAt, updatedAt } = capture;
    const sortResult = { id, createdAt, updatedAt, deletedAt: null, captureId: id, items: [] };
    interruptRequest(services.api, 'pullRecords', () =>
      store.dispatch(editRecords({ update: { captures: [{ id, state: 'sorted' }] } })),
    );

    services.api.account.storeRecords({ sortResults: [sortResult] });
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().records.sortResults.has(id)).toBe(true);
    expect(store.getState().records.outbox.has(id)).toBe(true);
  });

  test('resumes an interrupted pull after the last merged page', async () => {
    const { store, services } = await createTestStore();
    const page = { ...services.api.account.buildPage(null), cursor: '7', hasMore: true };
    const pull = jest.spyOn(services.api, 'pullRecords');
    pull.mockResolvedValueOnce(page).mockRejectedValueOnce(new ApiError('unreachable'));
    await store.dispatch(syncNow());

    await store.dispatch(syncNow());

    expect(pull).toHaveBeenLastCalledWith('7');
  });

  test('drops a purged item and its steps, and keeps what was added offline', async () => {
    const purgedItem = buildItem();
    const records = { items: [purgedItem], steps: [buildStep(purgedItem)] };
    const { store, services } = await createTestStore({ records });
    store.dispatch(updateItem({ id: purgedItem.id, title: 'Edited offline' }));
    store.dispatch(editRecords({ create: { items: [buildItem({ title: 'Added offline' })] } }));

    services.api.account.purgeRecord('items', purgedItem.id);
    await store.dispatch(syncNow());

    expect(selectItems(store.getState()).map(({ title }) => title)).toEqual(['Added offline']);
    expect(selectSteps(store.getState(), purgedItem.id)).toEqual([]);
  });

  test('keeps the Pick events of this month and the last only', async () => {
    const oldEvent = buildPickEvent({ at: '2026-11-30T12:00:00.000Z' });
    const recentEvent = buildPickEvent({ at: '2026-12-01T12:00:00.000Z' });

    const { store } = await createTestStore({ records: { pickEvents: [oldEvent, recentEvent] } });

    expect([...store.getState().records.pickEvents.keys()]).toEqual([recentEvent.id]);
  });

  test('leaves the records and the account untouched by an empty pull', async () => {
    const { store } = await createStoreWithItem();
    const { records, account } = store.getState();

    await store.dispatch(syncNow());

    expect(store.getState().records).toBe(records);
    expect(store.getState().account).toBe(account);
  });
});

describe('settings', () => {
  test('pushes only the setting that changed', async () => {
    const { store, services } = await createTestStore();
    services.api.account.user.morningPlanTime = '06:00';

    store.dispatch(updateSettings({ usualGapMinutes: 45 }));
    await store.dispatch(syncNow());

    expect(store.getState().account.settings).toEqual({
      usualGapMinutes: 45,
      morningPlanTime: '06:00',
    });
  });

  test('leaves the timezone of another device alone', async () => {
    const { store, services } = await createTestStore();
    services.api.account.user.timezone = 'Asia/Tokyo';

    await store.dispatch(syncNow());
    await store.dispatch(syncNow());

    expect(services.api.account.user.timezone).toBe('Asia/Tokyo');
  });

  test('pushes the timezone when the system changes it', async () => {
    const { store, services } = await createTestStore();
    const settings = { ...services.locale.getLocaleSettings(), timezone: 'America/Lima' };
    jest.spyOn(services.locale, 'getLocaleSettings').mockReturnValue(settings);

    await store.dispatch(syncNow());

    expect(services.api.account.user.timezone).toBe('America/Lima');
  });
});

describe('status', () => {
  test('is offline without a connection', async () => {
    const { store, services } = await createTestStore();

    services.connectivity.setConnected(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(selectSyncStatus(store.getState())).toBe('offline');
  });

  test('stays offline when a sync that began before the connection was lost succeeds', async () => {
    const { store, services } = await createTestStore();
    interruptRequest(services.api, 'pullRecords', () => {
      services.connectivity.setConnected(false);
      jest.spyOn(services.api, 'pullRecords').mockReturnValue(new Promise(() => {}));
    });

    await store.dispatch(syncNow());

    expect(selectSyncStatus(store.getState())).toBe('offline');
  });

  test('is failed when a connected device cannot reach the server', async () => {
    const { store, services } = await createTestStore();
    jest.spyOn(services.api, 'pullRecords').mockRejectedValue(new ApiError('unreachable'));

    await store.dispatch(syncNow());

    expect(selectSyncStatus(store.getState())).toBe('failed');
  });

  test('is synced when the server answers a device that reports no connection', async () => {
    const { store, services } = await createTestStore();
    const page = services.api.account.buildPage(null);
    jest.spyOn(services.api, 'pullRecords').mockResolvedValue(page);

    services.connectivity.setConnected(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(selectSyncStatus(store.getState())).toBe('synced');
  });
});
