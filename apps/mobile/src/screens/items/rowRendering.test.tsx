import { act, screen } from '@testing-library/react-native';

import { buildItem } from '../../../testing/builders';
import { advanceTime, renderApp } from '../../../testing/renderApp';
import * as itemFacts from '../../components/items/ItemFacts';
import { updateItem } from '../../store/thunks/items';

const items = Array.from({ length: 10_000 }, (_, index) => buildItem({ title: `Item ${index}` }));

afterEach(() => jest.restoreAllMocks());

/** Returns the titles of the rows that were on the screen and rendered again for `patch`. */
async function getRerenderedTitles(patch) {
  const { store } = await renderApp({ tab: 'Items', records: { items } });
  await advanceTime(1000);
  const shownTitles = screen.getAllByText(/^Item \d+$/).map((title) => title.props.children);
  // A row calls this once each time it renders.
  const getItemFacts = jest.spyOn(itemFacts, 'getItemFacts');

  await act(async () => void store.dispatch(updateItem(patch)));

  return getItemFacts.mock.calls
    .map(([item]) => item.title)
    .filter((title) => shownTitles.includes(title));
}

test('completing one of 10,000 items renders no other row again', async () => {
  const titles = await getRerenderedTitles({ id: items[2].id, status: 'done' });

  expect(titles.filter((title) => title !== 'Item 2')).toEqual([]);
});

test('editing one of 10,000 items renders only its row again', async () => {
  const titles = await getRerenderedTitles({ id: items[2].id, estimatedMinutes: 45 });

  expect(titles).toEqual(['Item 2']);
});
