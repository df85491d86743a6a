import type { ReceiptScan } from '@tallygrove/core/api/scanSchemas';

export interface ReceiptScanner {
  /**
   * Recognizes the items and the total in `image`, in minor units of `currency`. Refuses with a
   * `DomainError`: `image_invalid`, `image_too_large`, `rate_limited` or `scan_timeout`.
   */
  scan(image: Buffer, currency: string): Promise<ReceiptScan>;
  /** Releases all resources. Unfinished and later scans reject with `service_unavailable`. */
  close(): Promise<void>;
}
