export interface Random {
  /** Returns an integer from `min` to `max`, both inclusive. */
  nextInteger(min: number, max: number): number;
  /** Returns true with the given probability. */
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const LCG_MULTIPLIER = 48_271;
const LCG_MODULUS = 2 ** 31 - 1;
/** Consecutive seeds give similar first outputs, so those are discarded. */
const DISCARDED_OUTPUT_COUNT = 8;

/** A seeded generator (MINSTD) for reproducible benchmark inputs and simulations. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (LCG_MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * LCG_MULTIPLIER) % LCG_MODULUS;
    return state / LCG_MODULUS;
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  for (let count = 0; count < DISCARDED_OUTPUT_COUNT; count += 1) nextFraction();

  return {
    nextInteger,
    nextBoolean: (probability) => nextFraction() < probability,
    pickItem(items) {
      const item = items[nextInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
