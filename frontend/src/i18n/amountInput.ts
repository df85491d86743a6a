import { getCurrencyDecimals } from '@tallygrove/core/money/currencies';
import { formatPlainAmount } from '@tallygrove/core/money/formatPlainAmount';
import { getDecimalMark } from '@tallygrove/core/money/getDecimalMark';
import {
  type AmountErrorCode,
  parseAmount,
  type ParsedAmount,
} from '@tallygrove/core/money/parseAmount';
import { getInputLocale } from './deviceLocale';
import { i18n } from './i18n';

export function parseAmountInput(text: string, currency: string): ParsedAmount {
  return parseAmount(text, currency, getInputLocale());
}

/** Returns the text that prefills an amount field. `parseAmountInput` reads it back exactly. */
export function formatAmountInput(amountMinor: number, currency: string): string {
  return formatPlainAmount(amountMinor, currency, getDecimalMark(getInputLocale()));
}

export function getAmountErrorMessage(errorCode: AmountErrorCode, currency: string): string {
  const decimals = getCurrencyDecimals(currency);
  const messageKey =
    errorCode === 'too_many_decimals' && decimals === 0 ? 'no_decimals' : errorCode;
  return i18n.t(`shared.amountErrors.${messageKey}`, { currency, decimals });
}

/** Returns the error for a field that needs an amount above zero, or undefined when it has one. */
export function validatePositiveAmount(text: string, currency: string): string | undefined {
  const amount = parseAmountInput(text, currency);
  if (!amount.ok) return getAmountErrorMessage(amount.errorCode, currency);
  return amount.amountMinor > 0 ? undefined : i18n.t('shared.amountErrors.not_positive');
}
