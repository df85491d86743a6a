import { describe, expect, it } from 'vitest';
import { createTestPayment } from '../../testing/factories.ts';
import { getPendingMinor } from './getPendingMinor.ts';

describe('getPendingMinor', () => {
  it('sums only the pending payments with the same parties and currency', () => {
    const expenses = [
      createTestPayment('B', 'A', 1, { paymentStatus: 'pending' }),
      createTestPayment('B', 'A', 2, { paymentStatus: 'pending' }),
      createTestPayment('B', 'A', 4, { paymentStatus: 'confirmed' }),
      createTestPayment('B', 'A', 8, { paymentStatus: 'pending', currency: 'EUR' }),
      createTestPayment('A', 'B', 16, { paymentStatus: 'pending' }),
    ];
    expect(getPendingMinor(expenses, 'USD', { fromPersonId: 'B', toPersonId: 'A' })).toBe(3);
  });
});
