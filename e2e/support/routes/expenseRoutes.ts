import { toImageId } from '@tallygrove/backend/images/imageUrls';
import { sendPhoto } from '@tallygrove/backend/images/testing/testPhotos';
import { getExpenseContent } from '@tallygrove/core/expenses/expenseContent';
import { createTestPayment } from '@tallygrove/core/testing/factories';
import {
  buildComment,
  buildCreation,
  buildDeletion,
  buildEdit,
} from '@tallygrove/dev/testing/testMutations';
import { uuidv7 } from 'uuidv7';
import { EXPENSE_DATE } from './requestBodies.ts';
import type { RouteRequest, RouteTable, Scenario } from './routeTypes.ts';

/** A series that starts on this date has no due copy. */
const FUTURE_DATE = '2199-01-01';

async function addReceipt(scenario: Scenario): Promise<string> {
  const { receiptUrl } = (await sendPhoto(scenario.creator, '/receipts')).data;
  await scenario.creator.addExpense(scenario, { receiptUrl });
  return receiptUrl;
}

async function prepareReceiptRead(scenario: Scenario): Promise<RouteRequest> {
  return { params: { id: toImageId(await addReceipt(scenario)) } };
}

function buildPaymentBody({ groupId, placeholderId }: Scenario) {
  return {
    id: uuidv7(),
    groupId,
    toPersonId: placeholderId,
    amountMinor: 500,
    currency: 'USD',
    date: EXPENSE_DATE,
    notes: '',
  };
}

async function startPayment(scenario: Scenario): Promise<string> {
  const body = buildPaymentBody(scenario);
  await scenario.member.http.post('/payments', body);
  return body.id;
}

/** The routes for the contents of a group. */
export const EXPENSE_ROUTES: RouteTable = {
  'POST /expenses': {
    access: 'member',
    prepare: (scenario) => ({
      body: buildCreation(scenario, {
        date: FUTURE_DATE,
        recurrence: 'monthly',
        splitMode: 'shares',
        convertedFrom: { currency: 'EUR', amountMinor: 500, rate: 2, rateDate: EXPENSE_DATE },
      }),
    }),
  },
  'PATCH /expenses/:id': {
    access: 'member',
    async prepare(scenario) {
      const id = await scenario.creator.addExpense(scenario);
      const items = [{ name: 'Soup', amountMinor: 1000, personIds: scenario.personIds }];
      return { params: { id }, body: buildEdit(scenario, id, 1, { items }) };
    },
  },
  'DELETE /expenses/:id': {
    access: 'member',
    prepare: async (scenario) => ({
      params: { id: await scenario.creator.addExpense(scenario) },
      query: { groupId: scenario.groupId, baseVersion: 1, seriesScope: 'future' },
    }),
  },
  'POST /expenses/:id/restore': {
    access: 'member',
    async prepare(scenario) {
      const id = await scenario.creator.addExpense(scenario);
      await scenario.creator.mutate(buildDeletion(scenario, id, 1));
      return { params: { id }, body: { groupId: scenario.groupId, baseVersion: 2 } };
    },
  },
  'GET /expenses/:id/revisions': {
    access: 'member',
    prepare: async (scenario) => ({
      params: { id: await scenario.creator.addExpense(scenario) },
      query: { groupId: scenario.groupId },
    }),
  },
  'POST /settlements': {
    access: 'member',
    prepare({ groupId, personIds: [fromPersonId, toPersonId] }) {
      const content = getExpenseContent(createTestPayment(fromPersonId, toPersonId, 500));
      return { body: { payments: [{ id: uuidv7(), groupId, content }] } };
    },
  },
  'POST /comments': {
    access: 'member',
    prepare: async (scenario) => ({
      body: buildComment(scenario, await scenario.creator.addExpense(scenario)),
    }),
  },
  'PATCH /series/:id': {
    access: 'member',
    async prepare(scenario) {
      const { creator, groupId } = scenario;
      await creator.addExpense(scenario, { date: FUTURE_DATE, recurrence: 'monthly' });
      const [{ id, template }] = (await creator.fetchGroup(groupId)).series;
      return { params: { id }, body: { groupId, content: template } };
    },
  },
  'POST /series/:id/stop': {
    access: 'member',
    async prepare(scenario) {
      const { creator, groupId } = scenario;
      await creator.addExpense(scenario, { date: FUTURE_DATE, recurrence: 'monthly' });
      const [{ id }] = (await creator.fetchGroup(groupId)).series;
      return { params: { id }, body: { groupId } };
    },
  },
  'POST /groups/:id/conversions': {
    access: 'member',
    requiresPro: true,
    prepare: async (scenario) => ({
      params: { id: scenario.groupId },
      body: {
        fromCurrency: 'USD',
        toCurrency: 'EUR',
        ratesByDate: { [EXPENSE_DATE]: { rate: 0.9, rateDate: EXPENSE_DATE } },
        baseVersions: { [await scenario.creator.addExpense(scenario)]: 1 },
      },
    }),
  },
  'GET /export.csv': {
    access: 'member',
    prepare: ({ groupId }) => ({
      query: { groupId, from: EXPENSE_DATE, to: FUTURE_DATE, separator: 'comma' },
    }),
  },
  'GET /images/:id': { access: 'member', prepare: prepareReceiptRead },
  'GET /receipts/:id': { access: 'member', prepare: prepareReceiptRead },
  'POST /receipts/scan': {
    access: 'member',
    requiresPro: true,
    prepare: async (scenario) => ({
      body: { receiptUrl: await addReceipt(scenario), currency: 'USD' },
    }),
  },
  'POST /payments': {
    access: 'member',
    prepare: (scenario) => ({ body: buildPaymentBody(scenario) }),
  },
  'GET /payments/:id/checkout': {
    access: 'member',
    prepare: async (scenario) => ({
      params: { id: await startPayment(scenario) },
      query: { groupId: scenario.groupId },
    }),
  },
  'POST /payments/:id/cancel': {
    access: 'member',
    prepare: async (scenario) => ({
      params: { id: await startPayment(scenario) },
      body: { groupId: scenario.groupId },
    }),
  },
  'POST /payments/callback': {
    access: 'secret',
    prepare: async (scenario) => ({
      body: {
        groupId: scenario.groupId,
        paymentId: await startPayment(scenario),
        status: 'succeeded',
        amountMinor: 500,
        currency: 'USD',
      },
    }),
  },
};
