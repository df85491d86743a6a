import {
  activityPageSchema,
  activityQuerySchema,
  markReadRequestSchema,
} from '@tallygrove/core/api/activitySchemas';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { readActivityPage } from './readActivityPage.ts';
import { advanceReadPositions, listLatestPositions } from './readPositions.ts';

export function registerActivityRoutes(app: App, { db, changeHub }: Dependencies): void {
  app.get(
    '/activity',
    {
      schema: {
        summary: "List the events of the caller's groups",
        querystring: activityQuerySchema,
        response: { 200: activityPageSchema },
      },
    },
    ({ session, query }) => readActivityPage(db, session.userId, query.before),
  );

  app.post(
    '/activity/read',
    {
      schema: {
        summary: 'Mark events as read, up to a position in each group',
        body: markReadRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ session: { userId }, body }) => {
      await advanceReadPositions(db, userId, body.positions);
      changeHub.publish([userId]);
      return {};
    },
  );

  app.post(
    '/activity/read-all',
    { schema: { summary: 'Mark all events as read', response: EMPTY_RESPONSE } },
    async ({ session: { userId } }) => {
      await advanceReadPositions(db, userId, await listLatestPositions(db, userId));
      changeHub.publish([userId]);
      return {};
    },
  );
}
