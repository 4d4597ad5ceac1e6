import fc from 'fast-check';

import { formatAmountInput, parseAmount } from '../amount';

const SEPARATORS = {
  'en-US': { decimalSeparator: '.', groupingSeparator: ',' },
  'de-DE': { decimalSeparator: ',', groupingSeparator: '.' },
  'de-AT': { decimalSeparator: ',', groupingSeparator: '\u00A0' },
  'de-CH': { decimalSeparator: '.', groupingSeparator: '’' },
  'ar-EG': { decimalSeparator: '٫', groupingSeparator: '٬' },
};

describe.each(Object.entries(SEPARATORS))('parseAmount in %s', (_languageTag, separators) => {
  function expectAmount(text: string, amountMinor: number): void {
    expect(parseAmount(text, separators)).toEqual({ isValid: true, amountMinor });
  }

  function expectError(text: string, error: string): void {
    expect(parseAmount(text, separators)).toEqual({ isValid: false, error });
  }

  test.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['12,5', 1250],
    ['.5', 50],
    [',5', 50],
    ['12.', 1200],
    ['012.50', 1250],
  ])('accepts either decimal mark: %j is %i', (text, expected) => {
    expectAmount(text, expected);
  });

  test.each([
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1 234,50', 123_450],
    ['1\u00A0234', 123_400],
    ['1\u202F234', 123_400],
    ['1\u2009234', 123_400],
    ["1'234.50", 123_450],
    ['1’234', 123_400],
    ['1,23,456.50', 12_345_650],
    ['1,000,000', 100_000_000],
    ['1.000.000', 100_000_000],
  ])('accepts unambiguous grouping: %j is %i', (text, expected) => {
    expectAmount(text, expected);
  });

  test.each([
    ' $20 ',
    '20\n',
    '20€',
    '€ 20',
    'US$20',
    '20 $ US',
    'r$ 20',
    '20 usd',
    'CHF20',
    '20 zł',
    '20 kr.',
    'Rs.20',
    'K20',
    'P20',
    '20 pounds',
    'S/ 20',
    '20円',
    '20 euros',
    '$20 USD',
    '\u200F20\u00A0\u200F₪',
  ])('ignores the extras in %j', (text) => {
    expectAmount(text, 2000);
  });

  test.each([
    ['２０', 2000],
    ['１２．５', 1250],
    ['12。5', 1250],
    ['١٢٫٥', 1250],
    ['١٢،٥', 1250],
    ['۱٬۲۳۴', 123_400],
    ['२०', 2000],
  ])('accepts the digits and marks of another script: %j is %i', (text, expected) => {
    expectAmount(text, expected);
  });

  test.each([
    ['20,- kr', 2000],
    ['Fr. 20.–', 2000],
    ['20:-', 2000],
    ['₹500/-', 50_000],
    ['12€50', 1250],
    ['$.50', 50],
  ])('accepts a regional notation: %j is %i', (text, expected) => {
    expectAmount(text, expected);
  });

  test.each([
    ['19.99', 1999],
    ['4.35', 435],
    ['0.29', 29],
    ['0.01', 1],
    ['999999.99', 99_999_999],
  ])('has no rounding error: %j is %i', (text, expected) => {
    expectAmount(text, expected);
  });

  test.each(['', '  '])('reports %j as empty', (text) => {
    expectError(text, 'empty');
  });

  test.each([
    ',',
    '$',
    '1e3',
    '0x10',
    '1,2,3',
    '12 50',
    '1..5',
    '10-20',
    '20,-5',
    '5+5',
    '1½',
    '2 chairs',
    'PS5',
  ])('reports %j as not a number', (text) => {
    expectError(text, 'notANumber');
  });

  test.each(['20k', '20 K', '20k€', '2 M$', '2L', '50¢', '50p'])(
    'refuses %j, whose suffix scales the number',
    (text) => {
      expectError(text, 'notANumber');
    },
  );

  test.each(['0', '0,00', '-5', '−5', '-$5', '€ -5'])('reports %j as not positive', (text) => {
    expectError(text, 'notPositive');
  });

  test.each(['0.001', '0,125', '1234.567'])('reports too many decimals in %j', (text) => {
    expectError(text, 'tooManyDecimals');
  });

  test.each(['1000000.01', '99999999999999999999'])('reports %j as too large', (text) => {
    expectError(text, 'tooLarge');
  });

  test('reads back every amount that formatAmountInput returns', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100_000_000 }), (amountMinor) => {
        expectAmount(formatAmountInput(amountMinor, separators), amountMinor);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['en-US', '1,234'],
  ['de-DE', '1.234'],
  ['de-AT', '€ 1.234'],
] as const)('parseAmount in %s reads the mark in %j as grouping', (languageTag, text) => {
  expect(parseAmount(text, SEPARATORS[languageTag])).toEqual({
    isValid: true,
    amountMinor: 123_400,
  });
});

test.each([
  ['en-US', '1.234'],
  ['en-US', '$1.234'],
  ['de-DE', '1,234'],
  ['de-CH', '1,234'],
] as const)('parseAmount in %s reports too many decimals in %j', (languageTag, text) => {
  expect(parseAmount(text, SEPARATORS[languageTag])).toEqual({
    isValid: false,
    error: 'tooManyDecimals',
  });
});

test.each([
  ['9', 'tooLarge'],
  ['word ', 'notANumber'],
])('parseAmount reports %j repeated 100,000 times as %s', (text, error) => {
  expect(parseAmount(text.repeat(100_000), SEPARATORS['en-US'])).toEqual({ isValid: false, error });
});

test.each([
  [2000, 'en-US', '20'],
  [5, 'en-US', '0.05'],
  [123_450, 'de-DE', '1234,50'],
] as const)('formatAmountInput writes %i in %s as %j', (amountMinor, languageTag, expected) => {
  expect(formatAmountInput(amountMinor, SEPARATORS[languageTag])).toBe(expected);
});
