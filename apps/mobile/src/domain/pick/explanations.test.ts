import { explainExcludedDueItem, explainWinner } from './explanations';
import { buildItem } from '../../../testing/builders';
import { rankRecords } from '../../../testing/rankRecords';
import { getDateFormats } from '../dateFormats';

const formats = getDateFormats({
  languageTag: 'en-GB',
  regionCode: 'GB',
  timezone: 'UTC',
  uses24HourClock: true,
});

function getReasonTexts(...items) {
  const inputs = { minutesAvailable: 15, energy: 'high', placeId: null };
  const { winner, runnerUp } = rankRecords({ items }, inputs);
  const context = { inputs, places: new Map(), now: new Date(), formats };
  return explainWinner(winner, runnerUp, context).map(({ text }) => text);
}

function getExcludedDueText(items, context = {}) {
  return explainExcludedDueItem(rankRecords({ items }, context), new Map())?.text;
}

test.each([
  [{ deadlineDate: '2027-01-09' }, 'Overdue since yesterday'],
  [{ deadline: new Date(2027, 0, 10, 17).toISOString() }, 'Due today 17:00'],
  [{ deadline: new Date(2027, 0, 10, 9, 30).toISOString() }, 'Overdue since 09:30'],
  [{ deadlineDate: '2027-01-12' }, 'Due Tue'],
  [{ priority: 2 }, 'High priority'],
  [{ estimatedMinutes: 15 }, 'Makes good use of your 15 minutes'],
  [{ estimatedMinutes: 5 }, 'Fits easily in your 15 minutes'],
])('explains %j as "%s"', (fields, expectedText) => {
  expect(getReasonTexts(buildItem(fields))).toContain(expectedText);
});

test('does not cite a deadline that earned no points', () => {
  expect(getReasonTexts(buildItem({ deadlineDate: '2027-02-01' })).join()).not.toMatch(/Due/);
});

test('cites a normal priority when it beat the next candidate', () => {
  expect(getReasonTexts(buildItem({ priority: 3 }), buildItem({ priority: 4 }))).toContain(
    'Matters more than the next best',
  );
});

test('says why an item that is due today was left out', () => {
  const item = buildItem({ title: 'File taxes', deadlineDate: '2027-01-10', estimatedMinutes: 30 });

  expect(getExcludedDueText([item])).toBe('“File taxes” is due today but needs 30 minutes.');
});

test('names the earliest of several left-out due items and counts the rest', () => {
  const items = [
    buildItem({ title: 'File taxes', deadlineDate: '2027-01-10', energy: 'high' }),
    buildItem({ title: 'Fix the gate', deadlineDate: '2027-01-08', energy: 'high' }),
  ];

  expect(getExcludedDueText(items, { energy: 'low' })).toBe(
    '“Fix the gate” is overdue but needs high energy. Today lists 1 more.',
  );
});

test('does not mention a due item that the user skipped', () => {
  const item = buildItem({ deadlineDate: '2027-01-10' });

  expect(getExcludedDueText([item], { skippedItemIds: [item.id] })).toBeUndefined();
});
