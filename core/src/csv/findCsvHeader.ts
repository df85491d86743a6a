import { KNOWN_CURRENCIES } from '../money/currencies.ts';
import { FIXED_COLUMNS, type FixedColumn, identifyColumn } from './csvColumns.ts';
import { CsvParseError } from './CsvParseError.ts';
import { parseCsvDate } from './parseCsvDate.ts';
import { type CsvRecord, getCell, readCsvRecords } from './readCsvRecords.ts';

type ColumnIndexes = Record<FixedColumn, number>;

export interface CsvHeader {
  headerRecord: CsvRecord;
  delimiter: string;
  columnIndexes: ColumnIndexes;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_RECORD_COUNT = 50;
const SEARCHED_TEXT_LENGTH = 32_768;
const STANDARD_INDEXES: ColumnIndexes = {
  Date: 0,
  Description: 1,
  Category: 2,
  Cost: 3,
  Currency: 4,
};

function matchColumnsByName({ cells }: CsvRecord): ColumnIndexes | null {
  const columns = cells.map(identifyColumn);
  const columnIndexes = { ...STANDARD_INDEXES };
  for (const column of FIXED_COLUMNS) {
    if (!columns.includes(column)) return null;
    columnIndexes[column] = columns.indexOf(column);
  }
  return columnIndexes;
}

function isStandardRow(record: CsvRecord): boolean {
  return (
    KNOWN_CURRENCIES.has(getCell(record, STANDARD_INDEXES.Currency).toUpperCase()) &&
    parseCsvDate(getCell(record, STANDARD_INDEXES.Date), 'dayFirst') !== null
  );
}

/** True when each leading cell is a word that does not contradict the standard column order. */
function canBeStandardHeader(record: CsvRecord): boolean {
  return FIXED_COLUMNS.every((column, columnIndex) => {
    const cell = getCell(record, columnIndex);
    return cell !== '' && !/\d/.test(cell) && (identifyColumn(cell) ?? column) === column;
  });
}

function matchHeader(records: CsvRecord[], delimiter: string): CsvHeader | null {
  for (const headerRecord of records) {
    const columnIndexes = matchColumnsByName(headerRecord);
    if (columnIndexes) return { headerRecord, delimiter, columnIndexes };
  }
  // A header in an unknown language is recognized by the rows below it.
  const firstRowIndex = records.findIndex(isStandardRow);
  if (firstRowIndex < 0) return null;
  const headerRecord = records.slice(0, firstRowIndex).reverse().find(canBeStandardHeader);
  return headerRecord ? { headerRecord, delimiter, columnIndexes: STANDARD_INDEXES } : null;
}

/** Finds the header below any notes, and with it the delimiter. Throws a CsvParseError if absent. */
export function findCsvHeader(text: string): CsvHeader {
  let partialHeader: CsvRecord | undefined;
  for (const delimiter of DELIMITERS) {
    const records = readCsvRecords(
      text.slice(0, SEARCHED_TEXT_LENGTH),
      delimiter,
      SEARCHED_RECORD_COUNT,
    );
    const header = matchHeader(records, delimiter);
    if (header) return header;
    partialHeader ??= records.find(({ cells }) => cells.filter(identifyColumn).length > 1);
  }
  if (!partialHeader) throw new CsvParseError('header_not_found', 1);
  const columns = partialHeader.cells.map(identifyColumn);
  const missingColumn = FIXED_COLUMNS.find((column) => !columns.includes(column));
  throw new CsvParseError('column_missing', partialHeader.lineNumber, missingColumn);
}
