import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { postSignedJson } from '@tallygrove/backend/http/postSignedJson';
import {
  type CheckoutRequest,
  createHostedCheckoutProvider,
  type PaymentProvider,
} from '@tallygrove/backend/payments/paymentProvider';
import fastify from 'fastify';
import { Webhook, type WebhookUnbrandedRequiredHeaders } from 'standardwebhooks';
import { uuidv7 } from 'uuidv7';
import { renderCheckoutPage } from './renderCheckoutPage.ts';

interface FakeCheckoutOptions {
  /** The interface to listen on. */
  host: string;
  /** Receives the callbacks. */
  apiUrl: string;
  /** The shared signing secret. Random by default. */
  secret?: string;
}

interface FakeCheckout {
  paymentProvider: PaymentProvider;
  close(): Promise<void>;
}

/** A phone cannot open a loopback URL, so a server on all interfaces uses its network address. */
function getPageHostname(host: string): string {
  if (host !== '0.0.0.0') return host;
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return networkInterface?.address ?? '127.0.0.1';
}

/** Starts a server that implements the checkout protocol, and returns the production provider for it. */
export async function startFakeCheckout({
  host,
  apiUrl,
  secret = `whsec_${randomBytes(32).toString('base64')}`,
}: FakeCheckoutOptions): Promise<FakeCheckout> {
  const checkoutsById = new Map<string, CheckoutRequest>();
  const app = fastify({ forceCloseConnections: true });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));

  app.post<{ Body: string; Headers: WebhookUnbrandedRequiredHeaders }>(
    '/checkouts',
    async (request) => {
      // Only the backend has the secret, so a verified body has its type.
      const checkout = new Webhook(secret).verify(request.body, request.headers) as CheckoutRequest;
      checkoutsById.set(checkout.paymentId, checkout);
      const origin = `http://${getPageHostname(host)}:${request.socket.localPort}`;
      return { checkoutUrl: `${origin}/checkouts/${checkout.paymentId}` };
    },
  );

  app.get<{ Params: { id: string } }>('/checkouts/:id', async ({ params }, reply) => {
    const checkout = checkoutsById.get(params.id);
    if (!checkout) return reply.callNotFound();
    return reply.type('text/html; charset=utf-8').send(renderCheckoutPage(checkout));
  });

  app.post<{ Params: { id: string; status: string } }>(
    '/checkouts/:id/:status',
    async ({ params }, reply) => {
      const checkout = checkoutsById.get(params.id);
      if (!checkout) return reply.callNotFound();
      const { groupId, paymentId, amountMinor, currency, returnUrl } = checkout;
      const callback = { groupId, paymentId, amountMinor, currency, status: params.status };
      await postSignedJson(`${apiUrl}/payments/callback`, secret, uuidv7(), callback);
      return reply.redirect(returnUrl, 303);
    },
  );

  const origin = await app.listen({ host, port: 0 });
  return {
    paymentProvider: createHostedCheckoutProvider(`${origin}/checkouts`, secret),
    close: () => app.close(),
  };
}
