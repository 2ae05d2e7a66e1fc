import { formatSeconds, quoteTitle } from './wording';

test.each([
  [384, '6:24'],
  [1, '0:01'],
  [3984, '1:06:24'],
])('formats %i seconds as %s', (totalSeconds, expectedText) => {
  expect(formatSeconds(totalSeconds)).toBe(expectedText);
});

test('a quoted title does not end in a fragment of a word', () => {
  const title = 'Write to the residents’ association about the broken gate';

  expect(quoteTitle(title)).toBe('“Write to the residents’ association about the…”');
});
