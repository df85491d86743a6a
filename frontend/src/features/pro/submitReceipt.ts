import type { ProStatus, StoreReceipt } from '@tallygrove/core/api/billingSchemas';
import type { Session } from '../../session/openSession';
import { requestAndSync } from '../../session/requestAndSync';

export function submitReceipt(session: Session, storeReceipt: StoreReceipt): Promise<ProStatus> {
  return requestAndSync(session, { method: 'POST', url: '/billing/receipts', data: storeReceipt });
}
