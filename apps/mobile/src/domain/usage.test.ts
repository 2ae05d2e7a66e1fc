import { getAllowances, getLimitResetDate, NO_ENTITLEMENT } from './usage';
import { buildPickEvent } from '../../testing/builders';

const NOW = new Date(2027, 0, 10, 10);
const USAGE = { monthKey: '2027-01', sortsUsed: 6, picksUsed: 0, sortLimit: 20, pickLimit: 60 };
const PRO = { pro: true, plan: 'monthly', expiresAt: '2027-02-01T00:00:00Z' };

test('subtracts the sorts used from the free limit', () => {
  expect(getAllowances(USAGE, NO_ENTITLEMENT, [], NOW).sorts.remainingCount).toBe(14);
});

test('gives the sorts back in a new month, before any sync', () => {
  const { sorts } = getAllowances(USAGE, NO_ENTITLEMENT, [], new Date(2027, 1, 1));

  expect(sorts.remainingCount).toBe(20);
});

test('has no sorts left, rather than a negative count, after Pro went beyond the limit', () => {
  const { sorts } = getAllowances({ ...USAGE, sortsUsed: 45 }, NO_ENTITLEMENT, [], NOW);

  expect(sorts.remainingCount).toBe(0);
});

test('counts only shown Picks', () => {
  const events = ['shown', 'started', 'skipped', 'done'].map((outcome) =>
    buildPickEvent({ outcome }),
  );

  expect(getAllowances(USAGE, NO_ENTITLEMENT, events, NOW).picks.usedCount).toBe(1);
});

test('counts Picks from local midnight on the first of the month', () => {
  const events = [new Date(2026, 11, 31, 23, 59), new Date(2027, 0, 1)].map((date) =>
    buildPickEvent({ at: date.toISOString() }),
  );

  expect(getAllowances(USAGE, NO_ENTITLEMENT, events, NOW).picks.usedCount).toBe(1);
});

test('does not count the Picks of a device whose clock is a month ahead', () => {
  const event = buildPickEvent({ at: new Date(2027, 1, 1).toISOString() });

  expect(getAllowances(USAGE, NO_ENTITLEMENT, [event], NOW).picks.usedCount).toBe(0);
});

test('sets no limit for Pro', () => {
  expect(getAllowances(USAGE, PRO, [], NOW)).toMatchObject({
    sorts: { remainingCount: Infinity },
    picks: { remainingCount: Infinity },
  });
});

test('ends Pro at its expiry, before any sync', () => {
  expect(getAllowances(USAGE, PRO, [], new Date(PRO.expiresAt)).isPro).toBe(false);
});

test('blocks nothing until a sync has brought the limits', () => {
  expect(getAllowances(null, null, [], NOW).picks.remainingCount).toBe(Infinity);
});

test('resets the limits on 1 February when it is 31 January', () => {
  expect(getLimitResetDate(new Date(2027, 0, 31, 23))).toEqual(new Date(2027, 1, 1));
});
