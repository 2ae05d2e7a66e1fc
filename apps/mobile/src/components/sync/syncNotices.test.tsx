import { act, screen } from '@testing-library/react-native';

import { createLinkedServices } from '../../../testing/accounts';
import { buildCapture, buildItem } from '../../../testing/builders';
import { advanceTime, pressControl, renderApp, restartApp } from '../../../testing/renderApp';
import { ApiError } from '../../services/apiErrors';
import { syncNow } from '../../store/sync/syncNow';
import { editRecords } from '../../store/thunks/editRecords';

const SUGGESTION = 'Keep your things safe';

function buildSavedCaptures(count) {
  return { captures: Array.from({ length: count }, () => buildCapture({ state: 'sorted' })) };
}

async function createItem(store, item = buildItem()) {
  await act(async () => store.dispatch(editRecords({ create: { items: [item] } })));
}

test('a tab says when the device is offline', async () => {
  const { services } = await renderApp();

  await act(async () => services.connectivity.setConnected(false));

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

async function startEndlessSync() {
  const { store, services } = await renderApp();
  jest.spyOn(services.api, 'pullRecords').mockReturnValue(new Promise(() => {}));
  await act(async () => void store.dispatch(syncNow()));
}

test('a sync that has just started does not show', async () => {
  await startEndlessSync();

  expect(screen.queryByText('Syncing')).toBeNull();
});

test('a slow sync shows', async () => {
  await startEndlessSync();

  await advanceTime(1_000);

  expect(screen.getByText('Syncing')).toBeOnTheScreen();
});

test('a failed sync can be retried from its badge', async () => {
  const { store, services } = await renderApp();
  jest.spyOn(services.api, 'pullRecords').mockRejectedValueOnce(new ApiError('internal_error'));
  await act(() => store.dispatch(syncNow()));

  await pressControl('Not synced');
  await pressControl('Try again now');

  expect(screen.queryByText('Not synced')).toBeNull();
});

test('a failed write stays in view until a retry succeeds', async () => {
  const { store, services } = await renderApp();
  services.recordStorage.capacityBytes = 0;
  await createItem(store);
  services.recordStorage.capacityBytes = Infinity;

  await pressControl(/Can’t save on this device/);

  expect(screen.queryByText('Can’t save on this device')).toBeNull();
});

test('a rejected record is named', async () => {
  const { store, services } = await renderApp();
  const item = buildItem({ title: 'Refused' });
  jest.spyOn(services.api, 'pushRecords').mockResolvedValue({
    rejectedRecords: [{ id: item.id, code: 'invalid_record' }],
    serverTime: new Date().toISOString(),
  });

  await createItem(store, item);
  await advanceTime(1_000);

  expect(screen.getByText('Edit “Refused” to try again.')).toBeOnTheScreen();
});

describe('adding an email', () => {
  test('is not suggested after two saved captures', async () => {
    await renderApp({ records: buildSavedCaptures(2) });

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  test('is suggested after the third saved capture, and never again', async () => {
    const testStore = await renderApp({ records: buildSavedCaptures(3) });

    await pressControl('Not now');
    await restartApp(testStore);

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  test('is not suggested to a user who has one', async () => {
    await renderApp({ records: buildSavedCaptures(3), services: createLinkedServices() });

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });
});
