import type { CsvError } from '@tallygrove/core/csv/csvImportTypes';
import { i18n } from '../../i18n/i18n';

export function getCsvErrorMessage({ errorCode, lineNumber, value }: CsvError): string {
  return i18n.t(`csv.errors.${errorCode}`, { lineNumber, value });
}
