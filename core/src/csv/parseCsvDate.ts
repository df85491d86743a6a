import { isSupportedDate } from '../dates/calendarDate.ts';
import type { CsvDateOrder } from './csvImportTypes.ts';
import { normalizeLabel } from './normalizeLabel.ts';

const MAX_TEXT_LENGTH = 60;
const DAY_MS = 86_400_000;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Two-digit years from this value are in the 1900s. */
const CENTURY_PIVOT = 70;

const TIME_SUFFIX =
  /(?:T|,?\s+)\d{1,2}:\d\d[\d:.]*\s*(?:[ap]\.?\s?m\.?)?\s*(?:Z|UTC|GMT)?(?:[+-][\d:]+)?$/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/.年\s]+(\d{1,2})[-/.月\s]+(\d{1,2})[.日]?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.\s]+(\d{1,2})[-/.\s]+(\d{4}|\d\d)\.?$/;
const SERIAL_DATE = /^\d{5}(?:[.,]\d+)?$/;

/** Matches the start of each month's normalized name in the app's languages, January first. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen|sty)/,
  /^(feb|fev|lut)/,
  /^(mar|maa|mrt|mrz)/,
  /^(apr|abr|avr|kwi)/,
  /^(may|mai|mag|mei|maj)/,
  /^(jun|juin|giu|cze)/,
  /^(jul|juil|lug|lip)/,
  /^(aug|ago|aou|sie)/,
  /^(sep|set|wrz)/,
  /^(oct|okt|ott|out|paz)/,
  /^(nov|lis)/,
  /^(dec|dez|dic|gru)/,
];

function buildDate(yearText = '', monthText = '', dayText = ''): string | null {
  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const year = yearText.length === 2 ? century + yearText : yearText;
  const date = `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  if (date.length !== 'YYYY-MM-DD'.length || !isSupportedDate(date)) return null;
  // A day or month that does not exist overflows into another month.
  const monthIndex = Number(monthText) - 1;
  const instant = new Date(Date.UTC(Number(year), monthIndex, Number(dayText)));
  return instant.getUTCMonth() === monthIndex ? date : null;
}

function parseSerialDate(text: string): string | null {
  const instant = new Date(SPREADSHEET_EPOCH_MS + Number.parseInt(text, 10) * DAY_MS);
  const date = instant.toISOString().slice(0, 10);
  return isSupportedDate(date) ? date : null;
}

function parseNamedMonthDate(text: string): string | null {
  // The last match is used because a leading weekday can resemble a month, as "martes" does.
  const month = (normalizeLabel(text).match(/[a-z]+/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter((monthNumber) => monthNumber > 0)
    .pop();
  const [first, second, ...otherNumbers] = text.match(/\d+/g) ?? [];
  if (!month || !first || !second || otherNumbers.length > 0) return null;
  return first.length === 4
    ? buildDate(first, String(month), second)
    : buildDate(second, String(month), first);
}

/**
 * Parses a date as spreadsheets write it to `YYYY-MM-DD`, ignoring a time of day. `dateOrder`
 * applies only when both orders give a valid date. Returns null for an invalid or unsupported date.
 */
export function parseCsvDate(cell: string, dateOrder: CsvDateOrder): string | null {
  if (cell.length > MAX_TEXT_LENGTH) return null;
  const text = cell.replace(/^'/, '').replace(TIME_SUFFIX, '');

  const yearFirstMatch = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (yearFirstMatch) return buildDate(yearFirstMatch[1], yearFirstMatch[2], yearFirstMatch[3]);

  const yearLastMatch = YEAR_LAST_DATE.exec(text);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    const dayFirstDate = buildDate(year, second, first);
    const monthFirstDate = buildDate(year, first, second);
    return dateOrder === 'dayFirst'
      ? (dayFirstDate ?? monthFirstDate)
      : (monthFirstDate ?? dayFirstDate);
  }

  return SERIAL_DATE.test(text) ? parseSerialDate(text) : parseNamedMonthDate(text);
}
