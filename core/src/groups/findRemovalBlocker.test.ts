import { expect, it } from 'vitest';
import {
  createTestContent,
  createTestExpense,
  createTestPayment,
} from '../../testing/factories.ts';
import { findRemovalBlocker } from './findRemovalBlocker.ts';

it('returns null for a person who has repaid their share', () => {
  const expenses = [createTestExpense(), createTestPayment('B', 'A', 500)];

  expect(findRemovalBlocker({ expenses, series: [] }, 'B')).toBeNull();
});

it('does not offset balances in different currencies', () => {
  const expenses = [createTestExpense(), createTestPayment('B', 'A', 500, { currency: 'EUR' })];

  expect(findRemovalBlocker({ expenses, series: [] }, 'B')).toBe('balance_not_settled');
});

it.each([
  ['A', 'payment_pending'],
  ['B', 'payment_pending'],
  ['C', null],
])('with a pending payment from B to A, %s gets %s', (personId, expectedBlocker) => {
  const expenses = [createTestPayment('B', 'A', 500, { paymentStatus: 'pending' })];

  expect(findRemovalBlocker({ expenses, series: [] }, personId)).toBe(expectedBlocker);
});

it.each([
  ['2027-02-05', 'recurring_bill_active'],
  [null, null],
])(
  'for a participant of a series with nextDueDate %s, returns %s',
  (nextDueDate, expectedBlocker) => {
    const series = [{ template: createTestContent(), nextDueDate }];

    expect(findRemovalBlocker({ expenses: [], series }, 'B')).toBe(expectedBlocker);
  },
);
