import { buildItem } from './builders';
import { createTestStore, type TestStore } from './createTestStore';
import type { Item } from '../src/domain/records';
import { selectItem } from '../src/store/selectors/records';

interface StoreWithItem extends TestStore {
  item: Item;
  getLocalTitle: () => string | undefined;
  getServerItem: () => Item | undefined;
}

/** Creates a store that is in sync with the fake server, on one item titled "Original". */
export async function createStoreWithItem(): Promise<StoreWithItem> {
  const item = buildItem({ title: 'Original' });
  const testStore = await createTestStore({ records: { items: [item] } });
  const { store, services } = testStore;
  return {
    ...testStore,
    item,
    getLocalTitle: () => selectItem(store.getState(), item.id)?.title,
    getServerItem: () => services.api.account.getRecord('items', item.id),
  };
}
