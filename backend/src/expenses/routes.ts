import {
  createExpenseRequestSchema,
  createSettlementRequestSchema,
  deleteExpenseQuerySchema,
  groupIdSchema,
  restoreExpenseRequestSchema,
  revisionListSchema,
  updateExpenseRequestSchema,
} from '@tallygrove/core/api/expenseSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import type { Dependencies } from '../dependencies.ts';
import { assertGroupMember } from '../groups/assertGroupMember.ts';
import { lockGroup } from '../groups/lockGroup.ts';
import type { App } from '../http/appTypes.ts';
import { MUTATION_SCHEMA } from '../http/routeSchemas.ts';
import { runMutation } from '../sync/runMutation.ts';
import {
  createExpense,
  createSettlement,
  deleteExpense,
  restoreExpense,
  updateExpense,
} from './expenseMutations.ts';
import { getExpense } from './getExpense.ts';
import { listRevisions } from './revisions.ts';

const EXPENSE_MUTATION_SCHEMA = { ...MUTATION_SCHEMA, params: idParamsSchema };

export function registerExpenseRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/expenses',
    {
      schema: {
        ...MUTATION_SCHEMA,
        summary: 'Create an expense, IOU or payment',
        body: createExpenseRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        createExpense(await lockGroup(write, userId, request.body.groupId), request.body),
      ),
  );

  app.post(
    '/settlements',
    {
      schema: {
        ...MUTATION_SCHEMA,
        summary: 'Record payments in several groups at once',
        body: createSettlementRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, (write, userId) =>
        createSettlement(write, userId, request.body),
      ),
  );

  app.patch(
    '/expenses/:id',
    {
      schema: {
        ...EXPENSE_MUTATION_SCHEMA,
        summary: 'Edit an expense',
        body: updateExpenseRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        updateExpense(
          await lockGroup(write, userId, request.body.groupId),
          request.params.id,
          request.body,
        ),
      ),
  );

  app.delete(
    '/expenses/:id',
    {
      schema: {
        ...EXPENSE_MUTATION_SCHEMA,
        summary: 'Delete an expense',
        querystring: deleteExpenseQuerySchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        deleteExpense(
          await lockGroup(write, userId, request.query.groupId),
          request.params.id,
          request.query,
        ),
      ),
  );

  app.post(
    '/expenses/:id/restore',
    {
      schema: {
        ...EXPENSE_MUTATION_SCHEMA,
        summary: 'Restore a deleted expense',
        body: restoreExpenseRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        restoreExpense(
          await lockGroup(write, userId, request.body.groupId),
          request.params.id,
          request.body,
        ),
      ),
  );

  app.get(
    '/expenses/:id/revisions',
    {
      schema: {
        summary: "List an expense's revisions",
        params: idParamsSchema,
        querystring: groupIdSchema,
        response: { 200: revisionListSchema },
      },
    },
    async ({ session, params, query }) => {
      const { db } = dependencies;
      await assertGroupMember(db, session.userId, query.groupId);
      return { revisions: await listRevisions(db, await getExpense(db, query.groupId, params.id)) };
    },
  );
}
