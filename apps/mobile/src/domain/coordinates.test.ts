import { parseCoordinates } from './coordinates';

test.each([
  '51.5072, -0.1276',
  ' 51.5072 -0.1276 ',
  '51.5072,-0.1276',
  '(51.5072, −0.1276)',
  '51.5072\u00a0-0.1276',
  '51,5072; -0,1276',
  '51,5072, -0,1276',
  '51.5072° N, 0.1276° W',
  '0.1276 w 51.5072 n',
  `51°30'25.9"N 0°07'39.4"W`,
  '51°30′25.9″N 0°07′39.4″W',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(51.5072, 4),
    lng: expect.closeTo(-0.1276, 4),
  });
});

test.each(['', '51.5072', 'London', '91, 0', '0, 181', '1, 2, 3'])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
