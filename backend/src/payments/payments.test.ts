import { randomBytes } from 'node:crypto';
import type { PaymentCallback, StartPaymentRequest } from '@tallygrove/core/api/paymentSchemas';
import { calculateBalances } from '@tallygrove/core/balances/calculateBalances';
import { getExpenseContent } from '@tallygrove/core/expenses/expenseContent';
import { startFakeCheckout } from '@tallygrove/dev/fakes/startFakeCheckout';
import { getFreePort } from '@tallygrove/dev/testing/getFreePort';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { eq } from 'drizzle-orm';
import { Webhook } from 'standardwebhooks';
import { uuidv7 } from 'uuidv7';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { activityEvents } from '../activity/tables.ts';
import { createLogger } from '../createLogger.ts';
import { people } from '../groups/tables.ts';
import { expirePendingPayments } from './expirePendingPayments.ts';
import { readPaymentProvider } from './readPaymentProvider.ts';

function generateSecret() {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

const secret = generateSecret();
const port = await getFreePort();
const apiUrl = `http://127.0.0.1:${port}`;
const fakeCheckout = await startFakeCheckout({ host: '127.0.0.1', apiUrl, secret });
const { paymentProvider } = fakeCheckout;
const server = await startTestServer({
  port,
  services: { paymentProvider },
  logger: createLogger('silent'),
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await fakeCheckout.close();
  await server.close();
});

/** Ben owes Ana 5.00 USD. */
async function createDebt({ recipientName = 'Ana', testServer = server } = {}) {
  const ana = await testServer.createUser({ name: recipientName });
  const ben = await testServer.createUser({ name: 'Ben' });
  const group = await ana.createGroup({ members: [ben] });
  const expenseId = await ana.addExpense(group);
  const { groupId } = group;
  const [anaId = '', benId = ''] = group.personIds;
  const request: StartPaymentRequest = {
    id: uuidv7(),
    groupId,
    toPersonId: anaId,
    amountMinor: 500,
    currency: 'USD',
    date: '2027-01-05',
    notes: '',
  };
  const fetchExpenses = async () => (await ben.fetchGroup(groupId)).expenses;
  return {
    ana,
    ben,
    anaId,
    benId,
    groupId,
    expenseId,
    request,
    fetchPayment: async () => (await fetchExpenses()).find(({ id }) => id === request.id),
    fetchPayerBalance: async () =>
      calculateBalances(await fetchExpenses())
        .get('USD')
        ?.get(benId),
  };
}

function postSignedBody(body: string, { signingSecret = secret, signedAt = new Date() } = {}) {
  const messageId = uuidv7();
  return fetch(`${apiUrl}/payments/callback`, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
      'webhook-signature': new Webhook(signingSecret).sign(messageId, signedAt, body),
    },
  });
}

async function createPendingPayment(options?: Parameters<typeof createDebt>[0]) {
  const debt = await createDebt(options);
  const { ben, groupId, request } = debt;
  const paymentId = request.id;
  const { data: checkout } = await ben.http.post('/payments', request);
  const callback = { groupId, paymentId, status: 'succeeded', amountMinor: 500, currency: 'USD' };
  return {
    ...debt,
    paymentId,
    checkout,
    callback,
    sendCallback: (overrides?: Partial<PaymentCallback>) =>
      postSignedBody(JSON.stringify({ ...callback, ...overrides })),
    cancelPayment: (user = ben) => user.http.post(`/payments/${paymentId}/cancel`, { groupId }),
    fetchCheckout: (user = ben) =>
      user.http.get(`/payments/${paymentId}/checkout`, { params: { groupId } }),
  };
}

async function listActivityTypes(paymentId: string) {
  const events = await server.dependencies.db
    .select()
    .from(activityEvents)
    .where(eq(activityEvents.targetId, paymentId))
    .orderBy(activityEvents.changeSequence);
  return events.map(({ type }) => type);
}

async function markPersonRemoved(personId: string) {
  await server.dependencies.db
    .update(people)
    .set({ removedAt: new Date().toISOString() })
    .where(eq(people.id, personId));
}

