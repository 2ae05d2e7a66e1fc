import { correctStamp, isNewer } from './timestamps';

const ONE_DAY_MS = 86_400_000;
const serverTime = Date.parse('2027-01-10T10:00:00Z');
const edit = { updatedAt: '2027-01-11T09:00:00.000Z' };

test('compares stamps by time, whatever their number of decimals', () => {
  const wholeSecond = { updatedAt: '2027-01-10T10:00:00Z' };

  expect(isNewer({ updatedAt: '2027-01-10T10:00:00.001000Z' }, wholeSecond)).toBe(true);
});

test('moves a stamp back by the error of the clock', () => {
  const stamp = correctStamp(edit, [], { serverTime, errorMs: ONE_DAY_MS });

  expect(stamp).toBe('2027-01-10T09:00:00.000Z');
});

test('uses the server time where the clock has been put right since the edit', () => {
  expect(correctStamp(edit, [], { serverTime, errorMs: 0 })).toBe('2027-01-10T10:00:00.000Z');
});

test('stays later than the last earlier stamp that is not in the future', () => {
  const earlierStamps = ['2027-01-10T09:30:00.000Z', '2027-01-11T08:59:00.000Z'];

  const stamp = correctStamp(edit, earlierStamps, { serverTime, errorMs: ONE_DAY_MS });

  expect(stamp).toBe('2027-01-10T09:30:00.001Z');
});
