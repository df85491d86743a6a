import { budgetKeySchema, saveBudgetRequestSchema } from '@tallygrove/core/api/budgetSchemas';
import { budgetSchema } from '@tallygrove/core/api/userSchemas';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { runWrite } from '../sync/runWrite.ts';
import { deleteBudget, saveBudget } from './budgetWrites.ts';

export function registerBudgetRoutes(app: App, dependencies: Dependencies): void {
  app.put(
    '/budgets/:currency/:categoryId',
    {
      config: { requiresPro: true },
      schema: {
        summary: 'Create or change the monthly budget of a category in a currency',
        params: budgetKeySchema,
        body: saveBudgetRequestSchema,
        response: { 200: budgetSchema },
      },
    },
    ({ session, params, body }) =>
      runWrite(dependencies, (write) => saveBudget(write, session.userId, { ...params, ...body })),
  );

  app.delete(
    '/budgets/:currency/:categoryId',
    {
      config: { requiresPro: true },
      schema: { summary: 'Delete a budget', params: budgetKeySchema, response: EMPTY_RESPONSE },
    },
    async ({ session, params }) => {
      await runWrite(dependencies, (write) => deleteBudget(write, session.userId, params));
      return {};
    },
  );
}
