import type { StoredReceipt } from '@tallygrove/core/api/imageSchemas';
import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/errors';
import { useSession } from '../../session/SessionContext';

/** An image's error event has no HTTP status, so the API tells a deleted photo from a failed download. */
export function useIsReceiptGone(receiptUrl: string): boolean {
  const { api } = useSession();
  const { error } = useQuery({
    queryKey: ['receipt', receiptUrl],
    queryFn: () =>
      api.request<StoredReceipt>({ url: receiptUrl.replace('/images/', '/receipts/') }),
  });
  return hasErrorCode(error, 'not_found');
}
