import { parseGapMinutes, stepGapMinutes } from './gaps';

test.each([
  ['5', 5],
  ['240', 240],
  [' 45 ', 45],
  ['45 min', 45],
  ['2 h', 120],
])('reads %j as %i minutes', (text, expectedMinutes) => {
  expect(parseGapMinutes(text)).toBe(expectedMinutes);
});

test.each(['', '4', '241', '7.5', '-10', 'ten', '5 h'])('rejects %j', (text) => {
  expect(parseGapMinutes(text)).toBeNull();
});

test.each([
  [15, 1, 20],
  [7, 1, 10],
  [7, -1, 5],
  [60, 1, 75],
  [60, -1, 55],
  [75, -1, 60],
  [5, -1, 5],
  [240, 1, 240],
])('steps %i minutes in direction %i to %i', (minutes, direction, expectedMinutes) => {
  expect(stepGapMinutes(minutes, direction)).toBe(expectedMinutes);
});
