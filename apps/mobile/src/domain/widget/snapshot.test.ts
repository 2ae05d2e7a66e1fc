import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { buildWidgetSnapshot, MAX_ENTRY_COUNT, type SnapshotContext } from './snapshot';
import { buildItem, buildPlace, buildStep } from '../../../testing/builders';
import { getDateFormats } from '../dateFormats';
import { buildDeadlineFields } from '../deadlines';
import { rankItems } from '../pick/ranking';
import type { Item, NextStep, Place } from '../records';

const NOW = new Date(2027, 0, 10, 10);
const MONDAY_START = new Date(2027, 0, 11);

const CONTEXT: SnapshotContext = {
  now: NOW,
  energy: 'medium',
  usualGapMinutes: 15,
  formats: getDateFormats({
    languageTag: 'en-GB',
    regionCode: 'GB',
    timezone: 'UTC',
    uses24HourClock: true,
  }),
};

function buildRecords(items: Item[], steps: NextStep[] = [], places: Place[] = []) {
  return {
    items: new Map(items.map((item) => [item.id, item])),
    stepsByItemId: new Map(steps.map((step) => [step.itemId, [step]])),
    places: new Map(places.map((place) => [place.id, place])),
  };
}

function getEntryAt(time: Date, ...records: Parameters<typeof buildRecords>) {
  const snapshot = buildWidgetSnapshot(buildRecords(...records), CONTEXT);
  return snapshot.findLast(({ startsAt }) => startsAt <= time.getTime());
}

function buildLongItem(title: string, dayKey: string, clockTime: string | null): Item {
  return buildItem({ title, estimatedMinutes: 60, ...buildDeadlineFields(dayKey, clockTime) });
}

test('shows the top Pick with its step, item, deadline and share of the gap', () => {
  const item = buildItem({ title: 'Email landlord', ...buildDeadlineFields('2027-01-10', null) });
  const step = buildStep(item, { text: 'Write the email', minutes: 10 });

  expect(getEntryAt(NOW, [buildItem(), item], [step])).toEqual({
    startsAt: NOW.getTime(),
    kind: 'pick',
    label: 'Up next',
    title: 'Write the email',
    detail: 'Email landlord · Due today',
    shortDetail: '10 min · Due today',
    ring: { minutes: 10, fraction: 10 / 15 },
  });
});

test('does not repeat the title of an item that stands as its own step', () => {
  expect(getEntryAt(NOW, [buildItem()])?.detail).toBe('Takes 10 min');
});

test('shortens a 140-character item title so that the deadline stays visible', () => {
  const item = buildItem({ title: 'a'.repeat(140), ...buildDeadlineFields('2027-01-11', '09:00') });

  expect(getEntryAt(NOW, [item], [buildStep(item)])?.detail).toBe(
    `${'a'.repeat(36)}… · Due tomorrow 09:00`,
  );
});

test('leaves out an item that is tied to a place', () => {
  const place = buildPlace();

  expect(getEntryAt(NOW, [buildItem({ placeId: place.id })], [], [place])?.kind).toBe('invitation');
});

test('shows the next deadline when nothing fits the usual gap', () => {
  const items = [
    buildLongItem('Later', '2027-01-20', null),
    buildLongItem('Send the report', '2027-01-12', '09:00'),
    buildLongItem('Missed', '2027-01-02', null),
  ];

  expect(getEntryAt(NOW, items)).toMatchObject({
    label: 'Next deadline',
    title: 'Send the report',
    detail: 'Tue 09:00',
  });
});

test('moves on to the following deadline once one has passed', () => {
  const items = [
    buildLongItem('First', '2027-01-10', '11:00'),
    buildLongItem('Second', '2027-01-10', '15:00'),
  ];

  expect(getEntryAt(new Date(2027, 0, 10, 11, 1), items)?.title).toBe('Second');
});

test('calls the last deadline overdue once it has passed', () => {
  const item = buildLongItem('Send the report', '2027-01-10', null);

  expect(getEntryAt(MONDAY_START, [item])).toMatchObject({ label: 'Overdue', detail: 'Yesterday' });
});

test('ignores the deadline of a finished item', () => {
  const item: Item = { ...buildLongItem('Sent', '2027-01-12', null), status: 'done' };

  expect(getEntryAt(NOW, [item])?.kind).toBe('invitation');
});

test('does not say "today" of yesterday’s deadline after midnight', () => {
  const item = buildItem(buildDeadlineFields('2027-01-10', null));

  expect(getEntryAt(MONDAY_START, [item])?.detail).toBe('Overdue');
});

test('offers a postponed item from the start of its day', () => {
  const item = buildItem({ postponedUntil: '2027-01-11' });

  expect(buildWidgetSnapshot(buildRecords([item]), CONTEXT)).toMatchObject([
    { kind: 'invitation' },
    { kind: 'pick', startsAt: MONDAY_START.getTime() },
    { kind: 'expired' },
  ]);
});

test('names no item and no day after a week without the app', () => {
  const item = buildItem(buildDeadlineFields('2027-01-16', null));

  expect(getEntryAt(new Date(2027, 0, 17), [item])?.title).toBe('Got a spare moment?');
});

test('ends the timeline early where deadlines would exceed the entry limit', () => {
  const items = Array.from({ length: 100 }, (_, index) =>
    buildItem({ kind: 'goal', deadline: addMinutes(NOW, index + 1).toISOString() }),
  );

  const snapshot = buildWidgetSnapshot(buildRecords(items), CONTEXT);

  expect(snapshot).toHaveLength(MAX_ENTRY_COUNT);
  expect(snapshot.at(-1)?.kind).toBe('expired');
});

test('shows the winner of a full ranking at any time in the coming days', () => {
  const itemFields = fc.record({
    priority: fc.integer({ min: 1, max: 4 }),
    estimatedMinutes: fc.constantFrom(5, 10, 15, 30),
    postponedUntil: fc.constantFrom(null, null, '2027-01-11', '2027-01-14'),
    deadline: fc.option(
      fc.integer({ min: -48, max: 280 }).map((hours) => addMinutes(NOW, hours * 60).toISOString()),
      { freq: 3 },
    ),
  });
  const times = fc.integer({ min: 0, max: 150 }).map((hours) => addMinutes(NOW, hours * 60 + 30));

  fc.assert(
    fc.property(fc.array(itemFields, { maxLength: 25, size: 'max' }), times, (fields, time) => {
      const items = fields.map((values, index) => buildItem({ ...values, title: `Item ${index}` }));
      const { winner } = rankItems(buildRecords(items), {
        ...CONTEXT,
        now: time,
        minutesAvailable: 15,
        placeId: null,
        skippedItemIds: [],
      });

      const entry = getEntryAt(time, items);

      expect(entry?.kind === 'pick' ? entry.title : undefined).toBe(winner?.item.title);
    }),
    { seed: 8, numRuns: 500 },
  );
});
