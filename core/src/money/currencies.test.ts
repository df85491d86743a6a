import { expect, it } from 'vitest';
import {
  ACTIVE_CURRENCIES,
  getCurrencyDecimals,
  getCurrencySymbol,
  KNOWN_CURRENCIES,
} from './currencies.ts';

it('offers 155 distinct currencies', () => {
  expect(new Set(ACTIVE_CURRENCIES).size).toBe(155);
});

it.each([
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
])('gives %d decimals to exactly %s', (decimals, expectedCodes) => {
  const codes = ACTIVE_CURRENCIES.filter((currency) => getCurrencyDecimals(currency) === decimals);
  expect(codes.join(' ')).toBe(expectedCodes);
});

it.each(['BGN', 'ANG', 'HRK'])('reads the withdrawn code %s without offering it', (currency) => {
  expect(KNOWN_CURRENCIES.has(currency)).toBe(true);
  expect(ACTIVE_CURRENCIES).not.toContain(currency);
});

it('uses the code as the symbol of a currency that has none', () => {
  expect(getCurrencySymbol('CHF')).toBe('CHF');
});
