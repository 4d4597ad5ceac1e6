import type { Item } from '@/domain/item';
import { buildItem, buildMoneyItem } from '@test/builders';
import { createTestStore } from '@test/createTestStore';

import { shareReminderMessage } from '../reminderMessage';

async function getSharedText(item: Item): Promise<string | undefined> {
  const { store, services } = await createTestStore();
  await store.dispatch(shareReminderMessage(item));
  return services.shareService.sharedTexts[0];
}

test.each([
  ['“Drill”, which I lent you on Jan 1', buildItem()],
  ['“Chairs” (×5), which I lent you on Jan 1', buildItem({ title: 'Chairs', quantity: 5 })],
  [
    '“Chairs” (2 of 5), which I lent you on Jan 1',
    buildItem({
      title: 'Chairs',
      quantity: 5,
      partialReturns: [{ id: 'return-1', quantity: 3, returnedOn: '2027-01-03' }],
    }),
  ],
  ['the $50.00 I lent you on Jan 1', buildMoneyItem({ amountMinor: 5000 })],
  [
    'the $30.00 left of the $50.00 I lent you on Jan 1',
    buildMoneyItem({
      amountMinor: 5000,
      partialReturns: [{ id: 'return-1', quantity: 2000, returnedOn: '2027-01-03' }],
    }),
  ],
])('the message is about %s', async (expected, item) => {
  expect(await getSharedText(item)).toContain(`reminder about ${expected}.`);
});

test.each([
  ['2027-01-05', 'It was due back on Tue, Jan 5.'],
  ['2027-01-07', "It's due back today."],
  ['2027-01-10', "It's due back on Sun, Jan 10."],
  [null, 'Could you get it back to me when you have a chance?'],
])('on 7 January, the message for dueOn %s says "%s"', async (dueOn, expected) => {
  expect(await getSharedText(buildItem({ dueOn }))).toContain(expected);
});

test.each([buildItem({ note: 'Always late' }), buildMoneyItem({ note: 'Always late' })])(
  'the message omits the note of a $category item',
  async (item) => {
    expect(await getSharedText(item)).not.toContain('Always late');
  },
);

test.each(['<b>Saw</b> & clamp', '{{date}} {{dueSentence}}', '$t(common.save) $&'])(
  'the title %j is quoted unchanged',
  async (title) => {
    expect(await getSharedText(buildItem({ title }))).toContain(`“${title}”`);
  },
);
