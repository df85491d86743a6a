import type { IncomingHttpHeaders } from 'node:http';
import { type PaymentCallback, paymentCallbackSchema } from '@tallygrove/core/api/paymentSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { finishPayment } from './finishPayment.ts';
import type { PaymentProvider } from './paymentProvider.ts';
import { getOnlinePayment } from './paymentQueries.ts';

function verifyBody(
  provider: PaymentProvider,
  rawBody: string,
  headers: IncomingHttpHeaders,
): unknown {
  const stringHeaders = Object.entries(headers).map(([name, value]) => [name, String(value)]);
  try {
    return provider.verifyCallback(rawBody, Object.fromEntries(stringHeaders));
  } catch (error) {
    if (error instanceof SyntaxError) throw new DomainError('invalid_request', 'body must be JSON');
    throw new DomainError('invalid_signature', 'webhook-signature is missing, expired or invalid');
  }
}

function parseCallback(body: unknown): PaymentCallback {
  const result = paymentCallbackSchema.safeParse(body);
  if (!result.success) throw new DomainError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

async function applyCallback(dependencies: Dependencies, callback: PaymentCallback): Promise<void> {
  const { payment } = await getOnlinePayment(dependencies.db, callback);
  if (callback.amountMinor !== payment.amountMinor || callback.currency !== payment.currency) {
    throw new DomainError(
      'invalid_request',
      `amountMinor and currency (${callback.amountMinor} ${callback.currency}) must equal the payment's (${payment.amountMinor} ${payment.currency})`,
    );
  }
  await finishPayment(
    dependencies,
    payment,
    callback.status === 'succeeded' ? 'confirmed' : 'failed',
  );
}

/** Verifies and applies a provider's callback. This is the only path that confirms a payment. */
export async function handleCallback(
  dependencies: Dependencies,
  rawBody: string,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const { paymentProvider, logger } = dependencies;
  if (!paymentProvider)
    throw new DomainError('service_unavailable', 'no payment provider is configured');

  const callback = parseCallback(verifyBody(paymentProvider, rawBody, headers));
  try {
    await applyCallback(dependencies, callback);
  } catch (error) {
    // Money may have moved without being counted, which the operator has to reconcile.
    if (error instanceof DomainError)
      logger.warn({ callback, code: error.code }, 'refused a signed payment callback');
    throw error;
  }
}
