import { createPhoto } from '@tallygrove/backend/images/testing/testPhotos';
import { formatImportBody, IMPORT_CONTENT_TYPE } from '@tallygrove/core/csv/formatImportBody';
import { uuidv7 } from 'uuidv7';
import type { RouteRequest } from './routeTypes.ts';

/** The date of `createTestContent`. */
export const EXPENSE_DATE = '2027-01-05';

export const GROUP_SETTINGS = { name: 'Lisbon', type: 'trip', defaultCurrency: 'EUR' } as const;

export async function buildPhotoRequest(): Promise<RouteRequest> {
  return { body: await createPhoto().jpeg().toBuffer(), contentType: 'image/jpeg' };
}

export function buildImportRequest(rowCount: number): RouteRequest {
  const header = {
    ...GROUP_SETTINGS,
    groupId: uuidv7(),
    memberNames: ['Ana', 'Ben'],
    importerIndex: 0,
  };
  const rows = Array(rowCount).fill({
    kind: 'expense',
    date: EXPENSE_DATE,
    description: 'Dinner',
    notes: '',
    categoryId: 'other',
    amountMinor: 1000,
    currency: 'USD',
    netAmountsMinor: [500, -500],
  });
  return { body: formatImportBody(header, rows), contentType: IMPORT_CONTENT_TYPE };
}
