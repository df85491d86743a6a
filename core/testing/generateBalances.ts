import { negateAmount } from '../src/money/negateAmount.ts';
import { sumBy } from '../src/money/sumBy.ts';
import type { PersonBalance } from '../src/repayment/repaymentTypes.ts';
import type { Random } from './createRandom.ts';

type AmountGenerator = (count: number, random: Random) => number[];

/** Returns `count` amounts, the last of which makes their sum zero. */
function generateZeroSum(count: number, generateAmount: (index: number) => number): number[] {
  const amounts = Array.from({ length: count - 1 }, (_, index) => generateAmount(index));
  return [...amounts, negateAmount(sumBy(amounts, (amount) => amount))];
}

function generateSigned(random: Random, maxMagnitude: number): number {
  return random.pickItem([-1, 1]) * random.nextInteger(1, maxMagnitude);
}

function generatePlanted(count: number, random: Random): number[] {
  const size = count < 8 ? count : random.nextInteger(3, 5);
  const subset = generateZeroSum(size, () => generateSigned(random, 500_000));
  return size === count ? subset : [...subset, ...generatePlanted(count - size, random)];
}

function generateRepeated(count: number, random: Random): number[] {
  const amounts = Array.from(
    { length: 6 },
    (_, index) => (-1) ** index * random.nextInteger(1, 30),
  );
  return generateZeroSum(count, () => random.pickItem(amounts));
}

function generateFewCreditors(count: number, random: Random): number[] {
  const creditorCount = random.nextInteger(2, 7);
  const maxCredit = Math.ceil((30 * count) / creditorCount);
  return generateZeroSum(count, (index) =>
    index < creditorCount - 1
      ? 500 * random.nextInteger(1, maxCredit)
      : -500 * random.nextInteger(1, 40),
  );
}

/** Distributions of balances that stress different parts of the planner. */
export const AMOUNT_GENERATORS = {
  random: (count, random) => generateZeroSum(count, () => generateSigned(random, 5000)),
  smallIntegers: (count, random) => generateZeroSum(count, () => generateSigned(random, 12)),
  round: (count, random) => generateZeroSum(count, () => 500 * generateSigned(random, 60)),
  planted: generatePlanted,
  repeated: generateRepeated,
  fewCreditors: generateFewCreditors,
  // Odd credits and even debts leave no opposite pair and many zero-sum subsets.
  oddCredits: (count, random) =>
    generateZeroSum(count, (index) =>
      index % 2 === 0 ? 2 * random.nextInteger(1, 20) - 1 : -2 * random.nextInteger(1, 20),
    ),
  nearSafeLimit: (count, random) => {
    const unit = Math.floor(Number.MAX_SAFE_INTEGER / count / 11);
    return generateZeroSum(
      count,
      () => unit * generateSigned(random, 10) + random.nextInteger(-2, 2),
    );
  },
} satisfies Record<string, AmountGenerator>;

/** Assigns the ids A, B, C and so on, in ascending order. */
export function createTestBalances(balancesMinor: readonly number[]): PersonBalance[] {
  return balancesMinor.map((balanceMinor, index) => ({
    personId: String.fromCharCode('A'.charCodeAt(0) + index),
    balanceMinor,
  }));
}
