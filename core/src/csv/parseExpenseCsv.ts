import { LIMITS } from '../limits.ts';
import { sumBy } from '../money/sumBy.ts';
import { assertCsvText } from './assertCsvText.ts';
import { assertFooterMatches, splitFooter } from './csvFooter.ts';
import type { CsvError, CsvImportOptions, CsvRow, ParsedExpenseCsv } from './csvImportTypes.ts';
import { CsvParseError } from './CsvParseError.ts';
import { detectDateOrder } from './detectDateOrder.ts';
import { detectNumberFormat } from './detectNumberFormat.ts';
import { type CsvRowFormat, parseCsvRow } from './parseCsvRow.ts';
import type { CsvRecord } from './readCsvRecords.ts';
import { type CsvTable, readCsvTable } from './readCsvTable.ts';
import { sumNetAmounts } from './summarizeCsvImport.ts';

/** Rethrows anything but a CsvParseError, because only a defect can cause it. */
function toCsvError(error: unknown): CsvError {
  if (error instanceof CsvParseError) return error.details;
  throw error;
}

function collectErrors(
  records: CsvRecord[],
  processRecord: (record: CsvRecord) => void,
): CsvError[] {
  const errors: CsvError[] = [];
  for (const record of records) {
    try {
      processRecord(record);
    } catch (error) {
      errors.push(toCsvError(error));
    }
  }
  return errors;
}

function parseTable(table: CsvTable, options: CsvImportOptions): ParsedExpenseCsv {
  const { records, memberNames, headerRecord } = table;
  const format: CsvRowFormat = {
    ...table,
    dateOrder: options.dateOrder ?? detectDateOrder(table),
    numberFormat: detectNumberFormat(table),
  };

  const { rowRecords, footerRecords } = splitFooter(records, format);
  if (rowRecords.length > LIMITS.csvImportRowCount) throw new CsvParseError('too_many_rows', 1);
  if (rowRecords.length === 0) throw new CsvParseError('rows_missing', headerRecord.lineNumber);

  const rows: CsvRow[] = [];
  const rowErrors = collectErrors(rowRecords, (record) => rows.push(parseCsvRow(record, format)));
  if (!Number.isSafeInteger(sumBy(rows, ({ amountMinor }) => Math.abs(amountMinor)))) {
    throw new CsvParseError('total_too_large', 1);
  }
  // The footer includes the rejected rows, so it cannot be compared with the remaining ones.
  if (rowErrors.length > 0) return { memberNames, rows, errors: rowErrors };

  const sumsByCurrency = sumNetAmounts(rows);
  const footerErrors = collectErrors(footerRecords, (record) =>
    assertFooterMatches(record, format, sumsByCurrency),
  );
  return { memberNames, rows, errors: footerErrors };
}

/** Parses one group's export. It never throws: each problem in `text` is an item of `errors`. */
export function parseExpenseCsv(text: string, options: CsvImportOptions = {}): ParsedExpenseCsv {
  try {
    assertCsvText(text);
    return parseTable(readCsvTable(text), options);
  } catch (error) {
    return { memberNames: [], rows: [], errors: [toCsvError(error)] };
  }
}
