export interface StoreReceipt {
  store: 'app_store' | 'google_play';
  receipt: string;
}

export interface VerifiedPurchase {
  /** Identifies the subscription across renewals. It belongs to one user. */
  subscriptionId: string;
  expiresAt: string;
}

export interface PurchaseVerifier {
  /** Throws a DomainError when the store did not issue the receipt for this app and user. */
  verify(storeReceipt: StoreReceipt, userId: string): Promise<VerifiedPurchase>;
}
