import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, lte } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.ts';
import { expenseColumns, expenses } from '../expenses/tables.ts';
import { finishPayment } from './finishPayment.ts';

export const CHECKOUT_TIMEOUT_MINUTES = 60;

/** Fails the payments that have been pending for CHECKOUT_TIMEOUT_MINUTES at `now`. */
export async function expirePendingPayments(dependencies: Dependencies, now: Date): Promise<void> {
  const cutoff = subMinutes(now, CHECKOUT_TIMEOUT_MINUTES).toISOString();
  const expiredPayments = await dependencies.db
    .select(expenseColumns)
    .from(expenses)
    .where(and(eq(expenses.paymentStatus, 'pending'), lte(expenses.createdAt, cutoff)));
  for (const payment of expiredPayments) await finishPayment(dependencies, payment, 'failed');
}
