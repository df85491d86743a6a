import type { ScanReceiptRequest, StoredReceipt } from '@tallygrove/core/api/imageSchemas';
import type { ReceiptScan } from '@tallygrove/core/api/scanSchemas';
import type { ApiClient } from '../../api/createApiClient';
import { buildPhotoUpload } from '../photos/buildPhotoUpload';

/** Longer than the server's scan timeout, so that its more specific error arrives first. */
const SCAN_TIMEOUT_MS = 60_000;

export async function uploadReceipt(
  api: ApiClient,
  photoUri: string,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<StoredReceipt> {
  return api.request({
    ...(await buildPhotoUpload('POST', '/receipts', photoUri)),
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export function requestScan(
  api: ApiClient,
  data: ScanReceiptRequest,
  signal: AbortSignal,
): Promise<ReceiptScan> {
  return api.request({
    method: 'POST',
    url: '/receipts/scan',
    data,
    signal,
    timeout: SCAN_TIMEOUT_MS,
  });
}
