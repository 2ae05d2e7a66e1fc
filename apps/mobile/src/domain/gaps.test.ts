import { parseGapMinutes } from './gaps';

test.each([
  ['5', 5],
  ['240', 240],
  [' 45 ', 45],
  ['45 min', 45],
])('reads %j as %i minutes', (text, expectedMinutes) => {
  expect(parseGapMinutes(text)).toBe(expectedMinutes);
});

test.each(['', '4', '241', '7.5', '-10', 'ten', '2 h'])('rejects %j', (text) => {
  expect(parseGapMinutes(text)).toBeNull();
});
