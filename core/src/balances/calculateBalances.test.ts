import { expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import { type BalanceEntry, calculateBalances, getPersonBalances } from './calculateBalances.ts';

const EVERYONE = ['A', 'B', 'C'];

function getDollarBalances(...entries: BalanceEntry[]) {
  return Object.fromEntries(calculateBalances(entries).get('USD') ?? []);
}

it('gives each person what they paid minus what they owe', () => {
  const expense = createTestExpense({ amountMinor: 100, splitBetween: EVERYONE });
  expect(getDollarBalances(expense)).toEqual({ A: 66, B: -33, C: -33 });
});

it('credits each of several payers', () => {
  const payers = [
    { personId: 'A', amountMinor: 3000 },
    { personId: 'B', amountMinor: 2000 },
  ];
  expect(getDollarBalances(createTestExpense({ amountMinor: 5000, payers }))).toEqual({
    A: 500,
    B: -500,
  });
});

it('reaches positive zero after repayment', () => {
  const balances = getDollarBalances(
    createTestExpense({ amountMinor: 11_200, splitBetween: EVERYONE }),
    createTestPayment('B', 'A', 3733),
    createTestPayment('C', 'A', 3733),
  );
  expect(balances).toEqual({ A: 0, B: 0, C: 0 });
});

it('cancels an expense with a refund of the same amount', () => {
  const balances = getDollarBalances(
    createTestExpense({ amountMinor: 100, splitBetween: EVERYONE }),
    createTestExpense({ amountMinor: -100, splitBetween: EVERYONE }),
  );
  expect(balances).toEqual({ A: 0, B: 0, C: 0 });
});

it.each([
  ['a future-dated expense', createTestExpense({ date: '2199-01-01' })],
  ['a confirmed payment', createTestPayment('A', 'B', 500, { paymentStatus: 'confirmed' })],
])('counts %s', (_title, entry) => {
  expect(getDollarBalances(entry)).toEqual({ A: 500, B: -500 });
});

it.each([
  ['a deleted expense', createTestExpense({ deletedAt: '2027-01-06T12:00:00.000Z' })],
  ['a pending payment', createTestPayment('A', 'B', 500, { paymentStatus: 'pending' })],
  ['a failed payment', createTestPayment('A', 'B', 500, { paymentStatus: 'failed' })],
])('ignores %s', (_title, entry) => {
  expect(getDollarBalances(entry)).toEqual({});
});

it('never sums across currencies', () => {
  const balances = calculateBalances([
    createTestExpense({ currency: 'JPY', paidBy: 'B' }),
    createTestExpense({ currency: 'EUR' }),
  ]);
  expect(getPersonBalances(balances, 'A')).toEqual([
    { currency: 'EUR', amountMinor: 500 },
    { currency: 'JPY', amountMinor: -500 },
  ]);
});
