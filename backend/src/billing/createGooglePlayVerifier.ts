import { compareStrings } from '@tallygrove/core/compareStrings';
import { DomainError } from '@tallygrove/core/errors';
import { addHours } from 'date-fns/addHours';
import type { GooglePlayClient, GooglePlaySubscription } from './createGooglePlayClient.ts';
import type { VerifyReceipt } from './purchaseVerifier.ts';

/** The states that give access until `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const FINAL_STATES = ['SUBSCRIPTION_STATE_EXPIRED', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];
/** For a subscription that is pending, paused or on hold, and so can still become active. */
const INACTIVE_REFRESH_INTERVAL_HOURS = 12;

type LineItem = GooglePlaySubscription['lineItems'][number];

/** A deferred change of plan lists both plans. The one that expires last applies. */
function findProLineItem(lineItems: LineItem[], productIds: string[]): LineItem | undefined {
  return lineItems
    .filter(({ productId }) => productIds.includes(productId))
    .toSorted((left, right) => compareStrings(left.expiryTime ?? '', right.expiryTime ?? ''))
    .at(-1);
}

/** Verifies purchase tokens, and acknowledges new ones, which Google otherwise refunds in 3 days. */
export function createGooglePlayVerifier(
  client: GooglePlayClient,
  productIds: string[],
): VerifyReceipt {
  return async (purchaseToken) => {
    const effectiveAt = new Date().toISOString();
    const subscription = await client.findSubscription(purchaseToken);
    const lineItem = findProLineItem(subscription?.lineItems ?? [], productIds);
    if (!subscription || !lineItem) {
      throw new DomainError(
        'purchase_invalid',
        'receipt is not the Google Play purchase token of a Pro plan',
      );
    }

    const { subscriptionState, acknowledgementState, externalAccountIdentifiers } = subscription;
    const purchase = {
      subscriptionId: purchaseToken,
      purchaserUserId: externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      effectiveAt,
    };
    if (!ENTITLED_STATES.includes(subscriptionState) || !lineItem.expiryTime) {
      const refreshAt = FINAL_STATES.includes(subscriptionState)
        ? null
        : addHours(effectiveAt, INACTIVE_REFRESH_INTERVAL_HOURS).toISOString();
      return { ...purchase, expiresAt: effectiveAt, refreshAt };
    }

    if (acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      await client.acknowledgeSubscription(lineItem.productId, purchaseToken);
    }
    const expiresAt = new Date(lineItem.expiryTime).toISOString();
    return { ...purchase, expiresAt, refreshAt: expiresAt };
  };
}
