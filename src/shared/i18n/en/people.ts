export const people = {
  search: 'Search people',
  empty: {
    title: 'No people yet',
    message: 'Everyone you lend to or borrow from shows up here.',
  },
  noMatch: {
    title: 'No one by that name',
    message: 'Check the spelling, or try part of the name.',
  },
  count: { lent: '{{count}} lent', borrowed: '{{count}} borrowed' },
  amount: { lent: 'Lent {{amount}}', borrowed: 'Borrowed {{amount}}' },
  outstandingCount: '{{count}} outstanding',
  nothingOutstanding: 'Nothing outstanding',
  moreCount: 'and {{count}} more',
  source: { contact: 'From your contacts', manual: 'Added by name' },
  nameError: {
    empty: 'Enter a name.',
    tooLong: 'A name can be at most {{maxLength}} characters.',
  },
  detail: {
    share: 'Share',
    shareFailed: "Couldn't share the list. Try again.",
    more: 'More',
    lent: 'You lent',
    borrowed: 'You borrowed',
    nothing: 'Nothing',
    outstanding: 'outstanding',
    noMoney: 'no money',
    additionalItemCount_zero: 'no items',
    additionalItemCount_one: 'and {{count}} item',
    additionalItemCount_other: 'and {{count}} items',
    noRecords: {
      title: 'No records yet',
      message: 'Use the buttons below to log something you lent or borrowed.',
    },
    missing: {
      title: 'This person is gone',
      message: 'They were deleted or merged into someone else.',
    },
  },
  balance: {
    person: '{{name}} owes you',
    user: 'You owe {{name}}',
    none: "You're even in {{currency}}",
  },
  balanceWithoutName: {
    person: 'They owe you',
    user: 'You owe them',
    none: "You're even in {{currency}}",
  },
  settle: {
    action: 'Settle up',
    actionInCurrency: 'Settle up {{currency}}',
    title: 'Settle up with {{name}}?',
    message_one: 'This record will be marked as returned:',
    message_other: 'These {{count}} records will be marked as returned:',
    item: {
      lent: '{{amount}} you lent on {{date}}',
      borrowed: '{{amount}} you borrowed on {{date}}',
    },
    done: 'Settled up with {{name}}',
  },
  statement: {
    greeting: "Hi! Here's what's still outstanding between us.",
    lent: 'You borrowed from me:',
    borrowed: 'I borrowed from you:',
    item: '{{title}} (since {{borrowedOn}})',
    itemWithDueDate: '{{title}} (since {{borrowedOn}}, due {{dueOn}})',
    quantity: '{{title}} × {{quantity}}',
    partialAmount: '{{remainder}} left of {{original}}',
    partialQuantity: '{{title}}, {{remainder}} left of {{original}}',
    debtor: {
      person: 'In total, you owe me {{amount}}.',
      user: 'In total, I owe you {{amount}}.',
      none: "We're even in {{currency}}.",
    },
  },
  rename: { action: 'Rename', label: 'Name' },
  link: {
    action: 'Link to a contact',
    search: 'Search contacts',
    done: 'Linked to {{name}}',
    denied: "Backby can't see your contacts. Allow access to link this person.",
    empty: { title: 'No contacts to show', message: 'Contacts on this phone show up here.' },
  },
  merge: {
    action: 'Merge into…',
    instruction: 'Choose who gets the records of {{name}}.',
    title: 'Merge into {{targetName}}?',
    message_zero: "“{{sourceName}}” has no records and will be removed. This can't be undone.",
    message_one:
      "{{count}} record will move to “{{targetName}}”, and “{{sourceName}}” will be removed. This can't be undone.",
    message_other:
      "{{count}} records will move to “{{targetName}}”, and “{{sourceName}}” will be removed. This can't be undone.",
    confirm: 'Merge',
    done: 'Merged into {{name}}',
  },
  delete: {
    title: 'Delete {{name}}?',
    message: "This removes them from Backby. Your contacts don't change.",
    done: 'Deleted {{name}}',
    blockedTitle: "Can't delete {{name}}",
    blockedMessage_one:
      'You still have {{count}} record with them. Delete it first, or merge them into someone else.',
    blockedMessage_other:
      'You still have {{count}} records with them. Delete those first, or merge them into someone else.',
  },
  samePerson: {
    title: 'Same person?',
    sameName: '“{{savedName}}” is already in Backby. Is this the same person?',
    sameContactId:
      '“{{name}}” in your contacts may be the person you saved as “{{savedName}}”. If so, Backby will use the new name.',
    optionsTitle: 'Is {{name}} one of these people?',
    confirm: 'Same person',
    decline: 'Someone else',
  },
} as const;
