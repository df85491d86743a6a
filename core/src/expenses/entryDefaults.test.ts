import { describe, expect, it } from 'vitest';
import {
  createTestExpense,
  createTestGroupData,
  createTestPayment,
  createTestPerson,
} from '../../testing/factories.ts';
import type { DefaultSplit } from '../api/groupSchemas.ts';
import { buildDefaultSplit, resolveDefaultSplit } from './defaultSplit.ts';
import { duplicateContent } from './duplicateContent.ts';
import { getLastUsedCurrency } from './getLastUsedCurrency.ts';
import { indexCategories, suggestCategory } from './suggestCategory.ts';

const TIMESTAMP = '2027-01-06T12:00:00.000Z';
const CONVERTED_FROM = { currency: 'JPY', amountMinor: 1500, rate: 0.0067, rateDate: '2027-01-05' };

function createSplit(splitMode: DefaultSplit['splitMode'], values: Record<string, number>) {
  return {
    splitMode,
    shares: Object.entries(values).map(([personId, value]) => ({ personId, value })),
  };
}

describe('a default split saved for A, B and C', () => {
  const members = ['A', 'B', 'C'].map((id) => createTestPerson(id));
  const withNewMember = [...members, createTestPerson('D')];
  const withRemovedMember = [
    ...members.slice(0, 2),
    createTestPerson('C', { removedAt: TIMESTAMP }),
  ];

  it.each([
    [
      'keeps C excluded',
      createSplit('percent', { A: 60, B: 40 }),
      members,
      createSplit('percent', { A: 60, B: 40 }),
    ],
    [
      'adds a new member to an equal split',
      createSplit('equal', { A: 1, B: 1 }),
      withNewMember,
      createSplit('equal', { A: 1, B: 1, D: 1 }),
    ],
    [
      'drops the shares of a removed member',
      createSplit('shares', { A: 2, B: 1, C: 1 }),
      withRemovedMember,
      createSplit('shares', { A: 2, B: 1 }),
    ],
  ])('%s', (_title, split, people, expectedSplit) => {
    expect(resolveDefaultSplit(buildDefaultSplit(split, members), people)).toEqual({
      ...expectedSplit,
      isOutdated: false,
    });
  });

  it.each([
    [
      'has no percentage for a new member',
      createSplit('percent', { A: 60, B: 40 }),
      withNewMember,
      { A: 1, B: 1, C: 1, D: 1 },
    ],
    [
      'no longer sums to 100%',
      createSplit('percent', { A: 60, C: 40 }),
      withRemovedMember,
      { A: 1, B: 1 },
    ],
    [
      'includes only a removed member',
      createSplit('equal', { C: 1 }),
      withRemovedMember,
      { A: 1, B: 1 },
    ],
  ])('is outdated when it %s', (_title, split, people, expectedValues) => {
    expect(resolveDefaultSplit(buildDefaultSplit(split, members), people)).toEqual({
      ...createSplit('equal', expectedValues),
      isOutdated: true,
    });
  });
});

describe('getLastUsedCurrency', () => {
  const euroExpense = createTestExpense({ currency: 'EUR' });

  it.each([
    ['uses the default of an empty group', [], 'USD'],
    ['uses the latest expense', [createTestExpense({ currency: 'GBP' }), euroExpense], 'EUR'],
    ['ignores a payment', [euroExpense, createTestPayment('A', 'B', 100)], 'EUR'],
    ['ignores a deleted expense', [{ ...euroExpense, deletedAt: TIMESTAMP }], 'USD'],
    ['ignores a withdrawn currency', [createTestExpense({ currency: 'HRK' })], 'USD'],
    [
      'uses the currency before a conversion',
      [{ ...euroExpense, convertedFrom: CONVERTED_FROM }],
      'JPY',
    ],
  ])('%s', (_title, expenses, expectedCurrency) => {
    expect(getLastUsedCurrency(createTestGroupData({ expenses }))).toBe(expectedCurrency);
  });
});

describe('suggestCategory', () => {
  const index = indexCategories([
    createTestExpense({ description: 'Corner shop', categoryId: 'food' }),
    createTestExpense({ description: 'Corner shop', categoryId: 'groceries' }),
    createTestExpense({ description: 'Taxi', categoryId: 'transport', deletedAt: TIMESTAMP }),
  ]);

  it('suggests the latest category of a description, ignoring case and spacing', () => {
    expect(suggestCategory(' corner  SHOP', [index])).toBe('groceries');
  });

  it('ignores deleted expenses', () => {
    expect(suggestCategory('Taxi', [index])).toBe('other');
  });

  it('prefers the first index', () => {
    const firstIndex = indexCategories([
      createTestExpense({ description: 'Corner shop', categoryId: 'gifts' }),
    ]);
    expect(suggestCategory('Corner shop', [firstIndex, index])).toBe('gifts');
  });
});

it('duplicates an expense without its receipt, conversion or recurrence', () => {
  const original = createTestExpense({
    recurrence: 'monthly',
    receiptUrl: '/images/receipt',
    items: [{ name: 'Soup', amountMinor: 1000, personIds: [] }],
    convertedFrom: CONVERTED_FROM,
  });

  expect(duplicateContent(original, '2027-02-01')).toMatchObject({
    amountMinor: 1000,
    date: '2027-02-01',
    recurrence: 'none',
    receiptUrl: null,
    items: [],
    convertedFrom: null,
  });
});
