import type { Money } from '@tallygrove/core/balances/calculateBalances';
import { getImpliedRate } from '@tallygrove/core/conversion/getImpliedRate';
import { parseRate } from '@tallygrove/core/conversion/parseRate';
import { parseAmountInput, validatePositiveAmount } from '../../i18n/amountInput';
import { getInputLocale } from '../../i18n/deviceLocale';
import { i18n } from '../../i18n/i18n';

/** The server's table, a typed rate, or the amount that a card was charged. */
export type RateSource = 'daily' | 'own' | 'charged';

export interface RateInput {
  toCurrency: string;
  rateSource: RateSource;
  rateText: string;
  /** True when `rateText` is units of the source currency for one unit of `toCurrency`. */
  isRateInverted: boolean;
  chargedText: string;
}

/** Has neither field until a number is typed. */
interface TypedRate {
  rate?: number;
  error?: string;
}

/** Empty, or the start of a number such as `0.006`, which is not yet an error. */
const INCOMPLETE_NUMBER = /^\s*0*[.,]?0*$/;

function readOwnRate({ rateText, isRateInverted }: RateInput): TypedRate {
  if (INCOMPLETE_NUMBER.test(rateText)) return {};
  const parsed = parseRate(rateText, getInputLocale());
  if (parsed.ok) return { rate: isRateInverted ? 1 / parsed.rate : parsed.rate };
  return {
    error: i18n.t(
      parsed.errorCode === 'invalid'
        ? 'conversion.ownRate.invalid'
        : 'shared.amountErrors.ambiguous_separator',
    ),
  };
}

function readChargedRate({ chargedText, toCurrency }: RateInput, source: Money): TypedRate {
  if (INCOMPLETE_NUMBER.test(chargedText)) return {};
  const charged = parseAmountInput(chargedText, toCurrency);
  const error = validatePositiveAmount(chargedText, toCurrency);
  if (!charged.ok || error) return { error };
  return {
    rate: getImpliedRate(source, { amountMinor: charged.amountMinor, currency: toCurrency }),
  };
}

export function readTypedRate(input: RateInput, source: Money): TypedRate {
  if (input.rateSource === 'daily') return {};
  return input.rateSource === 'own' ? readOwnRate(input) : readChargedRate(input, source);
}
