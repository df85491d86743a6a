import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Store } from '@tallygrove/core/api/billingSchemas';
import { formatFakeReceipt } from '@tallygrove/dev/fakes/fakeReceipt';
import { startTestServer, type TestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { eq } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { ConfigError } from '../config.ts';
import { users } from '../users/tables.ts';
import { grantPro } from './grantPro.ts';
import { readPurchaseVerifier } from './readPurchaseVerifier.ts';
import { refreshSubscriptions } from './refreshSubscriptions.ts';
import { findLatestSubscription } from './subscriptionQueries.ts';
import { createTestAppStore } from './testing/createTestAppStore.ts';
import { startTestGooglePlay, type TestGooglePlay } from './testing/startTestGooglePlay.ts';

const PURCHASE_TIME = '2024-01-01T00:00:00.000Z';
const PAST_TIME = '2024-02-01T00:00:00.000Z';
const EXPIRY_TIME = '2190-01-01T00:00:00.000Z';
const RENEWED_EXPIRY_TIME = '2190-02-01T00:00:00.000Z';

const appStore = createTestAppStore();
let googlePlay: TestGooglePlay;
let credentialDirectory: string;
let appStoreEnvironment: NodeJS.ProcessEnv;
let server: TestServer;
let ana: TestUser;
let subscriptionId: string;

beforeAll(async () => {
  googlePlay = await startTestGooglePlay('app.tallygrove');
  credentialDirectory = await mkdtemp(path.join(tmpdir(), 'tallygrove-billing-'));
  const certificatePath = path.join(credentialDirectory, 'root.cer');
  const serviceAccountPath = path.join(credentialDirectory, 'key.json');
  await writeFile(certificatePath, appStore.rootCertificate);
  await writeFile(serviceAccountPath, googlePlay.serviceAccountJson);
  appStoreEnvironment = {
    APP_STORE_BUNDLE_ID: 'app.tallygrove',
    APP_STORE_APP_ID: '1234',
    APP_STORE_PRODUCT_IDS: 'pro.monthly,pro.yearly',
    APP_STORE_ROOT_CERTIFICATE_FILE: certificatePath,
    APP_STORE_ONLINE_CHECKS: 'false',
  };
  const purchaseVerifier = readPurchaseVerifier({
    ...appStoreEnvironment,
    GOOGLE_PLAY_PACKAGE_NAME: 'app.tallygrove',
    GOOGLE_PLAY_PRODUCT_IDS: 'pro',
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountPath,
    GOOGLE_PLAY_API_URL: googlePlay.url,
  });
  server = await startTestServer({ services: { purchaseVerifier } });
});

afterAll(async () => {
  await server.close();
  await googlePlay.close();
  await rm(credentialDirectory, { recursive: true });
});

beforeEach(async () => {
  ana = await server.createUser();
  subscriptionId = uuidv7();
});

async function postReceipt(testUser: TestUser, store: Store, receipt: string) {
  return (await testUser.http.post('/billing/receipts', { store, receipt })).data;
}

/** By default, Ana's unexpired purchase. */
function signTransaction(overrides = {}, signer = appStore) {
  return signer.signTransaction({
    bundleId: 'app.tallygrove',
    environment: 'Production',
    productId: 'pro.yearly',
    originalTransactionId: subscriptionId,
    appAccountToken: ana.user.id,
    purchaseDate: Date.parse(PURCHASE_TIME),
    expiresDate: Date.parse(EXPIRY_TIME),
    ...overrides,
  });
}

async function postTransaction(testUser: TestUser, overrides = {}) {
  return postReceipt(testUser, 'app_store', await signTransaction(overrides));
}

function setGoogleSubscription({
  state = 'ACTIVE',
  acknowledgement = 'ACKNOWLEDGED',
  productId = 'pro',
  expiryTime = EXPIRY_TIME,
} = {}) {
  googlePlay.subscriptions.set(subscriptionId, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: ana.user.id },
    lineItems: [{ productId, expiryTime }],
  });
}

function postPurchaseToken(testUser: TestUser) {
  return postReceipt(testUser, 'google_play', subscriptionId);
}

async function fetchUser(testUser: TestUser) {
  return (await testUser.fetchState()).account.user;
}

