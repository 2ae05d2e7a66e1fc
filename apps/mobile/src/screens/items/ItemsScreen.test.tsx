import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SAVE_DELAY_MS } from './saveDelay';
import { createLinkedServices, LOGIN } from '../../../testing/accounts';
import { buildCategory, buildItem } from '../../../testing/builders';
import { advanceTime, pressControl, renderApp, typeText } from '../../../testing/renderApp';
import { COLLAPSE_TOTAL_MS } from '../../components/common/Collapse';
import { selectItems } from '../../store/selectors/records';
import { signIn } from '../../store/thunks/session';

const garden = buildCategory({ name: 'Garden' });
const task = buildItem({ title: 'Water the plants', categoryId: garden.id, priority: 1 });
const goal = buildItem({ title: 'Learn Spanish', kind: 'goal', priority: 2 });
const doneTask = buildItem({ title: 'Book the café', status: 'done' });
const ALL_TITLES = /^(Water the plants|Learn Spanish|Book the café)$/;

function renderItems(items = [task, goal, doneTask]) {
  return renderApp({ tab: 'Items', records: { items, categories: [garden] } });
}

function getListedTitles() {
  return screen.queryAllByText(ALL_TITLES).map((title) => title.props.children);
}

describe('the list', () => {
  test('starts with the open items', async () => {
    await renderItems();

    expect(getListedTitles()).toEqual(['Water the plants', 'Learn Spanish']);
  });

  test.each([
    ['Status', 'Done', 'Book the café'],
    ['Kind', 'Goals', 'Learn Spanish'],
    ['Category', 'Garden', 'Water the plants'],
  ])('filters by %s', async (filterName, option, expectedTitle) => {
    await renderItems();

    await pressControl(new RegExp(`^${filterName} filter`));
    await pressControl(option, 'radio');

    expect(getListedTitles()).toEqual([expectedTitle]);
  });

  test('offers to search all items when no open item matches', async () => {
    await renderItems();
    await typeText('Search items', 'CAFE');

    await pressControl('Search all items');

    expect(getListedTitles()).toEqual(['Book the café']);
  });

  test('removes a ticked row once it has collapsed', async () => {
    await renderItems();

    await pressControl('Done: Water the plants', 'checkbox');
    await advanceTime(COLLAPSE_TOTAL_MS);

    expect(getListedTitles()).toEqual(['Learn Spanish']);
  });

  test('brings a ticked row back on Undo', async () => {
    await renderItems();
    await pressControl('Done: Water the plants', 'checkbox');
    await advanceTime(COLLAPSE_TOTAL_MS);

    await pressControl('Undo');

    expect(screen.getByRole('checkbox', { name: 'Done: Water the plants' })).not.toBeChecked();
  });

  test.each([
    ['No items yet', []],
    ['All clear', [doneTask]],
  ])('says "%s" in place of an empty list', async (title, items) => {
    await renderItems(items);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

test('shows placeholders while the items of a signed-in account are on their way', async () => {
  const services = createLinkedServices();
  services.api.pullRecords = () => new Promise(() => {});
  const { store } = await renderApp({ isFirstLaunch: true, services });

  await act(() => store.dispatch(signIn(LOGIN)));
  await pressControl('Items', 'tab');
  await advanceTime(1000);

  expect(screen.getByRole('progressbar', { name: 'Loading your items' })).toBeOnTheScreen();
});

describe('adding by hand', () => {
  const TITLE_LABEL = 'Title of the new item';

  async function startAdding() {
    const { store, services } = await renderItems([]);
    await pressControl('Add an item');
    return {
      store,
      services,
      getTitles: () => selectItems(store.getState()).map(({ title }) => title),
    };
  }

  test('adds the item offline', async () => {
    const { services, getTitles } = await startAdding();
    await act(async () => services.connectivity.setConnected(false));

    await typeText(TITLE_LABEL, '  Fix the  gate ');
    await pressControl('Add');

    expect(getTitles()).toEqual(['Fix the gate']);
  });

  test('gives the item the chosen deadline', async () => {
    const { store } = await startAdding();

    await typeText(TITLE_LABEL, 'Fix the gate');
    await pressControl('Tomorrow', 'radio');
    await pressControl('Add');

    expect(selectItems(store.getState())).toMatchObject([{ deadlineDate: '2027-01-11' }]);
  });

  test('keeps the typed title when the sheet is dismissed', async () => {
    const { getTitles } = await startAdding();

    await typeText(TITLE_LABEL, 'Fix the gate');
    await pressControl('Close');

    expect(getTitles()).toEqual(['Fix the gate']);
  });

  test('leaves no item when the title is erased again', async () => {
    const { getTitles } = await startAdding();
    await typeText(TITLE_LABEL, 'Fix');
    await advanceTime(SAVE_DELAY_MS);

    await typeText(TITLE_LABEL, ' ');
    await pressControl('Close');

    expect(getTitles()).toEqual([]);
  });

  test('removes the item on Undo', async () => {
    const { getTitles } = await startAdding();
    await typeText(TITLE_LABEL, 'Fix the gate');
    await pressControl('Add');

    await pressControl('Undo');

    expect(getTitles()).toEqual([]);
  });

  test('opens the new item for its details', async () => {
    await startAdding();

    await typeText(TITLE_LABEL, 'Fix the gate');
    await pressControl('Add details');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fix the gate');
  });
});

describe('on a tablet', () => {
  const phoneWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...phoneWindow, width: 1180 } }));
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  test('opens the first item beside the list', async () => {
    await renderApp({ tab: 'Items', records: { items: [buildItem({ title: 'Pay the bill' })] } });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay the bill');
  });

  test('opens the next item after the shown one is archived', async () => {
    await renderApp({
      tab: 'Items',
      records: { items: [buildItem(), buildItem({ title: 'Call Mum' })] },
    });

    await pressControl('Archive');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Mum');
  });

  test('saves typed text to its own item when another row is chosen', async () => {
    await renderItems();
    await pressControl(/^Water the plants/);
    await typeText('Title', 'Water the ferns');

    await pressControl(/^Learn Spanish/);

    expect(screen.getByRole('button', { name: /^Water the ferns/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Learn Spanish');
  });
});
