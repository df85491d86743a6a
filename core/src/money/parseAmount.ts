import { LIMITS } from '../limits.ts';
import { getCurrencyDecimals, getCurrencySymbol } from './currencies.ts';
import { divideHalfUp } from './divideHalfUp.ts';
import { type DecimalMark, getDecimalMark } from './getDecimalMark.ts';
import { parseDecimal } from './parseDecimal.ts';

export type AmountErrorCode =
  | 'empty'
  | 'invalid'
  | 'ambiguous_separator'
  | 'too_many_decimals'
  | 'division_by_zero'
  | 'too_large';

export type ParsedAmount =
  { ok: true; amountMinor: number } | { ok: false; errorCode: AmountErrorCode };

const MAX_TEXT_LENGTH = 200;
/** A Unicode currency sign with an optional country prefix, as in `US$`. */
const CURRENCY_SIGN = /[A-Z]{0,2}[$¢£¤¥֏؋৳฿៛\u20A0-\u20C0]/g;
/** Arabic and Persian keypads produce these. Both ranges start at a multiple of 16. */
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

function normalizeExpression(text: string, currency: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replaceAll(currency, '')
    .replace(CURRENCY_SIGN, '')
    .replaceAll(`${getCurrencySymbol(currency).toUpperCase()}.`, '')
    .replaceAll(getCurrencySymbol(currency).toUpperCase(), '')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066B/g, '.')
    .replace(/[’\u066C]/g, "'")
    .replace(/[\u200E\u200F]/g, '')
    .replace(/[−–]/g, '-')
    .replace(/×/g, '*')
    .replace(/÷/g, '/')
    .trim();
}

/** Evaluates an unsigned product such as `3*2.50/4` to minor units. */
function evaluateTerm(
  term: string,
  decimals: number,
  decimalMark: DecimalMark,
): bigint | AmountErrorCode {
  const factors = `*${term}`.split(/(?=[*/])/);
  let numerator = BigInt(10 ** decimals);
  let denominator = 1n;

  for (const factor of factors) {
    const operand = parseDecimal(factor.slice(1).trim(), decimalMark);
    if (!operand) return 'invalid';
    if (operand.isAmbiguous && decimals === 3) return 'ambiguous_separator';
    const isDivisor = factor.startsWith('/');
    numerator *= isDivisor ? operand.denominator : operand.numerator;
    denominator *= isDivisor ? operand.numerator : operand.denominator;
  }

  if (denominator === 0n) return 'division_by_zero';
  if (factors.length === 1 && numerator % denominator !== 0n) return 'too_many_decimals';
  return divideHalfUp(numerator, denominator);
}

/**
 * Parses typed or pasted text, including `+ - * /`, to minor units without floating-point
 * arithmetic. The result can be zero or negative. `locale` decides only whether a single separator
 * before exactly three digits is a decimal mark.
 */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, errorCode: 'invalid' };
  const expression = normalizeExpression(text, currency);
  if (expression === '') return { ok: false, errorCode: 'empty' };

  let totalMinor = 0n;
  for (const signedTerm of expression.split(/(?=[+-])/)) {
    const termMinor = evaluateTerm(
      signedTerm.replace(/^[+-]/, ''),
      getCurrencyDecimals(currency),
      getDecimalMark(locale),
    );
    if (typeof termMinor === 'string') return { ok: false, errorCode: termMinor };
    totalMinor += signedTerm.startsWith('-') ? -termMinor : termMinor;
  }

  const amountMinor = Number(totalMinor);
  if (Math.abs(amountMinor) > LIMITS.amountMinor) return { ok: false, errorCode: 'too_large' };
  return { ok: true, amountMinor };
}
