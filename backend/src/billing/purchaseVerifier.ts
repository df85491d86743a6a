import type { StoreReceipt } from '@tallygrove/core/api/billingSchemas';

export interface VerifiedPurchase {
  /** Identifies the subscription across renewals. It belongs to one user. */
  subscriptionId: string;
  /** The user id that the app stored with the purchase. Null for a purchase made outside the app. */
  purchaserUserId: string | null;
  /** In the past when the subscription has lapsed or was refunded. */
  expiresAt: string;
  /** Orders the states of one subscription, so that a stale receipt cannot replace a newer one. */
  effectiveAt: string;
  /** When to verify `subscriptionId` as a receipt again. Null when the store cannot be queried. */
  refreshAt: string | null;
}

export interface PurchaseVerifier {
  /**
   * Throws the DomainError `purchase_invalid` when the store did not issue the receipt for a Pro plan
   * of this app, and `service_unavailable` when the store gave no answer.
   */
  verify(storeReceipt: StoreReceipt): Promise<VerifiedPurchase>;
}

/** `PurchaseVerifier.verify` for one store. */
export type VerifyReceipt = (receipt: string) => Promise<VerifiedPurchase>;
