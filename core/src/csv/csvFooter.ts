import { CsvParseError } from './CsvParseError.ts';
import { normalizeLabel } from './normalizeLabel.ts';
import { type CsvRowFormat, hasNetAmounts, readCurrency, readNetAmounts } from './parseCsvRow.ts';
import { type CsvRecord, getCell } from './readCsvRecords.ts';

const TOTAL_LABEL =
  /^(grand total|totals?|totale|totaal|sum|summe|suma|gesamt\w*|razem|saldo|solde)\b/;

/**
 * A balance footer has no cost and no category, in any language. A sum row added in a spreadsheet
 * has a label such as "Total", and no date or category.
 */
export function isFooterRecord(record: CsvRecord, format: CsvRowFormat): boolean {
  const { columnIndexes } = format;
  if (getCell(record, columnIndexes.Category) !== '') return false;
  if (getCell(record, columnIndexes.Cost) === '' && hasNetAmounts(record, format)) return true;
  const label = getCell(record, columnIndexes.Date) || getCell(record, columnIndexes.Description);
  return TOTAL_LABEL.test(normalizeLabel(label));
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
