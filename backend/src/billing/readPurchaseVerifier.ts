import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Store } from '@tallygrove/core/api/billingSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { z } from 'zod';
import { ConfigError, httpUrlSchema, parseOptionalEnvironment } from '../config.ts';
import { createAppStoreVerifier } from './createAppStoreVerifier.ts';
import { createGooglePlayClient, type ServiceAccount } from './createGooglePlayClient.ts';
import { createGooglePlayVerifier } from './createGooglePlayVerifier.ts';
import type { PurchaseVerifier, VerifyReceipt } from './purchaseVerifier.ts';

const productIdsSchema = z
  .string()
  .regex(/^[\w.-]+(, *[\w.-]+)*$/, 'must be product ids separated by commas')
  .transform((text) => text.split(/, */));

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.string().regex(/^\d+$/, "must be the app's numeric Apple ID"),
  APP_STORE_PRODUCT_IDS: productIdsSchema,
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string(),
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
  APP_STORE_ONLINE_CHECKS: z.stringbool().default(true),
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_PRODUCT_IDS: productIdsSchema,
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string(),
  GOOGLE_PLAY_API_URL: httpUrlSchema.default('https://androidpublisher.googleapis.com'),
});

const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: httpUrlSchema,
});

function parseServiceAccount(contents: Buffer): ServiceAccount {
  const key = serviceAccountKeySchema.parse(JSON.parse(contents.toString()));
  return {
    clientEmail: key.client_email,
    privateKey: createPrivateKey(key.private_key),
    tokenUrl: key.token_uri,
  };
}

function readCredentialFile<Credential>(
  filePath: string,
  expectedContent: string,
  parseContents: (contents: Buffer) => Credential,
): Credential {
  try {
    return parseContents(readFileSync(filePath));
  } catch (error) {
    // A parser's message can quote the file, which holds a private key.
    throw new ConfigError(`${filePath} must be a readable file with ${expectedContent}`, {
      cause: error,
    });
  }
}

function readAppStoreVerifier(environment: NodeJS.ProcessEnv): VerifyReceipt | null {
  const config = parseOptionalEnvironment(appStoreSchema, environment);
  if (!config) return null;
  return createAppStoreVerifier({
    rootCertificate: readCredentialFile(
      config.APP_STORE_ROOT_CERTIFICATE_FILE,
      'an X.509 certificate',
      (contents) => new X509Certificate(contents).raw,
    ),
    bundleId: config.APP_STORE_BUNDLE_ID,
    appAppleId: Number(config.APP_STORE_APP_ID),
    productIds: config.APP_STORE_PRODUCT_IDS,
    acceptsSandbox: config.APP_STORE_ACCEPT_SANDBOX,
    enablesOnlineChecks: config.APP_STORE_ONLINE_CHECKS,
  });
}

function readGooglePlayVerifier(environment: NodeJS.ProcessEnv): VerifyReceipt | null {
  const config = parseOptionalEnvironment(googlePlaySchema, environment);
  if (!config) return null;
  const client = createGooglePlayClient({
    apiUrl: config.GOOGLE_PLAY_API_URL,
    packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccount: readCredentialFile(
      config.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
      "a service account's JSON key",
      parseServiceAccount,
    ),
  });
  return createGooglePlayVerifier(client, config.GOOGLE_PLAY_PRODUCT_IDS);
}

/** Returns null when neither store is configured. Throws a ConfigError when one is incomplete. */
export function readPurchaseVerifier(environment: NodeJS.ProcessEnv): PurchaseVerifier | null {
  const verifiers: Record<Store, VerifyReceipt | null> = {
    app_store: readAppStoreVerifier(environment),
    google_play: readGooglePlayVerifier(environment),
  };
  if (!verifiers.app_store && !verifiers.google_play) return null;
  return {
    async verify({ store, receipt }) {
      const verifyReceipt = verifiers[store];
      if (!verifyReceipt)
        throw new DomainError(
          'service_unavailable',
          `store (${store}) is not configured on this server`,
        );
      return verifyReceipt(receipt);
    },
  };
}
