import { describe, expect, it } from 'vitest';
import { formatMoney } from './formatMoney.ts';
import { formatPlainAmount } from './formatPlainAmount.ts';

describe('formatMoney', () => {
  it.each([
    [123450, 'EUR', 'en-US', '€1,234.50'],
    [123450, 'EUR', 'de-DE', '1.234,50\u00A0€'],
    [1, 'USD', 'en-US', '$0.01'],
    [-500, 'JPY', 'en-US', '−¥500'],
    [-0, 'USD', 'en-US', '$0.00'],
    [3334, 'BHD', 'en-US', 'BHD\u00A03.334'],
    [1500, 'IQD', 'en-US', 'IQD\u00A01.500'],
    [2_500_000_000, 'IDR', 'en-US', 'IDR\u00A025,000,000.00'],
    [Number.MAX_SAFE_INTEGER, 'USD', 'en-US', '$90,071,992,547,409.91'],
  ])('formats %d minor units of %s in %s as %s', (amountMinor, currency, locale, expectedText) => {
    expect(formatMoney(amountMinor, currency, locale)).toBe(expectedText);
  });
});

describe('formatPlainAmount', () => {
  it.each([
    [-333, 'USD', '.', '-3.33'],
    [5, 'BHD', ',', '0,005'],
    [1500, 'JPY', '.', '1500'],
  ] as const)(
    'formats %d minor units of %s with %j as %s',
    (amountMinor, currency, decimalMark, expectedText) => {
      expect(formatPlainAmount(amountMinor, currency, decimalMark)).toBe(expectedText);
    },
  );
});
