import { formatPrice, getSavingPercent } from './offers';

function buildOffer(plan, price) {
  return { plan, price, currencyCode: 'USD' };
}

test.each([
  [39.99, 4.99, 33],
  [40, 5, 33],
  [39.7, 5, 33],
  [44.91, 4.99, 25],
  [70, 5, 0],
])('%d a year against %d a month saves %d percent', (annualPrice, monthlyPrice, expected) => {
  const offers = [buildOffer('annual', annualPrice), buildOffer('monthly', monthlyPrice)];

  expect(getSavingPercent(offers[0], offers)).toBe(expected);
});

test('claims no saving without a monthly offer', () => {
  const offer = buildOffer('annual', 39.99);

  expect(getSavingPercent(offer, [offer])).toBe(0);
});

test('formats a price with the decimals of its currency', () => {
  expect(formatPrice(483.33, 'JPY', 'en-US')).toBe('¥483');
});
