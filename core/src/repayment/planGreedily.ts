import { compareStrings } from '../compareStrings.ts';
import type { PersonBalance, Transfer } from './repaymentTypes.ts';

interface OpenAmount {
  personId: string;
  openMinor: number;
}

function listOpenAmounts(balances: readonly PersonBalance[], sign: 1 | -1): OpenAmount[] {
  return balances
    .map(({ personId, balanceMinor }) => ({ personId, openMinor: balanceMinor * sign }))
    .filter(({ openMinor }) => openMinor > 0)
    .sort((left, right) => compareStrings(left.personId, right.personId));
}

function findLargest(amounts: readonly OpenAmount[]): OpenAmount | undefined {
  let largest: OpenAmount | undefined;
  for (const amount of amounts) {
    if (amount.openMinor > (largest?.openMinor ?? 0)) largest = amount;
  }
  return largest;
}

/** The greedy rule: the largest debtor pays the largest creditor until all are zero, ties by id. */
export function planGreedily(balances: readonly PersonBalance[]): Transfer[] {
  const debtors = listOpenAmounts(balances, -1);
  const creditors = listOpenAmounts(balances, 1);
  const transfers: Transfer[] = [];
  for (;;) {
    const debtor = findLargest(debtors);
    const creditor = findLargest(creditors);
    if (!debtor || !creditor) return transfers;
    const amountMinor = Math.min(debtor.openMinor, creditor.openMinor);
    debtor.openMinor -= amountMinor;
    creditor.openMinor -= amountMinor;
    transfers.push({ fromPersonId: debtor.personId, toPersonId: creditor.personId, amountMinor });
  }
}