describe('an App Store transaction', () => {
  it('gives Pro until its expiresDate', async () => {
    await postTransaction(ana);

    expect(await fetchUser(ana)).toMatchObject({ isPro: true, proExpiresAt: EXPIRY_TIME });
  });

  it('gives no Pro when it has expired', async () => {
    expect(await postTransaction(ana, { expiresDate: Date.parse(PAST_TIME) })).toEqual({
      isPro: false,
      proExpiresAt: PAST_TIME,
    });
  });

  it.each([
    { bundleId: 'app.other' },
    { environment: 'Sandbox' },
    { environment: 'Xcode' },
    { productId: 'stickers' },
    { expiresDate: undefined },
  ])('is refused with %o', async (overrides) => {
    expect(await postTransaction(ana, overrides)).toMatchObject({ code: 'purchase_invalid' });
  });

  it('is refused when its chain has another root', async () => {
    const receipt = await signTransaction({}, createTestAppStore());

    expect(await postReceipt(ana, 'app_store', receipt)).toMatchObject({
      code: 'purchase_invalid',
    });
  });

  it('is refused when its signature is for another payload', async () => {
    const [header, , signature] = (await signTransaction()).split('.');
    const [, payload] = (await signTransaction({ productId: 'pro.monthly' })).split('.');

    expect(await postReceipt(ana, 'app_store', `${header}.${payload}.${signature}`)).toMatchObject({
      code: 'purchase_invalid',
    });
  });

  it('is accepted from the sandbox when APP_STORE_ACCEPT_SANDBOX is true', async () => {
    const verifier = readPurchaseVerifier({
      ...appStoreEnvironment,
      APP_STORE_ACCEPT_SANDBOX: 'true',
    });
    const receipt = await signTransaction({ environment: 'Sandbox' });

    expect(await verifier?.verify({ store: 'app_store', receipt })).toMatchObject({
      expiresAt: EXPIRY_TIME,
    });
  });

  it('extends Pro when it is a renewal', async () => {
    await postTransaction(ana, { expiresDate: Date.parse(PAST_TIME) });

    expect(await postTransaction(ana, { purchaseDate: Date.parse(PAST_TIME) })).toEqual({
      isPro: true,
      proExpiresAt: EXPIRY_TIME,
    });
  });

  it('does not shorten Pro when it is stale', async () => {
    await postTransaction(ana, { purchaseDate: Date.parse(PAST_TIME) });

    expect(await postTransaction(ana, { expiresDate: Date.parse(PAST_TIME) })).toEqual({
      isPro: true,
      proExpiresAt: EXPIRY_TIME,
    });
  });

  it('ends Pro when it was refunded', async () => {
    await postTransaction(ana);

    expect(await postTransaction(ana, { revocationDate: Date.parse(PAST_TIME) })).toEqual({
      isPro: false,
      proExpiresAt: PAST_TIME,
    });
  });

  it('does not undo a refund when it was signed before it', async () => {
    await postTransaction(ana, { revocationDate: Date.parse(PAST_TIME) });

    expect(await postTransaction(ana)).toMatchObject({ isPro: false });
  });
});

describe('a Google Play purchase token', () => {
  it.each([
    ['ACTIVE', true],
    ['IN_GRACE_PERIOD', true],
    ['CANCELED', true],
    ['PENDING', false],
    ['ON_HOLD', false],
    ['PAUSED', false],
    ['EXPIRED', false],
  ])('in the state %s sets isPro to %s', async (state, isPro) => {
    setGoogleSubscription({ state });

    expect(await postPurchaseToken(ana)).toMatchObject({ isPro });
  });

  it('is acknowledged when it is new', async () => {
    setGoogleSubscription({ acknowledgement: 'PENDING' });

    await postPurchaseToken(ana);

    expect(googlePlay.acknowledgedTokens).toContain(subscriptionId);
  });

  it('is not acknowledged before it is paid', async () => {
    setGoogleSubscription({ state: 'PENDING', acknowledgement: 'PENDING' });

    await postPurchaseToken(ana);

    expect(googlePlay.acknowledgedTokens).not.toContain(subscriptionId);
  });

  it('is refused for another product', async () => {
    setGoogleSubscription({ productId: 'stickers' });

    expect(await postPurchaseToken(ana)).toMatchObject({ code: 'purchase_invalid' });
  });

  it.each([
    [400, 'purchase_invalid'],
    [410, 'purchase_invalid'],
    [403, 'service_unavailable'],
    [500, 'service_unavailable'],
  ])('that Google answers with %i gets %s', async (status, code) => {
    googlePlay.subscriptions.set(subscriptionId, status);

    expect(await postPurchaseToken(ana)).toMatchObject({ code });
  });
});

it.each(['app_store', 'google_play'] as const)(
  'refuses the development receipt as a %s receipt',
  async (store) => {
    const receipt = formatFakeReceipt(ana.user.id, new Date(EXPIRY_TIME));

    expect(await postReceipt(ana, store, receipt)).toMatchObject({ code: 'purchase_invalid' });
  },
);

describe('subscription ownership', () => {
  it('refuses a purchase that another user made', async () => {
    setGoogleSubscription();

    expect(await postPurchaseToken(await server.createUser())).toMatchObject({
      code: 'purchase_in_use',
    });
  });

  it('gives a purchase without a purchaser to one of two concurrent users', async () => {
    const ben = await server.createUser();

    const results = await Promise.all(
      [ana, ben].map((testUser) => postTransaction(testUser, { appAccountToken: undefined })),
    );

    expect(results.map(({ code }) => code).toSorted()).toEqual(['purchase_in_use', undefined]);
  });

  it('lets a new account restore the purchase of a deleted one', async () => {
    await postTransaction(ana);
    await server.dependencies.db.delete(users).where(eq(users.id, ana.user.id));

    expect(await postTransaction(await server.createUser())).toMatchObject({ isPro: true });
  });

  it('moves a lapsed subscription to the user who buys it again', async () => {
    const ben = await server.createUser();
    await postTransaction(ana, { expiresDate: Date.parse(PAST_TIME) });

    const result = await postTransaction(ben, {
      appAccountToken: ben.user.id,
      purchaseDate: Date.parse(PAST_TIME),
    });

    expect(result).toMatchObject({ isPro: true });
  });
});

