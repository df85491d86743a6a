import {
  convertGroupRequestSchema,
  fxLookupRequestSchema,
  fxLookupSchema,
  fxQuerySchema,
  fxRateSchema,
} from '@tallygrove/core/api/fxSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import { DomainError } from '@tallygrove/core/errors';
import type { Dependencies } from '../dependencies.ts';
import { lockGroup } from '../groups/lockGroup.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { runWrite } from '../sync/runWrite.ts';
import { convertGroup } from './convertGroup.ts';
import { findRates } from './findRates.ts';

export function registerFxRoutes(app: App, dependencies: Dependencies): void {
  const { db } = dependencies;

  app.get(
    '/fx',
    {
      config: { requiresPro: true },
      schema: {
        summary: 'Get the exchange rate on a date, or on the nearest earlier one',
        querystring: fxQuerySchema,
        response: { 200: fxRateSchema },
      },
    },
    async ({ query: { base, quote, date } }) => {
      const datedRate = (await findRates(db, { base, quote }, [date]))[date];
      if (!datedRate) {
        throw new DomainError(
          'fx_rate_not_found',
          `no rate from base (${base}) to quote (${quote}) on or before date (${date})`,
        );
      }
      return { base, quote, rate: datedRate.rate, date: datedRate.rateDate };
    },
  );

  app.post(
    '/fx/lookup',
    {
      config: { requiresPro: true },
      schema: {
        summary: 'Get the exchange rates for several dates',
        body: fxLookupRequestSchema,
        response: { 200: fxLookupSchema },
      },
    },
    async ({ body }) => ({ ratesByDate: await findRates(db, body, body.dates) }),
  );

  // No Idempotency-Key is needed: a repeated request has outdated `baseVersions` and changes nothing.
  app.post(
    '/groups/:id/conversions',
    {
      config: { requiresPro: true },
      schema: {
        summary: "Convert all of a group's expenses and IOUs in one currency",
        params: idParamsSchema,
        body: convertGroupRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ session, params, body }) => {
      await runWrite(dependencies, async (write) =>
        convertGroup(await lockGroup(write, session.userId, params.id), body),
      );
      return {};
    },
  );
}
