import { act } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp, typeText } from '../../testing/renderApp';
import { selectItems } from '../store/selectors/records';
import { syncNow } from '../store/sync/syncNow';

/** The tabs stay mounted until the transition to Welcome has ended. */
const TRANSITION_MS = 1000;

async function deleteAccountElsewhere({ store, services }) {
  services.api.account.isDeleted = true;
  await act(() => store.dispatch(syncNow()));
  await advanceTime(TRANSITION_MS);
}

async function typeNewItem(title) {
  const testStore = await renderApp({ tab: 'Items' });
  await pressControl('Add an item');
  await typeText('Title of the new item', title);
  return testStore;
}

test('a title being typed when the account is deleted does not reach the next account', async () => {
  const testStore = await typeNewItem('Private');

  await deleteAccountElsewhere(testStore);
  await pressControl('Start');

  expect(selectItems(testStore.store.getState())).toEqual([]);
});

test('a recording in progress when the account is deleted leaves the device', async () => {
  const testStore = await renderApp();
  await pressControl('Record');

  await deleteAccountElsewhere(testStore);

  expect(testStore.services.recordingStorage.recordings.size).toBe(0);
});

test('a title being typed when the token is refused is kept', async () => {
  const { store, services } = await typeNewItem('Fix the gate');

  services.api.account.token = 'replacement';
  await act(() => store.dispatch(syncNow()));
  await advanceTime(TRANSITION_MS);

  expect(selectItems(store.getState())).toMatchObject([{ title: 'Fix the gate' }]);
});
