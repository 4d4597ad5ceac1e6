/** Text that item rows and Item detail share. */
export const item = {
  quantity: '×{{quantity}}',
  partialQuantity: '{{outstandingQuantity}} of {{quantity}}',
  dueBadge: {
    overdue_one: '{{count}} day overdue',
    overdue_other: '{{count}} days overdue',
    today: 'Due today',
    upcoming_one: 'Tomorrow',
    upcoming_other: 'In {{count}} days',
  },
  dueDate: 'Due {{date}}',
  markReturned: 'Mark returned',
  markedReturned: '{{title}} marked returned',
  reopen: 'Reopen',
  deleteConfirmation: {
    title: 'Delete {{title}}?',
    message: "The record and its history will be gone. This can't be undone.",
  },
  deleted: 'Deleted {{title}}',
  notificationBanner: {
    denied: "Notifications are off, so reminders won't arrive.",
    undetermined: 'Allow notifications to get your reminders.',
    allow: 'Allow',
  },
} as const;
