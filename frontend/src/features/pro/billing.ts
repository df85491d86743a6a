import type { StoreReceipt } from '@tallygrove/core/api/billingSchemas';

export type ProPlan = 'monthly' | 'yearly';

export interface Offering {
  plan: ProPlan;
  priceMinor: number;
  currency: string;
}

/** The platform store. An entry point hands an implementation to the app. */
export interface Billing {
  offerings(): Promise<Offering[]>;
  /**
   * Resolves to null when the user cancels. `userId` is stored with the purchase, as the App Store's
   * `appAccountToken` or Google Play's `obfuscatedAccountId`.
   */
  purchase(plan: ProPlan, userId: string): Promise<StoreReceipt | null>;
  /**
   * Resolves to the latest receipt, or to null when the store account has no subscription. The app
   * also calls it at launch, so it must not prompt the user.
   */
  restore(): Promise<StoreReceipt | null>;
}
