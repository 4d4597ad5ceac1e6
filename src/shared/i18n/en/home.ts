export const home = {
  addItem: 'Add item',
  search: 'Search',
  searchItems: 'Search items',
  directionFilter: 'Direction filter',
  statusFilter: 'Status filter',
  statusSheetTitle: 'Show',
  all: 'All',
  summary: { lent: 'Lent out', borrowed: 'Borrowed', additionalAmount: '+ {{amount}}' },
  empty: {
    title: 'Nothing tracked yet',
    message: "Log what you lend or borrow, and Backby reminds you before it's due.",
  },
  noMatches: {
    title: 'Nothing here.',
    filterMessage: 'No record matches these filters.',
    searchMessage: 'No title, person, note or amount matches your search.',
    hiddenMatches_one: '{{count}} record matches under other filters.',
    hiddenMatches_other: '{{count}} records match under other filters.',
    showAll: 'Show all records',
    showMatches_one: 'Show it',
    showMatches_other: 'Show them',
  },
  saved: {
    message: 'Saved {{title}}',
    hiddenMessage: 'Saved {{title}}. The filter on Home hides it.',
    show: 'Show',
  },
} as const;
