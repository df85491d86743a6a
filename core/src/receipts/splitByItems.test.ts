import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIMITS } from '../limits.ts';
import { sumBy } from '../money/sumBy.ts';
import { splitByItems } from './splitByItems.ts';

const PERSON_IDS = ['A', 'B', 'C'];

function createItem(amountMinor: number, ...personIds: string[]) {
  return { name: 'Item', amountMinor, personIds };
}

function getOwedAmounts(items: ReturnType<typeof createItem>[], totalMinor: number) {
  const shares = splitByItems(items, totalMinor, PERSON_IDS);
  return Object.fromEntries(shares.map(({ personId, value }) => [personId, value]));
}

it('shares tax and tip in proportion to the items', () => {
  expect(getOwedAmounts([createItem(3000, 'A'), createItem(1000, 'B')], 4800)).toEqual({
    A: 3600,
    B: 1200,
  });
});

it('divides an item equally between its assignees', () => {
  expect(getOwedAmounts([createItem(1000, 'A', 'C'), createItem(200, 'C')], 1200)).toEqual({
    A: 500,
    C: 700,
  });
});

it('divides an unassigned item between all people', () => {
  expect(getOwedAmounts([createItem(900), createItem(100, 'B')], 1000)).toEqual({
    A: 300,
    B: 400,
    C: 300,
  });
});

it('rounds once, after tax is added', () => {
  expect(getOwedAmounts([createItem(1000)], 1200)).toEqual({ A: 400, B: 400, C: 400 });
});

it('gives the remainder to the first person by id', () => {
  expect(getOwedAmounts([createItem(1000)], 1000)).toEqual({ A: 334, B: 333, C: 333 });
});

it('shares an unassigned discount in proportion', () => {
  const items = [createItem(3000, 'A'), createItem(1000, 'B'), createItem(-400)];

  expect(getOwedAmounts(items, 3600)).toEqual({ A: 2700, B: 900 });
});

it('gives an assigned discount to its assignee', () => {
  const items = [createItem(3000, 'A'), createItem(1000, 'B'), createItem(-400, 'B')];

  expect(getOwedAmounts(items, 3600)).toEqual({ A: 3000, B: 600 });
});

it('omits a person whose discount exceeds their items', () => {
  expect(getOwedAmounts([createItem(3000, 'A'), createItem(-400, 'B')], 2600)).toEqual({ A: 2600 });
});

it('ignores an assignee who is not in personIds', () => {
  expect(getOwedAmounts([createItem(1000, 'A', 'Z')], 1000)).toEqual({ A: 1000 });
});

it('returns no shares when no item is positive', () => {
  expect(getOwedAmounts([createItem(0, 'A'), createItem(-100)], 1000)).toEqual({});
});

it('returns values that sum to totalMinor', () => {
  const amounts = fc.integer({ min: 1, max: LIMITS.amountMinor });
  const itemLists = fc.array(
    fc.record({
      name: fc.constant('Item'),
      amountMinor: amounts,
      personIds: fc.subarray(PERSON_IDS),
    }),
    { minLength: 1, maxLength: LIMITS.receiptItemCount, size: 'max' },
  );

  fc.assert(
    fc.property(itemLists, amounts, (items, totalMinor) => {
      expect(sumBy(splitByItems(items, totalMinor, PERSON_IDS), ({ value }) => value)).toBe(
        totalMinor,
      );
    }),
    { seed: 1 },
  );
});
