import { backupSchema } from '@tallygrove/core/api/backupSchemas';
import { getBackupFileName } from '@tallygrove/core/backup/getBackupFileName';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import { createConcurrencyLimit } from '../bulk/createConcurrencyLimit.ts';
import { sendDownload } from '../bulk/sendDownload.ts';
import { readSnapshot } from '../db/readSnapshot.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { generateBackupChunks } from './generateBackupChunks.ts';

const MAX_CONCURRENT_BACKUPS = 3;

export function registerBackupRoutes(app: App, { db }: Dependencies): void {
  const runBackup = createConcurrencyLimit(MAX_CONCURRENT_BACKUPS);

  app.get(
    '/backup.json',
    {
      config: { requiresPro: true },
      schema: {
        summary: 'Download everything that the caller can see',
        response: { 200: backupSchema },
      },
    },
    async ({ session: { userId } }, reply) => {
      await runBackup(userId, () =>
        readSnapshot(db, (snapshot) =>
          sendDownload(reply, {
            fileName: getBackupFileName(getToday()),
            contentType: 'application/json; charset=utf-8',
            chunks: generateBackupChunks(snapshot, userId),
          }),
        ),
      );
      return reply;
    },
  );
}
