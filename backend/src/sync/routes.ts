import { syncPageSchema, syncQuerySchema } from '@tallygrove/core/api/syncSchemas';
import type { FastifyReply } from 'fastify';
import { readSnapshot } from '../db/readSnapshot.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { decodeCursor } from './cursor.ts';
import { readSyncPage } from './readSyncPage.ts';

function sendJsonText(reply: FastifyReply, json: string): void {
  reply.type('application/json; charset=utf-8').send(json);
}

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
    async ({ session, query }, reply) => {
      const cursor = query.since ? decodeCursor(query.since) : null;
      const json = await readSnapshot(db, (snapshot) =>
        readSyncPage(snapshot, session.userId, cursor),
      );
      sendJsonText(reply, json);
      return reply;
    },
  );
}
