import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { sumBy } from '../money/sumBy.ts';
import type { CurrencyPlan, Transfer, TransferParties } from './repaymentTypes.ts';

export function hasSameParties(left: TransferParties, right: TransferParties): boolean {
  return left.fromPersonId === right.fromPersonId && left.toPersonId === right.toPersonId;
}

export function hasParty(parties: TransferParties, personId: string): boolean {
  return parties.fromPersonId === personId || parties.toPersonId === personId;
}

export function reverseParties({ fromPersonId, toPersonId }: TransferParties): TransferParties {
  return { fromPersonId: toPersonId, toPersonId: fromPersonId };
}

/** Returns the parties in the direction of a signed amount. */
export function orientParties(parties: TransferParties, amountMinor: number): TransferParties {
  return amountMinor < 0 ? reverseParties(parties) : parties;
}

/** Returns the sender, recipient and amount of a payment. */
export function getPaymentTransfer({
  payers: [payer],
  shares: [share],
  amountMinor,
}: Pick<ExpenseContent, 'payers' | 'shares' | 'amountMinor'>): Transfer {
  if (!payer || !share) throw new RangeError('payers and shares of a payment must not be empty');
  return { fromPersonId: payer.personId, toPersonId: share.personId, amountMinor };
}

export function getCurrencyTransfers(plans: readonly CurrencyPlan[], currency: string): Transfer[] {
  return plans.find((plan) => plan.currency === currency)?.transfers ?? [];
}

/** Returns what `fromPersonId` pays `toPersonId` in `transfers`, negative for the other direction. */
export function getNetTransferMinor(
  transfers: readonly Transfer[],
  parties: TransferParties,
): number {
  const reversedParties = reverseParties(parties);
  return sumBy(transfers, (transfer) => {
    if (hasSameParties(transfer, parties)) return transfer.amountMinor;
    return hasSameParties(transfer, reversedParties) ? -transfer.amountMinor : 0;
  });
}
