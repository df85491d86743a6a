import { compareStrings } from '../compareStrings.ts';
import { divideHalfUp } from './divideHalfUp.ts';
import { sumBy } from './sumBy.ts';

export interface PersonWeight {
  personId: string;
  /** A non-negative safe integer. */
  weight: number;
}

/** Divides a non-negative amount equally. The first people by id take one extra unit each. */
export function allocateEqually(
  amountMinor: number,
  personIds: readonly string[],
): Map<string, number> {
  const remainderMinor = amountMinor % personIds.length;
  const baseMinor = (amountMinor - remainderMinor) / personIds.length;
  const sortedIds = [...personIds].sort(compareStrings);
  return new Map(
    sortedIds.map((personId, index) => [personId, baseMinor + (index < remainderMinor ? 1 : 0)]),
  );
}

/**
 * Divides a non-negative amount in proportion to `weights`, at least one of which is positive.
 * Each part is rounded half up. A positive remainder goes one unit each to the first people by id;
 * a negative one comes from the last people by id who were rounded up. People with weight 0 are
 * absent from the result.
 */
export function allocateByWeight(
  amountMinor: number,
  weights: readonly PersonWeight[],
): Map<string, number> {
  const totalWeight = BigInt(sumBy(weights, ({ weight }) => weight));
  const parts = weights
    .filter(({ weight }) => weight > 0)
    .sort((left, right) => compareStrings(left.personId, right.personId))
    .map(({ personId, weight }) => {
      const product = BigInt(amountMinor) * BigInt(weight);
      const rounded = divideHalfUp(product, totalWeight);
      return { personId, partMinor: Number(rounded), isRoundedUp: rounded * totalWeight > product };
    });

  const remainderMinor = amountMinor - sumBy(parts, ({ partMinor }) => partMinor);
  const adjustedParts =
    remainderMinor >= 0
      ? parts.slice(0, remainderMinor)
      : parts.filter((part) => part.isRoundedUp).slice(remainderMinor);
  for (const part of adjustedParts) part.partMinor += Math.sign(remainderMinor);

  return new Map(parts.map(({ personId, partMinor }) => [personId, partMinor]));
}
