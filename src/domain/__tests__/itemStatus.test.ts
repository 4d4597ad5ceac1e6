import { buildItem } from '@test/builders';

import { markReturned, reopenItem } from '../itemStatus';

test('markReturned sets the status and the return date', () => {
  expect(markReturned(buildItem(), '2027-05-10')).toMatchObject({
    status: 'returned',
    returnedOn: '2027-05-10',
  });
});

test('markReturned keeps the return date of a returned item', () => {
  const item = buildItem({ status: 'returned', returnedOn: '2027-05-09' });

  expect(markReturned(item, '2027-05-10').returnedOn).toBe('2027-05-09');
});

test('reopenItem reverts markReturned and nothing else', () => {
  const item = buildItem({
    quantity: 5,
    partialReturns: [{ id: 'return-1', quantity: 3, returnedOn: '2027-05-01' }],
    reminderAt: '2027-05-11T16:30:00.000Z',
  });

  expect(reopenItem(markReturned(item, '2027-05-10'))).toEqual(item);
});
