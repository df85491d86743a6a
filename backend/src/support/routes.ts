import { supportRequestSchema } from '@tallygrove/core/api/supportSchemas';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { createSupportRequest } from './createSupportRequest.ts';

export function registerSupportRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/support',
    {
      schema: {
        summary: 'Send a message to support',
        body: supportRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ session, body }) => {
      await createSupportRequest(dependencies, session.userId, body.message);
      return {};
    },
  );
}
