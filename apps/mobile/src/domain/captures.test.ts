import { getCaptureTextError, splitIntoPlainItems } from './captures';

const getTitles = (text: string) => splitIntoPlainItems(text).map(({ title }) => title);

test('treats whitespace as empty text', () => {
  expect(getCaptureTextError(' \n\u00a0\t')).toBe('empty');
});

test('counts an emoji as one character, as the server does', () => {
  expect(getCaptureTextError('🌱'.repeat(5000))).toBeNull();
});

test('refuses 5,001 characters', () => {
  expect(getCaptureTextError('a'.repeat(5001))).toBe('tooLong');
});

test('makes one plain item of each line that is not blank', () => {
  expect(getTitles('buy milk\r\n\r\n  call   Ana \n')).toEqual(['buy milk', 'call Ana']);
});

test('drops list markers from plain items', () => {
  expect(getTitles('- milk\n•eggs\n2) bread\n- [ ] jam')).toEqual(['milk', 'eggs', 'bread', 'jam']);
});

test('keeps a number or a sign that belongs to the text', () => {
  expect(getTitles('1.5 kg flour\n-5 degrees')).toEqual(['1.5 kg flour', '-5 degrees']);
});

test('keeps a line that is too long for a title whole in the notes', () => {
  const line = 'word '.repeat(50).trim();

  expect(splitIntoPlainItems(line)[0]?.notes).toBe(line);
});
