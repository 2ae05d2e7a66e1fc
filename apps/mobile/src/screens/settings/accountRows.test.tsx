import { act, screen } from '@testing-library/react-native';

import { createLinkedServices } from '../../../testing/accounts';
import { buildItem } from '../../../testing/builders';
import { pressControl, renderApp } from '../../../testing/renderApp';
import { draftTyped } from '../../store/slices/draftSlice';
import { updateItem } from '../../store/thunks/items';

const item = buildItem();

async function openSettings(services) {
  const testStore = await renderApp({ records: { items: [item] }, services });
  await pressControl('Settings');
  return testStore;
}

async function editOffline({ store, services }) {
  await act(async () => {
    services.connectivity.setConnected(false);
    store.dispatch(updateItem({ id: item.id, title: 'Unpushed' }));
  });
}

test('signing out without an email says what is lost and offers to add one', async () => {
  await openSettings();

  await pressControl('Sign out');

  expect(screen.getByText(/loses your 1 item for good/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add email first' })).toBeOnTheScreen();
});

test('signing out pushes the waiting edits first', async () => {
  const { store, services } = await openSettings(createLinkedServices());
  await act(async () => store.dispatch(updateItem({ id: item.id, title: 'Waiting' })));

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(services.api.account.getRecord('items', item.id).title).toBe('Waiting');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('signing out offline warns of the edits that would be lost', async () => {
  await editOffline(await openSettings(createLinkedServices()));

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(screen.getByText('You would lose 1 change')).toBeOnTheScreen();
});

test('signing out warns of text that has not been sorted', async () => {
  const { store } = await openSettings(createLinkedServices());
  await act(async () => store.dispatch(draftTyped('call the vet')));

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(screen.getByText('You would lose your unsorted words')).toBeOnTheScreen();
});

test('deleting the account returns to Welcome, which confirms it', async () => {
  await openSettings();

  await pressControl('Delete account');
  await pressControl('Delete everything');

  expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
});

test('deleting the account offline says that it did not happen', async () => {
  await editOffline(await openSettings());

  await pressControl('Delete account');
  await pressControl('Delete everything');

  expect(screen.getByText('We couldn’t delete your account')).toBeOnTheScreen();
});

test('the sync line counts the changes that wait for a connection', async () => {
  await editOffline(await openSettings());

  expect(screen.getByText('Offline · 1 change waiting')).toBeOnTheScreen();
});
