import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTestContent, createTestPayment } from '../../testing/factories.ts';
import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { assertValidContent } from '../expenses/assertValidContent.ts';
import { sumBy } from '../money/sumBy.ts';
import { convertContent } from './convertContent.ts';

function convertToEuros(content: ExpenseContent, rate = 0.87) {
  return convertContent(content, 'EUR', { rate, rateDate: '2027-01-04' });
}

it('records the source amount, the rate and its date', () => {
  expect(convertToEuros(createTestContent({ amountMinor: 1999 }))).toMatchObject({
    amountMinor: 1739,
    currency: 'EUR',
    convertedFrom: { amountMinor: 1999, currency: 'USD', rate: 0.87, rateDate: '2027-01-04' },
  });
});

it('keeps the values of a split by shares', () => {
  const shares = [
    { personId: 'A', value: 2 },
    { personId: 'B', value: 3 },
  ];

  expect(
    convertToEuros(createTestContent({ amountMinor: 1001, splitMode: 'shares', shares })).shares,
  ).toEqual([
    { personId: 'A', value: 2, owedMinor: 348 },
    { personId: 'B', value: 3, owedMinor: 523 },
  ]);
});

it('allocates an exact split from the converted total, not share by share', () => {
  const shares = [
    { personId: 'A', value: 50 },
    { personId: 'B', value: 50 },
  ];

  expect(
    convertToEuros(createTestContent({ amountMinor: 100, splitMode: 'exact', shares })).shares,
  ).toEqual([
    { personId: 'A', value: 44, owedMinor: 44 },
    { personId: 'B', value: 43, owedMinor: 43 },
  ]);
});

it('allocates payers in proportion', () => {
  const payers = [
    { personId: 'A', amountMinor: 3000 },
    { personId: 'B', amountMinor: 2000 },
  ];

  expect(convertToEuros(createTestContent({ amountMinor: 5000, payers })).payers).toEqual([
    { personId: 'A', amountMinor: 2610 },
    { personId: 'B', amountMinor: 1740 },
  ]);
});

it('omits a payer whose part rounds to zero', () => {
  const payers = [
    { personId: 'A', amountMinor: 999 },
    { personId: 'B', amountMinor: 1 },
  ];

  expect(convertToEuros(createTestContent({ payers }), 0.01).payers).toEqual([
    { personId: 'A', amountMinor: 10 },
  ]);
});

it('keeps receipt items adding up to the total', () => {
  const items = [50, 50].map((amountMinor) => ({ name: 'Tea', amountMinor, personIds: [] }));

  const converted = convertToEuros(createTestContent({ amountMinor: 100, items }));

  expect(converted.items.map(({ amountMinor }) => amountMinor)).toEqual([44, 43]);
});

it('refuses a total that rounds to zero', () => {
  expect(() => convertToEuros(createTestContent({ amountMinor: 1 }), 0.4)).toThrow(
    expect.objectContaining({ code: 'amount_zero' }),
  );
});

it('refuses a payment', () => {
  expect(() => convertToEuros(createTestPayment('A', 'B', 500))).toThrow(
    'kind payment cannot be converted',
  );
});

it('refuses the currency that the expense already has', () => {
  expect(() => convertToEuros(createTestContent({ currency: 'EUR' }))).toThrow(
    'toCurrency (EUR) must differ from currency',
  );
});

it('gives valid content for any payers, exact split, sign and rate', () => {
  const parts = fc.array(fc.integer({ min: 100, max: 10 ** 9 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(
      parts,
      fc.constantFrom(1, -1),
      fc.double({ min: 0.005, max: 500, noNaN: true }),
      (partsMinor, sign, rate) => {
        const content = createTestContent({
          amountMinor: sign * sumBy(partsMinor, (partMinor) => partMinor),
          payers: partsMinor.map((partMinor, index) => ({
            personId: `P${index}`,
            amountMinor: sign * partMinor,
          })),
          splitMode: 'exact',
          shares: partsMinor.map((value, index) => ({ personId: `P${index + 1}`, value })),
        });

        expect(() => assertValidContent(convertToEuros(content, rate))).not.toThrow();
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
