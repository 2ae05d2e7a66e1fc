import { buildItem, buildPlace, buildStep } from '../../../testing/builders';
import { rankRecords } from '../../../testing/rankRecords';

const DELETED_AT = '2027-01-09T09:00:00.000Z';

function getReasons(item, context = {}, otherRecords = {}) {
  return rankRecords({ items: [item], ...otherRecords }, context).exclusions[0]?.reasons ?? [];
}

function getScoreTerms(item, context = {}) {
  return rankRecords({ items: [item] }, context).candidates[0].scoreTerms;
}

function getBestTwoItems(items) {
  const { winner, runnerUp } = rankRecords({ items });
  return [winner.item, runnerUp.item];
}

describe('filter', () => {
  test.each([{ status: 'done' }, { status: 'archived' }, { deletedAt: DELETED_AT }])(
    'ignores an item with %j',
    (fields) => {
      expect(rankRecords({ items: [buildItem(fields)] })).toEqual({
        candidates: [],
        exclusions: [],
      });
    },
  );

  test.each([
    ['task', []],
    ['project', []],
    ['goal', ['kind']],
    ['idea', ['kind']],
  ])('gives the kind %s the exclusion reasons %j', (kind, expectedReasons) => {
    expect(getReasons(buildItem({ kind }))).toEqual(expectedReasons);
  });

  test('admits an item postponed until today', () => {
    expect(getReasons(buildItem({ postponedUntil: '2027-01-10' }))).toEqual([]);
  });

  test('excludes an item postponed until tomorrow, up to the last minute of today', () => {
    const item = buildItem({ postponedUntil: '2027-01-11' });

    expect(getReasons(item, { now: new Date(2027, 0, 10, 23, 59) })).toEqual(['postponed']);
  });

  test('admits a postponed item from midnight', () => {
    const item = buildItem({ postponedUntil: '2027-01-11' });

    expect(getReasons(item, { now: new Date(2027, 0, 11) })).toEqual([]);
  });

  test('admits a step that is exactly as long as the gap', () => {
    const item = buildItem();

    expect(getReasons(item, {}, { steps: [buildStep(item, { minutes: 15 })] })).toEqual([]);
  });

  test('excludes a step that is a minute longer than the gap', () => {
    const item = buildItem();

    expect(getReasons(item, {}, { steps: [buildStep(item, { minutes: 16 })] })).toEqual(['time']);
  });

  test('judges the first open step, not a finished or a later one', () => {
    const item = buildItem();
    const steps = [
      buildStep(item, { order: 0, minutes: 5, done: true }),
      buildStep(item, { order: 1, minutes: 60 }),
      buildStep(item, { order: 2, minutes: 5 }),
    ];

    expect(getReasons(item, {}, { steps })).toEqual(['time']);
  });

  test('judges an item with no step by its estimate', () => {
    expect(getReasons(buildItem({ estimatedMinutes: 20 }))).toEqual(['time']);
  });

  test('judges an item with no step and no estimate by the usual gap', () => {
    const item = buildItem({ estimatedMinutes: null });

    expect(getReasons(item, { usualGapMinutes: 30 })).toEqual(['time']);
  });

  test.each([
    ['low', 'low', []],
    ['medium', 'low', ['energy']],
    ['medium', 'medium', []],
    ['high', 'medium', ['energy']],
    ['low', 'high', []],
  ])('gives a %s-energy item at %s energy the reasons %j', (required, energy, expectedReasons) => {
    expect(getReasons(buildItem({ energy: required }), { energy })).toEqual(expectedReasons);
  });

  test('excludes an item tied to a place when the user is anywhere', () => {
    const home = buildPlace();

    expect(getReasons(buildItem({ placeId: home.id }), {}, { places: [home] })).toEqual(['place']);
  });

  test('admits an item at its own place', () => {
    const home = buildPlace();
    const item = buildItem({ placeId: home.id });

    expect(getReasons(item, { placeId: home.id }, { places: [home] })).toEqual([]);
  });

  test('admits an item with no place wherever the user is', () => {
    const home = buildPlace();

    expect(getReasons(buildItem(), { placeId: home.id }, { places: [home] })).toEqual([]);
  });

  test('admits an item whose place was deleted anywhere', () => {
    const home = buildPlace({ deletedAt: DELETED_AT });

    expect(getReasons(buildItem({ placeId: home.id }), {}, { places: [home] })).toEqual([]);
  });

  test('excludes a skipped item', () => {
    const item = buildItem();

    expect(getReasons(item, { skippedItemIds: [item.id] })).toEqual(['skipped']);
  });

  test('lists every clause that an item fails', () => {
    const item = buildItem({ estimatedMinutes: 60, energy: 'high' });

    expect(getReasons(item, { energy: 'low' })).toEqual(['time', 'energy']);
  });
});

