import { getCurrencyDecimals } from '../money/currencies.ts';
import type { DecimalMark } from '../money/getDecimalMark.ts';
import { negateAmount } from '../money/negateAmount.ts';
import { type AmountErrorCode, parseAmount } from '../money/parseAmount.ts';
import type { CsvRowErrorCode } from './csvImportTypes.ts';

export interface CsvNumberFormat {
  decimalMark: DecimalMark;
  /** False when `decimalMark` is only the convention for the file's delimiter. */
  isProven: boolean;
}

const MAX_TEXT_LENGTH = 60;
/** Has one reading in every locale, and is within the amount limit in every currency. */
const PLAIN_AMOUNT = /^(-?)(\d{1,10})(?:[.,](\d\d?))?$/;
/** Accounting formats show zero as a dash, with or without a currency sign. */
const EMPTY_AMOUNT = /^(?:[$£¥€]?\s*[-–—]\s*[$£¥€]?)?$/;
const PARENTHESIZED_AMOUNT = /^([^\d(-]*)\(([^-]+)\)([^\d-]*)$/;
const TRAILING_MINUS = /^([^-]+)-$/;
const ARITHMETIC_OPERATOR = /[*/×÷]|\d.*[-+−–]/;
const SINGLE_THOUSANDS_GROUP = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;

const LOCALE_BY_DECIMAL_MARK: Record<DecimalMark, string> = { '.': 'en', ',': 'de' };
const ROW_ERROR_CODES: Record<AmountErrorCode, CsvRowErrorCode> = {
  empty: 'amount_invalid',
  invalid: 'amount_invalid',
  division_by_zero: 'amount_invalid',
  ambiguous_separator: 'amount_ambiguous',
  too_many_decimals: 'amount_too_many_decimals',
  too_large: 'amount_too_large',
};

export function isEmptyAmount(cell: string): boolean {
  return EMPTY_AMOUNT.test(cell);
}

/** The fast path for nearly all cells. `parseAmount` uses BigInt, which is slow on Hermes. */
function parsePlainAmount(cell: string, decimals: number): number | null {
  const match = PLAIN_AMOUNT.exec(cell);
  const fractionDigits = match?.[3] ?? '';
  if (!match || fractionDigits.length > decimals) return null;
  const absoluteMinor = Number(match[2] + fractionDigits.padEnd(decimals, '0'));
  return match[1] ? negateAmount(absoluteMinor) : absoluteMinor;
}

/** Parses a cell to minor units, or returns an error code. An empty cell is 0. */
export function parseCsvAmount(
  cell: string,
  currency: string,
  { decimalMark, isProven }: CsvNumberFormat,
): number | CsvRowErrorCode {
  const decimals = getCurrencyDecimals(currency);
  const plainMinor = parsePlainAmount(cell, decimals);
  if (plainMinor !== null) return plainMinor;
  if (isEmptyAmount(cell)) return 0;
  if (cell.length > MAX_TEXT_LENGTH) return 'amount_invalid';

  let text = cell
    .normalize('NFKC')
    .replace(/^'/, '')
    .replace(PARENTHESIZED_AMOUNT, '-$1$2$3')
    .replace(TRAILING_MINUS, '-$1');
  // `parseAmount` would evaluate a misplaced date such as 1/2 as a division.
  if (ARITHMETIC_OPERATOR.test(text)) return 'amount_invalid';

  if (!isProven && SINGLE_THOUSANDS_GROUP.exec(text)?.[1] === decimalMark) {
    if (decimals === 2) return 'amount_ambiguous';
    if (decimals === 0) text = text.replace(decimalMark, '');
  }
  const result = parseAmount(text, currency, LOCALE_BY_DECIMAL_MARK[decimalMark]);
  return result.ok ? result.amountMinor : ROW_ERROR_CODES[result.errorCode];
}
