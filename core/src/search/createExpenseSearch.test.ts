import { describe, expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import type { Expense } from '../api/expenseSchemas.ts';
import { createExpenseSearch } from './createExpenseSearch.ts';
import { EMPTY_SEARCH_FILTERS, type SearchFilters } from './searchFilters.ts';

function searchExpenses(expenses: Expense[], query: string, filters: Partial<SearchFilters> = {}) {
  const search = createExpenseSearch(expenses.map((expense) => ({ expense })));
  return search(query, { ...EMPTY_SEARCH_FILTERS, ...filters }).map(({ expense }) => expense);
}

describe('text', () => {
  const expenses = [
    'Weekly groceries',
    'Grocceries',
    'Café Müller',
    'Lunch in Łódź',
    'Rent',
    'Tent',
    'Dinner',
    'Internet',
    'Room 101',
    'Room 102',
    'McDonald’s',
    '東京ラーメン',
    'Pizza 🍕',
  ].map((description) => createTestExpense({ description }));

  it.each([
    ['another letter case and no accents', 'CAFE muller', ['Café Müller']],
    ['a letter without its stroke', 'lodz', ['Lunch in Łódź']],
    ['words in another order', 'groceries weekly', ['Weekly groceries']],
    ['the start of a word', 'we', ['Weekly groceries']],
    ['a missing letter', 'wekly', ['Weekly groceries']],
    ['swapped letters', 'lnuch', ['Lunch in Łódź']],
    ['a wrong first letter', 'bizza', ['Pizza 🍕']],
    ['a word that an expense misspells', 'groceries', ['Weekly groceries', 'Grocceries']],
    ['a short word that exists', 'rent', ['Rent']],
    ['a typo that is closest to one word', 'diner', ['Dinner']],
    ['a number', 'room 101', ['Room 101']],
    ['no apostrophe', 'mcdonalds', ['McDonald’s']],
    ['part of a text without spaces', 'ラーメン', ['東京ラーメン']],
    ['an emoji', '🍕', ['Pizza 🍕']],
    ['an unrelated word', 'helicopter', []],
  ])('handles a query with %s', (_name, query, expectedDescriptions) => {
    const matches = searchExpenses(expenses, query);

    expect(matches.map(({ description }) => description)).toEqual(expectedDescriptions);
  });

  it('returns everything for a blank query', () => {
    expect(searchExpenses(expenses, '  ')).toEqual(expenses);
  });

  it('searches notes', () => {
    const expense = createTestExpense({ notes: 'Includes dish soap' });

    expect(searchExpenses([expense, createTestExpense()], 'soap')).toEqual([expense]);
  });

  it('searches receipt items', () => {
    const expense = createTestExpense({
      items: [{ name: 'Tiramisu', amountMinor: 600, personIds: [] }],
    });

    expect(searchExpenses([expense, createTestExpense()], 'tiramisu')).toEqual([expense]);
  });
});

describe('filters', () => {
  it('selects expenses of a category, and no payments', () => {
    const expense = createTestExpense({ categoryId: 'other' });
    const expenses = [
      expense,
      createTestExpense({ categoryId: 'food' }),
      createTestPayment('A', 'B', 500),
    ];

    expect(searchExpenses(expenses, '', { categoryId: 'other' })).toEqual([expense]);
  });

  it('includes both bounds of a date range', () => {
    const expenses = ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01'].map((date) =>
      createTestExpense({ date }),
    );

    const matches = searchExpenses(expenses, 'dinner', {
      dateRange: { from: '2027-02-01', to: '2027-02-28' },
    });

    expect(matches.map(({ date }) => date)).toEqual(['2027-02-01', '2027-02-28']);
  });

  it('compares absolute amounts with both bounds of an amount range', () => {
    const expenses = [999, 1000, -1500, 2000, 2001].map((amountMinor) =>
      createTestExpense({ amountMinor }),
    );

    const matches = searchExpenses(expenses, '', {
      amountRange: { currency: 'USD', minMinor: 1000, maxMinor: 2000 },
    });

    expect(matches.map(({ amountMinor }) => amountMinor)).toEqual([1000, -1500, 2000]);
  });

  it('excludes other currencies from an amount range', () => {
    const amountRange = { currency: 'USD', minMinor: 1, maxMinor: null };

    expect(searchExpenses([createTestExpense({ currency: 'JPY' })], '', { amountRange })).toEqual(
      [],
    );
  });
});
