import { personParamsSchema } from '@tallygrove/core/api/groupSchemas';
import {
  invitationRequestSchema,
  inviteCodeRequestSchema,
  inviteCodeSchema,
  inviteStatusSchema,
  joinPreviewRequestSchema,
  joinPreviewSchema,
  joinRequestSchema,
  joinResponseSchema,
} from '@tallygrove/core/api/invitationSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import { readSnapshot } from '../db/readSnapshot.ts';
import type { Dependencies } from '../dependencies.ts';
import { lockGroup, lockGroupWithoutChange } from '../groups/lockGroup.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { runWrite } from '../sync/runWrite.ts';
import { acceptInvitation, declineInvitation } from './answerInvitation.ts';
import { getInviteStatus } from './getInviteStatus.ts';
import { findOrCreateInviteCode, resetInviteCode } from './inviteCodes.ts';
import { joinWithCode, previewJoin } from './joinWithCode.ts';
import { invitePlaceholder } from './sendInvitation.ts';

const INVITE_CODE_SCHEMA = {
  params: idParamsSchema,
  body: inviteCodeRequestSchema,
  response: { 200: inviteCodeSchema },
};

function registerInviteCodeRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/groups/:id/invite-code',
    { schema: { ...INVITE_CODE_SCHEMA, summary: 'Get or create an invite code' } },
    ({ session, params, body }) =>
      runWrite(dependencies, async (write) =>
        findOrCreateInviteCode(
          await lockGroupWithoutChange(write, session.userId, params.id),
          body.personId,
        ),
      ),
  );

  app.post(
    '/groups/:id/invite-code/reset',
    { schema: { ...INVITE_CODE_SCHEMA, summary: 'Replace an invite code' } },
    ({ session, params, body }) =>
      runWrite(dependencies, async (write) =>
        resetInviteCode(
          await lockGroupWithoutChange(write, session.userId, params.id),
          body.personId,
        ),
      ),
  );

  app.post(
    '/invite-codes/preview',
    {
      schema: {
        summary: 'Describe the group that a code opens',
        body: joinPreviewRequestSchema,
        response: { 200: joinPreviewSchema },
      },
    },
    ({ session, body }) => previewJoin(dependencies, session.userId, body.code),
  );

  app.post(
    '/invite-codes/join',
    {
      schema: {
        summary: 'Join a group with a code',
        body: joinRequestSchema,
        response: { 200: joinResponseSchema },
      },
    },
    ({ session, body }) => joinWithCode(dependencies, session.userId, body),
  );
}

export function registerInvitationRoutes(app: App, dependencies: Dependencies): void {
  registerInviteCodeRoutes(app, dependencies);

  app.get(
    '/groups/:id/invite-status',
    {
      schema: {
        summary: 'List claimed placeholders and unsent invitations',
        params: idParamsSchema,
        response: { 200: inviteStatusSchema },
      },
    },
    ({ session, params }) =>
      readSnapshot(dependencies.db, (db) => getInviteStatus(db, session.userId, params.id)),
  );

  app.post(
    '/groups/:id/people/:personId/invitation',
    {
      schema: {
        summary: 'Invite a placeholder by email',
        params: personParamsSchema,
        body: invitationRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    ({ session, params, body }) =>
      runWrite(dependencies, async (write) => {
        const groupWrite = await lockGroup(write, session.userId, params.id);
        await invitePlaceholder(groupWrite, params.personId, body.email);
        return {};
      }),
  );

  app.post(
    '/invitations/:id/accept',
    {
      schema: {
        summary: 'Accept an invitation',
        params: idParamsSchema,
        response: { 200: joinResponseSchema },
      },
    },
    ({ session, params }) =>
      runWrite(dependencies, (write) => acceptInvitation(write, session.userId, params.id)),
  );

  app.delete(
    '/invitations/:id',
    {
      schema: {
        summary: 'Decline an invitation',
        params: idParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ session, params }) => {
      await runWrite(dependencies, (write) => declineInvitation(write, session.userId, params.id));
      return {};
    },
  );
}
