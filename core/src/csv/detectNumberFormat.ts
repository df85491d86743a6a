import type { DecimalMark } from '../money/getDecimalMark.ts';
import type { CsvNumberFormat } from './parseCsvAmount.ts';
import { getCell } from './readCsvRecords.ts';
import type { CsvTable } from './readCsvTable.ts';

/** A mark cannot group thousands before 1 or 2 digits, or after a lone zero or the other mark. */
const DECIMAL_POINT_EVIDENCE = /\.\d\d?(?![\d.,])|(?:^-?0|,\d{3})\.\d/;
const DECIMAL_COMMA_EVIDENCE = /,\d\d?(?![\d.,])|(?:^-?0|\.\d{3}),\d/;

/** Infers the decimal mark from the amounts that allow only one, or else from the delimiter. */
export function detectNumberFormat(table: CsvTable): CsvNumberFormat {
  const amountColumnIndexes = [table.columnIndexes.Cost, ...table.memberColumnIndexes];
  const hasEvidence = (pattern: RegExp): boolean =>
    table.records.some((record) =>
      amountColumnIndexes.some((columnIndex) => pattern.test(getCell(record, columnIndex))),
    );

  const hasDecimalPoint = hasEvidence(DECIMAL_POINT_EVIDENCE);
  if (hasDecimalPoint !== hasEvidence(DECIMAL_COMMA_EVIDENCE)) {
    return { decimalMark: hasDecimalPoint ? '.' : ',', isProven: true };
  }
  const decimalMark: DecimalMark = table.delimiter === ',' ? '.' : ',';
  return { decimalMark, isProven: false };
}
