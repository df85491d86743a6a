import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countMinimumTransfers } from '../../testing/countMinimumTransfers.ts';
import { createRandom } from '../../testing/createRandom.ts';
import { AMOUNT_GENERATORS, createTestBalances } from '../../testing/generateBalances.ts';
import { createAmountsArbitrary, formatTransfers } from '../../testing/repaymentFixtures.ts';
import { applyPayment, listOpenBalances } from './balanceMap.ts';
import { planGreedily } from './planGreedily.ts';
import { planRepayments } from './planRepayments.ts';

const planAmounts = (amounts: number[]) => planRepayments(createTestBalances(amounts));

function assertForAmounts(
  minCount: number,
  maxCount: number,
  numRuns: number,
  check: (amounts: number[]) => void,
) {
  fc.assert(fc.property(createAmountsArbitrary(minCount, maxCount), check), { seed: 1, numRuns });
}

describe('planRepayments', () => {
  it('finds three transfers where the greedy rule needs four', () => {
    expect(formatTransfers(planAmounts([-9, -8, 3, 6, 8]).transfers)).toEqual([
      'B→E 8',
      'A→D 6',
      'A→C 3',
    ]);
  });

  it('returns an empty minimal plan when every balance is zero', () => {
    expect(planAmounts([0, 0])).toEqual({ transfers: [], isMinimal: true });
  });

  it('breaks ties by person id', () => {
    expect(formatTransfers(planAmounts([-5, -5, 5, 5]).transfers)).toEqual(['A→C 5', 'B→D 5']);
  });

  it('is exact when the total credit is the largest safe integer', () => {
    const { transfers } = planAmounts([Number.MAX_SAFE_INTEGER, 1 - Number.MAX_SAFE_INTEGER, -1]);
    expect(formatTransfers(transfers)).toEqual(['B→A 9007199254740990', 'C→A 1']);
  });

  it('returns isMinimal false when the minimum is not proved', () => {
    expect(planAmounts(AMOUNT_GENERATORS.random(100, createRandom(1))).isMinimal).toBe(false);
  });

  it('throws when the balances do not sum to zero', () => {
    expect(() => planAmounts([5, -3])).toThrow('sum of balanceMinor (2) must be 0');
  });

  it('throws when a balance is not an integer', () => {
    expect(() => planAmounts([0.5, -0.5])).toThrow('must be safe integers');
  });

  it('clears every balance', () => {
    assertForAmounts(2, 100, 80, (amounts) => {
      const balances = new Map(
        createTestBalances(amounts).map(({ personId, balanceMinor }) => [personId, balanceMinor]),
      );
      for (const transfer of planAmounts(amounts).transfers) applyPayment(balances, transfer);
      expect(listOpenBalances(balances)).toEqual([]);
    });
  });

  it('never makes one person both pay and receive', () => {
    assertForAmounts(2, 100, 40, (amounts) => {
      const { transfers } = planAmounts(amounts);
      const senderIds = new Set(transfers.map(({ fromPersonId }) => fromPersonId));
      expect(transfers.filter(({ toPersonId }) => senderIds.has(toPersonId))).toEqual([]);
    });
  });

  it('matches the transfer count of the exhaustive algorithm', () => {
    assertForAmounts(4, 15, 400, (amounts) => {
      expect(planAmounts(amounts).transfers).toHaveLength(countMinimumTransfers(amounts));
    });
  });

  it('proves the minimum for up to 25 balances', () => {
    assertForAmounts(16, 25, 80, (amounts) => {
      expect(planAmounts(amounts).isMinimal).toBe(true);
    });
  });

  it('returns the greedy plan unless it finds a shorter one', () => {
    assertForAmounts(2, 100, 60, (amounts) => {
      const greedyTransfers = planGreedily(createTestBalances(amounts));
      const { transfers } = planAmounts(amounts);
      if (transfers.length === greedyTransfers.length) expect(transfers).toEqual(greedyTransfers);
      else expect(transfers.length).toBeLessThan(greedyTransfers.length);
    });
  });

  it('does not depend on input order', () => {
    const orderingsArbitrary = createAmountsArbitrary(2, 100)
      .map(createTestBalances)
      .chain((balances) =>
        fc.tuple(
          fc.constant(balances),
          fc.shuffledSubarray(balances, { minLength: balances.length }),
        ),
      );
    fc.assert(
      fc.property(orderingsArbitrary, ([balances, shuffledBalances]) => {
        expect(planRepayments(shuffledBalances)).toEqual(planRepayments(balances));
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
