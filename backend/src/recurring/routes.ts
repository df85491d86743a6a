import { groupIdSchema, updateSeriesRequestSchema } from '@tallygrove/core/api/expenseSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Dependencies } from '../dependencies.ts';
import { lockGroup } from '../groups/lockGroup.ts';
import type { App } from '../http/appTypes.ts';
import { MUTATION_SCHEMA } from '../http/routeSchemas.ts';
import { runMutation } from '../sync/runMutation.ts';
import { editSeries, stopSeries } from './scheduleSeries.ts';

export function registerRecurringRoutes(app: App, dependencies: Dependencies): void {
  app.patch(
    '/series/:id',
    {
      schema: {
        ...MUTATION_SCHEMA,
        summary: 'Change the future copies of a recurring bill, which keeps its first date',
        params: idParamsSchema,
        body: updateSeriesRequestSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) => {
        const groupWrite = await lockGroup(write, userId, request.body.groupId);
        await editSeries(groupWrite, request.params.id, request.body.content);
        await recordActivity(groupWrite, 'series_edited', request.params.id);
      }),
  );

  app.post(
    '/series/:id/stop',
    {
      schema: {
        ...MUTATION_SCHEMA,
        summary: 'Stop a recurring bill',
        params: idParamsSchema,
        body: groupIdSchema,
      },
    },
    (request) =>
      runMutation(dependencies, request, async (write, userId) => {
        const groupWrite = await lockGroup(write, userId, request.body.groupId);
        await stopSeries(groupWrite, request.params.id);
        await recordActivity(groupWrite, 'series_stopped', request.params.id);
      }),
  );
}
