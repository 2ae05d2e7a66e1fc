import { buildDeadlineFields, getUrgencyBounds } from './deadlines';
import { DEFAULT_FILTER, filterItems, sortItems, UNCATEGORIZED } from './itemList';
import { buildCategory, buildItem, buildStep } from '../../testing/builders';

const { soonEnd } = getUrgencyBounds(new Date(2027, 0, 10, 10));

function isMatch(item, filter, { steps = [], categories = [] } = {}) {
  const matches = filterItems(
    [item],
    { ...DEFAULT_FILTER, ...filter },
    new Map([[item.id, steps]]),
    new Map(categories.map((category) => [category.id, category])),
  );
  return matches.length === 1;
}

describe('search', () => {
  test.each([
    ['cafe', 'Meet at the CAFÉ'],
    ['CAFÉ', 'Meet at the cafe'],
    ['café', 'Meet at the cafe\u0301'],
    ['strasse', 'Parcel to Hauptstraße'],
    ['lodz', 'Train to Łódź'],
    ["mum's", 'Buy Mum’s present'],
    ['  lease   email ', 'Email landlord about lease'],
    ['c++ (', 'Learn C++ (basics)'],
    ['東京', '東京の旅行'],
  ])('finds %j in %j', (query, title) => {
    expect(isMatch(buildItem({ title }), { query })).toBe(true);
  });

  test('needs every word', () => {
    expect(isMatch(buildItem({ title: 'Email landlord' }), { query: 'email dentist' })).toBe(false);
  });

  test('looks in the notes', () => {
    expect(isMatch(buildItem({ notes: 'The break clause' }), { query: 'clause' })).toBe(true);
  });

  test('finds a step that was added after an earlier search', () => {
    const item = buildItem();
    isMatch(item, { query: 'hose' });
    const steps = [buildStep(item, { text: 'Find the hose' })];

    expect(isMatch(item, { query: 'hose' }, { steps })).toBe(true);
  });
});

describe('filters', () => {
  test.each([{ status: 'done' }, { kind: 'goal' }, { categoryId: 'other' }])(
    'excludes an open task for %j',
    (filter) => {
      expect(isMatch(buildItem(), filter)).toBe(false);
    },
  );

  test('counts an item of a deleted category as uncategorized', () => {
    const category = buildCategory({ deletedAt: '2027-01-01T00:00:00Z' });
    const item = buildItem({ categoryId: category.id });

    expect(isMatch(item, { categoryId: UNCATEGORIZED }, { categories: [category] })).toBe(true);
  });
});

describe('order', () => {
  test('puts a near deadline before a higher priority', () => {
    const urgent = buildItem({ priority: 1 });
    const dueSoon = buildItem({ priority: 4, ...buildDeadlineFields('2027-01-12', null) });

    expect(sortItems([urgent, dueSoon], soonEnd)).toEqual([dueSoon, urgent]);
  });

  test('puts a higher priority before a distant deadline', () => {
    const dueLater = buildItem({ priority: 3, ...buildDeadlineFields('2027-06-01', null) });
    const urgent = buildItem({ priority: 1 });

    expect(sortItems([dueLater, urgent], soonEnd)).toEqual([urgent, dueLater]);
  });

  test('puts the newer of two equal items first', () => {
    const older = buildItem();
    const newer = buildItem({ createdAt: '2027-01-09T00:00:00Z' });

    expect(sortItems([older, newer], soonEnd)).toEqual([newer, older]);
  });

  test('puts done items after open ones', () => {
    const done = buildItem({ status: 'done', priority: 1 });
    const open = buildItem({ priority: 4 });

    expect(sortItems([done, open], soonEnd)).toEqual([open, done]);
  });
});

test('orders items that tie in the same way, whatever order they arrived in', () => {
  const items = [buildItem(), buildItem(), buildItem()];

  expect(sortItems([...items].reverse(), soonEnd)).toEqual(sortItems(items, soonEnd));
});
