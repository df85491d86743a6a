import { describe, expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import { explainBalance } from './explainBalance.ts';

describe('explainBalance', () => {
  it('totals expenses, IOUs and payments separately', () => {
    const expenses = [
      createTestExpense({ amountMinor: 1000 }),
      createTestExpense({ kind: 'iou', paidBy: 'A', splitBetween: ['B'], amountMinor: 70 }),
      createTestExpense({ kind: 'iou', paidBy: 'B', splitBetween: ['A'], amountMinor: 20 }),
      createTestPayment('A', 'B', 5),
      createTestPayment('B', 'A', 300),
    ];
    expect(explainBalance(expenses, 'USD', 'A')).toMatchObject({
      balanceMinor: 255,
      paid: { totalMinor: 1000 },
      share: { totalMinor: 500 },
      lent: { totalMinor: 70 },
      borrowed: { totalMinor: 20 },
      sent: { totalMinor: 5 },
      received: { totalMinor: 300 },
    });
  });

  it('lists only the entries that contribute to a total', () => {
    const expense = createTestExpense();
    const expenses = [
      expense,
      createTestExpense({ splitBetween: ['A', 'C'] }),
      createTestExpense({ currency: 'EUR' }),
      createTestExpense({ deletedAt: '2027-01-06T00:00:00.000Z' }),
    ];
    expect(explainBalance(expenses, 'USD', 'B').share.entries).toEqual([
      { expense, amountMinor: 500 },
    ]);
  });
});
