import { getDecimalMark } from '../money/getDecimalMark.ts';
import { parseDecimal } from '../money/parseDecimal.ts';

export type ParsedRate =
  { ok: true; rate: number } | { ok: false; errorCode: 'invalid' | 'ambiguous_separator' };

/** Parses a typed exchange rate, which is positive and can have either decimal mark. */
export function parseRate(text: string, locale: string): ParsedRate {
  const decimal = parseDecimal(text.trim(), getDecimalMark(locale));
  if (!decimal) return { ok: false, errorCode: 'invalid' };
  // Both readings of `1,085` are plausible rates.
  if (decimal.isAmbiguous) return { ok: false, errorCode: 'ambiguous_separator' };
  const rate = Number(decimal.numerator) / Number(decimal.denominator);
  return rate > 0 && Number.isFinite(rate)
    ? { ok: true, rate }
    : { ok: false, errorCode: 'invalid' };
}
