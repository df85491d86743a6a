import { describe, expect, it } from 'vitest';
import { createTestExpense } from '../../testing/factories.ts';
import { explainTransfer } from './explainTransfer.ts';
import { planGroupRepayments } from './planGroupRepayments.ts';

describe('explainTransfer', () => {
  it('subtracts the part of a direct debt that a third person pays', () => {
    const expenses = [
      createTestExpense({ paidBy: 'A', amountMinor: 120, splitBetween: ['A', 'B', 'C'] }),
      createTestExpense({ paidBy: 'B', amountMinor: 50, splitBetween: ['B', 'C'] }),
    ];
    const parties = { fromPersonId: 'B', toPersonId: 'A' };
    expect(explainTransfer(expenses, planGroupRepayments(expenses), 'USD', parties)).toEqual({
      plannedMinor: 15,
      direct: { totalMinor: 40, entries: [{ expense: expenses[0], amountMinor: 40 }] },
      adjustments: [{ personId: 'C', directMinor: -25, plannedMinor: 0, amountMinor: -25 }],
    });
  });

  it('identifies the debt behind a transfer between people with no direct debt', () => {
    const expenses = [
      createTestExpense({ paidBy: 'B', amountMinor: 10, splitBetween: ['A'] }),
      createTestExpense({ paidBy: 'C', amountMinor: 10, splitBetween: ['B'] }),
    ];
    const parties = { fromPersonId: 'A', toPersonId: 'C' };
    expect(explainTransfer(expenses, planGroupRepayments(expenses), 'USD', parties)).toEqual({
      plannedMinor: 10,
      direct: { totalMinor: 0, entries: [] },
      adjustments: [{ personId: 'B', directMinor: 10, plannedMinor: 0, amountMinor: 10 }],
    });
  });
});
