import { sumBy } from '../money/sumBy.ts';
import type { CurrencyPlan, Transfer } from './repaymentTypes.ts';
import { getCurrencyTransfers } from './transfers.ts';

/**
 * Returns how far `payment` exceeds its sender's total debt or its recipient's total credit,
 * whichever is smaller, or 0. `plans` must not include the payment itself.
 */
export function getOverpaymentMinor(
  plans: readonly CurrencyPlan[],
  currency: string,
  payment: Transfer,
): number {
  const transfers = getCurrencyTransfers(plans, currency);
  const debtMinor = sumBy(transfers, ({ fromPersonId, amountMinor }) =>
    fromPersonId === payment.fromPersonId ? amountMinor : 0,
  );
  const creditMinor = sumBy(transfers, ({ toPersonId, amountMinor }) =>
    toPersonId === payment.toPersonId ? amountMinor : 0,
  );
  return Math.max(0, payment.amountMinor - Math.min(debtMinor, creditMinor));
}
