import { expect, it } from 'vitest';
import { createTestContent } from '../../testing/factories.ts';
import { buildImportedContent } from './buildImportedContent.ts';

function getPaidAmounts(amountMinor: number, netAmountsMinor: number[]) {
  const row = { ...createTestContent({ amountMinor }), netAmountsMinor };
  const { payers } = buildImportedContent(row, ['A', 'B', 'C'], 'C');
  return Object.fromEntries(payers.map((payer) => [payer.personId, payer.amountMinor]));
}

it('makes the only creditor the payer of the whole cost', () => {
  expect(getPaidAmounts(3000, [2000, -1000, -1000])).toEqual({ A: 3000 });
});

it('divides the unassigned cost equally between several creditors', () => {
  expect(getPaidAmounts(3001, [700, 300, -1000])).toEqual({ A: 1701, B: 1300 });
});

it('assigns an all-zero row to the importer', () => {
  expect(getPaidAmounts(900, [0, 0, 0])).toEqual({ C: 900 });
});

it('makes the debtor the recipient of a refund', () => {
  expect(getPaidAmounts(-3000, [-2000, 1000, 1000])).toEqual({ A: -3000 });
});
