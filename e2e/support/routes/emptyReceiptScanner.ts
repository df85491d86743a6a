import type { ReceiptScanner } from '@tallygrove/backend/scanning/receiptScanner';

/** Recognizes nothing, so that the suites over all routes need not start the OCR engine. */
export const emptyReceiptScanner: ReceiptScanner = {
  scan: async () => ({ items: [], totalMinor: null, isConfident: false }),
  close: async () => {},
};
