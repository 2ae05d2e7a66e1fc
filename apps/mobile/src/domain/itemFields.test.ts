import { MAX_TITLE_LENGTH, normalizeLine, parseMinutes, shortenToTitle } from './itemFields';

test.each([
  ['45', 45],
  [' 45 min ', 45],
  ['2h', 120],
  ['1,5 hours', 90],
  ['1h 30', 90],
])('reads %j as %i minutes', (text, expectedMinutes) => {
  expect(parseMinutes(text, 240)).toBe(expectedMinutes);
});

test.each(['', '0', '241', '-5', '7.5', 'soon'])('rejects %j as a duration', (text) => {
  expect(parseMinutes(text, 240)).toBeNull();
});

test('joins pasted lines into one', () => {
  expect(normalizeLine('  Call\r\n the\tvet ')).toBe('Call the vet');
});

test('shortens text to a title without splitting a character', () => {
  expect(shortenToTitle('🌱'.repeat(200))).toBe(`${'🌱'.repeat(MAX_TITLE_LENGTH - 1)}…`);
});
