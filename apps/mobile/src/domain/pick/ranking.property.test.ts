import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import fc from 'fast-check';

import { buildItem, buildPlace, buildStep } from '../../../testing/builders';
import { rankRecords } from '../../../testing/rankRecords';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const NOW = new Date(2027, 0, 10, 10);
const ENERGY_LEVELS = { low: 0, medium: 1, high: 2 };
const places = [buildPlace({ name: 'Home' }), buildPlace({ name: 'Office' })];

const energyArbitrary = fc.constantFrom('low', 'medium', 'high');
const placeIdArbitrary = fc.constantFrom(null, ...places.map(({ id }) => id));
const contextArbitrary = fc.record({
  minutesAvailable: fc.integer({ min: 5, max: 240 }),
  energy: energyArbitrary,
  placeId: placeIdArbitrary,
});
const entriesArbitrary = fc.array(
  fc
    .record({
      kind: fc.constantFrom('task', 'task', 'project', 'goal', 'idea'),
      status: fc.constantFrom('open', 'open', 'open', 'done', 'archived'),
      priority: fc.integer({ min: 1, max: 4 }),
      energy: energyArbitrary,
      placeId: placeIdArbitrary,
      postponedUntil: fc.constantFrom(null, null, '2027-01-09', '2027-01-10', '2027-01-11'),
      deadline: fc.option(
        fc
          .integer({ min: -3000, max: 8000 })
          .map((minutes) => addMinutes(NOW, minutes).toISOString()),
      ),
      minutes: fc.integer({ min: 1, max: 120 }),
    })
    .map(({ minutes, ...fields }) => {
      const item = buildItem(fields);
      return { item, step: buildStep(item, { minutes }) };
    }),
  { maxLength: 40, size: 'max' },
);

// The product rules, restated independently of the module under test.
function passesFilter({ item, step }, context) {
  return (
    item.status === 'open' &&
    item.postponedUntil !== '2027-01-11' &&
    !['goal', 'idea'].includes(item.kind) &&
    step.minutes <= context.minutesAvailable &&
    ENERGY_LEVELS[item.energy] <= ENERGY_LEVELS[context.energy] &&
    [null, context.placeId].includes(item.placeId)
  );
}

function getExpectedUrgency({ deadline }) {
  if (deadline === null) return 0;
  if (new Date(deadline) <= NOW) return 40;
  const dayCount = differenceInCalendarDays(deadline, NOW);
  if (dayCount === 0) return 30;
  return dayCount <= 3 ? 20 : 0;
}

function getExpectedScore({ item, step }, { minutesAvailable }) {
  return (
    (5 - item.priority) * 10 + getExpectedUrgency(item) + (10 * step.minutes) / minutesAvailable
  );
}

function rankEntries(entries, context) {
  const items = entries.map(({ item }) => item);
  return rankRecords({ items, steps: entries.map(({ step }) => step), places }, context);
}

test('the candidates are exactly the items that pass the filter', () => {
  fc.assert(
    fc.property(entriesArbitrary, contextArbitrary, (entries, context) => {
      const expectedEntries = entries.filter((entry) => passesFilter(entry, context));

      const candidateIds = rankEntries(entries, context).candidates.map(({ item }) => item.id);

      expect(candidateIds.sort()).toEqual(expectedEntries.map(({ item }) => item.id).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('no item that passes the filter outscores the Pick', () => {
  fc.assert(
    fc.property(entriesArbitrary, contextArbitrary, (entries, context) => {
      const { winner } = rankEntries(entries, context);
      fc.pre(winner !== undefined);
      const scores = entries
        .filter((entry) => passesFilter(entry, context))
        .map((entry) => getExpectedScore(entry, context));

      const winnerEntry = entries.find(({ item }) => item === winner.item);

      expect(getExpectedScore(winnerEntry, context)).toBe(Math.max(...scores));
    }),
    PROPERTY_OPTIONS,
  );
});
