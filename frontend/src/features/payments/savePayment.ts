import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import type { Session } from '../../session/openSession';
import type { GroupView } from '../../store/appStore';
import { saveWithMemberRestore } from '../expenseForm/saveWithMemberRestore';
import type { PaymentTarget } from './paymentTarget';

/** Queues `content` as the target's next state. Resolves to false when the user cancels. */
export async function savePayment(
  session: Session,
  view: GroupView,
  { paymentId, openedPayment, queueEntryId, settlementPayments }: PaymentTarget,
  content: ExpenseContent,
): Promise<boolean> {
  if (queueEntryId && settlementPayments) {
    const payments = settlementPayments.map((payment) =>
      payment.id === paymentId ? { ...payment, content } : payment,
    );
    await session.engine.retryEntry(queueEntryId, { type: 'createSettlement', payments });
    return true;
  }
  const refused = queueEntryId ? { queueEntryId } : undefined;
  return saveWithMemberRestore(session, {
    source: { edited: openedPayment, refused },
    target: { view },
    expenseId: paymentId,
    content,
    seriesScope: 'single',
    setsDefaultSplit: false,
  });
}
