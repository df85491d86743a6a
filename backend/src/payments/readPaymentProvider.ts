import { z } from 'zod';
import { parseEnvironment } from '../config.ts';
import { createHostedCheckoutProvider, type PaymentProvider } from './paymentProvider.ts';

const environmentSchema = z.object({
  CHECKOUT_URL: z.url({ protocol: /^https?$/ }),
  CHECKOUT_SECRET: z
    .string()
    .regex(
      /^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
      'must be whsec_ followed by at least 24 bytes in base64',
    ),
});

/** Returns null when neither variable is set. Throws a ConfigError when one is missing or invalid. */
export function readPaymentProvider(environment: NodeJS.ProcessEnv): PaymentProvider | null {
  if (!environment.CHECKOUT_URL && !environment.CHECKOUT_SECRET) return null;
  const config = parseEnvironment(environmentSchema, environment);
  return createHostedCheckoutProvider(config.CHECKOUT_URL, config.CHECKOUT_SECRET);
}
