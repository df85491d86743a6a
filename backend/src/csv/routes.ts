import { csvExportQuerySchema } from '@tallygrove/core/api/csvSchemas';
import { IMPORT_CONTENT_TYPE } from '@tallygrove/core/csv/formatImportBody';
import { DomainError } from '@tallygrove/core/errors';
import { LIMITS } from '@tallygrove/core/limits';
import { z } from 'zod';
import { createConcurrencyLimit } from '../bulk/createConcurrencyLimit.ts';
import { sendDownload } from '../bulk/sendDownload.ts';
import { readSnapshot } from '../db/readSnapshot.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { MUTATION_SCHEMA } from '../http/routeSchemas.ts';
import { runMutation } from '../sync/runMutation.ts';
import { importGroup } from './importGroup.ts';
import { openCsvExport } from './openCsvExport.ts';
import { parseImportBody } from './parseImportBody.ts';

const MAX_CONCURRENT_EXPORTS = 4;
const MAX_CONCURRENT_IMPORTS = 2;
/** As JSON, the rows of a file also have field names and amounts in minor units. */
const IMPORT_BODY_BYTES = 2 * LIMITS.csvImportBytes;

export function registerCsvRoutes(app: App, dependencies: Dependencies): void {
  const runExport = createConcurrencyLimit(MAX_CONCURRENT_EXPORTS);
  const runImport = createConcurrencyLimit(MAX_CONCURRENT_IMPORTS);

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(IMPORT_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.get(
    '/export.csv',
    {
      schema: {
        summary: 'Export a group, the groups shared with a friend, or everything as CSV',
        querystring: csvExportQuerySchema,
        produces: ['text/csv'],
        response: { 200: z.string() },
      },
    },
    async ({ session: { userId }, query }, reply) => {
      await runExport(userId, () =>
        readSnapshot(dependencies.db, async (snapshot) =>
          sendDownload(reply, await openCsvExport(snapshot, userId, query)),
        ),
      );
      return reply;
    },
  );

  app.post(
    '/imports',
    {
      bodyLimit: IMPORT_BODY_BYTES,
      schema: {
        ...MUTATION_SCHEMA,
        summary: 'Create a group from the parsed rows of a CSV file',
        consumes: [IMPORT_CONTENT_TYPE],
        body: z.unknown().describe('One JSON line for the group, then one for each row.'),
      },
    },
    (request) =>
      runImport(request.session.userId, async () => {
        if (!Buffer.isBuffer(request.body)) {
          throw new DomainError('invalid_request', `body must be ${IMPORT_CONTENT_TYPE}`);
        }
        const groupImport = await parseImportBody(request.body);
        return runMutation(dependencies, request, (write, userId) =>
          importGroup(write, userId, groupImport),
        );
      }),
  );
}
