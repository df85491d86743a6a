import type { PersonBalance, Transfer } from './repaymentTypes.ts';

/** Maps a person id to that person's balance in one currency. */
export type BalanceMap = Map<string, number>;

export function addToBalance(balances: BalanceMap, personId: string, amountMinor: number): void {
  balances.set(personId, (balances.get(personId) ?? 0) + amountMinor);
}

export function applyPayment(balances: BalanceMap, payment: Transfer): void {
  addToBalance(balances, payment.fromPersonId, payment.amountMinor);
  addToBalance(balances, payment.toPersonId, -payment.amountMinor);
}

export function revertPayment(balances: BalanceMap, payment: Transfer): void {
  applyPayment(balances, { ...payment, amountMinor: -payment.amountMinor });
}

export function listOpenBalances(balances: BalanceMap): PersonBalance[] {
  return [...balances]
    .map(([personId, balanceMinor]) => ({ personId, balanceMinor }))
    .filter(({ balanceMinor }) => balanceMinor !== 0);
}
