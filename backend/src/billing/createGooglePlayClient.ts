import type { KeyObject } from 'node:crypto';
import { DomainError } from '@tallygrove/core/errors';
import { SignJWT } from 'jose';
import { z } from 'zod';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const JWT_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const REQUEST_TIMEOUT_MS = 10_000;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
/** 410 is for a subscription that expired more than 60 days ago. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

export interface ServiceAccount {
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

interface GooglePlayOptions {
  apiUrl: string;
  packageName: string;
  serviceAccount: ServiceAccount;
}

interface AccessToken {
  value: string;
  expiresAtMs: number;
}

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** The fields of SubscriptionPurchaseV2 that verification reads. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().nullish(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().nullish() })
    .nullish(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).nullish() }),
  ),
});
export type GooglePlaySubscription = z.infer<typeof subscriptionSchema>;

export interface GooglePlayClient {
  /** Resolves to null when Google Play does not know `purchaseToken` for this app. */
  findSubscription(purchaseToken: string): Promise<GooglePlaySubscription | null>;
  acknowledgeSubscription(productId: string, purchaseToken: string): Promise<void>;
}

async function sendRequest(url: string, init: RequestInit): Promise<Response> {
  try {
    return await fetch(url, {
      ...init,
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  } catch (error) {
    throw new DomainError('service_unavailable', `request to Google Play failed: ${String(error)}`);
  }
}

function assertSuccess({ ok, status }: Response, operation: string): void {
  if (!ok)
    throw new DomainError(
      'service_unavailable',
      `Google Play ${operation} returned status ${status}`,
    );
}

async function fetchAccessToken({
  clientEmail,
  privateKey,
  tokenUrl,
}: ServiceAccount): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign(privateKey);
  const response = await sendRequest(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: JWT_GRANT_TYPE, assertion }),
  });
  assertSuccess(response, 'token request');
  const token = tokenResponseSchema.parse(await response.json());
  return {
    value: token.access_token,
    expiresAtMs: Date.now() + 1000 * (token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS),
  };
}

/** A client for the Google Play Developer API v3, authorized as a service account. */
export function createGooglePlayClient({
  apiUrl,
  packageName,
  serviceAccount,
}: GooglePlayOptions): GooglePlayClient {
  const purchasesUrl = new URL(`/androidpublisher/v3/applications/${packageName}/purchases`, apiUrl)
    .href;
  let accessToken: AccessToken | undefined;

  async function callApi(method: 'GET' | 'POST', path: string, body?: object): Promise<Response> {
    if (!accessToken || accessToken.expiresAtMs <= Date.now())
      accessToken = await fetchAccessToken(serviceAccount);
    return sendRequest(`${purchasesUrl}/${path}`, {
      method,
      headers: { authorization: `Bearer ${accessToken.value}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
  }

  return {
    async findSubscription(purchaseToken) {
      const response = await callApi(
        'GET',
        `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      );
      if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) return null;
      assertSuccess(response, 'subscriptionsv2.get');
      return subscriptionSchema.parse(await response.json());
    },
    async acknowledgeSubscription(productId, purchaseToken) {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      assertSuccess(await callApi('POST', path, {}), 'subscriptions.acknowledge');
    },
  };
}
