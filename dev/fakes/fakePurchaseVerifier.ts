import type { PurchaseVerifier } from '@tallygrove/backend/billing/purchaseVerifier';
import { DomainError } from '@tallygrove/core/errors';
import { parseFakeReceipt } from './fakeReceipt.ts';

/** Accepts the receipts of the app's fake store. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verify({ receipt }) {
    const { userId, expiresAt } = parseFakeReceipt(receipt);
    if (!userId || !expiresAt)
      throw new DomainError('purchase_invalid', 'receipt is not a fake receipt');
    return { subscriptionId: `fake-${userId}`, expiresAt };
  },
};
