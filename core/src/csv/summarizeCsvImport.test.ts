import { expect, it } from 'vitest';
import { parseExpenseCsv } from './parseExpenseCsv.ts';
import { summarizeCsvImport } from './summarizeCsvImport.ts';

const { rows } = parseExpenseCsv(`Date,Description,Category,Cost,Currency,Ana,Ben
2027-01-07,Tea,Food,500,JPY,0,0
2027-01-05,Lunch,Food,20,EUR,10,-10
2027-01-06,,Payment,4,EUR,-4,4`);

it('sums balances per currency, most frequent first', () => {
  expect(summarizeCsvImport(rows).balances).toEqual([
    { currency: 'EUR', balancesMinor: [600, -600] },
    { currency: 'JPY', balancesMinor: [0, 0] },
  ]);
});

it('counts the rows whose net amounts leave part of the cost unassigned', () => {
  expect(summarizeCsvImport(rows).inferredPayerRowCount).toBe(2);
});

it('returns the earliest and latest date', () => {
  expect(summarizeCsvImport(rows).dateRange).toEqual({ from: '2027-01-05', to: '2027-01-07' });
});
