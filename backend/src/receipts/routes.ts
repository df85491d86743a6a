import {
  scanReceiptRequestSchema,
  type StoredReceipt,
  storedReceiptSchema,
} from '@tallygrove/core/api/imageSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import { receiptScanSchema } from '@tallygrove/core/api/scanSchemas';
import { type AttemptLimit, consumeAttempt } from '../auth/attemptLimits.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { getVisibleImage } from '../images/getVisibleImage.ts';
import {
  getImageBody,
  IMAGE_BODY_DESCRIPTION,
  IMAGE_UPLOAD_OPTIONS,
  registerImageParser,
} from '../images/imageBody.ts';
import { storeImage } from '../images/imageStorage.ts';
import { toImageId, toImageUrl } from '../images/imageUrls.ts';
import type { ImageRow } from '../images/tables.ts';

/** Keeps one account from occupying the scanner, which all users share. */
const SCAN_LIMIT: AttemptLimit = { name: 'receipt_scan', maxAttemptCount: 60, windowMinutes: 60 };

function toStoredReceipt({ id, byteCount }: ImageRow): StoredReceipt {
  return { receiptUrl: toImageUrl(id), receiptBytes: byteCount };
}

export function registerReceiptRoutes(app: App, dependencies: Dependencies): void {
  const { db, fileStore, receiptScanner } = dependencies;
  registerImageParser(app);

  app.post(
    '/receipts',
    {
      ...IMAGE_UPLOAD_OPTIONS,
      config: { requiresPro: true },
      schema: {
        summary: "Upload a receipt, to be saved as an expense's receiptUrl",
        description: IMAGE_BODY_DESCRIPTION,
        response: { 200: storedReceiptSchema },
      },
    },
    async (request) => {
      const ownerId = request.session.userId;
      return toStoredReceipt(
        await storeImage(dependencies, { purpose: 'receipt', ownerId }, getImageBody(request)),
      );
    },
  );

  app.get(
    '/receipts/:id',
    {
      schema: {
        summary: 'Check that a receipt exists, and get its size',
        params: idParamsSchema,
        response: { 200: storedReceiptSchema },
      },
    },
    async ({ session, params }) =>
      toStoredReceipt(await getVisibleImage(db, session.userId, params.id, 'receipt')),
  );

  app.post(
    '/receipts/scan',
    {
      config: { requiresPro: true },
      schema: {
        summary: 'Recognize the items and the total of an uploaded receipt',
        body: scanReceiptRequestSchema,
        response: { 200: receiptScanSchema },
      },
    },
    async ({ session, body }) => {
      const image = await getVisibleImage(
        db,
        session.userId,
        toImageId(body.receiptUrl),
        'receipt',
      );
      await consumeAttempt(db, SCAN_LIMIT, session.userId);
      return receiptScanner.scan(await fileStore.read(image.id), body.currency);
    },
  );
}
