import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';

import type { Dataset } from '@/domain/dataset';
import { getOriginalQuantity, getOutstandingQuantity, isMoneyItem, type Item } from '@/domain/item';
import { formatPersonName } from '@/domain/personName';
import type { WritableFile } from '@/services/documentStore';
import { i18n } from '@/shared/i18n/i18n';

import { forEachBatch, type ReportProgress } from './progress';

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
/** papaparse's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const COLUMNS = [
  'direction',
  'category',
  'title',
  'person',
  'status',
  'quantity',
  'outstandingQuantity',
  'amount',
  'outstandingAmount',
  'currency',
  'borrowedOn',
  'dueOn',
  'returnedOn',
  'note',
] as const;

type CsvRow = Record<(typeof COLUMNS)[number], string | number | null>;

/**
 * Writes one row for each item. Where `decimalSeparator` is a comma, Excel expects a semicolon
 * between fields and a decimal comma, so the file follows that convention.
 */
export async function writeCsv(
  file: WritableFile,
  { items, people }: Dataset,
  decimalSeparator: string,
  reportProgress: ReportProgress,
): Promise<void> {
  const [delimiter, decimalMark] = decimalSeparator === ',' ? [';', ','] : [',', '.'];
  const namesById = new Map(people.map((person) => [person.id, formatPersonName(person)]));

  async function appendRows(rows: unknown[][]): Promise<void> {
    const text = unparse(rows, {
      delimiter,
      newline: LINE_ENDING,
      escapeFormulae: FORMULA_PATTERN,
    });
    await file.appendBytes(strToU8(text + LINE_ENDING));
  }

  await file.appendBytes(strToU8(BYTE_ORDER_MARK));
  await appendRows([COLUMNS.map((column) => i18n.t(`backup.csvColumn.${column}`))]);
  await forEachBatch(items, reportProgress, async (batch) => {
    const rows = batch.map((item) => buildRow(item, namesById.get(item.personId), decimalMark));
    await appendRows(rows.map((row) => COLUMNS.map((column) => row[column])));
  });
}

function buildRow(item: Item, personName: string | undefined, decimalMark: string): CsvRow {
  const isMoney = isMoneyItem(item);
  const original = getOriginalQuantity(item);
  const outstanding = getOutstandingQuantity(item);
  return {
    direction: i18n.t(`common.direction.${item.direction}.name`),
    category: i18n.t(`common.category.${item.category}`),
    title: item.title,
    person: personName ?? i18n.t('common.unknownPerson'),
    status: i18n.t(`common.status.${item.status}`),
    quantity: isMoney ? null : original,
    outstandingQuantity: isMoney ? null : outstanding,
    amount: isMoney ? formatDecimal(original, decimalMark) : null,
    outstandingAmount: isMoney ? formatDecimal(outstanding, decimalMark) : null,
    currency: isMoney ? item.currency : null,
    borrowedOn: item.borrowedOn,
    dueOn: item.dueOn,
    returnedOn: item.returnedOn,
    note: item.note,
  };
}

function formatDecimal(amountMinor: number, decimalMark: string): string {
  return (amountMinor / 100).toFixed(2).replace('.', decimalMark);
}
