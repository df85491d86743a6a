import { expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import { calculatePersonTotals } from './calculatePersonTotals.ts';

const SINCE_2020 = { from: '2020-01-01', to: null };

it("sums each person's payments and shares, the largest share first", () => {
  const expenses = [
    createTestExpense({ amountMinor: 3000 }),
    createTestExpense({ amountMinor: 1000, paidBy: 'C', splitBetween: ['B'] }),
  ];

  expect(calculatePersonTotals(expenses, 'USD', SINCE_2020)).toEqual([
    { personId: 'B', paidMinor: 0, shareMinor: 2500 },
    { personId: 'A', paidMinor: 3000, shareMinor: 1500 },
    { personId: 'C', paidMinor: 1000, shareMinor: 0 },
  ]);
});

it.each([
  ['a payment', createTestPayment('B', 'A', 3000)],
  ['an IOU', createTestExpense({ kind: 'iou', splitBetween: ['B'] })],
  ['a deleted expense', createTestExpense({ deletedAt: '2027-01-06T00:00:00.000Z' })],
  ['another currency', createTestExpense({ currency: 'EUR' })],
  ['an expense outside dateRange', createTestExpense({ date: '2019-12-31' })],
])('excludes %s', (_description, expense) => {
  expect(calculatePersonTotals([expense], 'USD', SINCE_2020)).toEqual([]);
});
