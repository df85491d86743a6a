import { formatFakeReceipt } from '@tallygrove/dev/fakes/fakeReceipt';
import { addYears } from 'date-fns/addYears';
import { buildImportRequest, buildPhotoRequest, EXPENSE_DATE } from './requestBodies.ts';
import type { RouteTable, Scenario } from './routeTypes.ts';

export const PASSWORD = 'correct horse battery';
const BUDGET_KEY = { currency: 'USD', categoryId: 'other' };

async function fetchSignInCode({ server, caller: { http, user } }: Scenario) {
  await http.post('/auth/code', { email: user.email });
  const [{ subject }] = await server.control.listMail(user.email);
  return subject.match(/\d{6}/)?.[0];
}

/** The routes that name no group. */
export const ACCOUNT_ROUTES: RouteTable = {
  'GET /health': { access: 'public' },
  'GET /ready': { access: 'public' },
  'GET /server-info': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  'GET /.well-known/apple-app-site-association': { access: 'public' },
  'GET /.well-known/assetlinks.json': { access: 'public' },
  'GET /metrics': { access: 'secret' },
  'POST /auth/code': {
    access: 'public',
    prepare: ({ caller }) => ({ body: { email: caller.user.email, language: 'en' } }),
  },
  'POST /auth/verify': {
    access: 'public',
    prepare: async (scenario) => ({
      body: {
        email: scenario.caller.user.email,
        code: await fetchSignInCode(scenario),
        useCookie: false,
      },
    }),
  },
  'POST /auth/password': {
    access: 'public',
    async prepare({ server }) {
      const { user } = await server.createUser({ password: PASSWORD });
      return { body: { email: user.email, password: PASSWORD } };
    },
  },
  'PUT /me/password': {
    access: 'user',
    prepare: async (scenario) => ({
      body: { newPassword: PASSWORD, code: await fetchSignInCode(scenario) },
    }),
  },
  'POST /auth/sign-out': { access: 'user' },
  'POST /auth/sign-out-others': { access: 'user' },
  'PATCH /me': { access: 'user', prepare: ({ caller }) => ({ body: caller.user }) },
  'DELETE /me': { access: 'user' },
  'PUT /me/avatar': { access: 'user', prepare: buildPhotoRequest },
  'DELETE /me/avatar': { access: 'user' },
  'PUT /me/device-token': {
    access: 'user',
    prepare: () => ({ body: { token: 'push-token-1', platform: 'ios' } }),
  },
  'DELETE /me/device-token': { access: 'user' },
  'POST /support': { access: 'user', prepare: () => ({ body: { message: 'Hello' } }) },
  'GET /live': { access: 'user' },
  'GET /sync': {
    access: 'user',
    prepare: async ({ caller }) => ({ query: { since: (await caller.fetchState()).cursor } }),
  },
  'GET /activity': {
    access: 'user',
    prepare: () => ({ query: { before: 'ffffffff-ffff-7fff-bfff-ffffffffffff' } }),
  },
  'POST /activity/read': {
    access: 'user',
    prepare: ({ groupId }) => ({ body: { positions: [{ groupId, changeSequence: 1 }] } }),
  },
  'POST /activity/read-all': { access: 'user' },
  'POST /imports': { access: 'user', prepare: () => buildImportRequest(2) },
  'GET /backup.json': { access: 'user', requiresPro: true },
  'GET /billing/status': { access: 'user' },
  'POST /billing/receipts': {
    access: 'user',
    prepare: ({ caller }) => ({
      body: {
        store: 'app_store',
        receipt: formatFakeReceipt(caller.user.id, addYears(new Date(), 1)),
      },
    }),
  },
  'PUT /budgets/:currency/:categoryId': {
    access: 'user',
    requiresPro: true,
    prepare: () => ({ params: BUDGET_KEY, body: { monthlyLimitMinor: 5000 } }),
  },
  'DELETE /budgets/:currency/:categoryId': {
    access: 'user',
    requiresPro: true,
    prepare: () => ({ params: BUDGET_KEY }),
  },
  'GET /fx': {
    access: 'user',
    requiresPro: true,
    prepare: () => ({ query: { base: 'USD', quote: 'USD', date: EXPENSE_DATE } }),
  },
  'POST /fx/lookup': {
    access: 'user',
    requiresPro: true,
    prepare: () => ({ body: { base: 'USD', quote: 'EUR', dates: [EXPENSE_DATE, '2026-01-01'] } }),
  },
  'POST /receipts': { access: 'user', requiresPro: true, prepare: buildPhotoRequest },
};
