import type { ExpenseContent } from '../api/expenseSchemas.ts';
import type { Money } from '../balances/calculateBalances.ts';
import { buildTransferContent } from '../expenses/expenseContent.ts';
import type { PaymentMethod } from '../expenses/expenseEnums.ts';
import { sumBy } from '../money/sumBy.ts';
import type { Friend, FriendGroupLine } from './listFriends.ts';

interface SettlementOptions {
  currency: string;
  date: string;
  /** The money that changes hands. Defaults to the whole net balance. */
  amountMinor?: number;
  paymentMethod?: PaymentMethod;
  notes?: string;
}

export interface GroupPayment {
  groupId: string;
  content: ExpenseContent;
}

/** A signed amount in one group. Positive is from the friend to the user. */
interface LineAmount {
  line: FriendGroupLine;
  amountMinor: number;
}

function listLineBalances(friend: Pick<Friend, 'lines'>, currency: string): LineAmount[] {
  return friend.lines.flatMap((line) =>
    line.balances
      .filter((balance) => balance.currency === currency)
      .map(({ amountMinor }) => ({ line, amountMinor })),
  );
}

function sumLineAmounts(lineAmounts: LineAmount[]): number {
  return sumBy(lineAmounts, ({ amountMinor }) => amountMinor);
}

/** Fills the balances that have the sign of the net balance, in order. */
function allocatePartialAmount(balances: LineAmount[], partialMinor: number): LineAmount[] {
  const sign = Math.sign(sumLineAmounts(balances));
  const allocations: LineAmount[] = [];
  let remainderMinor = partialMinor;
  for (const { line, amountMinor } of balances) {
    if (remainderMinor === 0 || Math.sign(amountMinor) !== sign) continue;
    const allocatedMinor = Math.min(remainderMinor, Math.abs(amountMinor));
    allocations.push({ line, amountMinor: sign * allocatedMinor });
    remainderMinor -= allocatedMinor;
  }
  return allocations;
}

/**
 * Returns the net balance of each currency that is open in any shared group, non-zero ones first.
 * A net is 0 when opposite debts in several groups cancel out.
 */
export function listSettlementBalances(friend: Pick<Friend, 'lines' | 'balances'>): Money[] {
  const balances = [...friend.balances, ...friend.lines.flatMap((line) => line.balances)];
  return [...new Set(balances.map(({ currency }) => currency))].map((currency) => ({
    currency,
    amountMinor: sumLineAmounts(listLineBalances(friend, currency)),
  }));
}

/**
 * Builds one payment for each group that has a balance with `friend` in the currency. Directions
 * can differ between groups; the net of the payments is `amountMinor`. A partial amount goes to the
 * groups in the order of `friend.lines` and leaves opposite debts open.
 */
export function buildFriendSettlement(
  friend: Pick<Friend, 'lines'>,
  options: SettlementOptions,
): GroupPayment[] {
  const balances = listLineBalances(friend, options.currency);
  const netMinor = Math.abs(sumLineAmounts(balances));
  const totalMinor = options.amountMinor ?? netMinor;
  if (totalMinor < 0 || totalMinor > netMinor)
    throw new RangeError(`amountMinor (${totalMinor}) must be between 0 and ${netMinor}`);

  const payments = totalMinor === netMinor ? balances : allocatePartialAmount(balances, totalMinor);
  return payments.map(({ line, amountMinor }) => ({
    groupId: line.group.id,
    content: buildTransferContent({
      ...options,
      kind: 'payment',
      fromPersonId: amountMinor > 0 ? line.friendPersonId : line.userPersonId,
      toPersonId: amountMinor > 0 ? line.userPersonId : line.friendPersonId,
      amountMinor: Math.abs(amountMinor),
    }),
  }));
}
