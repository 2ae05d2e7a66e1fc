import { deleteCategory, updateCategory } from './categories';
import { signIn, startSession } from './session';
import { updateSettings } from './settings';
import { addLinkedAccount, createLinkedServices, OTHER_LOGIN } from '../../../testing/accounts';
import { buildCapture, buildItem, buildProposal, buildSortResult } from '../../../testing/builders';
import { createTestStore, restartTestStore } from '../../../testing/createTestStore';
import { DEFAULT_CATEGORIES } from '../../domain/defaultCategories';
import { ApiError } from '../../services/apiErrors';
import { selectCaptureEntry } from '../selectors/captures';
import { selectCategory, selectItems } from '../selectors/records';
import { syncNow } from '../sync/syncNow';

const item = buildItem({ title: 'Mine' });
const records = { items: [item] };

const getTitles = (store) => selectItems(store.getState()).map(({ title }) => title);
const finishTasks = () => jest.advanceTimersByTimeAsync(0);

async function startOffline() {
  const testStore = await createTestStore({ isFirstLaunch: true });
  testStore.services.connectivity.setConnected(false);
  await testStore.store.dispatch(startSession());
  return testStore;
}

describe('signing in to another account', () => {
  test('merges the records of an anonymous user into it', async () => {
    const { store, services } = await createTestStore({ records });
    const account = addLinkedAccount(services);
    account.storeRecords({ items: [buildItem({ title: 'Theirs' })] });

    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();

    expect(getTitles(store)).toEqual(['Mine', 'Theirs']);
    expect(account.getRecord('items', item.id).title).toBe('Mine');
  });

  test('takes its settings in place of those chosen offline', async () => {
    const { store, services } = await startOffline();
    store.dispatch(updateSettings({ usualGapMinutes: 5 }));
    addLinkedAccount(services).user.usualGapMinutes = 60;
    jest
      .spyOn(services.api, 'createAnonymousAccount')
      .mockRejectedValue(new ApiError('rate_limited'));
    services.connectivity.setConnected(true);

    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();

    expect(store.getState().account.settings.usualGapMinutes).toBe(60);
  });

  test.each([
    ['edited', (id) => updateCategory(id, { name: 'Work', colorHex: '#EF4444' })],
    ['deleted', deleteCategory],
  ])('leaves its renamed default category, which the anonymous user %s', async (_name, change) => {
    const [work] = DEFAULT_CATEGORIES;
    const { store, services } = await createTestStore({ records: { categories: [work] } });
    addLinkedAccount(services).storeRecords({
      categories: [{ ...work, name: 'Studio', updatedAt: '2027-01-01T09:00:00Z' }],
    });
    store.dispatch(change(work.id));

    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();

    expect(selectCategory(store.getState(), work.id)?.name).toBe('Studio');
  });

  test('keeps an unsaved capture ready to review, without another sort', async () => {
    const capture = buildCapture({ state: 'sorting' });
    const { store, services } = await createTestStore({
      records: { captures: [capture], sortResults: [buildSortResult(capture, [buildProposal()])] },
    });
    addLinkedAccount(services);

    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();

    expect(selectCaptureEntry(store.getState(), capture.id).status).toBe('ready');
  });

  test('gives it none of the records of a linked user', async () => {
    const { store, services } = await createTestStore({
      records,
      services: createLinkedServices(),
    });
    const account = addLinkedAccount(services);

    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();

    expect(getTitles(store)).toEqual([]);
    expect(account.getRecord('items', item.id)).toBeUndefined();
  });

  test('deletes the anonymous account after the merge', async () => {
    const { store, services } = await createTestStore({ records });
    const anonymousAccount = services.api.account;
    addLinkedAccount(services);

    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();

    expect(anonymousAccount.isDeleted).toBe(true);
  });

  test('keeps the anonymous account until a push succeeds, also across a restart', async () => {
    const testStore = await createTestStore({ records });
    const { api } = testStore.services;
    const anonymousAccount = api.account;
    addLinkedAccount(testStore.services);
    const push = jest.spyOn(api, 'pushRecords').mockRejectedValue(new ApiError('unreachable'));
    await testStore.store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();
    expect(anonymousAccount.isDeleted).toBe(false);
    push.mockRestore();

    await restartTestStore(testStore);

    expect(anonymousAccount.isDeleted).toBe(true);
  });

  test('keeps an anonymous account whose records could not be pulled first', async () => {
    const { store, services } = await createTestStore({ records });
    await finishTasks();
    const anonymousAccount = services.api.account;
    addLinkedAccount(services);
    jest.spyOn(services.api, 'pullRecords').mockRejectedValueOnce(new ApiError('unreachable'));

    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();

    expect(anonymousAccount.isDeleted).toBe(false);
  });

  test.each(['invalid_record', 'future_timestamp'])(
    'keeps the anonymous account while a record is rejected as %s',
    async (code) => {
      const { store, services } = await createTestStore({ records });
      const anonymousAccount = services.api.account;
      addLinkedAccount(services);
      services.api.pushRecords = async () => ({
        rejectedRecords: [{ id: item.id, code }],
        serverTime: new Date().toISOString(),
      });

      await store.dispatch(signIn(OTHER_LOGIN));
      await finishTasks();

      expect(anonymousAccount.isDeleted).toBe(false);
    },
  );

  async function signInWithFailingDeletion() {
    const { store, services } = await createTestStore({ records });
    const anonymousAccount = services.api.account;
    addLinkedAccount(services);
    const deletion = jest.spyOn(services.api, 'deleteAnonymousAccount');
    deletion.mockRejectedValue(new ApiError('internal_error'));
    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();
    return { store, anonymousAccount, deletion };
  }

  test('syncs although the anonymous account cannot be deleted', async () => {
    const { store } = await signInWithFailingDeletion();

    expect(await store.dispatch(syncNow())).toBe(true);
  });

  test('retries a failed deletion, also after a token refresh', async () => {
    const { store, anonymousAccount, deletion } = await signInWithFailingDeletion();
    jest.setSystemTime(new Date(2027, 0, 12));
    await store.dispatch(syncNow());
    deletion.mockRestore();

    await store.dispatch(syncNow());

    expect(anonymousAccount.isDeleted).toBe(true);
  });

  test('keeps the Pro that an anonymous user bought', async () => {
    const { store, services } = await createTestStore();
    await services.billing.purchasePlan('annual');
    addLinkedAccount(services);

    await store.dispatch(signIn(OTHER_LOGIN));
    await finishTasks();

    expect(store.getState().account.entitlement.pro).toBe(true);
  });
});
