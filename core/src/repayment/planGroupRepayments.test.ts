import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../../testing/createRandom.ts';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import {
  createAmountsArbitrary,
  createExpenseWithBalances,
  formatTransfers,
} from '../../testing/repaymentFixtures.ts';
import type { Expense } from '../api/expenseSchemas.ts';
import { planGroupRepayments } from './planGroupRepayments.ts';
import { getCurrencyTransfers } from './transfers.ts';

const planTransfers = (expenses: Expense[]) =>
  getCurrencyTransfers(planGroupRepayments(expenses), 'USD');
const formatPlan = (expenses: Expense[]) => formatTransfers(planTransfers(expenses));

describe('planGroupRepayments', () => {
  it('nets the debts of several expenses', () => {
    const expenses = [
      createTestExpense({ paidBy: 'A', amountMinor: 120, splitBetween: ['A', 'B', 'C'] }),
      createTestExpense({ paidBy: 'B', amountMinor: 50, splitBetween: ['B', 'C'] }),
    ];
    expect(formatPlan(expenses)).toEqual(['C→A 65', 'B→A 15']);
  });

  it('returns no plan once an uneven split is repaid', () => {
    const expenses = [
      createTestExpense({ amountMinor: 11_200, splitBetween: ['A', 'B', 'C'] }),
      createTestPayment('B', 'A', 3733),
      createTestPayment('C', 'A', 3733),
    ];
    expect(planGroupRepayments(expenses)).toEqual([]);
  });

  it('orders plans by currency code', () => {
    const expenses = ['USD', 'EUR', 'JPY'].map((currency) => createTestExpense({ currency }));
    expect(planGroupRepayments(expenses).map(({ currency }) => currency)).toEqual([
      'EUR',
      'JPY',
      'USD',
    ]);
  });

  it('plans the current balances when the replay exceeds its step limit', () => {
    const expense = createExpenseWithBalances([-35_000, -13_000, 26_000, 22_000]);
    const payments = Array.from({ length: 2000 }, () => createTestPayment('A', 'C', 7));
    expect(formatPlan([expense, ...payments])).toEqual(['A→D 21000', 'B→C 12000', 'B→D 1000']);
  });

  describe('with the plan A→C 60, B→D 30, A→D 10', () => {
    const expense = createExpenseWithBalances([-70, -30, 60, 40]);

    it('reduces only the transfer that is partly paid', () => {
      expect(formatPlan([expense, createTestPayment('A', 'C', 55)])).toEqual([
        'A→C 5',
        'B→D 30',
        'A→D 10',
      ]);
    });

    it('switches to a shorter plan that a partial payment allows', () => {
      expect(formatPlan([expense, createTestPayment('A', 'C', 30)])).toEqual(['A→D 40', 'B→C 30']);
    });

    it('plans again after a payment that matches no transfer', () => {
      expect(formatPlan([expense, createTestPayment('B', 'C', 30)])).toEqual(['A→D 40', 'A→C 30']);
    });

    it('plans again after an overpayment', () => {
      expect(formatPlan([expense, createTestPayment('B', 'D', 40)])).toEqual(['A→C 60', 'A→B 10']);
    });

    it.each<Partial<Expense>>([
      { paymentStatus: 'pending' },
      { paymentStatus: 'failed' },
      { deletedAt: '2027-01-06T00:00:00.000Z' },
    ])('ignores a payment with %o', (overrides) => {
      expect(formatPlan([expense, createTestPayment('A', 'C', 55, overrides)])).toEqual([
        'A→C 60',
        'B→D 30',
        'A→D 10',
      ]);
    });

    it('keeps the transfers after an expense in another currency', () => {
      const expenses = [
        expense,
        createTestPayment('A', 'C', 55),
        createTestExpense({ currency: 'EUR' }),
      ];
      expect(formatPlan(expenses)).toEqual(['A→C 5', 'B→D 30', 'A→D 10']);
    });

    it('keeps the transfers when a payment created before the expense is confirmed after it', () => {
      const payment = createTestPayment('A', 'C', 25, {
        paymentStatus: 'confirmed',
        createdAt: '2027-01-05T11:00:00.000Z',
        updatedAt: '2027-01-05T13:00:00.000Z',
      });
      expect(formatPlan([payment, expense])).toEqual(['A→C 35', 'B→D 30', 'A→D 10']);
    });
  });

  it('keeps the other transfers when a minimal plan is followed in any order', () => {
    fc.assert(
      fc.property(createAmountsArbitrary(3, 20), fc.nat(), (amounts, seed) => {
        const random = createRandom(seed);
        const expenses = [createExpenseWithBalances(amounts)];
        let expectedTransfers = planTransfers(expenses);
        while (expectedTransfers.length > 0) {
          const paid = random.pickItem(expectedTransfers);
          expenses.push(createTestPayment(paid.fromPersonId, paid.toPersonId, paid.amountMinor));
          expectedTransfers = expectedTransfers.filter((transfer) => transfer !== paid);
          expect(planTransfers(expenses)).toEqual(expectedTransfers);
        }
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('keeps the other transfers after partial payments unless the plan gets shorter', () => {
    fc.assert(
      fc.property(createAmountsArbitrary(3, 40), fc.nat(), (amounts, seed) => {
        const random = createRandom(seed);
        const expenses = [createExpenseWithBalances(amounts)];
        let transfers = planTransfers(expenses);
        while (transfers.length > 0 && expenses.length < 8) {
          const paid = random.pickItem(transfers);
          const paidMinor = random.nextInteger(1, paid.amountMinor);
          const expectedTransfers = transfers
            .map((transfer) =>
              transfer === paid ? { ...paid, amountMinor: paid.amountMinor - paidMinor } : transfer,
            )
            .filter(({ amountMinor }) => amountMinor > 0);
          expenses.push(createTestPayment(paid.fromPersonId, paid.toPersonId, paidMinor));
          transfers = planTransfers(expenses);
          if (transfers.length >= expectedTransfers.length)
            expect(transfers).toEqual(expectedTransfers);
        }
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
