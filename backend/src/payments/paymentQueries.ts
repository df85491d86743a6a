import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import type { Checkout } from '@tallygrove/core/api/paymentSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { expenseColumns, expenses } from '../expenses/tables.ts';
import { assertGroupMember } from '../groups/assertGroupMember.ts';
import { checkouts } from './tables.ts';

interface PaymentKey {
  groupId: string;
  paymentId: string;
}

interface OnlinePayment {
  payment: Expense;
  checkout: Checkout;
}

/** Finds only payments that have a checkout, never an expense or a recorded payment. */
export async function findOnlinePayment(
  db: Database,
  { groupId, paymentId }: PaymentKey,
): Promise<OnlinePayment | undefined> {
  const [row] = await db
    .select({
      payment: expenseColumns,
      checkout: { checkoutUrl: checkouts.checkoutUrl, returnUrl: checkouts.returnUrl },
    })
    .from(checkouts)
    .innerJoin(
      expenses,
      and(eq(expenses.groupId, checkouts.groupId), eq(expenses.id, checkouts.paymentId)),
    )
    .where(and(eq(checkouts.groupId, groupId), eq(checkouts.paymentId, paymentId)));
  return row;
}

export async function getOnlinePayment(db: Database, key: PaymentKey): Promise<OnlinePayment> {
  const onlinePayment = await findOnlinePayment(db, key);
  if (onlinePayment) return onlinePayment;
  throw new DomainError(
    'expense_not_found',
    `paymentId (${key.paymentId}) is not an online payment in this group`,
  );
}

/** Throws unless `userId` is a current member and the payment's payer. */
export async function getOwnOnlinePayment(
  db: Database,
  userId: string,
  key: PaymentKey,
): Promise<OnlinePayment> {
  const { actor } = await assertGroupMember(db, userId, key.groupId);
  const onlinePayment = await getOnlinePayment(db, key);
  if (onlinePayment.payment.createdBy === actor.id) return onlinePayment;
  throw new DomainError(
    'payment_locked',
    `personId (${actor.id}) is not the payer of paymentId (${key.paymentId})`,
  );
}
