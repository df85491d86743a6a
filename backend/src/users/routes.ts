import { updateProfileRequestSchema, userSchema } from '@tallygrove/core/api/userSchemas';
import { SESSION_COOKIE_NAME } from '../auth/authenticateRequest.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { deleteAccount } from './deleteAccount.ts';
import { updateProfile } from './updateProfile.ts';
import { toUser } from './userQueries.ts';

export function registerUserRoutes(app: App, dependencies: Dependencies): void {
  app.patch(
    '/me',
    {
      schema: {
        summary: 'Update the profile',
        body: updateProfileRequestSchema,
        response: { 200: userSchema },
      },
    },
    async ({ session, body }) => toUser(await updateProfile(dependencies, session.userId, body)),
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account', response: EMPTY_RESPONSE } },
    async ({ session }, reply) => {
      await deleteAccount(dependencies, session.userId);
      reply.clearCookie(SESSION_COOKIE_NAME);
      return {};
    },
  );
}
