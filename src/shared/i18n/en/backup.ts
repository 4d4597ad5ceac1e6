export const backup = {
  csvColumn: {
    direction: 'Direction',
    category: 'Category',
    title: 'Title',
    person: 'Person',
    status: 'Status',
    quantity: 'Quantity',
    outstandingQuantity: 'Quantity outstanding',
    amount: 'Amount',
    outstandingAmount: 'Amount outstanding',
    currency: 'Currency',
    borrowedOn: 'Lent or borrowed on',
    dueOn: 'Due on',
    returnedOn: 'Returned on',
    note: 'Note',
  },
} as const;
