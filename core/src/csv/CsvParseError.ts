import type { CsvError, CsvErrorCode } from './csvImportTypes.ts';
import { truncateText } from './truncateText.ts';

const MAX_VALUE_LENGTH = 60;

/** Ends the parsing of a row or a file. `parseExpenseCsv` returns it as a `CsvError`. */
export class CsvParseError extends Error {
  readonly details: CsvError;

  constructor(errorCode: CsvErrorCode, lineNumber: number, value = '') {
    super(`${errorCode} at line ${lineNumber}`);
    this.name = 'CsvParseError';
    this.details = { lineNumber, errorCode, value: truncateText(value, MAX_VALUE_LENGTH) };
  }
}
