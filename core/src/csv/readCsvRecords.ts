import Papa from 'papaparse';

export interface CsvRecord {
  /** The 1-based line on which the record starts. A quoted cell can span several lines. */
  lineNumber: number;
  /** Trimmed, and at least one is not empty. */
  cells: string[];
  hasInvalidQuote: boolean;
}

const NEWLINE_SAMPLE_LENGTH = 65_536;
const QUOTED_TEXT = /"[^"]*"/g;

/** LF also covers CRLF and a mix of both, because the CR is trimmed with the last cell. */
function detectNewline(text: string): '\n' | '\r' {
  const sample = text.slice(0, NEWLINE_SAMPLE_LENGTH).replace(QUOTED_TEXT, '');
  return /\r\n|\r|\n/.exec(sample)?.[0] === '\r' ? '\r' : '\n';
}

/** Reads up to `maxRecordCount` non-blank records. */
export function readCsvRecords(
  text: string,
  delimiter: string,
  maxRecordCount: number,
): CsvRecord[] {
  // Papa's cursor does not count a byte-order mark.
  const content = text.replace(/^\uFEFF+/, '');
  const newline = detectNewline(content);
  const records: CsvRecord[] = [];
  let lineNumber = 1;
  let newlineIndex = content.indexOf(newline);

  Papa.parse<string[]>(content, {
    delimiter,
    newline,
    step({ data, errors, meta }, parser) {
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== '')) {
        records.push({ lineNumber, cells, hasInvalidQuote: errors.length > 0 });
      }
      while (newlineIndex >= 0 && newlineIndex < meta.cursor) {
        lineNumber += 1;
        newlineIndex = content.indexOf(newline, newlineIndex + 1);
      }
      if (records.length >= maxRecordCount) parser.abort();
    },
  });
  return records;
}

/** A spreadsheet may omit trailing empty cells, so a missing cell is empty. */
export function getCell({ cells }: CsvRecord, columnIndex: number): string {
  return cells[columnIndex] ?? '';
}
