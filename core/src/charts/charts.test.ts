import { describe, expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import type { Expense } from '../api/expenseSchemas.ts';
import type { Budget } from '../api/userSchemas.ts';
import { UNBOUNDED_DATE_RANGE } from '../dates/calendarDate.ts';
import { calculateBudgetProgress } from './calculateBudgetProgress.ts';
import { listCategorySlices } from './listCategorySlices.ts';
import { listSpending } from './listSpending.ts';
import { calculateMonthlyAverage, calculateMonthlyTotals } from './monthlyTotals.ts';
import { parseSpendingFilter } from './parseSpendingFilter.ts';

const USD_FILTER = { currency: 'USD', dateRange: UNBOUNDED_DATE_RANGE };

function createGroup(...expenses: Expense[]) {
  return { expenses, me: { id: 'A' } };
}

function createDatedGroup(...dates: string[]) {
  return createGroup(...dates.map((date) => createTestExpense({ date })));
}

describe('listSpending', () => {
  it.each([
    ['a payment', createTestPayment('A', 'B', 500)],
    ['an IOU', createTestExpense({ kind: 'iou' })],
    ['a deleted expense', createTestExpense({ deletedAt: '2027-01-06T00:00:00.000Z' })],
    ['another currency', createTestExpense({ currency: 'EUR' })],
  ])('excludes %s', (_name, expense) => {
    expect(listSpending([createGroup(expense)], USD_FILTER)).toEqual([]);
  });

  it('filters by categoryId', () => {
    const rent = createTestExpense({ categoryId: 'rent' });
    const group = createGroup(rent, createTestExpense({ categoryId: 'food' }));

    expect(listSpending([group], { ...USD_FILTER, categoryId: 'rent' })).toMatchObject([
      { expense: rent },
    ]);
  });

  it('excludes an expense without my share when requiresMyShare is set', () => {
    const group = createGroup(createTestExpense(), createTestExpense({ splitBetween: ['B'] }));

    expect(listSpending([group], { ...USD_FILTER, requiresMyShare: true })).toMatchObject([
      { myShareMinor: 500 },
    ]);
  });
});

describe('parseSpendingFilter', () => {
  it('parses valid parameters', () => {
    const params = { currency: 'EUR', categoryId: 'food', from: '2027-01-01', measure: 'myShare' };

    expect(parseSpendingFilter(params)).toEqual({
      currency: 'EUR',
      categoryId: 'food',
      dateRange: { from: '2027-01-01', to: null },
      requiresMyShare: true,
    });
  });

  it.each([{ currency: 'EURO' }, { categoryId: 'pets' }, { from: '2027-02-30' }, { to: 'today' }])(
    'rejects %o',
    (params) => {
      expect(parseSpendingFilter({ currency: 'EUR', ...params })).toBeUndefined();
    },
  );
});

describe('listCategorySlices', () => {
  it('excludes a negative category from the fractions', () => {
    const slices = listCategorySlices([
      { categoryId: 'rent', spentMinor: 300, myShareMinor: 0 },
      { categoryId: 'food', spentMinor: 100, myShareMinor: 0 },
      { categoryId: 'travel', spentMinor: -400, myShareMinor: 0 },
    ]);

    expect(slices.map(({ fraction }) => fraction)).toEqual([0.75, 0.25, 0]);
  });
});

describe('calculateMonthlyTotals', () => {
  it('returns no month without a matching expense', () => {
    expect(calculateMonthlyTotals([createGroup()], USD_FILTER, 6)).toEqual([]);
  });

  it('includes an empty month between two expenses', () => {
    const group = createDatedGroup('2027-01-01', '2026-11-30');

    expect(calculateMonthlyTotals([group], USD_FILTER)).toMatchObject([
      { monthKey: '2026-11', expenseCount: 1, spentMinor: 1000, myShareMinor: 500 },
      { monthKey: '2026-12', expenseCount: 0, spentMinor: 0, myShareMinor: 0 },
      { monthKey: '2027-01', expenseCount: 1, spentMinor: 1000, myShareMinor: 500 },
    ]);
  });

  it('subtracts refunds', () => {
    const group = createGroup(createTestExpense(), createTestExpense({ amountMinor: -3000 }));

    expect(calculateMonthlyTotals([group], USD_FILTER)).toMatchObject([
      { spentMinor: -2000, myShareMinor: -1000 },
    ]);
  });

  it('pads to minMonthCount with earlier months', () => {
    const months = calculateMonthlyTotals([createDatedGroup('2027-01-05')], USD_FILTER, 3);

    expect(months.map(({ monthKey }) => monthKey)).toEqual(['2026-11', '2026-12', '2027-01']);
  });

  it('clamps the months to dateRange', () => {
    const filter = { currency: 'USD', dateRange: { from: '2026-12-20', to: '2027-01-10' } };

    const months = calculateMonthlyTotals([createDatedGroup('2027-01-05')], filter, 6);

    expect(months.map(({ dateRange }) => dateRange)).toEqual([
      { from: '2026-12-20', to: '2026-12-31' },
      { from: '2027-01-01', to: '2027-01-10' },
    ]);
  });
});

describe('calculateMonthlyAverage', () => {
  it('counts the months from the first expense, without the padding', () => {
    const group = createDatedGroup('2026-11-05', '2027-01-05');

    expect(calculateMonthlyAverage(calculateMonthlyTotals([group], USD_FILTER, 6))).toBe(667);
  });

  it('is negative when refunds exceed expenses', () => {
    const group = createGroup(createTestExpense({ amountMinor: -1000 }));

    expect(calculateMonthlyAverage(calculateMonthlyTotals([group], USD_FILTER))).toBe(-1000);
  });
});

describe('calculateBudgetProgress', () => {
  const budget: Budget = {
    id: 'budget',
    categoryId: 'food',
    currency: 'USD',
    monthlyLimitMinor: 10_000,
  };

  it('sums my share across groups', () => {
    const otherExpense = createTestExpense({ categoryId: 'food', splitBetween: ['X'] });
    const groups = [
      createGroup(createTestExpense({ categoryId: 'food' })),
      { expenses: [otherExpense], me: { id: 'X' } },
    ];

    expect(calculateBudgetProgress([budget], groups, '2027-01')).toMatchObject([
      { myShareMinor: 1500, fraction: 0.15 },
    ]);
  });

  it.each<Partial<Expense>>([
    { categoryId: 'rent' },
    { currency: 'EUR' },
    { date: '2026-12-31' },
    { date: '2027-02-01' },
  ])('ignores an expense with %o', (overrides) => {
    const group = createGroup(createTestExpense({ categoryId: 'food', ...overrides }));

    expect(calculateBudgetProgress([budget], [group], '2027-01')).toMatchObject([
      { myShareMinor: 0 },
    ]);
  });

  it.each([
    { amountMinor: -500, remainingMinor: 10_500, status: 'withinLimit' },
    { amountMinor: 8499, remainingMinor: 1501, status: 'withinLimit' },
    { amountMinor: 8500, remainingMinor: 1500, status: 'nearLimit' },
    { amountMinor: 10_000, remainingMinor: 0, status: 'nearLimit' },
    { amountMinor: 10_001, remainingMinor: -1, status: 'exceeded' },
  ])('is $status for a share of $amountMinor', ({ amountMinor, ...expected }) => {
    const expense = createTestExpense({ categoryId: 'food', amountMinor, splitBetween: ['A'] });

    expect(calculateBudgetProgress([budget], [createGroup(expense)], '2027-01')).toMatchObject([
      expected,
    ]);
  });
});
