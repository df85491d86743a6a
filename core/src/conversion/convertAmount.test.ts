import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIMITS } from '../limits.ts';
import { convertAmount } from './convertAmount.ts';
import { getImpliedRate } from './getImpliedRate.ts';

it.each([
  [1999, 'USD', 0.87, 1739, 'EUR'],
  [50_000_000, 'IDR', 0.0000503, 2515, 'EUR'],
  [1000, 'EUR', 158.57, 1586, 'JPY'],
  [500, 'JPY', 0.0026, 1300, 'BHD'],
  [10_000, 'BHD', 400, 4000, 'JPY'],
  [9_999_999_999_999, 'USD', 0.999999, 9_999_989_999_999, 'EUR'],
])(
  'converts %i minor units of %s at %d to %i of %s',
  (amountMinor, currency, rate, expectedMinor, toCurrency) => {
    expect(convertAmount({ amountMinor, currency }, toCurrency, rate)).toBe(expectedMinor);
  },
);

it('rounds up a tie that floating point would round down', () => {
  expect(convertAmount({ amountMinor: 100, currency: 'USD' }, 'EUR', 1.005)).toBe(101);
});

it('rounds a refund like the expense that it reverses', () => {
  expect(convertAmount({ amountMinor: -100, currency: 'USD' }, 'EUR', 1.005)).toBe(-101);
});

it('refuses a result above the amount limit', () => {
  expect(() =>
    convertAmount({ amountMinor: LIMITS.amountMinor, currency: 'USD' }, 'EUR', 1.01),
  ).toThrow(expect.objectContaining({ code: 'amount_too_large' }));
});

it('gives exactly the charged amount at the rate implied by it', () => {
  const money = fc.record({
    amountMinor: fc.integer({ min: 1, max: LIMITS.amountMinor }),
    currency: fc.constantFrom('JPY', 'USD', 'BHD'),
  });
  fc.assert(
    fc.property(money, money, (source, charged) => {
      expect(convertAmount(source, charged.currency, getImpliedRate(source, charged))).toBe(
        charged.amountMinor,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
