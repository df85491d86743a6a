import { getCurrencyDecimals } from './currencies.ts';
import type { DecimalMark } from './getDecimalMark.ts';

/** Formats an amount for a text field or a CSV cell: ASCII minus, no grouping and no symbol. */
export function formatPlainAmount(
  amountMinor: number,
  currency: string,
  decimalMark: DecimalMark = '.',
): string {
  const decimals = getCurrencyDecimals(currency);
  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(decimals + 1, '0');
  if (decimals === 0) return sign + digits;
  return sign + digits.slice(0, -decimals) + decimalMark + digits.slice(-decimals);
}
