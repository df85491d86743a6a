import { describe, expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import { createExpenseWithBalances, formatTransfers } from '../../testing/repaymentFixtures.ts';
import { countDirectPayments, listDirectDebts } from './directDebts.ts';

describe('listDirectDebts', () => {
  it('nets the debts of two people', () => {
    const expenses = [
      createTestExpense({ paidBy: 'A' }),
      createTestExpense({ paidBy: 'B', amountMinor: 400 }),
    ];
    expect(formatTransfers(listDirectDebts(expenses, 'USD'))).toEqual(['B→A 300']);
  });

  it('reverses the debt for a refund', () => {
    expect(
      formatTransfers(listDirectDebts([createTestExpense({ amountMinor: -1000 })], 'USD')),
    ).toEqual(['A→B 500']);
  });

  it('divides a debt between several payers', () => {
    expect(
      formatTransfers(listDirectDebts([createExpenseWithBalances([30, 20, -50])], 'USD')),
    ).toEqual(['C→A 30', 'C→B 20']);
  });
});

describe('countDirectPayments', () => {
  it('omits a pair that has settled', () => {
    const expenses = [
      createTestExpense({ amountMinor: 90, splitBetween: ['A', 'B', 'C'] }),
      createTestPayment('B', 'A', 30),
    ];
    expect(countDirectPayments(expenses, 'USD')).toBe(1);
  });

  it('ignores other currencies', () => {
    expect(countDirectPayments([createTestExpense()], 'EUR')).toBe(0);
  });
});