describe('POST /payments', () => {
  it('creates a pending payment that leaves the balance unchanged', async () => {
    const { fetchPayment, fetchPayerBalance } = await createPendingPayment();
    expect(await fetchPayment()).toMatchObject({
      paymentMethod: 'online',
      paymentStatus: 'pending',
    });
    expect(await fetchPayerBalance()).toBe(-500);
  });

  it('makes the caller the payer, whatever the body says', async () => {
    const { ben, anaId, benId, request, fetchPayment } = await createDebt();
    await ben.http.post('/payments', { ...request, fromPersonId: anaId });
    expect((await fetchPayment())?.payers).toEqual([{ personId: benId, amountMinor: 500 }]);
  });

  it('returns the stored checkout for a repeated request', async () => {
    const { ben, request, checkout } = await createPendingPayment();
    const createCheckout = vi.spyOn(paymentProvider, 'createCheckout');
    expect((await ben.http.post('/payments', request)).data).toEqual(checkout);
    expect(createCheckout).not.toHaveBeenCalled();
  });

  it('creates one payment for concurrent identical requests', async () => {
    const { ben, request } = await createDebt();
    const responses = await Promise.all([1, 2, 3].map(() => ben.http.post('/payments', request)));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listActivityTypes(request.id)).toEqual(['payment_started']);
  });

  it('refuses a repeated id with another amount', async () => {
    const { ben, request } = await createPendingPayment();
    const { data } = await ben.http.post('/payments', { ...request, amountMinor: 1 });
    expect(data.code).toBe('id_in_use');
  });

  it('refuses the id of an expense', async () => {
    const { ben, request, expenseId } = await createDebt();
    const { data } = await ben.http.post('/payments', { ...request, id: expenseId });
    expect(data.code).toBe('id_in_use');
  });

  it('refuses a payment to oneself', async () => {
    const { ana, request } = await createDebt();
    expect((await ana.http.post('/payments', request)).data.code).toBe('transfer_parties_invalid');
  });

  it('refuses a negative amount', async () => {
    const { ben, request } = await createDebt();
    const { data } = await ben.http.post('/payments', { ...request, amountMinor: -500 });
    expect(data.code).toBe('amount_negative');
  });

  it('refuses a removed recipient', async () => {
    const { ben, anaId, request } = await createDebt();
    await markPersonRemoved(anaId);
    expect((await ben.http.post('/payments', request)).data.code).toBe('person_removed');
  });

  it('returns 404 to a non-member', async () => {
    const { request } = await createDebt();
    const nonMember = await server.createUser();
    expect((await nonMember.http.post('/payments', request)).status).toBe(404);
  });

  it('returns 503 and stores no payment when the provider fails', async () => {
    const { ben, request, fetchPayment } = await createDebt();
    vi.spyOn(paymentProvider, 'createCheckout').mockRejectedValue(new Error('timeout'));
    expect((await ben.http.post('/payments', request)).status).toBe(503);
    expect(await fetchPayment()).toBeUndefined();
  });

  it('does not mark the group as changed when the provider fails', async () => {
    const { ben, request } = await createDebt();
    const { cursor } = await ben.fetchState();
    vi.spyOn(paymentProvider, 'createCheckout').mockRejectedValue(new Error('timeout'));
    await ben.http.post('/payments', request);
    expect((await ben.http.get('/sync', { params: { since: cursor } })).data.changes).toEqual([]);
  });

  it('returns 503 when no provider is configured', async () => {
    const testServer = await startTestServer({
      databaseUrl: server.databaseUrl,
      services: { paymentProvider: null },
    });
    onTestFinished(testServer.close);
    const { ben, request } = await createDebt({ testServer });
    expect((await ben.http.post('/payments', request)).status).toBe(503);
  });
});

