import type { CsvDateOrder } from './csvImportTypes.ts';
import { CsvParseError } from './CsvParseError.ts';
import { parseCsvDate } from './parseCsvDate.ts';
import { type CsvRecord, getCell } from './readCsvRecords.ts';
import type { CsvTable } from './readCsvTable.ts';

const LEADING_NUMBER_PAIR = /^'?(\d{1,2})([-/.\s]+)(\d{1,2})/;
const MONTH_COUNT = 12;

/**
 * Infers the order of day and month from the dates that allow only one. Throws a CsvParseError when
 * a date has two readings and the other dates give no evidence or conflicting evidence.
 */
export function detectDateOrder({ records, columnIndexes }: CsvTable): CsvDateOrder {
  const provenOrders = new Set<CsvDateOrder>();
  const ambiguousRecords: CsvRecord[] = [];
  let hasOnlyDottedDates = true;

  for (const record of records) {
    const cell = getCell(record, columnIndexes.Date);
    const match = LEADING_NUMBER_PAIR.exec(cell);
    const date = match && parseCsvDate(cell, 'dayFirst');
    if (!match || !date) continue;
    const [, first, separator, second] = match;
    if (separator?.trim() !== '.') hasOnlyDottedDates = false;
    if (Number(first) > MONTH_COUNT) provenOrders.add('dayFirst');
    else if (Number(second) > MONTH_COUNT) provenOrders.add('monthFirst');
    else if (Number(first) !== Number(second)) ambiguousRecords.push(record);
  }

  // Spreadsheets write dotted dates with the day first.
  const isOrderKnown = provenOrders.size === 1 || (provenOrders.size === 0 && hasOnlyDottedDates);
  const [ambiguousRecord] = ambiguousRecords;
  if (ambiguousRecord && !isOrderKnown) {
    const cell = getCell(ambiguousRecord, columnIndexes.Date);
    throw new CsvParseError('date_order_ambiguous', ambiguousRecord.lineNumber, cell);
  }
  return provenOrders.has('monthFirst') ? 'monthFirst' : 'dayFirst';
}
