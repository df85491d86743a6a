import { updateProfileRequestSchema, userSchema } from '@tallygrove/core/api/userSchemas';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { runWrite } from '../sync/runWrite.ts';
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
    async ({ session, body }) =>
      toUser(await runWrite(dependencies, (write) => updateProfile(write, session.userId, body))),
  );
}
