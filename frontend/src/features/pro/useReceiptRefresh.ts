import { useEffect, useRef } from 'react';
import { hasErrorCode, NetworkError } from '../../api/errors';
import { logError } from '../../platform/logError';
import { useServices, useSession } from '../../session/SessionContext';
import { useIsOffline } from '../../store/hooks';
import { submitReceipt } from './submitReceipt';

/** Sends the latest store receipt once per launch, so that a renewal or an unsent purchase counts. */
export function useReceiptRefresh(): void {
  const { billing } = useServices();
  const session = useSession();
  const isOffline = useIsOffline();
  const isDueRef = useRef(true);

  useEffect(() => {
    if (!billing || isOffline || !isDueRef.current) return;
    isDueRef.current = false;
    billing
      .restore()
      .then((storeReceipt) => storeReceipt && submitReceipt(session, storeReceipt))
      .catch((error: unknown) => {
        if (error instanceof NetworkError) isDueRef.current = true;
        // On a shared phone, the store account's subscription can belong to another user.
        else if (!hasErrorCode(error, 'purchase_in_use')) logError(error);
      });
  }, [billing, session, isOffline]);
}
