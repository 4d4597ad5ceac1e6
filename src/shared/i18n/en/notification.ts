export const notification = {
  title: {
    today: 'Due today',
    upcoming_one: 'Due tomorrow',
    upcoming_other: 'Due in {{count}} days',
    overdue: 'Overdue',
  },
  lent: {
    today: '{{title}} is due back from {{person}} today.',
    upcoming_one: '{{title}} is due back from {{person}} in {{count}} day.',
    upcoming_other: '{{title}} is due back from {{person}} in {{count}} days.',
    overdue_one: '{{title}} was due back from {{person}} yesterday.',
    overdue_other: '{{title}} was due back from {{person}} {{count}} days ago.',
  },
  borrowed: {
    today: 'Return {{title}} to {{person}} today.',
    upcoming_one: 'Return {{title}} to {{person}} in {{count}} day.',
    upcoming_other: 'Return {{title}} to {{person}} in {{count}} days.',
    overdue_one: 'Return {{title}} to {{person}}. It was due yesterday.',
    overdue_other: 'Return {{title}} to {{person}}. It was due {{count}} days ago.',
  },
  partialTitle: '{{title}} ({{outstandingQuantity}} of {{quantity}})',
} as const;
