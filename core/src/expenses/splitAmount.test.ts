import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIMITS } from '../limits.ts';
import { sumBy } from '../money/sumBy.ts';
import type { SplitMode } from './expenseEnums.ts';
import { splitAmount } from './splitAmount.ts';

function createShares(values: number[]) {
  return values.map((value, index) => ({ personId: `person-${100 + index}`, value }));
}

function listOwedMinor(amountMinor: number, splitMode: SplitMode, values: number[]) {
  return splitAmount(amountMinor, splitMode, createShares(values)).map(
    ({ owedMinor }) => owedMinor,
  );
}

it.each<[number, SplitMode, number[], number[]]>([
  [100, 'equal', [1, 1, 1], [34, 33, 33]],
  [500, 'equal', [1, 1, 1], [167, 167, 166]],
  [10_000, 'equal', [1, 1, 1], [3334, 3333, 3333]],
  [2_500_000_000, 'equal', [1, 1], [1_250_000_000, 1_250_000_000]],
  [4000, 'equal', [3, 1], [2000, 2000]],
  [-100, 'equal', [1, 1, 1], [-34, -33, -33]],
  [-1, 'equal', [1, 1], [-1, 0]],
  [-5000, 'exact', [3000, 2000], [-3000, -2000]],
  [10_000, 'percent', [16.1, 48.2, 35.7], [1610, 4820, 3570]],
  [10 ** 13, 'percent', [33.33, 66.67], [3_333_000_000_000, 6_667_000_000_000]],
  [1000, 'shares', [1, 1, 1, 1, 1, 1], [167, 167, 167, 167, 166, 166]],
  [1000, 'shares', [0, 1, 1, 1], [0, 334, 333, 333]],
  [1001, 'shares', [2, 3], [400, 601]],
  [1000, 'shares', [1.5, 0.5], [750, 250]],
])('splits %d by %s %j as %j', (amountMinor, splitMode, values, expectedOwedMinor) => {
  expect(listOwedMinor(amountMinor, splitMode, values)).toEqual(expectedOwedMinor);
});

it('assigns the remainder by id, whatever the order of shares', () => {
  const shares = splitAmount(100, 'equal', createShares([1, 1, 1]).reverse());
  expect(shares.map(({ owedMinor }) => owedMinor)).toEqual([33, 33, 34]);
});

it.each<[SplitMode, number[], string]>([
  ['equal', [], 'split_empty'],
  ['shares', [0, 0], 'split_empty'],
  ['exact', [3334, 3334, 3333], 'split_mismatch'],
  ['percent', [50, 30], 'split_mismatch'],
  ['percent', [33.333, 66.667], 'split_value_invalid'],
  ['shares', [-1, 2], 'split_value_invalid'],
  ['shares', [NaN, 2], 'split_value_invalid'],
  ['exact', [9999.5, 0.5], 'split_value_invalid'],
])('refuses %s %j with %s', (splitMode, values, code) => {
  expect(() => listOwedMinor(10_000, splitMode, values)).toThrow(expect.objectContaining({ code }));
});

it('refuses a person who is listed twice', () => {
  const shares = [...createShares([1]), ...createShares([1])];
  expect(() => splitAmount(100, 'equal', shares)).toThrow(
    expect.objectContaining({ code: 'duplicate_person' }),
  );
});

it('keeps each weighted part within 1.5 minor units of its exact proportion', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: LIMITS.amountMinor }),
      fc.array(fc.integer({ min: 1, max: LIMITS.shareValue }), {
        minLength: 1,
        maxLength: 100,
        size: 'max',
      }),
      (amountMinor, values) => {
        const totalValue = sumBy(values, (value) => value);
        const deviations = splitAmount(amountMinor, 'shares', createShares(values)).map(
          ({ value, owedMinor }) => Math.abs(owedMinor - (amountMinor * value) / totalValue),
        );
        expect(Math.max(...deviations)).toBeLessThanOrEqual(1.5);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
