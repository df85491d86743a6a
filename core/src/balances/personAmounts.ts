import type { ExpenseContent } from '../api/expenseSchemas.ts';

type Allocation = Pick<ExpenseContent, 'payers' | 'shares'>;

export function getPaidMinor({ payers }: Allocation, personId: string): number {
  return payers.find((payer) => payer.personId === personId)?.amountMinor ?? 0;
}

export function getOwedMinor({ shares }: Allocation, personId: string): number {
  return shares.find((share) => share.personId === personId)?.owedMinor ?? 0;
}

/** Returns paid minus owed: positive when the person lent money in this entry. */
export function getNetMinor(allocation: Allocation, personId: string): number {
  return getPaidMinor(allocation, personId) - getOwedMinor(allocation, personId);
}
