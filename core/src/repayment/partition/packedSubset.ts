import { countAmounts } from './amountCounts.ts';

/**
 * A subset of at most 30 amounts in one integer. Each distinct amount has a bit field that holds its
 * count, so equal amounts are interchangeable and subtraction removes one subset from another.
 */
export type PackedSubset = number;

export interface AmountField {
  amount: number;
  count: number;
  bitOffset: number;
  bitWidth: number;
}

export interface SubsetLayout {
  fields: AmountField[];
  fullSet: PackedSubset;
  /** The bit above each field, which a subtraction borrows from when that field underflows. */
  borrowMask: number;
}

export function createSubsetLayout(amounts: readonly number[]): SubsetLayout {
  const layout: SubsetLayout = { fields: [], fullSet: 0, borrowMask: 0 };
  let bitOffset = 0;
  for (const [amount, count] of countAmounts(amounts)) {
    const bitWidth = 32 - Math.clz32(count);
    layout.fields.push({ amount, count, bitOffset, bitWidth });
    layout.fullSet |= count << bitOffset;
    bitOffset += bitWidth;
    layout.borrowMask |= 1 << bitOffset;
  }
  return layout;
}

/** Returns the `subsets` that `superset` contains. `(a − b) ^ a ^ b` is the borrow into each bit. */
export function filterContained(
  { borrowMask }: SubsetLayout,
  subsets: readonly PackedSubset[],
  superset: PackedSubset,
): PackedSubset[] {
  return subsets.filter((subset) => (((superset - subset) ^ superset ^ subset) & borrowMask) === 0);
}

function readCount(subset: PackedSubset, { bitOffset, bitWidth }: AmountField): number {
  return (subset >> bitOffset) & ((1 << bitWidth) - 1);
}

/** Returns how many amounts of `subset` belong to `fields`. */
export function countInFields(subset: PackedSubset, fields: readonly AmountField[]): number {
  return fields.reduce((total, field) => total + readCount(subset, field), 0);
}

export function unpackSubset({ fields }: SubsetLayout, subset: PackedSubset): number[] {
  return fields.flatMap((field) => new Array<number>(readCount(subset, field)).fill(field.amount));
}
