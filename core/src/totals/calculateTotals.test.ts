import { expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import type { Expense } from '../api/expenseSchemas.ts';
import { calculateTotals } from './calculateTotals.ts';

function createGroup(expenses: Expense[], myPersonId = 'A') {
  return { expenses, me: { id: myPersonId } };
}

it('sums the total, my share and what I paid', () => {
  const group = createGroup([
    createTestExpense({ amountMinor: 3000 }),
    createTestExpense({ amountMinor: 1000, paidBy: 'B' }),
  ]);

  expect(calculateTotals([group])).toMatchObject([
    { currency: 'USD', expenseCount: 2, spentMinor: 4000, myShareMinor: 2000, myPaidMinor: 3000 },
  ]);
});

it('excludes payments, IOUs and deleted expenses', () => {
  const group = createGroup([
    createTestExpense({ amountMinor: 6000 }),
    createTestPayment('B', 'A', 3000),
    createTestExpense({ kind: 'iou', splitBetween: ['B'] }),
    createTestExpense({ deletedAt: '2027-01-06T00:00:00.000Z' }),
  ]);

  expect(calculateTotals([group])).toMatchObject([{ expenseCount: 1, spentMinor: 6000 }]);
});

it('subtracts refunds', () => {
  const group = createGroup([
    createTestExpense({ amountMinor: 6000 }),
    createTestExpense({ amountMinor: -2000 }),
  ]);

  expect(calculateTotals([group])).toMatchObject([
    { spentMinor: 4000, myShareMinor: 2000, myPaidMinor: 4000 },
  ]);
});

it('keeps currencies separate, the most used first', () => {
  const group = createGroup(
    ['EUR', 'JPY', 'JPY'].map((currency) => createTestExpense({ currency })),
  );

  expect(calculateTotals([group])).toMatchObject([
    { currency: 'JPY', spentMinor: 2000 },
    { currency: 'EUR', spentMinor: 1000 },
  ]);
});

it('sums each category, the largest first', () => {
  const group = createGroup([
    createTestExpense({ categoryId: 'food', amountMinor: 1000 }),
    createTestExpense({ categoryId: 'rent', amountMinor: 9000, splitBetween: ['B'] }),
    createTestExpense({ categoryId: 'food', amountMinor: 500 }),
  ]);

  expect(calculateTotals([group])[0]?.categories).toEqual([
    { categoryId: 'rent', spentMinor: 9000, myShareMinor: 0 },
    { categoryId: 'food', spentMinor: 1500, myShareMinor: 750 },
  ]);
});

it('includes both bounds of the date range', () => {
  const dates = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'];
  const group = createGroup(dates.map((date) => createTestExpense({ date })));

  expect(calculateTotals([group], { from: '2027-03-01', to: '2027-03-31' })).toMatchObject([
    { expenseCount: 2 },
  ]);
});

it("uses the user's own person in each group", () => {
  const groups = [
    createGroup([createTestExpense({ amountMinor: 1000, splitBetween: ['A'] })], 'A'),
    createGroup([createTestExpense({ amountMinor: 200, splitBetween: ['B'] })], 'B'),
  ];

  expect(calculateTotals(groups)).toMatchObject([{ myShareMinor: 1200, myPaidMinor: 1000 }]);
});
