import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { httpUrlSchema } from '../config.ts';
import { postSignedJson } from '../http/postSignedJson.ts';

export interface CheckoutRequest {
  groupId: string;
  paymentId: string;
  amountMinor: number;
  currency: string;
  payerUserId: string;
  payerName: string;
  /** Null for a placeholder. */
  recipientUserId: string | null;
  recipientName: string;
  recipientPaymentDetails: string;
  returnUrl: string;
  /** The provider should accept no money after this time. */
  expiresAt: string;
}

export interface PaymentProvider {
  /** Returns the URL of the hosted checkout page. */
  createCheckout(request: CheckoutRequest): Promise<string>;
  /** Returns the parsed body of a callback. Throws when its signature is invalid. */
  verifyCallback(rawBody: string, headers: Record<string, string>): unknown;
}

const checkoutResponseSchema = z.object({ checkoutUrl: httpUrlSchema });

/** A provider that signs requests and callbacks as Standard Webhooks with a shared `secret`. */
export function createHostedCheckoutProvider(checkoutUrl: string, secret: string): PaymentProvider {
  return {
    async createCheckout(request) {
      const response = await postSignedJson(checkoutUrl, secret, request.paymentId, request);
      return checkoutResponseSchema.parse(await response.json()).checkoutUrl;
    },
    verifyCallback: (rawBody, headers) => new Webhook(secret).verify(rawBody, headers),
  };
}
