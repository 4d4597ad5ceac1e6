import { createNotificationId } from '../notificationId';

test('createNotificationId joins the item id and the epoch time', () => {
  expect(createNotificationId('item-1', new Date('2027-01-01T00:00Z'))).toBe(
    'item-1@1798761600000',
  );
});