describe('POST /payments/callback', () => {
  it('clears the debt on success', async () => {
    const { sendCallback, fetchPayerBalance } = await createPendingPayment();
    await sendCallback();
    expect(await fetchPayerBalance()).toBe(0);
  });

  it('sets a new updatedAt on confirmation', async () => {
    const { sendCallback, fetchPayment } = await createPendingPayment();
    const pending = await fetchPayment();
    await sendCallback();
    expect((await fetchPayment())?.updatedAt).not.toBe(pending?.updatedAt);
  });

  it.each(['failed', 'cancelled'] as const)('keeps the debt for status %s', async (status) => {
    const { sendCallback, fetchPayment, fetchPayerBalance } = await createPendingPayment();
    await sendCallback({ status });
    expect((await fetchPayment())?.paymentStatus).toBe('failed');
    expect(await fetchPayerBalance()).toBe(-500);
  });

  it('applies concurrent repeated callbacks once', async () => {
    const { sendCallback, paymentId } = await createPendingPayment();
    const responses = await Promise.all([sendCallback(), sendCallback(), sendCallback()]);
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listActivityTypes(paymentId)).toEqual(['payment_started', 'payment_confirmed']);
  });

  it.each([
    ['succeeded', 'failed'],
    ['failed', 'succeeded'],
  ] as const)('ends confirmed after %s, then %s', async (firstStatus, secondStatus) => {
    const { sendCallback, fetchPayment } = await createPendingPayment();
    await sendCallback({ status: firstStatus });
    await sendCallback({ status: secondStatus });
    expect((await fetchPayment())?.paymentStatus).toBe('confirmed');
  });

  it('verifies the signature over the raw body', async () => {
    const { callback } = await createPendingPayment();
    expect((await postSignedBody(JSON.stringify(callback, null, 4))).status).toBe(200);
  });

  it("refuses an unsigned callback, also with the payer's session", async () => {
    const { ben, callback, fetchPayment } = await createPendingPayment();
    expect((await ben.http.post('/payments/callback', callback)).data.code).toBe(
      'invalid_signature',
    );
    expect((await fetchPayment())?.paymentStatus).toBe('pending');
  });

  it('returns 401 for a signature made with another secret', async () => {
    const { callback } = await createPendingPayment();
    const options = { signingSecret: generateSecret() };
    expect((await postSignedBody(JSON.stringify(callback), options)).status).toBe(401);
  });

  it('returns 401 for a signature that is ten minutes old', async () => {
    const { callback } = await createPendingPayment();
    const options = { signedAt: subMinutes(new Date(), 10) };
    expect((await postSignedBody(JSON.stringify(callback), options)).status).toBe(401);
  });

  it.each(['{', '{"status":"paid"}'])('returns 400 for the signed body %s', async (body) => {
    expect((await postSignedBody(body)).status).toBe(400);
  });

  it.each([{ amountMinor: 499 }, { currency: 'EUR' }])(
    'refuses a success with %o',
    async (mismatch) => {
      const { sendCallback, fetchPayment } = await createPendingPayment();
      expect((await sendCallback(mismatch)).status).toBe(400);
      expect((await fetchPayment())?.paymentStatus).toBe('pending');
    },
  );

  it('returns 404 for an entry that is not an online payment', async () => {
    const { sendCallback, expenseId } = await createPendingPayment();
    expect((await sendCallback({ paymentId: expenseId, amountMinor: 1000 })).status).toBe(404);
  });

  it('counts a success that follows a cancellation', async () => {
    const { cancelPayment, sendCallback, fetchPayerBalance } = await createPendingPayment();
    await cancelPayment();
    await sendCallback();
    expect(await fetchPayerBalance()).toBe(0);
  });

  it('counts a success that follows the expiry', async () => {
    const { sendCallback, fetchPayerBalance } = await createPendingPayment();
    await expirePendingPayments(server.dependencies, addMinutes(new Date(), 61));
    await sendCallback();
    expect(await fetchPayerBalance()).toBe(0);
  });

  it('restores a deleted failed payment when its success arrives', async () => {
    const { ben, groupId, paymentId, cancelPayment, sendCallback, fetchPayment } =
      await createPendingPayment();
    await cancelPayment();
    await ben.mutate({
      type: 'deleteExpense',
      id: paymentId,
      groupId,
      baseVersion: 2,
      seriesScope: 'single',
    });
    await sendCallback();
    expect(await fetchPayment()).toMatchObject({ paymentStatus: 'confirmed', deletedAt: null });
  });

  it('counts a success that arrived while the group was deleted', async () => {
    const { ana, groupId, sendCallback, fetchPayerBalance } = await createPendingPayment();
    await ana.mutate({ type: 'deleteGroup', groupId });
    await sendCallback();
    await ana.mutate({ type: 'restoreGroup', groupId });
    expect(await fetchPayerBalance()).toBe(0);
  });

  it('refuses a late success that would give a removed member a balance', async () => {
    const { anaId, cancelPayment, sendCallback } = await createPendingPayment();
    await cancelPayment();
    await markPersonRemoved(anaId);
    expect(await (await sendCallback()).json()).toMatchObject({ code: 'person_removed' });
  });
});

