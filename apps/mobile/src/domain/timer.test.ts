import { extendTimer, getGapMinutesLeft, getRemainingMs, getTimerEnd } from './timer';

const MINUTE = 60_000;

function buildTimer(overrides = {}) {
  return {
    itemId: 'item',
    stepId: null,
    pickInputs: null,
    durationMinutes: 10,
    startedAt: 0,
    pausedMs: 0,
    pausedAt: null,
    ...overrides,
  };
}

test('counts down from the start, less the pauses', () => {
  expect(getRemainingMs(buildTimer({ pausedMs: MINUTE }), 4 * MINUTE)).toBe(7 * MINUTE);
});

test('stands still while paused', () => {
  expect(getRemainingMs(buildTimer({ pausedAt: 2 * MINUTE }), 60 * MINUTE)).toBe(8 * MINUTE);
});

test('has no end while paused', () => {
  expect(getTimerEnd(buildTimer({ pausedAt: MINUTE }))).toBeNull();
});

test('stops at zero', () => {
  expect(getRemainingMs(buildTimer(), 11 * MINUTE)).toBe(0);
});

test('gives the full extension long after the end', () => {
  const extended = extendTimer(buildTimer(), 5, 30 * MINUTE);

  expect(getRemainingMs(extended, 30 * MINUTE)).toBe(5 * MINUTE);
});

test('takes paused time out of the gap too', () => {
  expect(getGapMinutesLeft(buildTimer({ pausedMs: 4 * MINUTE }), 30, 12 * MINUTE)).toBe(18);
});
