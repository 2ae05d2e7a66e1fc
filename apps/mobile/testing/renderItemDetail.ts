import type { TestStore } from './createTestStore';
import { pressControl, renderApp } from './renderApp';
import type { Item, NextStep, RecordBatch } from '../src/domain/records';
import { selectItem, selectSteps } from '../src/store/selectors/records';

interface RenderedItemDetail extends TestStore {
  getItem: (itemId?: string) => Item | undefined;
  getSteps: () => readonly NextStep[];
}

/** Renders the app with the open `item` and `otherRecords`, and opens the item from the list. */
export async function renderItemDetail(
  item: Item,
  otherRecords: RecordBatch = {},
): Promise<RenderedItemDetail> {
  const records = { ...otherRecords, items: [item, ...(otherRecords.items ?? [])] };
  const testStore = await renderApp({ tab: 'Items', records });
  await pressControl(new RegExp(`^${item.title},`));
  return {
    ...testStore,
    getItem: (itemId = item.id) => selectItem(testStore.store.getState(), itemId),
    getSteps: () => selectSteps(testStore.store.getState(), item.id),
  };
}
