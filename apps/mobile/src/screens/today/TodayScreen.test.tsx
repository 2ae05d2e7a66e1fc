import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDailyPlan, buildItem, buildPlanEntry } from '../../../testing/builders';
import { createProServices } from '../../../testing/createProServices';
import { advanceTime, pressControl, renderApp } from '../../../testing/renderApp';
import { COLLAPSE_TOTAL_MS } from '../../components/common/Collapse';
import { buildDeadlineFields } from '../../domain/deadlines';
import { selectItem } from '../../store/selectors/records';

const dueItem = buildItem({ title: 'Book dentist', ...buildDeadlineFields('2027-01-10', null) });

function buildDueItem(title, day) {
  return buildItem({ title, ...buildDeadlineFields(day, null) });
}

async function openToday(items) {
  const { store } = await renderApp({ tab: 'Today', records: { items } });
  return (item) => selectItem(store.getState(), item.id);
}

async function openTodayWithPlan(items) {
  const dailyPlans = [buildDailyPlan({ entries: items.map((item) => buildPlanEntry(item)) })];
  await renderApp({ tab: 'Today', records: { items, dailyPlans }, services: createProServices() });
}

function getRow({ title }) {
  return screen.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** The gesture itself needs a measured layout; Playwright covers it. */
async function swipeRow(item, direction) {
  await act(async () => fireEvent(getRow(item), 'swipeableWillOpen', direction));
  await advanceTime(COLLAPSE_TOTAL_MS);
}

test('acceptance 12: a swipe moves an item to tomorrow and shows the empty state', async () => {
  await openToday([dueItem]);

  await swipeRow(dueItem, 'left');

  expect(screen.getByText('No deadlines today')).toBeOnTheScreen();
  expect(getRow(dueItem)).toHaveTextContent(/Tomorrow/);
});

test('a swipe to the right completes the item', async () => {
  const getSaved = await openToday([dueItem]);

  await swipeRow(dueItem, 'right');

  expect(getSaved(dueItem).status).toBe('done');
});

test('Undo restores a postponed item', async () => {
  const getSaved = await openToday([dueItem]);
  await swipeRow(dueItem, 'left');

  await pressControl('Undo');

  expect(getSaved(dueItem)).toMatchObject({ deadlineDate: '2027-01-10', postponedUntil: null });
});

test.each([
  ['2027-01-10', /^“Pay rent” moved to tomorrow$/],
  ['2027-01-12', /^“Pay rent” moved to Wed,? 13 Jan$/],
])('the button postpones an item due on %s and names its new day', async (day, expected) => {
  await openToday([buildDueItem('Pay rent', day)]);

  await pressControl('Postpone: Pay rent');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a screen reader postpones through the row’s action', async () => {
  const getSaved = await openToday([dueItem]);
  const nativeEvent = { actionName: 'Postpone one day' };

  await act(async () => fireEvent(getRow(dueItem), 'accessibilityAction', { nativeEvent }));

  expect(getSaved(dueItem).deadlineDate).toBe('2027-01-11');
});

test('lists due items, then the next days, then the plan, each item once', async () => {
  const planned = buildItem({ title: 'Plan garden' });

  await openTodayWithPlan([planned, buildDueItem('Pay rent', '2027-01-12'), dueItem]);

  const texts = screen.getAllByText(/^(Due today|Next 3|In today|Book|Pay|Plan garden)/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'Due today',
    'Book dentist',
    'Next 3 days',
    'Pay rent',
    'In today’s plan',
    'Plan garden',
  ]);
});

test('a postponed item leaves today’s plan', async () => {
  await openTodayWithPlan([buildItem({ title: 'Plan garden' })]);

  await pressControl('Postpone: Plan garden');

  expect(screen.queryByText('Plan garden')).not.toBeOnTheScreen();
});

test.each([
  ['To today', '2027-01-10'],
  ['To tomorrow', '2027-01-11'],
])('"%s" moves every overdue item', async (choice, expectedDay) => {
  const items = [buildDueItem('Pay rent', '2027-01-03'), buildDueItem('Call Jo', '2027-01-09')];
  const getSaved = await openToday(items);

  await pressControl('Move 2 overdue');
  await pressControl(choice);

  expect(items.map((item) => getSaved(item).deadlineDate)).toEqual([expectedDay, expectedDay]);
});

test('the empty state leads to Pick', async () => {
  await openToday([]);

  await pressControl('Pick something');

  expect(screen.getByRole('tab', { name: 'Pick' })).toBeSelected();
});

test('regroups untouched when midnight passes', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 23, 59));
  await openToday([buildDueItem('Pay rent', '2027-01-11')]);

  await advanceTime(60_000);

  expect(screen.getByText(/^Monday,? 11 January · 1 due$/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
});
