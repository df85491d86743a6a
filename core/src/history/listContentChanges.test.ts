import { expect, it } from 'vitest';
import {
  createTestContent,
  createTestPayment,
  type TestContentOptions,
} from '../../testing/factories.ts';
import { listContentChanges } from './listContentChanges.ts';

function listChanges(previous: TestContentOptions, next: TestContentOptions) {
  return listContentChanges(createTestContent(previous), createTestContent(next));
}

it('lists nothing for equal content', () => {
  expect(listChanges({}, {})).toEqual([]);
});

it.each<[string, TestContentOptions]>([
  ['description', { description: 'Lunch' }],
  ['amount', { amountMinor: 2000 }],
  ['amount', { currency: 'EUR' }],
  ['date', { date: '2027-02-01' }],
  ['categoryId', { categoryId: 'rent' }],
  ['splitMode', { splitMode: 'shares' }],
  ['recurrence', { recurrence: 'weekly' }],
  ['notes', { notes: 'With tip' }],
  ['receiptUrl', { receiptUrl: '/images/1' }],
  ['items', { items: [{ name: 'Soup', amountMinor: 1000, personIds: [] }] }],
  [
    'convertedFrom',
    { convertedFrom: { currency: 'EUR', amountMinor: 800, rate: 1.25, rateDate: '2027-01-05' } },
  ],
])('lists only %s for %j', (field, options) => {
  expect(listChanges({}, options)).toEqual([{ field }]);
});

it('lists both people when the payer changes', () => {
  expect(listChanges({ paidBy: 'A' }, { paidBy: 'B' })).toEqual([
    { field: 'paid', personId: 'A' },
    { field: 'paid', personId: 'B' },
  ]);
});

it('lists only the people whose owed amount changes', () => {
  expect(listChanges({ splitBetween: ['A', 'B'] }, { splitBetween: ['A', 'C'] })).toEqual([
    { field: 'owed', personId: 'B' },
    { field: 'owed', personId: 'C' },
  ]);
});

it("lists only the amount when a payment's amount changes", () => {
  expect(
    listContentChanges(createTestPayment('A', 'B', 100), createTestPayment('A', 'B', 200)),
  ).toEqual([{ field: 'amount' }]);
});
