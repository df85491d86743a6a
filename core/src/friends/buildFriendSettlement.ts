import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { buildTransferContent } from '../expenses/expenseContent.ts';
import type { PaymentMethod } from '../expenses/expenseEnums.ts';
import type { Friend } from './listFriends.ts';

export interface SettlementOptions {
  currency: string;
  date: string;
  paymentMethod?: PaymentMethod;
  notes?: string;
}

export interface GroupPayment {
  groupId: string;
  content: ExpenseContent;
}

/**
 * Builds one payment for each group that has a balance with `friend` in the currency. Directions
 * can differ between groups; the net of the payments is the balance with the friend.
 */
export function buildFriendSettlement(
  friend: Pick<Friend, 'lines'>,
  options: SettlementOptions,
): GroupPayment[] {
  return friend.lines.flatMap(({ group, userPersonId, friendPersonId, balances }) => {
    const balance = balances.find(({ currency }) => currency === options.currency);
    if (!balance) return [];
    const isFriendDebtor = balance.amountMinor > 0;
    const content = buildTransferContent({
      ...options,
      kind: 'payment',
      fromPersonId: isFriendDebtor ? friendPersonId : userPersonId,
      toPersonId: isFriendDebtor ? userPersonId : friendPersonId,
      amountMinor: Math.abs(balance.amountMinor),
    });
    return [{ groupId: group.id, content }];
  });
}
