import { LIMITS } from '../limits.ts';
import { KNOWN_CURRENCIES } from '../money/currencies.ts';
import { sumBy } from '../money/sumBy.ts';
import { isStorableText } from '../storableText.ts';
import { parseCsvCategory } from './csvCategories.ts';
import type { CsvDateOrder, CsvRow } from './csvImportTypes.ts';
import { CsvParseError } from './CsvParseError.ts';
import { unescapeFormula } from './formulaEscaping.ts';
import { getUnassignedMinor } from './getUnassignedMinor.ts';
import { type CsvNumberFormat, parseCsvAmount } from './parseCsvAmount.ts';
import { parseCsvDate } from './parseCsvDate.ts';
import { type CsvRecord, getCell } from './readCsvRecords.ts';
import type { CsvTable } from './readCsvTable.ts';

export interface CsvRowFormat extends Pick<
  CsvTable,
  'headerRecord' | 'columnIndexes' | 'memberColumnIndexes' | 'notesColumnIndex'
> {
  dateOrder: CsvDateOrder;
  numberFormat: CsvNumberFormat;
}

function assertColumnCount({ cells, lineNumber }: CsvRecord, format: CsvRowFormat): void {
  const extraCells = cells.slice(format.headerRecord.cells.length);
  if (cells.length <= format.columnIndexes.Currency || extraCells.some((cell) => cell !== '')) {
    throw new CsvParseError('column_count_mismatch', lineNumber);
  }
}

function readDate(record: CsvRecord, format: CsvRowFormat): string {
  const cell = getCell(record, format.columnIndexes.Date);
  const date = parseCsvDate(cell, format.dateOrder);
  if (date === null) throw new CsvParseError('date_invalid', record.lineNumber, cell);
  return date;
}

function readText(record: CsvRecord, columnIndex: number, maxLength: number): string {
  const text = unescapeFormula(getCell(record, columnIndex)).trim();
  if (!isStorableText(text)) throw new CsvParseError('text_unstorable', record.lineNumber);
  if (text.length > maxLength) throw new CsvParseError('text_too_long', record.lineNumber, text);
  return text;
}

export function readCurrency(record: CsvRecord, format: CsvRowFormat): string {
  const cell = getCell(record, format.columnIndexes.Currency);
  const currency = cell.toUpperCase();
  if (!KNOWN_CURRENCIES.has(currency))
    throw new CsvParseError('currency_unknown', record.lineNumber, cell);
  return currency;
}

function readAmount(
  record: CsvRecord,
  columnIndex: number,
  currency: string,
  format: CsvRowFormat,
): number {
  const cell = getCell(record, columnIndex);
  const result = parseCsvAmount(cell, currency, format.numberFormat);
  if (typeof result === 'string') throw new CsvParseError(result, record.lineNumber, cell);
  return result;
}

function readCost(record: CsvRecord, currency: string, format: CsvRowFormat): number {
  const columnIndex = format.columnIndexes.Cost;
  if (getCell(record, columnIndex) === '')
    throw new CsvParseError('cost_missing', record.lineNumber);
  const amountMinor = readAmount(record, columnIndex, currency, format);
  if (amountMinor === 0) throw new CsvParseError('cost_zero', record.lineNumber);
  return amountMinor;
}

export function hasNetAmounts(record: CsvRecord, format: CsvRowFormat): boolean {
  return format.memberColumnIndexes.some((columnIndex) => getCell(record, columnIndex) !== '');
}

export function readNetAmounts(
  record: CsvRecord,
  currency: string,
  format: CsvRowFormat,
): number[] {
  if (!hasNetAmounts(record, format)) throw new CsvParseError('nets_missing', record.lineNumber);
  return format.memberColumnIndexes.map((index) => readAmount(record, index, currency, format));
}

/** True when one member gives the whole of a positive cost to one other member. */
function isTransfer(amountMinor: number, netAmountsMinor: number[]): boolean {
  const nonZeroAmounts = netAmountsMinor.filter((netMinor) => netMinor !== 0);
  return amountMinor > 0 && nonZeroAmounts.length === 2 && nonZeroAmounts.includes(amountMinor);
}

/** Parses an expense, IOU or payment. Throws a CsvParseError for the first invalid cell. */
export function parseCsvRow(record: CsvRecord, format: CsvRowFormat): CsvRow {
  assertColumnCount(record, format);
  const date = readDate(record, format);
  const description = readText(record, format.columnIndexes.Description, LIMITS.descriptionLength);
  const notes = readText(record, format.notesColumnIndex, LIMITS.notesLength);
  const currency = readCurrency(record, format);
  const amountMinor = readCost(record, currency, format);
  const netAmountsMinor = readNetAmounts(record, currency, format);

  if (sumBy(netAmountsMinor, (netMinor) => netMinor) !== 0) {
    throw new CsvParseError('nets_unbalanced', record.lineNumber);
  }
  if (getUnassignedMinor({ amountMinor, netAmountsMinor }) < 0) {
    throw new CsvParseError('nets_exceed_cost', record.lineNumber);
  }

  const { kind: labeledKind, categoryId } = parseCsvCategory(
    getCell(record, format.columnIndexes.Category),
  );
  const kind = isTransfer(amountMinor, netAmountsMinor) ? labeledKind : 'expense';
  return { kind, date, description, notes, categoryId, amountMinor, currency, netAmountsMinor };
}
