import { expect, it } from 'vitest';
import { parseCsvAmount } from './parseCsvAmount.ts';

it.each([
  ['12.5', 'USD', 1250],
  ['-0.00', 'USD', 0],
  ['$ -', 'USD', 0],
  ['($1,234.50)', 'USD', -123_450],
  ['12.50-', 'USD', -1250],
  ['−1\u00A0234,50 €', 'EUR', -123_450],
  ['1,500', 'USD', 150_000],
  ['1500.00', 'JPY', 1500],
  ['1.500', 'BHD', 1500],
  ['0.50', 'JPY', 'amount_too_many_decimals'],
  ['1/2', 'USD', 'amount_invalid'],
  ['2027-01-05', 'USD', 'amount_invalid'],
  ['1.23457E+11', 'IDR', 'amount_invalid'],
  ['100000000000.01', 'USD', 'amount_too_large'],
])('parses %s %s to %s in a file with decimal points', (cell, currency, expected) => {
  expect(parseCsvAmount(cell, currency, { decimalMark: '.', isProven: true })).toBe(expected);
});

it.each([
  ['JPY', 1500],
  ['BHD', 1500],
  ['EUR', 'amount_ambiguous'],
])('parses 1.500 %s to %s when the decimal mark is not proven', (currency, expected) => {
  expect(parseCsvAmount('1.500', currency, { decimalMark: '.', isProven: false })).toBe(expected);
});
