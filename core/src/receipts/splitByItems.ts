import type { ReceiptItem, ShareInput } from '../api/expenseSchemas.ts';
import { allocateByWeight, type PersonWeight } from '../money/allocateAmount.ts';
import { sumBy } from '../money/sumBy.ts';

function listSharingPersonIds(item: ReceiptItem, personIds: readonly string[]): readonly string[] {
  const assignedIds = personIds.filter((personId) => item.personIds.includes(personId));
  if (assignedIds.length > 0) return assignedIds;
  // An unassigned discount adds no weight, so it is shared in proportion, as tax is.
  return item.amountMinor > 0 ? personIds : [];
}

function calculateWeights(
  items: readonly ReceiptItem[],
  personIds: readonly string[],
): PersonWeight[] {
  // The largest scale that keeps every sum a safe integer. It preserves the fractions of a minor
  // unit in a shared item, so that only the final allocation rounds.
  const absoluteMinor = sumBy(items, ({ amountMinor }) => Math.abs(amountMinor));
  const scale = Math.floor(Number.MAX_SAFE_INTEGER / Math.max(1, absoluteMinor));

  const weightByPersonId = new Map<string, number>();
  for (const item of items) {
    const sharingIds = listSharingPersonIds(item, personIds);
    for (const personId of sharingIds) {
      const itemWeight = item.amountMinor * (scale / sharingIds.length);
      weightByPersonId.set(personId, (weightByPersonId.get(personId) ?? 0) + itemWeight);
    }
  }
  return Array.from(weightByPersonId, ([personId, weight]) => ({
    personId,
    weight: Math.floor(weight),
  })).filter(({ weight }) => weight > 0);
}

/**
 * Returns the values of an exact split of the non-negative `totalMinor`, in proportion to each
 * person's items, which shares tax, tip and discounts in the same proportion. An unassigned item is
 * shared by all of `personIds`. People who owe nothing are omitted, so the result is empty when no
 * one's items sum to a positive amount.
 */
export function splitByItems(
  items: readonly ReceiptItem[],
  totalMinor: number,
  personIds: readonly string[],
): ShareInput[] {
  const weights = calculateWeights(items, personIds);
  if (weights.length === 0) return [];
  const owedByPersonId = allocateByWeight(totalMinor, weights);
  return personIds
    .map((personId) => ({ personId, value: owedByPersonId.get(personId) ?? 0 }))
    .filter(({ value }) => value > 0);
}
