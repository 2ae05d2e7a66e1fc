import { createStoreWithItem } from '../../../testing/createStoreWithItem';
import { createTestStore } from '../../../testing/createTestStore';
import { ApiError } from '../../services/apiErrors';
import { updateItem } from '../thunks/items';

const ONE_MINUTE_MS = 60_000;

test('pushes an edit without being asked', async () => {
  const { store, item, getServerItem } = await createStoreWithItem();

  store.dispatch(updateItem({ id: item.id, title: 'Edited' }));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getServerItem().title).toBe('Edited');
});

test('pushes an offline edit as soon as the connection returns', async () => {
  const { store, services, item, getServerItem } = await createStoreWithItem();
  services.connectivity.setConnected(false);
  store.dispatch(updateItem({ id: item.id, title: 'Edited' }));
  await jest.advanceTimersByTimeAsync(10 * ONE_MINUTE_MS);

  services.connectivity.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getServerItem().title).toBe('Edited');
});

test('pulls after a change notice', async () => {
  const { services, item, getLocalTitle } = await createStoreWithItem();

  services.api.account.storeRecords({ items: [{ ...item, title: 'Remote' }] });
  await jest.advanceTimersByTimeAsync(0);

  expect(getLocalTitle()).toBe('Remote');
});

test('closes the notice connection in the background', async () => {
  const { services } = await createTestStore();

  services.appState.setActive(false);

  expect(services.api.account.changeListeners.size).toBe(0);
});

test('pulls on returning to the foreground', async () => {
  const { services, item, getLocalTitle } = await createStoreWithItem();
  services.appState.setActive(false);
  await jest.advanceTimersByTimeAsync(0);
  services.api.account.storeRecords({ items: [{ ...item, title: 'Remote' }] });

  services.appState.setActive(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getLocalTitle()).toBe('Remote');
});

test('retries a failing push with growing delays', async () => {
  const { store, services, item } = await createStoreWithItem();
  const push = jest.spyOn(services.api, 'pushRecords');
  push.mockRejectedValue(new ApiError('service_unavailable'));

  store.dispatch(updateItem({ id: item.id, title: 'Edited' }));
  await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

  expect(push.mock.calls.length).toBeGreaterThanOrEqual(6);
  expect(push.mock.calls.length).toBeLessThanOrEqual(7);
});

test('sends nothing while idle', async () => {
  const { services } = await createTestStore();
  const pull = jest.spyOn(services.api, 'pullRecords');

  await jest.advanceTimersByTimeAsync(10 * ONE_MINUTE_MS);

  expect(pull).not.toHaveBeenCalled();
});
