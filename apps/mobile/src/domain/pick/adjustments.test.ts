import { findAdjustments, getEmptyCause } from './adjustments';
import { buildItem, buildPlace } from '../../../testing/builders';
import { rankRecords } from '../../../testing/rankRecords';

function findAdjustmentsFor(items, places = []) {
  return findAdjustments(rankRecords({ items, places }, { energy: 'low' }).exclusions);
}

test('widens time to the shortest step that fits otherwise', () => {
  const items = [60, 25, 25].map((estimatedMinutes) => buildItem({ estimatedMinutes }));

  expect(findAdjustmentsFor(items).time).toEqual({ value: 25, itemCount: 2 });
});

test('does not widen time to a step that energy would still exclude', () => {
  const items = [
    buildItem({ estimatedMinutes: 20, energy: 'high' }),
    buildItem({ estimatedMinutes: 45 }),
  ];

  expect(findAdjustmentsFor(items).time.value).toBe(45);
});

test('does not widen time beyond 240 minutes', () => {
  expect(findAdjustmentsFor([buildItem({ estimatedMinutes: 241 })]).time).toBeNull();
});

test('offers the lowest energy at which something fits', () => {
  const items = [buildItem({ energy: 'high' }), buildItem({ energy: 'medium' })];

  expect(findAdjustmentsFor(items).energy).toEqual({ value: 'medium', itemCount: 1 });
});

test('offers the place with the most items', () => {
  const [home, office] = [buildPlace(), buildPlace({ name: 'Office' })];
  const items = [home, office, office].map(({ id }) => buildItem({ placeId: id }));

  expect(findAdjustmentsFor(items, [home, office]).place).toEqual({
    value: office.id,
    itemCount: 2,
  });
});

test('offers each part of the way when no single change is enough', () => {
  expect(findAdjustmentsFor([buildItem({ estimatedMinutes: 60, energy: 'high' })])).toMatchObject({
    isOneChangeEnough: false,
    time: { value: 60 },
    energy: { value: 'high' },
  });
});

test.each([
  ['noItems', []],
  ['onlyGoalsAndIdeas', [{ kind: 'goal' }, { kind: 'idea' }]],
  ['allPostponed', [{ postponedUntil: '2027-02-01' }, { kind: 'goal' }]],
  ['allSkipped', [{ id: 'skipped' }, { estimatedMinutes: 60 }]],
  ['inputs', [{ id: 'skipped', estimatedMinutes: 60 }]],
])('reports the cause %s for the items %j', (expectedCause, itemFields) => {
  const items = itemFields.map((fields) => buildItem(fields));

  const { exclusions } = rankRecords({ items }, { skippedItemIds: ['skipped'] });

  expect(getEmptyCause(exclusions)).toBe(expectedCause);
});
