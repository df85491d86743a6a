import type { ImportHeader } from '../api/csvSchemas.ts';
import type { CsvRow } from './csvImportTypes.ts';

export const IMPORT_CONTENT_TYPE = 'application/x-ndjson';

/** Formats the body of `POST /imports`. */
export function formatImportBody(header: ImportHeader, rows: readonly CsvRow[]): string {
  return [header, ...rows].map((value) => JSON.stringify(value)).join('\n');
}
