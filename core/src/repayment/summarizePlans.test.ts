import { describe, expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import { planGroupRepayments } from './planGroupRepayments.ts';
import { summarizePlans } from './summarizePlans.ts';

describe('summarizePlans', () => {
  const expenses = [
    createTestExpense({ paidBy: 'B', splitBetween: ['A'] }),
    createTestExpense({ paidBy: 'C', splitBetween: ['B'] }),
    createTestExpense({ currency: 'EUR' }),
  ];

  it('sums the counts over currencies', () => {
    expect(summarizePlans(expenses, planGroupRepayments(expenses))).toEqual({
      transferCount: 2,
      directCount: 3,
      isMinimal: true,
    });
  });

  it('counts no direct debts in a settled currency', () => {
    const entries = [...expenses, createTestPayment('A', 'C', 1000)];
    expect(summarizePlans(entries, planGroupRepayments(entries)).directCount).toBe(1);
  });

  it('is not minimal when one plan is unproved', () => {
    const plans = planGroupRepayments(expenses).map((plan) => ({
      ...plan,
      isMinimal: plan.currency === 'EUR',
    }));
    expect(summarizePlans(expenses, plans).isMinimal).toBe(false);
  });
});
