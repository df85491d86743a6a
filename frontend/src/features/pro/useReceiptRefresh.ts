import { useEffect, useRef } from 'react';
import { hasErrorCode, NetworkError } from '../../api/errors';
import { logError } from '../../platform/logError';
import { useServices, useSession } from '../../session/SessionContext';
import { useIsOffline, useIsPro } from '../../store/hooks';
import { submitReceipt } from './submitReceipt';

/** Sends the latest store receipt at launch and when Pro expires, so that a renewal counts. */
export function useReceiptRefresh(): void {
  const { billing } = useServices();
  const session = useSession();
  const isOffline = useIsOffline();
  const isPro = useIsPro();
  const isDueRef = useRef(true);

  useEffect(() => {
    if (!isPro) isDueRef.current = true;
  }, [isPro]);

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
  }, [billing, session, isOffline, isPro]);
}
