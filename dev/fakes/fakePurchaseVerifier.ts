import type { PurchaseVerifier } from '@tallygrove/backend/billing/purchaseVerifier';
import { DomainError } from '@tallygrove/core/errors';
import { parseFakeReceipt } from './fakeReceipt.ts';

/** Accepts the receipts of the app's fake store. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verify({ receipt }) {
    const purchase = parseFakeReceipt(receipt);
    if (!purchase) throw new DomainError('purchase_invalid', 'receipt is not a fake receipt');
    const { userId, expiresAt } = purchase;
    return {
      subscriptionId: `fake-${userId}`,
      purchaserUserId: userId,
      expiresAt,
      effectiveAt: expiresAt,
      refreshAt: null,
    };
  },
};
