import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import type { StartPaymentRequest } from '@tallygrove/core/api/paymentSchemas';
import { hasSameContent } from '@tallygrove/core/expenses/expenseContent';
import { getPaymentTransfer } from '@tallygrove/core/repayment/transfers';
import { useRef } from 'react';
import { requestAndSync } from '../../session/requestAndSync';
import { useServices, useSession } from '../../session/SessionContext';

/** Returns the function that creates the user's pending online payment and resolves to its id. */
export function useStartCheckout(): (groupId: string, content: ExpenseContent) => Promise<string> {
  const session = useSession();
  const { generateId } = useServices();
  const lastAttemptRef = useRef<{ id: string; content: ExpenseContent }>(null);

  return async (groupId, content) => {
    // A retry after a lost response repeats the id, so that the server creates one payment.
    const lastAttempt = lastAttemptRef.current;
    const id =
      lastAttempt && hasSameContent(lastAttempt.content, content) ? lastAttempt.id : generateId();
    lastAttemptRef.current = { id, content };

    const { toPersonId, amountMinor } = getPaymentTransfer(content);
    const { currency, date, notes } = content;
    const data: StartPaymentRequest = {
      id,
      groupId,
      toPersonId,
      amountMinor,
      currency,
      date,
      notes,
    };
    await requestAndSync(session, { method: 'POST', url: '/payments', data });
    return id;
  };
}
