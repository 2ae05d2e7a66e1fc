import { formatSeconds } from './wording';

test.each([
  [384, '6:24'],
  [1, '0:01'],
  [3984, '1:06:24'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatSeconds(totalSeconds)).toBe(expectedText);
});
