import { expect, it } from 'vitest';
import { rescaleItems, toggleAssignee } from './receiptItems.ts';

const SOUP = { name: 'Soup', amountMinor: 650, personIds: ['A'] };

it('adds a person who is not an assignee', () => {
  expect(toggleAssignee(SOUP, 'B').personIds).toEqual(['A', 'B']);
});

it('removes a person who is an assignee', () => {
  expect(toggleAssignee(SOUP, 'A').personIds).toEqual([]);
});

it.each([
  [120_000, 'USD', 1200, 'JPY'],
  [1200, 'JPY', 1_200_000, 'BHD'],
  [650, 'USD', 650, 'EUR'],
  [-650, 'USD', -7, 'JPY'],
])(
  'rescales %i minor units of %s to %i of %s',
  (amountMinor, fromCurrency, expectedMinor, toCurrency) => {
    expect(rescaleItems([{ ...SOUP, amountMinor }], fromCurrency, toCurrency)).toEqual([
      { ...SOUP, amountMinor: expectedMinor },
    ]);
  },
);
