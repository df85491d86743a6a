import type { AmountRange } from '@tallygrove/core/search/searchFilters';
import { formatAmountInput, getAmountErrorMessage, parseAmountInput } from '../../i18n/amountInput';
import { i18n } from '../../i18n/i18n';

/** An empty text leaves that side of the range open. */
export interface AmountRangeInput {
  currency: string;
  minText: string;
  maxText: string;
}

function parseBound(text: string, currency: string): number | null {
  const amount = parseAmountInput(text, currency);
  return amount.ok ? amount.amountMinor : null;
}

export function toAmountRangeInput({
  currency,
  minMinor,
  maxMinor,
}: AmountRange): AmountRangeInput {
  const formatBound = (boundMinor: number | null): string =>
    boundMinor === null ? '' : formatAmountInput(boundMinor, currency);
  return { currency, minText: formatBound(minMinor), maxText: formatBound(maxMinor) };
}

/** Takes validated input. Returns null when both sides are open. */
export function toAmountRange({
  currency,
  minText,
  maxText,
}: AmountRangeInput): AmountRange | null {
  const minMinor = parseBound(minText, currency);
  const maxMinor = parseBound(maxText, currency);
  return minMinor === null && maxMinor === null ? null : { currency, minMinor, maxMinor };
}

export function validateBound(text: string, { currency }: AmountRangeInput): string | undefined {
  if (text.trim() === '') return undefined;
  const amount = parseAmountInput(text, currency);
  if (!amount.ok) return getAmountErrorMessage(amount.errorCode, currency);
  return amount.amountMinor < 0 ? i18n.t('search.amountNegative') : undefined;
}

export function validateUpperBound(text: string, input: AmountRangeInput): string | undefined {
  const minMinor = parseBound(input.minText, input.currency) ?? 0;
  const maxMinor = parseBound(text, input.currency) ?? Infinity;
  const orderError = maxMinor < minMinor ? i18n.t('search.amountOrder') : undefined;
  return validateBound(text, input) ?? orderError;
}
