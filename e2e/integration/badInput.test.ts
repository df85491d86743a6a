import { parseAmount } from '@tallygrove/core/money/parseAmount';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { corruptionArbitrary, corruptRequest } from '../support/routes/corruptRequest.ts';
import { createScenario } from '../support/routes/createScenario.ts';
import { emptyReceiptScanner } from '../support/routes/emptyReceiptScanner.ts';
import { ROUTE_TABLE } from '../support/routes/routeTable.ts';
import { sendRouteRequest } from '../support/routes/sendRouteRequest.ts';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 25),
};
const ROUTES_WITH_INPUT = Object.keys(ROUTE_TABLE).filter((route) => ROUTE_TABLE[route].prepare);

const server = await startTestServer({ services: { receiptScanner: emptyReceiptScanner } });
afterAll(server.close);

async function prepareValidCall(route: string) {
  const scenario = await createScenario(server, 'creator');
  return { caller: scenario.caller, request: await ROUTE_TABLE[route].prepare(scenario) };
}

it.each(ROUTES_WITH_INPUT)('%s returns no 5xx for a corrupted request', async (route) => {
  let call = await prepareValidCall(route);

  await fc.assert(
    fc.asyncProperty(corruptionArbitrary, async (corruption) => {
      const request = corruptRequest(call.request, corruption);
      const { status } = await sendRouteRequest(server.url, call.caller, route, request);
      // An accepted request uses up its ids and versions, and a rate limit would hide later cases.
      if (status === 200 || status === 429) call = await prepareValidCall(route);

      expect(status, JSON.stringify(request)).toBeLessThan(500);
    }),
    { ...PROPERTY_OPTIONS, seed: PROPERTY_OPTIONS.seed + ROUTES_WITH_INPUT.indexOf(route) },
  );
});

it('GET /sync returns 200 or 400 for any numbers in a cursor', async () => {
  const { caller } = await createScenario(server, 'creator');
  const { epoch } = (await caller.http.get('/sync')).data;
  const number = fc
    .oneof(
      { weight: 3, arbitrary: fc.nat(4) },
      { weight: 1, arbitrary: fc.bigInt(-1n, 37n ** 10n) },
    )
    .map((value) => value.toString(36));
  const position = fc.tuple(number, number, number).map((parts) => parts.join('.'));

  await fc.assert(
    fc.asyncProperty(number, fc.array(position), async (userSequence, positions) => {
      const since = [epoch, userSequence, ...positions].join('_');

      expect((await caller.http.get('/sync', { params: { since } })).status).toBeOneOf([200, 400]);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['truncated JSON', '{"message":', 'application/json'],
  ['an empty body', '', 'application/json'],
  ['invalid UTF-8', Buffer.from([0x7b, 0xff, 0x7d]), 'application/json'],
  ['an unknown content type', '<message/>', 'application/xml'],
])('returns 400 for %s', async (_name, body, contentType) => {
  const ana = await server.createUser();

  const { status } = await sendRouteRequest(server.url, ana, 'POST /support', {
    body,
    contentType,
  });

  expect(status).toBe(400);
});

it.each(['/images/%ff', '/images/%00', '/sync?since=a&since=b', '/activity?before=%ed%a0%80'])(
  'returns 400 for GET %s',
  async (url) => {
    expect((await (await server.createUser()).http.get(url)).status).toBe(400);
  },
);

it('parseAmount returns an error or a safe integer for any Unicode text', () => {
  const unit = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom('\0', '\uD800', '\uDFFF', ...'0123456789.,+-*/ $') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
  );

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) => {
      const amount = parseAmount(text, 'USD', 'en-US');

      expect(!amount.ok || Number.isSafeInteger(amount.amountMinor)).toBe(true);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 * PROPERTY_OPTIONS.numRuns },
  );
});
