import { i18n } from '../i18n';

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [2, '2 items'],
])('a count of %i selects the plural form %j', (count, expected) => {
  expect(i18n.t('common.itemCount', { count })).toBe(expected);
});

test.each([
  '<b>Saw</b> & clamp',
  '$20.00',
  "$& $' $$",
  '$t(common.save)',
  '{{title}}',
  '{{person}}',
])('the interpolated value %j stays text', (title) => {
  expect(i18n.t('notification.borrowed.today', { title, person: 'Sam' })).toBe(
    `Return ${title} to Sam today.`,
  );
});