describe('score', () => {
  test.each([
    [1, 40],
    [2, 30],
    [3, 20],
    [4, 10],
  ])('gives priority %i %i points', (priority, expectedPoints) => {
    expect(getScoreTerms(buildItem({ priority })).priority).toBe(expectedPoints);
  });

  test.each([
    ['a minute ago', new Date(2027, 0, 10, 9, 59), 40],
    ['in a minute', new Date(2027, 0, 10, 10, 1), 30],
    ['in the last minute of today', new Date(2027, 0, 10, 23, 59), 30],
    ['at midnight', new Date(2027, 0, 11), 20],
    ['at the end of the third day', new Date(2027, 0, 13, 23, 59), 20],
    ['at the start of the fourth day', new Date(2027, 0, 14), 0],
  ])('scores the urgency of a deadline %s', (_description, deadline, expectedPoints) => {
    const item = buildItem({ deadline: deadline.toISOString() });

    expect(getScoreTerms(item).urgency).toBe(expectedPoints);
  });

  test.each([
    ['in its last minute', new Date(2027, 0, 10, 23, 59, 30), 30],
    ['from midnight', new Date(2027, 0, 11), 40],
  ])('scores the urgency of an all-day deadline %s', (_description, now, expectedPoints) => {
    const item = buildItem({ deadlineDate: '2027-01-10' });

    expect(getScoreTerms(item, { now }).urgency).toBe(expectedPoints);
  });

  test('gives an item with no deadline no urgency', () => {
    expect(getScoreTerms(buildItem()).urgency).toBe(0);
  });

  test('gives fit points for the share of the gap that the step fills', () => {
    expect(getScoreTerms(buildItem({ estimatedMinutes: 6 })).fit).toBe(4);
  });

  test('adds the three terms', () => {
    const item = buildItem({ priority: 3, deadlineDate: '2027-01-09', estimatedMinutes: 15 });

    expect(rankRecords({ items: [item] }).candidates[0].score).toBe(70);
  });
});

describe('order', () => {
  test('puts an overdue priority-3 task before an undated priority-2 task', () => {
    const undated = buildItem({ priority: 2 });
    const overdue = buildItem({ priority: 3, deadlineDate: '2027-01-09' });

    expect(getBestTwoItems([undated, overdue])).toEqual([overdue, undated]);
  });

  test('breaks a tie by the earlier deadline, with no deadline last', () => {
    const undated = buildItem();
    const later = buildItem({ deadlineDate: '2027-03-01' });
    const earlier = buildItem({ deadlineDate: '2027-02-01' });

    expect(getBestTwoItems([undated, later, earlier])).toEqual([earlier, later]);
  });

  test('breaks a remaining tie by the older item', () => {
    const newer = buildItem({ createdAt: '2027-01-02T09:00:00Z' });
    const older = buildItem({ createdAt: '2027-01-01T09:00:00Z' });

    expect(getBestTwoItems([newer, older])).toEqual([older, newer]);
  });
});
