import {
  type CreateCommentRequest,
  createCommentRequestSchema,
} from '@tallygrove/core/api/expenseSchemas';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Dependencies } from '../dependencies.ts';
import { getExpense } from '../expenses/getExpense.ts';
import { type GroupWrite, lockGroup } from '../groups/lockGroup.ts';
import type { App } from '../http/appTypes.ts';
import { MUTATION_SCHEMA } from '../http/routeSchemas.ts';
import { runMutation } from '../sync/runMutation.ts';
import { comments } from './tables.ts';

async function createComment(write: GroupWrite, request: CreateCommentRequest): Promise<void> {
  const { db, group, actor, now } = write;
  await getExpense(db, group.id, request.expenseId);
  await db.insert(comments).values({
    ...request,
    authorId: actor.id,
    createdAt: now,
    changeSequence: group.changeSequence,
  });
  await recordActivity(write, 'comment_added', request.id);
}

export function registerCommentRoutes(app: App, dependencies: Dependencies): void {
  app.post(
    '/comments',
    {
      schema: {
        ...MUTATION_SCHEMA,
        summary: 'Comment on an expense',
        body: createCommentRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        createComment(await lockGroup(write, userId, request.body.groupId), request.body),
      ),
  );
}
