import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import type { Checkout, StartPaymentRequest } from '@tallygrove/core/api/paymentSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { assertValidChange } from '@tallygrove/core/expenses/assertValidChange';
import { buildTransferContent, hasSameContent } from '@tallygrove/core/expenses/expenseContent';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { buildNewExpense, insertExpense } from '../expenses/saveExpense.ts';
import { expenses } from '../expenses/tables.ts';
import { type GroupWrite, lockGroup, lockGroupWithoutChange } from '../groups/lockGroup.ts';
import { getPerson } from '../groups/personQueries.ts';
import { runWrite } from '../sync/runWrite.ts';
import { CHECKOUT_TIMEOUT_MINUTES } from './expirePendingPayments.ts';
import type { CheckoutRequest } from './paymentProvider.ts';
import { findOnlinePayment } from './paymentQueries.ts';
import { checkouts } from './tables.ts';

function buildPendingPayment(write: GroupWrite, request: StartPaymentRequest): Expense {
  const content = buildTransferContent({
    ...request,
    kind: 'payment',
    paymentMethod: 'online',
    fromPersonId: write.actor.id,
  });
  const payment = buildNewExpense(write, request.id, content);
  // Validated as confirmed, so that no money moves for a payment that could not be counted.
  assertValidChange(null, { ...payment, paymentStatus: 'confirmed' }, write.people);
  return { ...payment, paymentStatus: 'pending' };
}

/** Returns the checkout of an identical earlier request. Throws when another entry has the id. */
async function findEarlierCheckout(db: Database, payment: Expense): Promise<Checkout | undefined> {
  const { groupId, id } = payment;
  const earlier = await findOnlinePayment(db, { groupId, paymentId: id });
  if (earlier && hasSameContent(earlier.payment, payment)) return earlier.checkout;
  const rowCount = await db.$count(
    expenses,
    and(eq(expenses.groupId, groupId), eq(expenses.id, id)),
  );
  if (rowCount > 0) throw new DomainError('id_in_use', `id (${id}) belongs to another entry`);
  return undefined;
}

function buildCheckoutRequest(
  write: GroupWrite,
  payerUserId: string,
  request: StartPaymentRequest,
): CheckoutRequest {
  const recipient = getPerson(write, request.toPersonId);
  return {
    groupId: request.groupId,
    paymentId: request.id,
    amountMinor: request.amountMinor,
    currency: request.currency,
    payerUserId,
    payerName: write.actor.name,
    recipientUserId: recipient.userId,
    recipientName: recipient.name,
    recipientPaymentDetails: recipient.paymentDetails,
    // The web app's Checkout screen, which only displays the synced status.
    returnUrl: `${write.publicUrl}/checkout/${request.id}`,
    expiresAt: addMinutes(write.now, CHECKOUT_TIMEOUT_MINUTES).toISOString(),
  };
}

async function createCheckout(
  { paymentProvider, logger }: Dependencies,
  request: CheckoutRequest,
): Promise<Checkout> {
  if (!paymentProvider)
    throw new DomainError('service_unavailable', 'no payment provider is configured');
  try {
    const checkoutUrl = await paymentProvider.createCheckout(request);
    return { checkoutUrl, returnUrl: request.returnUrl };
  } catch (error) {
    logger.error({ err: error, paymentId: request.paymentId }, 'failed to create a checkout');
    throw new DomainError('service_unavailable', 'the payment provider created no checkout');
  }
}

/**
 * Creates a pending payment from the caller, and its checkout. The provider is called between a
 * validating and an inserting transaction, so its latency holds no lock and its failure leaves no
 * payment. Only the stored checkout URL is ever returned.
 */
export async function startPayment(
  dependencies: Dependencies,
  userId: string,
  request: StartPaymentRequest,
): Promise<Checkout> {
  const { groupId, id: paymentId } = request;
  const { earlierCheckout, checkoutRequest } = await runWrite(dependencies, async (write) => {
    const groupWrite = await lockGroupWithoutChange(write, userId, groupId);
    const payment = buildPendingPayment(groupWrite, request);
    return {
      earlierCheckout: await findEarlierCheckout(write.db, payment),
      checkoutRequest: buildCheckoutRequest(groupWrite, userId, request),
    };
  });
  if (earlierCheckout) return earlierCheckout;

  const checkout = await createCheckout(dependencies, checkoutRequest);

  return runWrite(dependencies, async (write) => {
    const groupWrite = await lockGroup(write, userId, groupId);
    const payment = buildPendingPayment(groupWrite, request);
    const concurrentCheckout = await findEarlierCheckout(write.db, payment);
    if (concurrentCheckout) return concurrentCheckout;

    await insertExpense(groupWrite, payment);
    await write.db.insert(checkouts).values({ groupId, paymentId, ...checkout });
    await recordActivity(groupWrite, 'payment_started', paymentId, payment.version);
    return checkout;
  });
}
