import type { Share, ShareInput } from '../api/expenseSchemas.ts';
import { DomainError } from '../errors.ts';
import { LIMITS } from '../limits.ts';
import { allocateByWeight, allocateEqually } from '../money/allocateAmount.ts';
import { negateAmount } from '../money/negateAmount.ts';
import { sumBy } from '../money/sumBy.ts';
import type { SplitMode } from './expenseEnums.ts';

export const TOTAL_PERCENT_HUNDREDTHS = 10_000;

/** Percent and share values have at most two decimals and are summed as integer hundredths. */
export function toHundredths(value: number): number {
  const hundredths = Math.round(value * 100);
  if (value >= 0 && value <= LIMITS.shareValue && hundredths / 100 === value) return hundredths;
  throw new DomainError(
    'split_value_invalid',
    `value (${value}) must be between 0 and ${LIMITS.shareValue} with at most 2 decimals`,
  );
}

function toExactMinor(value: number): number {
  if (Number.isSafeInteger(value) && value >= 0) return value;
  throw new DomainError(
    'split_value_invalid',
    `value (${value}) must be a non-negative integer in an exact split`,
  );
}

/**
 * Returns the unassigned part of a split: minor units for `exact`, hundredths of a percent for
 * `percent`, and 0 for the other modes. It is negative when too much is assigned.
 */
export function getSplitRemainder(
  amountMinor: number,
  splitMode: SplitMode,
  shares: readonly ShareInput[],
): number {
  if (splitMode === 'exact')
    return Math.abs(amountMinor) - sumBy(shares, ({ value }) => toExactMinor(value));
  if (splitMode === 'percent')
    return TOTAL_PERCENT_HUNDREDTHS - sumBy(shares, ({ value }) => toHundredths(value));
  return 0;
}

function allocateShares(
  absoluteMinor: number,
  splitMode: SplitMode,
  shares: readonly ShareInput[],
): Map<string, number> {
  if (splitMode === 'equal')
    return allocateEqually(
      absoluteMinor,
      shares.map(({ personId }) => personId),
    );
  if (splitMode === 'exact') return new Map(shares.map(({ personId, value }) => [personId, value]));
  return allocateByWeight(
    absoluteMinor,
    shares.map(({ personId, value }) => ({ personId, weight: toHundredths(value) })),
  );
}

/**
 * Calculates what each person owes, in the order of `shares`. `value` is ignored for `equal`, and is
 * minor units for `exact`, a percentage for `percent` and a weight for `shares`. A refund has a
 * negative `amountMinor` and non-negative values. Throws a DomainError for an invalid split.
 */
export function splitAmount(
  amountMinor: number,
  splitMode: SplitMode,
  shares: readonly ShareInput[],
): Share[] {
  if (shares.length === 0 || (splitMode === 'shares' && shares.every(({ value }) => value === 0))) {
    throw new DomainError(
      'split_empty',
      'shares must include at least one person with a positive weight',
    );
  }
  if (new Set(shares.map(({ personId }) => personId)).size < shares.length) {
    throw new DomainError('duplicate_person', 'shares must list each personId once');
  }
  const remainder = getSplitRemainder(amountMinor, splitMode, shares);
  if (remainder !== 0) {
    throw new DomainError(
      'split_mismatch',
      `${splitMode} split has remainder ${remainder}, expected 0`,
    );
  }

  const partByPersonId = allocateShares(Math.abs(amountMinor), splitMode, shares);
  return shares.map(({ personId, value }) => {
    const partMinor = partByPersonId.get(personId) ?? 0;
    return { personId, value, owedMinor: amountMinor < 0 ? negateAmount(partMinor) : partMinor };
  });
}
