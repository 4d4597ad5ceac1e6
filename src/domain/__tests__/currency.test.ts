import { buildItem, buildMoneyItem } from '@test/builders';

import { listCurrencies, listRecentCurrencyCodes, searchCurrencies } from '../currency';

test('listRecentCurrencyCodes lists each currency once, newest item first', () => {
  const items = [
    buildMoneyItem({ currency: 'EUR', createdAt: '2027-01-01T12:00:00.000Z' }),
    buildMoneyItem({ currency: 'JPY', createdAt: '2027-01-03T12:00:00.000Z' }),
    buildMoneyItem({ currency: 'EUR', createdAt: '2027-01-02T12:00:00.000Z' }),
  ];

  expect(listRecentCurrencyCodes(items)).toEqual(['JPY', 'EUR']);
});

test('listRecentCurrencyCodes ignores items that are not money', () => {
  expect(listRecentCurrencyCodes([buildItem({ currency: 'EUR' })])).toEqual([]);
});

test('listCurrencies starts with the preferred codes', () => {
  const codes = listCurrencies(['USD', 'EUR', 'USD']).map(({ code }) => code);

  expect(codes.slice(0, 3)).toEqual(['USD', 'EUR', 'AED']);
});

test.each(['XAU', 'XXX', 'USN'])('listCurrencies omits the non-currency code %s', (code) => {
  expect(listCurrencies([]).map((currency) => currency.code)).not.toContain(code);
});

test('listCurrencies keeps a preferred code that ISO 4217 has withdrawn', () => {
  expect(listCurrencies(['HRK'])[0]).toMatchObject({ code: 'HRK', name: 'HRK' });
});

test.each([
  ['eur', 'EUR'],
  [' CAD ', 'CAD'],
  ['sterling', 'GBP'],
  ['japan', 'JPY'],
  ['złoty', 'PLN'],
])('the first match of %j is %s', (query, expected) => {
  expect(searchCurrencies(listCurrencies([]), query)[0]?.code).toBe(expected);
});