describe('refreshSubscriptions', () => {
  beforeEach(async () => {
    setGoogleSubscription();
    await postPurchaseToken(ana);
  });

  it('stores a renewal at expiry', async () => {
    setGoogleSubscription({ expiryTime: RENEWED_EXPIRY_TIME });

    await refreshSubscriptions(server.dependencies, new Date(EXPIRY_TIME));

    expect((await fetchUser(ana)).proExpiresAt).toBe(RENEWED_EXPIRY_TIME);
  });

  it('skips a subscription that is not due', async () => {
    setGoogleSubscription({ expiryTime: RENEWED_EXPIRY_TIME });

    await refreshSubscriptions(server.dependencies, new Date());

    expect((await fetchUser(ana)).proExpiresAt).toBe(EXPIRY_TIME);
  });

  it('stops refreshing a subscription that has expired', async () => {
    setGoogleSubscription({ state: 'EXPIRED' });

    await refreshSubscriptions(server.dependencies, new Date(EXPIRY_TIME));

    expect(await findLatestSubscription(server.dependencies.db, ana.user.id)).toMatchObject({
      refreshAt: null,
    });
  });

  it.each([
    [500, EXPIRY_TIME],
    [410, null],
  ])('after the status %i leaves refreshAt at %s', async (status, refreshAt) => {
    googlePlay.subscriptions.set(subscriptionId, status);

    await refreshSubscriptions(server.dependencies, new Date(EXPIRY_TIME));

    expect(await findLatestSubscription(server.dependencies.db, ana.user.id)).toMatchObject({
      refreshAt,
    });
  });
});

describe('grantPro', () => {
  const grantAna = (lastDate: string) => grantPro(server.dependencies.db, ana.user.email, lastDate);

  it('gives Pro through the end of the date', async () => {
    await grantAna('2195-06-30');

    expect(await fetchUser(ana)).toMatchObject({
      isPro: true,
      proExpiresAt: '2195-06-30T23:59:59.999Z',
    });
  });

  it('is not undone by an expired receipt', async () => {
    await grantAna('2195-06-30');

    expect(await postTransaction(ana, { expiresDate: Date.parse(PAST_TIME) })).toEqual({
      isPro: true,
      proExpiresAt: '2195-06-30T23:59:59.999Z',
    });
  });

  it('does not shorten a subscription', async () => {
    await postTransaction(ana);

    expect(await grantAna('2024-06-30')).toEqual({ isPro: true, proExpiresAt: EXPIRY_TIME });
  });

  it('withdraws an earlier grant when the date is past', async () => {
    await grantAna('2195-06-30');

    expect(await grantAna('2024-06-30')).toMatchObject({ isPro: false });
  });

  it('refuses a date that does not exist', async () => {
    await expect(grantAna('2195-02-30')).rejects.toThrow(
      new ConfigError('date (2195-02-30) must be a valid date in the form YYYY-MM-DD'),
    );
  });

  it('refuses an address without an account', async () => {
    await expect(
      grantPro(server.dependencies.db, 'nobody@example.com', '2195-06-30'),
    ).rejects.toThrow(new ConfigError('no account has the email address (nobody@example.com)'));
  });
});

it('names the store of the active subscription in GET /billing/status', async () => {
  await postTransaction(ana);

  expect((await ana.http.get('/billing/status')).data).toEqual({
    canVerifyPurchases: true,
    activeStore: 'app_store',
  });
});

it('reports that a server without a store cannot verify purchases', async () => {
  const storelessServer = await startTestServer({ services: { purchaseVerifier: null } });
  onTestFinished(storelessServer.close);
  const ben = await storelessServer.createUser();

  expect((await ben.http.get('/billing/status')).data).toEqual({
    canVerifyPurchases: false,
    activeStore: null,
  });
});

describe('readPurchaseVerifier', () => {
  it('returns null when no store is configured', () => {
    expect(readPurchaseVerifier({})).toBeNull();
  });

  it('names a missing variable', () => {
    expect(() => readPurchaseVerifier({ ...appStoreEnvironment, APP_STORE_APP_ID: '' })).toThrow(
      'APP_STORE_APP_ID: is not set',
    );
  });

  it('refuses an unreadable certificate file', () => {
    const environment = {
      ...appStoreEnvironment,
      APP_STORE_ROOT_CERTIFICATE_FILE: path.join(credentialDirectory, 'missing.cer'),
    };

    expect(() => readPurchaseVerifier(environment)).toThrow(ConfigError);
  });

  it('reports a store that is not configured as unavailable', async () => {
    const verification = readPurchaseVerifier(appStoreEnvironment)?.verify({
      store: 'google_play',
      receipt: 'token',
    });

    await expect(verification).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});
