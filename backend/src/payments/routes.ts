import { groupIdSchema } from '@tallygrove/core/api/expenseSchemas';
import {
  cancelPaymentResponseSchema,
  checkoutSchema,
  startPaymentRequestSchema,
} from '@tallygrove/core/api/paymentSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { finishPayment } from './finishPayment.ts';
import { handleCallback } from './handleCallback.ts';
import { getOwnOnlinePayment } from './paymentQueries.ts';
import { startPayment } from './startPayment.ts';

function registerCallbackRoute(app: App, dependencies: Dependencies): void {
  // The signature covers the body exactly as sent, so this scope leaves JSON unparsed.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  app.post(
    '/payments/callback',
    {
      config: { isPublic: true },
      schema: {
        summary: "Receive the payment provider's signed result",
        body: z
          .string()
          .describe(
            'JSON with groupId, paymentId, status, amountMinor and currency, signed as a Standard Webhook.',
          ),
        response: EMPTY_RESPONSE,
      },
    },
    async ({ body, headers }) => {
      await handleCallback(dependencies, body, headers);
      return {};
    },
  );
}

export async function registerPaymentRoutes(app: App, dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;

  app.post(
    '/payments',
    {
      schema: {
        summary: 'Start an online payment from the caller',
        body: startPaymentRequestSchema,
        response: { 200: checkoutSchema },
      },
    },
    ({ session, body }) => startPayment(dependencies, session.userId, body),
  );

  app.get(
    '/payments/:id/checkout',
    {
      schema: {
        summary: "Get the checkout of the caller's pending payment",
        params: idParamsSchema,
        querystring: groupIdSchema,
        response: { 200: checkoutSchema },
      },
    },
    async ({ session, params, query }) => {
      const key = { groupId: query.groupId, paymentId: params.id };
      const { payment, checkout } = await getOwnOnlinePayment(db, session.userId, key);
      if (payment.paymentStatus === 'pending') return checkout;
      throw new DomainError(
        'payment_locked',
        `paymentStatus (${payment.paymentStatus}) must be pending`,
      );
    },
  );

  app.post(
    '/payments/:id/cancel',
    {
      schema: {
        summary: "Cancel the caller's payment unless it is already confirmed",
        params: idParamsSchema,
        body: groupIdSchema,
        response: { 200: cancelPaymentResponseSchema },
      },
    },
    async ({ session, params, body }) => {
      const key = { groupId: body.groupId, paymentId: params.id };
      const { payment } = await getOwnOnlinePayment(db, session.userId, key);
      const { paymentStatus } = await finishPayment(dependencies, payment, 'failed');
      return { paymentStatus };
    },
  );

  await app.register(async (scope: App) => registerCallbackRoute(scope, dependencies));
}
