import { expect, it } from 'vitest';
import { createTestExpense, createTestPayment } from '../../testing/factories.ts';
import {
  hasPaymentInCurrency,
  listConvertibleCurrencies,
  suggestTargetCurrency,
} from './conversionScope.ts';

const deletedAt = '2027-01-06T00:00:00.000Z';

it('lists no currency that only payments and deleted expenses have', () => {
  const entries = [
    createTestExpense({ currency: 'JPY' }),
    createTestExpense({ currency: 'GBP', deletedAt }),
    createTestPayment('A', 'B', 500),
  ];

  expect(listConvertibleCurrencies(entries)).toEqual(['JPY']);
});

it.each([
  [{ paymentStatus: 'recorded' }, true],
  [{ paymentStatus: 'pending' }, true],
  [{ paymentStatus: 'failed' }, false],
  [{ deletedAt }, false],
  [{ currency: 'EUR' }, false],
] as const)('counts a payment with %j as a payment in USD: %s', (overrides, expected) => {
  expect(hasPaymentInCurrency([createTestPayment('A', 'B', 500, overrides)], 'USD')).toBe(expected);
});

it.each([
  ['JPY', ['EUR', 'GBP'], 'EUR'],
  ['EUR', ['EUR', 'GBP'], 'GBP'],
  ['USD', ['USD', 'USD'], 'EUR'],
])(
  'suggests for %s with the preferences %j the target %s',
  (fromCurrency, preferredCurrencies, expectedCurrency) => {
    expect(suggestTargetCurrency(fromCurrency, preferredCurrencies)).toBe(expectedCurrency);
  },
);
