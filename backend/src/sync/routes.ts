import { syncPageSchema, syncQuerySchema } from '@tallygrove/core/api/syncSchemas';
import { readSnapshot } from '../db/readSnapshot.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { decodeCursor } from './cursor.ts';
import { readSyncPage } from './readSyncPage.ts';

export function registerSyncRoutes(app: App, { db }: Dependencies): void {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'Get one page of changes since a cursor',
        querystring: syncQuerySchema,
        response: { 200: syncPageSchema },
      },
    },
    async ({ session, query }) => {
      const cursor = query.since ? decodeCursor(query.since) : null;
      return readSnapshot(db, (snapshot) => readSyncPage(snapshot, session.userId, cursor));
    },
  );
}
