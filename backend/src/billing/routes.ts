import {
  billingStatusSchema,
  proStatusSchema,
  storeReceiptSchema,
} from '@tallygrove/core/api/billingSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { type AttemptLimit, consumeAttempt } from '../auth/attemptLimits.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { runWrite } from '../sync/runWrite.ts';
import { recordPurchase } from './recordPurchase.ts';
import { findActiveStore } from './subscriptionQueries.ts';

/** A verification can use the store's API quota, which all users share. */
const RECEIPT_LIMIT: AttemptLimit = {
  name: 'store_receipt',
  maxAttemptCount: 30,
  windowMinutes: 15,
};

export function registerBillingRoutes(app: App, dependencies: Dependencies): void {
  const { db, purchaseVerifier } = dependencies;

  app.addHook('onError', async (request, _reply, error) => {
    // The operator must see this refusal: it can mean that the store credentials are wrong.
    if (error instanceof DomainError && error.code === 'service_unavailable') {
      request.log.warn({ err: error }, 'purchase verification failed');
    }
  });

  app.get(
    '/billing/status',
    {
      schema: {
        summary: 'Get whether Pro can be bought, and where the subscription is managed',
        response: { 200: billingStatusSchema },
      },
    },
    async ({ session }) => ({
      canVerifyPurchases: purchaseVerifier !== null,
      activeStore: await findActiveStore(db, session.userId, new Date()),
    }),
  );

  app.post(
    '/billing/receipts',
    {
      schema: {
        summary: 'Verify a store receipt and update the Pro status',
        body: storeReceiptSchema,
        response: { 200: proStatusSchema },
      },
    },
    async ({ session, body }) => {
      if (!purchaseVerifier)
        throw new DomainError('service_unavailable', 'no store is configured on this server');
      await consumeAttempt(db, RECEIPT_LIMIT, session.userId);
      const purchase = await purchaseVerifier.verify(body);
      return runWrite(dependencies, (write) =>
        recordPurchase(write, session.userId, body.store, purchase),
      );
    },
  );
}
