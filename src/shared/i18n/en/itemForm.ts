import { common } from './common';

export const itemForm = {
  direction: 'Direction',
  title: 'Title',
  titlePlaceholder: { lent: 'What did you lend?', borrowed: 'What did you borrow?' },
  amount: 'Amount',
  category: 'Category',
  labelWithValue: '{{label}} · {{value}}',
  choose: 'Choose',
  choosePerson: 'Choose person',
  dueBack: 'Due back',
  pick: 'Pick',
  pickDueDate: 'Pick due date',
  dueDatePreset: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    oneWeek: '1 week',
    twoWeeks: '2 weeks',
    oneMonth: '1 month',
  },
  reminder: 'Reminder',
  reminderNeedsDueDate: 'Set a due date first',
  customReminder: 'Remind me on',
  presetPassed: 'Already passed',
  remindLaterToday: 'Remind me at {{time}}',
  remindOnDueDate: 'Remind me on the day',
  reminderStatus: {
    noDueDate: 'Set a due date to get a reminder',
    none: 'No reminder',
    returned: 'Returned, so no reminder',
    afterDueDate: 'Reminder is after the due date',
    passed: 'Reminder time has passed',
    blocked: 'Notifications are off, so no reminder will arrive',
    pending: 'Reminder {{dateTime}}',
  },
  quantity: 'Quantity',
  decreaseQuantity: 'Decrease quantity',
  increaseQuantity: 'Increase quantity',
  note: 'Note',
  notePlaceholder: 'Anything worth remembering',
  moneyNotePlaceholder: 'What was it for?',
  discard: {
    title: 'Discard your changes?',
    message: "What you entered here won't be saved.",
    confirm: 'Discard',
    decline: 'Keep editing',
  },
  saveFailure: {
    itemDeleted: {
      title: 'This record was deleted',
      message: "It was deleted while you were editing it, so your changes can't be saved.",
    },
    itemLimitReached: {
      title: 'Backby is full',
      message: 'Backby holds up to 20,000 records. Delete some returned ones to add more.',
    },
    photoFailed: {
      title: "Couldn't store the photo",
      message: 'Free up some space or remove the photo, then save again.',
    },
  },
  error: {
    ...common.amountError,
    titleEmpty: 'Enter a title.',
    titleTooLong: 'The title can be at most 80 characters. This one has {{titleLength}}.',
    noteTooLong: 'The note can be at most 500 characters.',
    categoryEmpty: 'Choose a category.',
    personEmpty: 'Choose a person.',
    quantityInvalid: 'The quantity must be a whole number from 1 to 999.',
    currencyMismatch:
      'You typed {{currencyMarker}}, but the currency is {{currency}}. Change the currency or remove {{currencyMarker}}.',
    dueBeforeBorrowed: 'Due date must be on or after borrowed date.',
    reminderNotInFuture: 'A custom reminder must be in the future.',
    reminderAfterDueDate: 'A custom reminder must be on or before the due date.',
    quantityBelowReturned:
      '{{returnedQuantity}} already came back, so the quantity must be more than that.',
    amountBelowRepaid:
      '{{repaidAmount}} was already paid back, so the amount must be more than that.',
    currencyLocked:
      'Part of this was paid back in {{storedCurrency}}, so the currency must stay {{storedCurrency}}.',
    categoryMustBeMoney: 'Part of this was already paid back, so it must stay in Money.',
    categoryCannotBeMoney: "Part of this already came back, so it can't become Money.",
    borrowedAfterReturn:
      "A return was recorded on {{firstReturnDate}}, so this date can't be later.",
  },
} as const;
