import { describe, expect, it } from 'vitest';
import { createTestPayment } from '../../testing/factories.ts';
import type { Expense } from '../api/expenseSchemas.ts';
import { findDuplicatePayment } from './findDuplicatePayment.ts';

describe('findDuplicatePayment', () => {
  const draft = {
    id: 'draft',
    fromPersonId: 'B',
    toPersonId: 'A',
    amountMinor: 500,
    date: '2027-01-05',
  };

  it.each<Partial<Expense>>([
    { date: '2027-01-02' },
    { date: '2027-01-08' },
    { paymentStatus: 'pending' },
  ])('finds an equal payment with %o', (overrides) => {
    const payment = createTestPayment('B', 'A', 500, overrides);
    expect(findDuplicatePayment([payment], 'USD', draft)).toBe(payment);
  });

  it.each<Partial<Expense>>([
    { id: 'draft' },
    { date: '2027-01-01' },
    { currency: 'EUR' },
    { paymentStatus: 'failed' },
    { deletedAt: '2027-01-06T00:00:00.000Z' },
  ])('ignores an equal payment with %o', (overrides) => {
    expect(
      findDuplicatePayment([createTestPayment('B', 'A', 500, overrides)], 'USD', draft),
    ).toBeUndefined();
  });

  it('ignores a payment of another amount', () => {
    expect(findDuplicatePayment([createTestPayment('B', 'A', 400)], 'USD', draft)).toBeUndefined();
  });

  it('ignores a payment in the other direction', () => {
    expect(findDuplicatePayment([createTestPayment('A', 'B', 500)], 'USD', draft)).toBeUndefined();
  });
});
