import type { App } from '@tallygrove/backend/http/appTypes';
import {
  createCommentRequestSchema,
  createExpenseRequestSchema,
  deleteExpenseQuerySchema,
  groupIdSchema,
  restoreExpenseRequestSchema,
  updateExpenseRequestSchema,
} from '@tallygrove/core/api/expenseSchemas';
import { createGroupRequestSchema, newPersonSchema } from '@tallygrove/core/api/groupSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import {
  type GroupData,
  mutationHeadersSchema,
  type MutationResponse,
  type SyncPage,
  syncQuerySchema,
} from '@tallygrove/core/api/syncSchemas';
import type { User } from '@tallygrove/core/api/userSchemas';
import { DomainError } from '@tallygrove/core/errors';
import type { FastifyRequest } from 'fastify';
import { uuidv7 } from 'uuidv7';
import type { InMemoryDatabase, SupportedMutation } from './createInMemoryDatabase.ts';

const headers = mutationHeadersSchema;
const params = idParamsSchema;

export function registerInMemoryRoutes(
  app: App,
  database: InMemoryDatabase,
  getUser: (request: FastifyRequest) => User,
): void {
  const epoch = uuidv7();
  const groupsByCursor = new Map<string | undefined, GroupData[]>();

  function respondToMutation(
    request: FastifyRequest,
    mutation: SupportedMutation,
  ): MutationResponse {
    const mutationId = String(request.headers['idempotency-key']);
    const outcome = database.runMutation(getUser(request), mutationId, mutation);
    if ('error' in outcome)
      throw new DomainError(outcome.error.code, outcome.error.message, outcome.error.details);
    return { mutationId, ...outcome.result };
  }

  // Sends each changed group whole, which the protocol allows as a snapshot.
  app.get('/sync', { schema: { querystring: syncQuerySchema } }, (request): SyncPage => {
    const user = getUser(request);
    const groups = database.listGroups(user);
    const changedGroups = groups.filter(
      (data) => !groupsByCursor.get(request.query.since)?.includes(data),
    );
    const cursor = uuidv7();
    groupsByCursor.set(cursor, groups);
    return {
      cursor,
      epoch,
      hasMore: false,
      account: { user, budgets: [], invitations: [] },
      groupIds: groups.map(({ group }) => group.id),
      changes: changedGroups.map((data) => ({ ...data, isSnapshot: true })),
      unreadActivityCount: 0,
    };
  });

  app.post('/groups', { schema: { headers, body: createGroupRequestSchema } }, (request) =>
    respondToMutation(request, { type: 'createGroup', group: request.body }),
  );
  app.post(
    '/groups/:id/people',
    { schema: { headers, params, body: newPersonSchema } },
    (request) =>
      respondToMutation(request, {
        type: 'addPerson',
        groupId: request.params.id,
        person: request.body,
      }),
  );
  app.post('/expenses', { schema: { headers, body: createExpenseRequestSchema } }, (request) =>
    respondToMutation(request, { type: 'createExpense', ...request.body }),
  );
  app.patch(
    '/expenses/:id',
    { schema: { headers, params, body: updateExpenseRequestSchema } },
    (request) =>
      respondToMutation(request, { type: 'updateExpense', ...request.params, ...request.body }),
  );
  app.delete(
    '/expenses/:id',
    { schema: { headers, params, querystring: deleteExpenseQuerySchema } },
    (request) =>
      respondToMutation(request, { type: 'deleteExpense', ...request.params, ...request.query }),
  );
  app.post(
    '/expenses/:id/restore',
    { schema: { headers, params, body: restoreExpenseRequestSchema } },
    (request) =>
      respondToMutation(request, { type: 'restoreExpense', ...request.params, ...request.body }),
  );
  app.post('/comments', { schema: { headers, body: createCommentRequestSchema } }, (request) =>
    respondToMutation(request, { type: 'createComment', ...request.body }),
  );
  app.get(
    '/expenses/:id/revisions',
    { schema: { params, querystring: groupIdSchema } },
    (request) => ({
      revisions: database.listRevisions(getUser(request), request.query.groupId, request.params.id),
    }),
  );
}
