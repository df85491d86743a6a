import { CsvParseError } from './CsvParseError.ts';
import { normalizeLabel } from './normalizeLabel.ts';
import { type CsvRowFormat, hasNetAmounts, readCurrency, readNetAmounts } from './parseCsvRow.ts';
import { type CsvRecord, getCell } from './readCsvRecords.ts';

const TOTAL_LABEL =
  /^(grand total|totals?|totale|totaal|sum|summe|suma|gesamt\w*|razem|saldo|solde)\b/;

function isBalanceRecord(record: CsvRecord, format: CsvRowFormat): boolean {
  const { Category, Cost } = format.columnIndexes;
  return (
    getCell(record, Category) === '' &&
    getCell(record, Cost) === '' &&
    hasNetAmounts(record, format)
  );
}

function isLabeledTotal(record: CsvRecord, format: CsvRowFormat): boolean {
  const { columnIndexes } = format;
  if (getCell(record, columnIndexes.Category) !== '') return false;
  const date = getCell(record, columnIndexes.Date);
  const description = getCell(record, columnIndexes.Description);
  const labels = date === '' || isBalanceRecord(record, format) ? [date, description] : [date];
  return labels.some((label) => TOTAL_LABEL.test(normalizeLabel(label)));
}

/**
 * Separates the rows from the footer. The footer is the trailing records without a cost or category,
 * in any language, and any total that a spreadsheet user added or moved by sorting.
 */
export function splitFooter(
  records: CsvRecord[],
  format: CsvRowFormat,
): { rowRecords: CsvRecord[]; footerRecords: CsvRecord[] } {
  const unlabeledRecords = records.filter((record) => !isLabeledTotal(record, format));
  const rowCount =
    unlabeledRecords.map((record) => isBalanceRecord(record, format)).lastIndexOf(false) + 1;
  const rowRecords = unlabeledRecords.slice(0, rowCount);
  const rowRecordSet = new Set(rowRecords);
  return { rowRecords, footerRecords: records.filter((record) => !rowRecordSet.has(record)) };
}

/** Throws a CsvParseError unless the member cells of `record` equal the sums of their columns. */
export function assertFooterMatches(
  record: CsvRecord,
  format: CsvRowFormat,
  sumsByCurrency: ReadonlyMap<string, number[]>,
): void {
  if (!hasNetAmounts(record, format)) return;
  const [firstCurrency] = sumsByCurrency.keys();
  const isCurrencyImplied =
    sumsByCurrency.size === 1 && getCell(record, format.columnIndexes.Currency) === '';
  const currency =
    isCurrencyImplied && firstCurrency ? firstCurrency : readCurrency(record, format);

  const sumsMinor = sumsByCurrency.get(currency);
  const balancesMinor = readNetAmounts(record, currency, format);
  if (balancesMinor.some((balanceMinor, index) => balanceMinor !== (sumsMinor?.[index] ?? 0))) {
    throw new CsvParseError('footer_mismatch', record.lineNumber, currency);
  }
}
