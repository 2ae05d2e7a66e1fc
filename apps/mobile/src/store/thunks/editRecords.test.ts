import { editRecords } from './editRecords';
import { updateItem } from './items';
import { buildItem, buildStep } from '../../../testing/builders';
import { createTestStore } from '../../../testing/createTestStore';
import { compareCreation } from '../../domain/timestamps';
import { selectItem, selectSteps } from '../selectors/records';

test('stamps an edit later than the edited version, even one from the future', async () => {
  const item = buildItem({ updatedAt: '2028-01-01T00:00:00.000Z' });
  const { store } = await createTestStore({ records: { items: [item] } });

  store.dispatch(updateItem({ id: item.id, title: 'Edited' }));

  expect(selectItem(store.getState(), item.id).updatedAt).toBe('2028-01-01T00:00:00.001Z');
});

test('keeps the order of records that are created together', async () => {
  const ids = ['c', 'a', 'b'];
  const { store } = await createTestStore();

  store.dispatch(editRecords({ create: { items: ids.map((id) => buildItem({ id })) } }));

  const items = [...store.getState().records.items.values()].sort(compareCreation);
  expect(items.map(({ id }) => id)).toEqual(ids);
});

test('undoes only the fields that the edit changed', async () => {
  const item = buildItem({ status: 'open' });
  const { store } = await createTestStore({ records: { items: [item] } });
  const undoEdit = store.dispatch(updateItem({ id: item.id, status: 'done' }));
  store.dispatch(updateItem({ id: item.id, title: 'Renamed' }));

  store.dispatch(editRecords(undoEdit));

  expect(selectItem(store.getState(), item.id)).toMatchObject({ status: 'open', title: 'Renamed' });
});

test('undoes a creation by deleting the record', async () => {
  const item = buildItem();
  const { store } = await createTestStore();
  const undoEdit = store.dispatch(editRecords({ create: { items: [item] } }));

  store.dispatch(editRecords(undoEdit));

  expect(selectItem(store.getState(), item.id)).toBeUndefined();
});

test('lists the steps of an item in their new order after a reorder', async () => {
  const item = buildItem();
  const [first, second] = [buildStep(item, { order: 0 }), buildStep(item, { order: 1 })];
  const { store } = await createTestStore({ records: { items: [item], steps: [first, second] } });

  store.dispatch(editRecords({ update: { steps: [{ id: first.id, order: 2 }] } }));

  expect(selectSteps(store.getState(), item.id).map(({ id }) => id)).toEqual([second.id, first.id]);
});
