import type { Money } from '../balances/calculateBalances.ts';
import { DomainError } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import { getCurrencyDecimals } from '../money/currencies.ts';
import { divideHalfUp } from '../money/divideHalfUp.ts';
import { negateAmount } from '../money/negateAmount.ts';

/** Reads `rate` as the decimal that it prints as: 0.87 is 87 × 10^−2, not the nearest binary fraction. */
function toDecimal(rate: number): { coefficient: bigint; exponent: number } {
  const [mantissa = '', exponentText] = rate.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  return { coefficient: BigInt(digits), exponent: Number(exponentText) - (digits.length - 1) };
}

function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
}

/**
 * Returns the minor units of `toCurrency` that an amount is worth at a positive `rate`. The product is
 * exact and is rounded once, half away from zero. Throws `amount_too_large` past the amount limit.
 */
export function convertAmount(
  { amountMinor, currency }: Money,
  toCurrency: string,
  rate: number,
): number {
  const { coefficient, exponent } = toDecimal(rate);
  const scale = exponent + getCurrencyDecimals(toCurrency) - getCurrencyDecimals(currency);
  const product = BigInt(Math.abs(amountMinor)) * coefficient;
  const absoluteMinor = Number(
    scale >= 0 ? product * getPowerOfTen(scale) : divideHalfUp(product, getPowerOfTen(-scale)),
  );
  if (absoluteMinor > LIMITS.amountMinor) {
    throw new DomainError(
      'amount_too_large',
      `amountMinor (${amountMinor}) at rate (${rate}) must not exceed ${LIMITS.amountMinor}`,
    );
  }
  return amountMinor < 0 ? negateAmount(absoluteMinor) : absoluteMinor;
}
