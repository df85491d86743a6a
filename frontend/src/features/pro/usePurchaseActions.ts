import type { StoreReceipt } from '@tallygrove/core/api/billingSchemas';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type AsyncAction, useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import { showToast } from '../../ui/toast';
import type { Billing, ProPlan } from './billing';
import { submitReceipt } from './submitReceipt';

interface PurchaseActions {
  purchase: AsyncAction<[ProPlan]>;
  restore: AsyncAction<[]>;
}

export function usePurchaseActions(billing: Billing): PurchaseActions {
  const { t } = useTranslation();
  const session = useSession();
  // The store has charged for this receipt, so a retry sends it again instead of buying again.
  const unsentReceiptRef = useRef<StoreReceipt | null>(null);

  const purchase = useAsyncAction(async (plan: ProPlan) => {
    unsentReceiptRef.current ??= await billing.purchase(plan, session.userId);
    if (!unsentReceiptRef.current) return;
    const { isPro } = await submitReceipt(session, unsentReceiptRef.current);
    unsentReceiptRef.current = null;
    showToast(t(isPro ? 'pro.activated' : 'pro.purchasePending'));
  }, 'inline');

  const restore = useAsyncAction(async () => {
    const storeReceipt = await billing.restore();
    const proStatus = storeReceipt && (await submitReceipt(session, storeReceipt));
    showToast(t(proStatus?.isPro ? 'pro.activated' : 'pro.nothingToRestore'));
  });

  return { purchase, restore };
}
