import { divideHalfUp } from './divideHalfUp.ts';
import { type DecimalMark, getDecimalMark } from './getDecimalMark.ts';
import { parseDecimal } from './parseDecimal.ts';

export type ExpressionErrorCode =
  'empty' | 'invalid' | 'ambiguous_separator' | 'too_many_decimals' | 'division_by_zero';

const MAX_TEXT_LENGTH = 200;
/** Arabic, Persian and East Asian keypads produce these. Each range starts at a multiple of 16. */
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

function normalizeExpression(text: string): string {
  return text
    .replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066B．]/g, '.')
    .replace(/，/g, ',')
    .replace(/[’\u066C]/g, "'")
    .replace(/[\u00A0\u2009\u202F]/g, ' ')
    .replace(/[\u200E\u200F]/g, '')
    .replace(/＋/g, '+')
    .replace(/[−–－]/g, '-')
    .replace(/[×＊]/g, '*')
    .replace(/[÷／]/g, '/')
    .trim();
}

/** Evaluates an unsigned product such as `3*2.50/4`. */
function evaluateTerm(
  term: string,
  decimals: number,
  decimalMark: DecimalMark,
): bigint | ExpressionErrorCode {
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
 * Evaluates numbers joined by `+ - * /` without floating-point arithmetic, and returns the result
 * multiplied by 10 to the power of `decimals`.
 */
export function evaluateExpression(
  text: string,
  decimals: number,
  locale: string,
): number | ExpressionErrorCode {
  if (text.length > MAX_TEXT_LENGTH) return 'invalid';
  const expression = normalizeExpression(text);
  if (expression === '') return 'empty';

  let total = 0n;
  for (const signedTerm of expression.split(/(?=[+-])/)) {
    const term = evaluateTerm(signedTerm.replace(/^[+-]/, ''), decimals, getDecimalMark(locale));
    if (typeof term === 'string') return term;
    total += signedTerm.startsWith('-') ? -term : term;
  }
  return Number(total);
}
