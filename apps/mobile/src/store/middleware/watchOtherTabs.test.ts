import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createLinkedServices } from '../../../testing/accounts';
import { buildCapture, buildItem } from '../../../testing/builders';
import { createTestStore, launchStore, seedServices } from '../../../testing/createTestStore';
import { createStore } from '../createStore';
import { loadStore } from '../persistence/loadStore';
import { selectUsualGapMinutes } from '../selectors/account';
import { selectItem } from '../selectors/records';
import { selectChangeCountAtRisk, selectHasInputAtRisk } from '../selectors/sync';
import { draftTyped } from '../slices/draftSlice';
import { proposalEdited } from '../slices/sortingSlice';
import { recordingQueued } from '../slices/voiceSlice';
import { syncNow } from '../sync/syncNow';
import { updateItem } from '../thunks/items';
import { updateSettings } from '../thunks/settings';

const item = buildItem();
const capture = buildCapture({ state: 'failed' });

const finishTasks = () => jest.advanceTimersByTimeAsync(0);

async function openOfflineTabs() {
  const { store, services } = await createTestStore({
    records: { items: [item], captures: [capture] },
    services: createLinkedServices(),
  });
  const recordStorage = services.recordStorage.createOtherTabView();
  const otherTab = await launchStore({ ...services, recordStorage });
  services.connectivity.setConnected(false);
  await finishTasks();
  const dispatchInOtherTab = async (action) => {
    otherTab.dispatch(action);
    await finishTasks();
  };
  return { store, services, dispatchInOtherTab };
}

describe('without a connection, this tab', () => {
  test('shows the draft of another tab', async () => {
    const { store, dispatchInOtherTab } = await openOfflineTabs();

    await dispatchInOtherTab(draftTyped('Call the vet'));

    expect(store.getState().draft.text).toBe('Call the vet');
  });

  test('does not write that draft back over later typing', async () => {
    const { services, dispatchInOtherTab } = await openOfflineTabs();
    const writeEntries = jest.spyOn(services.recordStorage, 'writeEntries');

    await dispatchInOtherTab(draftTyped('Call the vet'));

    expect(writeEntries).toHaveBeenCalledTimes(1);
  });

  test('queues its recording after that of another tab', async () => {
    const { store, dispatchInOtherTab } = await openOfflineTabs();
    await dispatchInOtherTab(recordingQueued('first'));

    store.dispatch(recordingQueued('second'));

    expect(store.getState().voice.recordingIds).toEqual(['first', 'second']);
  });

  test('shows the record edit of another tab', async () => {
    const { store, dispatchInOtherTab } = await openOfflineTabs();

    await dispatchInOtherTab(updateItem({ id: item.id, title: 'Edited' }));

    expect(selectItem(store.getState(), item.id).title).toBe('Edited');
  });

  test('takes the settings edit of another tab', async () => {
    const { store, dispatchInOtherTab } = await openOfflineTabs();

    await dispatchInOtherTab(updateSettings({ usualGapMinutes: 45 }));

    expect(selectUsualGapMinutes(store.getState())).toBe(45);
  });

  test('counts the record edit of another tab as lost by signing out', async () => {
    const { store, dispatchInOtherTab } = await openOfflineTabs();

    await dispatchInOtherTab(updateItem({ id: item.id, title: 'Edited' }));

    expect(selectChangeCountAtRisk(store.getState())).toBe(1);
  });

  test('counts the review edit of another tab as lost by signing out', async () => {
    const { store, dispatchInOtherTab } = await openOfflineTabs();

    await dispatchInOtherTab(
      proposalEdited({ captureId: capture.id, proposalId: 'proposal', edit: { priority: 1 } }),
    );

    expect(selectHasInputAtRisk(store.getState())).toBe(true);
  });
});

describe('the session', () => {
  test('ends with a sign-out in another tab', async () => {
    const { store, services } = await createTestStore();

    services.tokenStorage.writeFromOtherTab(null);
    await finishTasks();

    expect(store.getState().session.phase).toBe('welcome');
  });

  test('is not interrupted by a 401 that arrives before the token of another tab', async () => {
    const { store, services } = await createTestStore();
    const { api, tokenStorage } = services;
    tokenStorage.replacementTimeoutMs = 5_000;
    const phases = new Set();
    store.subscribe(() => phases.add(store.getState().session.phase));
    api.account.token = 'replacement';
    await store.dispatch(syncNow());
    await jest.advanceTimersByTimeAsync(1_000);

    tokenStorage.writeFromOtherTab({ ...tokenStorage.credentials, token: 'replacement' });
    await jest.advanceTimersByTimeAsync(10_000);

    expect([...phases]).toEqual(['ready']);
  });

  test('takes a token that another tab stores while this one loads', async () => {
    const services = createFakeServices();
    const { api, recordStorage, tokenStorage } = services;
    await seedServices(services, {});
    jest.spyOn(recordStorage, 'readEntries').mockImplementationOnce(async () => {
      api.account.token = 'replacement';
      tokenStorage.writeFromOtherTab({ ...tokenStorage.credentials, token: 'replacement' });
      return [...recordStorage.values];
    });
    const store = createStore(services);

    await store.dispatch(loadStore());
    await finishTasks();

    expect(store.getState().session.credentials.token).toBe('replacement');
  });
});
