import { personParamsSchema } from '@tallygrove/core/api/groupSchemas';
import { transferCreatorRoleRequestSchema } from '@tallygrove/core/api/invitationSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import type { Session } from '../auth/sessions.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { undoClaim } from '../invitations/claims.ts';
import { runWrite } from '../sync/runWrite.ts';
import { type GroupWrite, lockGroup } from './lockGroup.ts';
import { removePerson, restorePerson, transferCreatorRole } from './memberChanges.ts';

const PERSON_SCHEMA = { params: personParamsSchema, response: EMPTY_RESPONSE };

/** Changes to who can access a group. Devices send them online, not through the mutation queue. */
export function registerMemberRoutes(app: App, dependencies: Dependencies): void {
  async function changeMember(
    { session, params }: { session: Session; params: { id: string } },
    personId: string,
    applyChange: (write: GroupWrite, personId: string) => Promise<void>,
  ): Promise<Record<string, never>> {
    await runWrite(dependencies, async (write) =>
      applyChange(await lockGroup(write, session.userId, params.id), personId),
    );
    return {};
  }

  app.delete(
    '/groups/:id/people/:personId',
    { schema: { ...PERSON_SCHEMA, summary: 'Remove a member, or leave the group' } },
    (request) => changeMember(request, request.params.personId, removePerson),
  );

  app.post(
    '/groups/:id/people/:personId/restore',
    { schema: { ...PERSON_SCHEMA, summary: 'Add a removed person back' } },
    (request) => changeMember(request, request.params.personId, restorePerson),
  );

  app.delete(
    '/groups/:id/people/:personId/claim',
    { schema: { ...PERSON_SCHEMA, summary: 'Undo the claim of a placeholder' } },
    (request) => changeMember(request, request.params.personId, undoClaim),
  );

  app.put(
    '/groups/:id/creator',
    {
      schema: {
        summary: 'Transfer the creator role',
        params: idParamsSchema,
        body: transferCreatorRoleRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    (request) => changeMember(request, request.body.personId, transferCreatorRole),
  );
}
