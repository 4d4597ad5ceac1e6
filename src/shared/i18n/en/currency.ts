export const currency = {
  title: 'Currency',
  search: 'Search currencies',
  deviceCurrency: 'Same as this phone',
  noMatchTitle: 'No currency found',
  noMatchMessage: 'Try its code, its name or the country.',
} as const;
