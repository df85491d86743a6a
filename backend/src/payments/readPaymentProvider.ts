import { z } from 'zod';
import { httpUrlSchema, parseOptionalEnvironment, webhookSecretSchema } from '../config.ts';
import { createHostedCheckoutProvider, type PaymentProvider } from './paymentProvider.ts';

const environmentSchema = z.object({
  CHECKOUT_URL: httpUrlSchema,
  CHECKOUT_SECRET: webhookSecretSchema,
});

/** Returns null when neither variable is set. Throws a ConfigError when one is missing or invalid. */
export function readPaymentProvider(environment: NodeJS.ProcessEnv): PaymentProvider | null {
  const config = parseOptionalEnvironment(environmentSchema, environment);
  if (!config) return null;
  return createHostedCheckoutProvider(config.CHECKOUT_URL, config.CHECKOUT_SECRET);
}
