import { findConflictingCurrencyMarker } from '../currencyConflict';

test.each([
  ['€20', 'USD', '€'],
  ['12€50', 'USD', '€'],
  ['$20', 'EUR', '$'],
  ['20 eur', 'USD', 'eur'],
  ['20 pounds', 'USD', 'pounds'],
  ['$20 CAD', 'USD', 'CAD'],
  ['A$20', 'USD', 'A$'],
  ['20 $ US', 'CAD', '$US'],
  ['R$ 20', 'USD', 'R$'],
  ['20 kr.', 'EUR', 'kr'],
  ['￥５００', 'USD', '¥'],
])('%j conflicts with %s', (amountText, currency, expected) => {
  expect(findConflictingCurrencyMarker(amountText, currency)).toBe(expected);
});

test.each([
  ['20', 'USD'],
  ['$20', 'USD'],
  ['$20', 'MXN'],
  ['US$20', 'USD'],
  ['20 usd', 'USD'],
  ['20 Euro', 'EUR'],
  ['R$ 20', 'BRL'],
  ['20 kr', 'SEK'],
  ['Ksh 20', 'KES'],
])('%j does not conflict with %s', (amountText, currency) => {
  expect(findConflictingCurrencyMarker(amountText, currency)).toBeNull();
});
