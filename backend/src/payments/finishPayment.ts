import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Dependencies } from '../dependencies.ts';
import { getExpense } from '../expenses/getExpense.ts';
import { saveExpenseVersion } from '../expenses/saveExpense.ts';
import { lockGroupAsPerson } from '../groups/lockGroup.ts';
import { runWrite } from '../sync/runWrite.ts';

type PaymentOutcome = 'confirmed' | 'failed';

/**
 * A success means that money moved, so it overrides a failure, cancellation or expiry and is final.
 * The result is therefore independent of the order and repetition of events.
 */
function canTransition({ paymentStatus }: Expense, outcome: PaymentOutcome): boolean {
  return paymentStatus === 'pending' || (paymentStatus === 'failed' && outcome === 'confirmed');
}

/**
 * Applies `outcome` to an online payment when the transition is allowed, and returns the payment.
 * It also applies in a deleted group, so that a restore gives the true balances.
 */
export async function finishPayment(
  dependencies: Dependencies,
  payment: Expense,
  outcome: PaymentOutcome,
): Promise<Expense> {
  // Locking stamps the group as changed, which a repeated callback must not do.
  if (!canTransition(payment, outcome)) return payment;

  return runWrite(dependencies, async (write) => {
    const groupWrite = await lockGroupAsPerson(write, payment.groupId, payment.createdBy);
    const current = await getExpense(write.db, payment.groupId, payment.id);
    if (!canTransition(current, outcome)) return current;

    const changed = {
      ...current,
      paymentStatus: outcome,
      // The repayment plan positions a confirmed payment at `updatedAt`.
      updatedAt: write.now,
      // A member can delete a failed payment before its success arrives.
      deletedAt: null,
    };
    const saved = await saveExpenseVersion(groupWrite, current, changed, 'edited');
    await recordActivity(groupWrite, `payment_${outcome}`, saved.id, saved.version);
    return saved;
  });
}
