/** Text of the UI kit and the app shell. */
export const ui = {
  back: 'Back',
  close: 'Close',
  done: 'Done',
  ok: 'OK',
  clearSearch: 'Clear search',
  characterCount: '{{length}}/{{limit}}',
  actionFailed: 'Something went wrong. Try again.',
  datePickerFailed: "Couldn't open the picker. Try again.",
  tabs: { home: 'Home', people: 'People', settings: 'Settings' },
  itemDeleted: 'That item has been deleted.',
  saveFailed: { message: "Couldn't save. Try again.", retry: 'Retry' },
  crash: {
    title: 'Something went wrong',
    message: "Backby couldn't show this screen. Your saved records are safe.",
  },
} as const;
