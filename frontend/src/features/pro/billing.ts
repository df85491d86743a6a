export type ProPlan = 'monthly' | 'yearly';

export interface Offering {
  plan: ProPlan;
  priceMinor: number;
  currency: string;
}

export interface StoreReceipt {
  store: 'app_store' | 'google_play';
  receipt: string;
}

/** The platform store. An entry point hands an implementation to the app. */
export interface Billing {
  offerings(): Promise<Offering[]>;
  /** Resolves to null when the user cancels. `userId` is stored with the purchase. */
  purchase(plan: ProPlan, userId: string): Promise<StoreReceipt | null>;
  /** Resolves to the latest receipt, or to null when the store account has no subscription. */
  restore(): Promise<StoreReceipt | null>;
}
