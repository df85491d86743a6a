import { describe, expect, it } from 'vitest';
import {
  createTestContent,
  createTestExpense,
  createTestPayment,
  createTestPerson,
} from '../../testing/factories.ts';
import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { assertValidChange } from './assertValidChange.ts';
import { assertValidContent } from './assertValidContent.ts';

const TIMESTAMP = '2027-01-06T12:00:00.000Z';

function createPaidContent(...payments: [string, number][]) {
  return createTestContent({
    payers: payments.map(([personId, amountMinor]) => ({ personId, amountMinor })),
  });
}

describe('assertValidContent', () => {
  it.each<[string, ExpenseContent]>([
    ['a payer who is not in the split', createTestContent({ paidBy: 'C' })],
    ['several payers', createPaidContent(['A', 600], ['B', 400])],
    ['a refund', createTestContent({ amountMinor: -1000 })],
    ['an IOU', createTestContent({ kind: 'iou', splitBetween: ['B'] })],
  ])('accepts %s', (_title, content) => {
    expect(() => assertValidContent(content)).not.toThrow();
  });

  it.each<[string, string, ExpenseContent]>([
    ['a zero amount', 'amount_zero', createTestContent({ amountMinor: 0 })],
    ['payers that sum to less', 'payers_mismatch', createPaidContent(['A', 999])],
    ['a negative payer', 'payers_mismatch', createPaidContent(['A', 1100], ['B', -100])],
    ['a repeated payer', 'duplicate_person', createPaidContent(['A', 500], ['A', 500])],
    [
      'a wrong owedMinor',
      'split_mismatch',
      { ...createTestContent(), shares: [{ personId: 'B', value: 1, owedMinor: 999 }] },
    ],
    [
      'an IOU to oneself',
      'transfer_parties_invalid',
      createTestContent({ kind: 'iou', splitBetween: ['A'] }),
    ],
    [
      'an IOU with two borrowers',
      'transfer_parties_invalid',
      createTestContent({ kind: 'iou', splitBetween: ['B', 'C'] }),
    ],
    [
      'a negative IOU',
      'amount_negative',
      createTestContent({ kind: 'iou', splitBetween: ['B'], amountMinor: -1 }),
    ],
    [
      'a recurring payment',
      'invalid_request',
      createTestPayment('A', 'B', 100, { recurrence: 'weekly' }),
    ],
    [
      'an expense with a payment method',
      'invalid_request',
      createTestContent({ paymentMethod: 'cash' }),
    ],
  ])('refuses %s with %s', (_title, code, content) => {
    expect(() => assertValidContent(content)).toThrow(expect.objectContaining({ code }));
  });
});

describe('assertValidChange with C removed', () => {
  const people = [
    createTestPerson('A'),
    createTestPerson('B'),
    createTestPerson('C', { removedAt: TIMESTAMP }),
  ];
  const splitBetween = ['A', 'B', 'C'];
  const previous = createTestExpense({ amountMinor: 3000, splitBetween });

  it.each([
    ['a new amount', createTestExpense({ amountMinor: 6000, splitBetween })],
    ['a new currency', { ...previous, currency: 'EUR' }],
    ['a split without C', createTestExpense({ amountMinor: 3000 })],
    ['a deletion', { ...previous, deletedAt: TIMESTAMP }],
  ])('refuses %s and names C', (_title, next) => {
    expect(() => assertValidChange(previous, next, people)).toThrow(
      expect.objectContaining({ code: 'person_removed', details: { personId: 'C' } }),
    );
  });

  it('accepts a new description', () => {
    expect(() =>
      assertValidChange(previous, { ...previous, description: 'Lunch' }, people),
    ).not.toThrow();
  });

  it('refuses a new expense that includes C', () => {
    expect(() => assertValidChange(null, previous, people)).toThrow(
      expect.objectContaining({ code: 'person_removed' }),
    );
  });

  it('refuses a person from another group', () => {
    expect(() => assertValidChange(null, createTestExpense({ paidBy: 'Z' }), people)).toThrow(
      expect.objectContaining({ code: 'person_not_in_group' }),
    );
  });

  it('refuses a change of kind', () => {
    expect(() =>
      assertValidChange(createTestExpense(), createTestPayment('A', 'B', 100), people),
    ).toThrow(expect.objectContaining({ code: 'invalid_request' }));
  });
});
