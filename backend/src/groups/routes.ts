import {
  createGroupRequestSchema,
  groupSettingsSchema,
  newPersonSchema,
  personParamsSchema,
  renamePersonRequestSchema,
  setDefaultSplitRequestSchema,
} from '@tallygrove/core/api/groupSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { MUTATION_SCHEMA } from '../http/routeSchemas.ts';
import { runMutation } from '../sync/runMutation.ts';
import { addPerson } from './addPerson.ts';
import { createGroup } from './createGroup.ts';
import {
  deleteGroup,
  renamePlaceholder,
  restoreGroup,
  setDefaultSplit,
  updateGroupSettings,
} from './groupChanges.ts';
import { lockGroup, lockGroupIncludingDeleted } from './lockGroup.ts';
import { registerMemberRoutes } from './memberRoutes.ts';

const GROUP_MUTATION_SCHEMA = { ...MUTATION_SCHEMA, params: idParamsSchema };

export function registerGroupRoutes(app: App, dependencies: Dependencies): void {
  registerMemberRoutes(app, dependencies);

  app.post(
    '/groups',
    {
      schema: {
        ...MUTATION_SCHEMA,
        summary: 'Create a group or a private pair',
        body: createGroupRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) => {
        const groupWrite = await createGroup(write, userId, request.body);
        await recordActivity(groupWrite, 'group_created', request.body.id);
      }),
  );

  app.patch(
    '/groups/:id',
    {
      schema: {
        ...GROUP_MUTATION_SCHEMA,
        summary: "Update a group's settings",
        body: groupSettingsSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        updateGroupSettings(await lockGroup(write, userId, request.params.id), request.body),
      ),
  );

  app.put(
    '/groups/:id/default-split',
    {
      schema: {
        ...GROUP_MUTATION_SCHEMA,
        summary: "Set a group's default split",
        body: setDefaultSplitRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        setDefaultSplit(
          await lockGroup(write, userId, request.params.id),
          request.body.defaultSplit,
        ),
      ),
  );

  app.delete(
    '/groups/:id',
    { schema: { ...GROUP_MUTATION_SCHEMA, summary: 'Delete a group' } },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        deleteGroup(await lockGroupIncludingDeleted(write, userId, request.params.id)),
      ),
  );

  app.post(
    '/groups/:id/restore',
    { schema: { ...GROUP_MUTATION_SCHEMA, summary: 'Restore a deleted group' } },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        restoreGroup(await lockGroupIncludingDeleted(write, userId, request.params.id)),
      ),
  );

  app.post(
    '/groups/:id/people',
    {
      schema: {
        ...GROUP_MUTATION_SCHEMA,
        summary: 'Add a friend or a placeholder',
        body: newPersonSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) => {
        const groupWrite = await lockGroup(write, userId, request.params.id);
        await addPerson(groupWrite, request.body);
        await recordActivity(groupWrite, 'member_added', request.body.id);
      }),
  );

  app.patch(
    '/groups/:id/people/:personId',
    {
      schema: {
        ...MUTATION_SCHEMA,
        summary: 'Rename a placeholder',
        params: personParamsSchema,
        body: renamePersonRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) =>
        renamePlaceholder(
          await lockGroup(write, userId, request.params.id),
          request.params.personId,
          request.body.name,
        ),
      ),
  );
}
