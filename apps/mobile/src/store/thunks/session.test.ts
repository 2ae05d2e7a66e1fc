import { editRecords } from './editRecords';
import { updateItem } from './items';
import { confirmLink, deleteAccount, requestLink, signIn, signOut, startSession } from './session';
import { updateSettings } from './settings';
import { FAKE_MAIL_CODE } from '../../../dev/fakes/fakeApi';
import { createLinkedServices, LOGIN } from '../../../testing/accounts';
import { buildItem } from '../../../testing/builders';
import { createTestStore, restartTestStore } from '../../../testing/createTestStore';
import { setTimezone } from '../../../testing/timezone';
import { ApiError } from '../../services/apiErrors';
import { selectCategories, selectItems } from '../selectors/records';
import { appearanceChosen } from '../slices/preferencesSlice';
import { syncNow } from '../sync/syncNow';

const item = buildItem({ title: 'Mine' });
const records = { items: [item] };

const getTitles = (store) => selectItems(store.getState()).map(({ title }) => title);
const finishTasks = () => jest.advanceTimersByTimeAsync(0);

async function revokeToken({ store, services }) {
  services.api.account.token = 'replacement';
  await store.dispatch(syncNow());
  await finishTasks();
}

async function startOffline() {
  const testStore = await createTestStore({ isFirstLaunch: true });
  testStore.services.connectivity.setConnected(false);
  await testStore.store.dispatch(startSession());
  return testStore;
}

describe('Start', () => {
  test('gives the eight default categories without a connection', async () => {
    const { store } = await startOffline();

    expect(selectCategories(store.getState())).toHaveLength(8);
  });

  test('creates the account at the first connection, with what was made before a restart', async () => {
    const testStore = await startOffline();
    testStore.store.dispatch(updateSettings({ usualGapMinutes: 30 }));
    testStore.store.dispatch(editRecords({ create: records }));
    const { services } = await restartTestStore(testStore);

    services.connectivity.setConnected(true);
    await finishTasks();

    expect(services.api.account.getRecord('items', item.id).title).toBe('Mine');
    expect(services.api.account.user.usualGapMinutes).toBe(30);
  });

  test('creates one account when pressed twice', async () => {
    const { store, services } = await createTestStore({ isFirstLaunch: true });
    const createAccount = jest.spyOn(services.api, 'createAnonymousAccount');

    await Promise.all([store.dispatch(startSession()), store.dispatch(startSession())]);
    await finishTasks();

    expect(createAccount).toHaveBeenCalledTimes(1);
  });

  test('sends the UTC offset, for a timezone that the server does not know', async () => {
    const { store, services } = await createTestStore({ isFirstLaunch: true });
    const createAccount = jest.spyOn(services.api, 'createAnonymousAccount');
    setTimezone('Asia/Kolkata');

    await store.dispatch(startSession());
    await finishTasks();

    expect(createAccount).toHaveBeenCalledWith(expect.objectContaining({ utcOffsetMinutes: 330 }));
  });
});

describe('a refused token', () => {
  test('is not assumed when the server is down at launch', async () => {
    const testStore = await createTestStore({ records });
    jest
      .spyOn(testStore.services.api, 'pullRecords')
      .mockRejectedValue(new ApiError('unreachable'));

    const { store } = await restartTestStore(testStore);

    expect(store.getState().session.phase).toBe('ready');
  });

  test('returns to Welcome and keeps the records, also after a restart', async () => {
    const testStore = await createTestStore({ records });
    await revokeToken(testStore);

    const { store } = await restartTestStore(testStore);

    expect(store.getState().session).toMatchObject({ phase: 'welcome', endReason: 'tokenRefused' });
    expect(getTitles(store)).toEqual(['Mine']);
  });

  test('keeps unpushed edits for a sign-in to the same account', async () => {
    const testStore = await createTestStore({ records, services: createLinkedServices() });
    const { store, services } = testStore;
    store.dispatch(updateItem({ id: item.id, title: 'Unpushed' }));
    await revokeToken(testStore);

    await store.dispatch(signIn(LOGIN));
    await finishTasks();

    expect(services.api.account.getRecord('items', item.id).title).toBe('Unpushed');
  });

  test('lets a new Start bring the records of an anonymous user along', async () => {
    const testStore = await createTestStore({ records });
    const { store, services } = testStore;
    await revokeToken(testStore);

    await store.dispatch(startSession());
    await finishTasks();

    expect(services.api.accounts[1].getRecord('items', item.id).title).toBe('Mine');
  });

  test('does not let a new Start see the records of a linked user', async () => {
    const testStore = await createTestStore({ records, services: createLinkedServices() });
    await revokeToken(testStore);

    await testStore.store.dispatch(startSession());

    expect(getTitles(testStore.store)).toEqual([]);
  });

  test('ends nothing when linking has replaced it', async () => {
    const { store, services } = await createTestStore();
    await store.dispatch(requestLink(LOGIN));
    const sendConfirmation = services.api.confirmLink;
    services.api.confirmLink = async (body) => {
      const response = await sendConfirmation(body);
      await services.api.createPlan({}).catch(() => {});
      return response;
    };

    await store.dispatch(confirmLink(FAKE_MAIL_CODE));
    await finishTasks();

    expect(store.getState().session.phase).toBe('ready');
  });

  test('erases the records when the account has been deleted', async () => {
    const { store, services } = await createTestStore({ records });
    services.api.account.isDeleted = true;

    await store.dispatch(syncNow());
    await finishTasks();

    expect(store.getState().session.endReason).toBe('accountDeleted');
    expect(getTitles(store)).toEqual([]);
  });
});

describe('leaving', () => {
  test.each([
    ['signing out', signOut],
    ['deleting the account', deleteAccount],
  ])('by %s removes the token and every stored key of the user', async (_name, leave) => {
    const { store, services } = await createTestStore({ records });

    await store.dispatch(leave());

    const storedText = JSON.stringify([...services.recordStorage.values]);
    expect(storedText).not.toContain(services.api.account.user.id);
    expect(services.tokenStorage.credentials).toBeNull();
  });

  test('by signing out deletes an anonymous account', async () => {
    const { store, services } = await createTestStore();

    await store.dispatch(signOut());

    expect(services.api.account.isDeleted).toBe(true);
  });

  test('by signing out keeps a linked account', async () => {
    const { store, services } = await createTestStore({ services: createLinkedServices() });

    await store.dispatch(signOut());

    expect(services.api.account.isDeleted).toBe(false);
  });

  test('keeps the preferences of the device', async () => {
    const { store } = await createTestStore();
    store.dispatch(appearanceChosen('dark'));

    await store.dispatch(signOut());

    expect(store.getState().preferences.appearance).toBe('dark');
  });

  test('during a pull leaves none of the pulled records', async () => {
    const { store, services } = await createTestStore();
    services.api.account.storeRecords(records);

    await store.dispatch(signOut());
    await finishTasks();

    expect(getTitles(store)).toEqual([]);
  });

  test('keeps everything when the deletion does not reach the server', async () => {
    const { store, services } = await createTestStore({ records });
    services.connectivity.setConnected(false);

    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'unreachable' });

    expect(getTitles(store)).toEqual(['Mine']);
  });
});

test('refreshes the token of a linked account once it is a day old', async () => {
  const { store, services } = await createTestStore({ services: createLinkedServices() });
  const refreshToken = jest.spyOn(services.api, 'refreshToken');
  jest.setSystemTime(new Date(2027, 0, 12));

  await store.dispatch(syncNow());
  await store.dispatch(syncNow());

  expect(refreshToken).toHaveBeenCalledTimes(1);
});
