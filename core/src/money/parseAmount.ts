import { LIMITS } from '../limits.ts';
import { getCurrencyDecimals, getCurrencySymbol } from './currencies.ts';
import { evaluateExpression, type ExpressionErrorCode } from './evaluateExpression.ts';

export type AmountErrorCode = ExpressionErrorCode | 'too_large';

export type ParsedAmount =
  { ok: true; amountMinor: number } | { ok: false; errorCode: AmountErrorCode };

/** A Unicode currency sign with an optional country code, as in `US$` or the French `$US`. */
const CURRENCY_SIGN = /[A-Z]{0,2}[$¢£¤¥֏؋৳฿៛\u20A0-\u20C0＄￡￥￦円元원](?:[A-Z]{2})?/g;
/** Trimmed at the ends of a number but invalid inside one, so that `12€50` is never read as 1250. */
const SIGN_REPLACEMENT = '\t';

function removeCurrencySigns(text: string, currency: string): string {
  const symbol = getCurrencySymbol(currency).toUpperCase();
  return text
    .toUpperCase()
    .replaceAll(currency, SIGN_REPLACEMENT)
    .replace(CURRENCY_SIGN, SIGN_REPLACEMENT)
    .replaceAll(`${symbol}.`, SIGN_REPLACEMENT)
    .replaceAll(symbol, SIGN_REPLACEMENT);
}

/**
 * Parses typed or pasted text, including `+ - * /`, to minor units. The result can be zero or
 * negative. `locale` decides only whether a single separator before exactly three digits is a
 * decimal mark.
 */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  const result = evaluateExpression(
    removeCurrencySigns(text, currency),
    getCurrencyDecimals(currency),
    locale,
  );
  if (typeof result === 'string') return { ok: false, errorCode: result };
  if (Math.abs(result) > LIMITS.amountMinor) return { ok: false, errorCode: 'too_large' };
  return { ok: true, amountMinor: result };
}
