import type { Expense } from '../api/expenseSchemas.ts';
import { compareStrings } from '../compareStrings.ts';
import { listBalanceEntries, listDirectDebts, listEntryDebts } from './directDebts.ts';
import { type ItemizedTotal, itemizeTotal } from './itemizeTotal.ts';
import type { CurrencyPlan, TransferParties } from './repaymentTypes.ts';
import { getCurrencyTransfers, getNetTransferMinor } from './transfers.ts';

/** The sender's position with a third person. `amountMinor` = `directMinor` − `plannedMinor`. */
export interface TransferAdjustment {
  personId: string;
  directMinor: number;
  plannedMinor: number;
  amountMinor: number;
}

/** `plannedMinor` = `direct.totalMinor` + the adjustments. Positive amounts are owed by the sender. */
export interface TransferExplanation {
  plannedMinor: number;
  direct: ItemizedTotal;
  /**
   * The sender's debts with third people that the plan reroutes, by person id. Positive: the sender
   * pays this here instead of to that person. Negative: that person pays it instead of the sender,
   * or the sender pays it to that person instead.
   */
  adjustments: TransferAdjustment[];
}

/** Reconciles the direct debt between two people with the plan's transfer between them, if any. */
export function explainTransfer(
  expenses: readonly Expense[],
  plans: readonly CurrencyPlan[],
  currency: string,
  parties: TransferParties,
): TransferExplanation {
  const transfers = getCurrencyTransfers(plans, currency);
  const directDebts = listDirectDebts(expenses, currency);
  const thirdPersonIds = new Set<string>();
  for (const { fromPersonId, toPersonId } of [...directDebts, ...transfers]) {
    if (fromPersonId === parties.fromPersonId) thirdPersonIds.add(toPersonId);
    if (toPersonId === parties.fromPersonId) thirdPersonIds.add(fromPersonId);
  }
  thirdPersonIds.delete(parties.toPersonId);

  const adjustments = [...thirdPersonIds].sort(compareStrings).map((personId) => {
    const otherParties = { fromPersonId: parties.fromPersonId, toPersonId: personId };
    const directMinor = getNetTransferMinor(directDebts, otherParties);
    const plannedMinor = getNetTransferMinor(transfers, otherParties);
    return { personId, directMinor, plannedMinor, amountMinor: directMinor - plannedMinor };
  });
  return {
    plannedMinor: getNetTransferMinor(transfers, parties),
    direct: itemizeTotal(listBalanceEntries(expenses, currency), (expense) =>
      getNetTransferMinor(listEntryDebts(expense), parties),
    ),
    adjustments: adjustments.filter(({ amountMinor }) => amountMinor !== 0),
  };
}
