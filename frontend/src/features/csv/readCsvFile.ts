import type { CsvDateOrder, ParsedExpenseCsv } from '@tallygrove/core/csv/csvImportTypes';
import { parseExpenseCsv } from '@tallygrove/core/csv/parseExpenseCsv';
import { LIMITS } from '@tallygrove/core/limits';
import type { PickedFile } from '../../platform/fileTypes';
import { yieldToEventLoop } from '../../platform/yieldToEventLoop';

export interface CsvFile extends ParsedExpenseCsv {
  name: string;
  text: string;
}

export async function parseCsvFile(
  name: string,
  text: string,
  dateOrder?: CsvDateOrder,
): Promise<CsvFile> {
  // The busy state must render before the parser blocks the thread.
  await yieldToEventLoop();
  return { name, text, ...parseExpenseCsv(text, { dateOrder }) };
}

/** Bytes that are not UTF-8 decode to U+FFFD, which the parser reports with its line. */
export async function readCsvFile({ name, sizeBytes, readBytes }: PickedFile): Promise<CsvFile> {
  if (sizeBytes > LIMITS.csvImportBytes) {
    const error = { errorCode: 'file_too_large', lineNumber: 1, value: '' } as const;
    return { name, text: '', memberNames: [], rows: [], errors: [error] };
  }
  return parseCsvFile(name, new TextDecoder().decode(await readBytes()));
}
