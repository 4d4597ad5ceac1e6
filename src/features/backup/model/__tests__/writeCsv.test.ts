import { parse } from 'papaparse';

import type { Dataset } from '@/domain/dataset';
import { createFakeDocumentStore } from '@dev/fakes/fakeDocumentStore';
import { buildDataset, buildItem, buildMoneyItem, buildPerson } from '@test/builders';

import { writeCsv } from '../writeCsv';

import { ignoreProgress } from './archives';

async function writeText(overrides: Partial<Dataset>, decimalSeparator = '.'): Promise<string> {
  const documentStore = createFakeDocumentStore();
  const file = await documentStore.createTemporaryFile('records.csv');
  await writeCsv(file, buildDataset(overrides), decimalSeparator, ignoreProgress);
  await file.close();
  return Buffer.from(documentStore.exportFile(file, 'text/csv').bytes).toString('utf8');
}

async function writeRows(overrides: Partial<Dataset>): Promise<Record<string, string>[]> {
  const text = await writeText(overrides);
  return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test('the file starts with a byte order mark and the headers', async () => {
  expect(await writeText({})).toBe(
    '\uFEFFDirection,Category,Title,Person,Status,Quantity,Quantity outstanding,Amount,' +
      'Amount outstanding,Currency,Lent or borrowed on,Due on,Returned on,Note\r\n',
  );
});

test.each([
  [
    'Lent,Tools,Clamps,Maria Lopez,Outstanding,5,2,,,,2027-01-01,2027-02-01,,',
    buildItem({
      title: 'Clamps',
      quantity: 5,
      dueOn: '2027-02-01',
      partialReturns: [{ id: 'return-1', quantity: 3, returnedOn: '2027-01-03' }],
    }),
  ],
  [
    'Borrowed,Money,,Maria Lopez,Outstanding,,,1234.50,0.29,EUR,2027-01-01,,,',
    buildMoneyItem({
      direction: 'borrowed',
      amountMinor: 123_450,
      currency: 'EUR',
      partialReturns: [{ id: 'return-1', quantity: 123_421, returnedOn: '2027-01-03' }],
    }),
  ],
  [
    'Lent,Money,,Maria Lopez,Returned,,,50.00,0.00,USD,2027-01-01,,2027-01-04,',
    buildMoneyItem({ amountMinor: 5000, status: 'returned', returnedOn: '2027-01-04' }),
  ],
])('an item is written as %s', async (expectedLine, item) => {
  const text = await writeText({ items: [item] });

  expect(text.split('\r\n')[1]).toBe(expectedLine);
});

test('a locale with a decimal comma gets semicolons and decimal commas', async () => {
  const text = await writeText({ items: [buildMoneyItem({ amountMinor: 1250 })] }, ',');

  expect(text.split('\r\n')[1]).toBe(
    'Lent;Money;;Maria Lopez;Outstanding;;;12,50;12,50;USD;2027-01-01;;;',
  );
});

test.each(['Crêpe pan 🥞', 'first line\nsecond line', 'say "hi", then; go'])(
  'the note %j survives parsing',
  async (note) => {
    expect(await writeRows({ items: [buildItem({ note })] })).toMatchObject([{ Note: note }]);
  },
);

test.each([
  ['=1+1', "'=1+1"],
  ['+1 spare', "'+1 spare"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['- bits\n- case', "'- bits\n- case"],
  ['=1+\n1', "'=1+\n1"],
])('the note %j is escaped as text', async (note, expected) => {
  expect(await writeRows({ items: [buildItem({ note })] })).toMatchObject([{ Note: expected }]);
});

test('a person with a namesake keeps the phone suffix', async () => {
  const rows = await writeRows({
    items: [buildItem()],
    people: [buildPerson({ phoneSuffix: '0142' })],
  });

  expect(rows).toMatchObject([{ Person: 'Maria Lopez (0142)' }]);
});

test('every item gets one row across batches', async () => {
  const items = Array.from({ length: 101 }, (_, index) => buildItem({ id: `item-${index}` }));

  expect(await writeRows({ items })).toHaveLength(101);
});