describe('a pending payment', () => {
  it('returns its checkout to the payer', async () => {
    const { fetchCheckout, checkout } = await createPendingPayment();
    expect((await fetchCheckout()).data).toEqual(checkout);
  });

  it('returns no checkout to another member', async () => {
    const { ana, fetchCheckout } = await createPendingPayment();
    expect((await fetchCheckout(ana)).data.code).toBe('payment_locked');
  });

  it('returns no checkout after a cancellation', async () => {
    const { cancelPayment, fetchCheckout } = await createPendingPayment();
    await cancelPayment();
    expect((await fetchCheckout()).data.code).toBe('payment_locked');
  });

  it('fails when the payer cancels it', async () => {
    const { cancelPayment, fetchPayment } = await createPendingPayment();
    await cancelPayment();
    expect((await fetchPayment())?.paymentStatus).toBe('failed');
  });

  it('cannot be cancelled by another member', async () => {
    const { ana, cancelPayment } = await createPendingPayment();
    expect((await cancelPayment(ana)).data.code).toBe('payment_locked');
  });

  it('stays confirmed when the cancellation follows the success', async () => {
    const { sendCallback, cancelPayment } = await createPendingPayment();
    await sendCallback();
    expect((await cancelPayment()).data).toEqual({ paymentStatus: 'confirmed' });
  });

  it('cannot be edited into a cash payment', async () => {
    const { ben, groupId, paymentId, fetchPayment } = await createPendingPayment();
    const payment = await fetchPayment();
    const content = payment && { ...getExpenseContent(payment), paymentMethod: 'cash' as const };
    const { data } = await ben.http.patch(
      `/expenses/${paymentId}`,
      { groupId, baseVersion: 1, content },
      { headers: { 'Idempotency-Key': uuidv7() } },
    );
    expect(data.code).toBe('payment_locked');
  });

  it.each([
    [59, 'pending'],
    [60, 'failed'],
  ])('after %i minutes is %s', async (minuteCount, expectedStatus) => {
    const { fetchPayment } = await createPendingPayment();
    const createdAt = (await fetchPayment())?.createdAt ?? '';
    await expirePendingPayments(server.dependencies, addMinutes(createdAt, minuteCount));
    expect((await fetchPayment())?.paymentStatus).toBe(expectedStatus);
  });
});

describe('the fake checkout', () => {
  it('escapes names in its page', async () => {
    const { checkout } = await createPendingPayment({ recipientName: '<b>Ana</b>' });
    const html = await (await fetch(checkout.checkoutUrl)).text();
    expect(html).toContain('&#60;b&#62;Ana&#60;/b&#62;');
  });

  it('sends the callback, then redirects to returnUrl', async () => {
    const { checkout, fetchPayment } = await createPendingPayment();
    const response = await fetch(`${checkout.checkoutUrl}/succeeded`, {
      method: 'POST',
      redirect: 'manual',
    });
    expect(response.headers.get('location')).toBe(checkout.returnUrl);
    expect((await fetchPayment())?.paymentStatus).toBe('confirmed');
  });
});

describe('readPaymentProvider', () => {
  it('returns null when no variable is set', () => {
    expect(readPaymentProvider({})).toBeNull();
  });

  it('returns a provider when both variables are set', () => {
    expect(readPaymentProvider({ CHECKOUT_URL: apiUrl, CHECKOUT_SECRET: secret })).not.toBeNull();
  });

  it('names the missing variable', () => {
    expect(() => readPaymentProvider({ CHECKOUT_URL: apiUrl })).toThrow(
      'CHECKOUT_SECRET: is not set',
    );
  });

  it('refuses a short secret', () => {
    expect(() =>
      readPaymentProvider({ CHECKOUT_URL: apiUrl, CHECKOUT_SECRET: 'whsec_abcd' }),
    ).toThrow('at least 24 bytes');
  });
});
