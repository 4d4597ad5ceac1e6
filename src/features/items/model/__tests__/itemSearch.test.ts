import type { Item } from '@/domain/item';
import { createFormatters } from '@/shared/i18n/formatters';
import { createFakeLocaleSource } from '@dev/fakes/fakeLocaleSource';
import { buildItem, buildMoneyItem, buildPerson } from '@test/builders';

import { searchItems } from '../itemSearch';

const person = buildPerson({ displayName: 'Émile Zola', phoneSuffix: '0142' });

function isMatch(item: Item, searchText: string, languageTag = 'en-US'): boolean {
  const locale = createFakeLocaleSource({ languageTag }).getLocale();
  const formatters = createFormatters(locale, '2027-01-07');
  return searchItems([item], searchText, new Map([[person.id, person]]), formatters).includes(item);
}

describe('text', () => {
  const item = buildItem({ title: 'Crêpe pan', note: 'Cast iron\nwith lid (glass)' });

  test.each([
    ['blank text', '  '],
    ['part of a word', 'rep'],
    ['another case, without the accent', 'CREPE'],
    ['an accent that the title lacks', 'pán'],
    ['the second line of the note', 'lid'],
    ['a regular-expression character literally', '(gla'],
    ['the name', 'emile'],
    ['the phone suffix', '0142'],
    ['words from several fields, in any order', ' iron  zola pan '],
  ])('searchItems matches %s', (_description, searchText) => {
    expect(isMatch(item, searchText)).toBe(true);
  });

  test('searchItems requires every word to match', () => {
    expect(isMatch(item, 'pan copper')).toBe(false);
  });
});

describe('amounts', () => {
  const item = buildMoneyItem({ amountMinor: 123_450, currency: 'EUR' });

  test.each([
    ['€1,234.50', 'en-US'],
    ['1234.5', 'en-US'],
    ['1234,50', 'en-US'],
    ['１２３４', 'en-US'],
    ['€', 'en-US'],
    ['1.234,50 €', 'de-DE'],
    ['1 234,50', 'fr-FR'],
    ['١٢٣٤', 'ar-EG'],
  ])('searchItems matches "%s" in %s', (searchText, languageTag) => {
    expect(isMatch(item, searchText, languageTag)).toBe(true);
  });

  test('searchItems does not match another amount', () => {
    expect(isMatch(item, '1235')).toBe(false);
  });

  test.each([
    ['original', '50'],
    ['outstanding', '30'],
  ])('searchItems matches the %s amount of a part-repaid item', (_description, searchText) => {
    const partialReturns = [{ id: 'return-1', quantity: 2000, returnedOn: '2027-01-05' }];

    expect(isMatch(buildMoneyItem({ amountMinor: 5000, partialReturns }), searchText)).toBe(true);
  });
});
