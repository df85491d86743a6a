import {
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { DomainError } from '@tallygrove/core/errors';
import type { VerifiedPurchase, VerifyReceipt } from './purchaseVerifier.ts';

interface AppStoreOptions {
  /** The trusted root, in DER or PEM. The root in a transaction's own chain is never trusted. */
  rootCertificate: Buffer;
  bundleId: string;
  appAppleId: number;
  productIds: string[];
  /** App Review and TestFlight buy in the sandbox, against the production server. */
  acceptsSandbox: boolean;
  /** Asks Apple's OCSP responder whether a signing certificate is revoked. */
  enablesOnlineChecks: boolean;
}

function throwDomainError(error: unknown): never {
  if (!(error instanceof VerificationException)) throw error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  throw new DomainError(
    isRetryable ? 'service_unavailable' : 'purchase_invalid',
    `App Store verification failed with status ${VerificationStatus[error.status]}`,
  );
}

function toVerifiedPurchase(
  transaction: JWSTransactionDecodedPayload,
  productIds: string[],
): VerifiedPurchase {
  const { productId, originalTransactionId, purchaseDate, expiresDate, revocationDate } =
    transaction;
  if (!productId || !productIds.includes(productId)) {
    throw new DomainError('purchase_invalid', `productId (${productId}) is not a Pro plan`);
  }
  if (!originalTransactionId || !purchaseDate || !expiresDate) {
    throw new DomainError(
      'purchase_invalid',
      'transaction must have originalTransactionId, purchaseDate and expiresDate',
    );
  }
  // The refund of a period that had already ended says nothing about the periods after it.
  const isRevoked = revocationDate !== undefined && revocationDate < expiresDate;
  return {
    subscriptionId: originalTransactionId,
    purchaserUserId: transaction.appAccountToken?.toLowerCase() ?? null,
    expiresAt: new Date(isRevoked ? revocationDate : expiresDate).toISOString(),
    effectiveAt: new Date(isRevoked ? revocationDate : purchaseDate).toISOString(),
    refreshAt: null,
  };
}

/** Verifies StoreKit 2 signed transactions. */
export function createAppStoreVerifier(options: AppStoreOptions): VerifyReceipt {
  const { rootCertificate, enablesOnlineChecks, bundleId, appAppleId } = options;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(
      [rootCertificate],
      enablesOnlineChecks,
      environment,
      bundleId,
      appAppleId,
    );
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  async function decodeTransaction(receipt: string): Promise<JWSTransactionDecodedPayload> {
    try {
      return await productionVerifier.verifyAndDecodeTransaction(receipt);
    } catch (error) {
      const isOtherEnvironment =
        error instanceof VerificationException &&
        error.status === VerificationStatus.INVALID_ENVIRONMENT;
      if (!isOtherEnvironment || !options.acceptsSandbox) throw error;
      return sandboxVerifier.verifyAndDecodeTransaction(receipt);
    }
  }

  return async (receipt) =>
    toVerifiedPurchase(
      await decodeTransaction(receipt).catch(throwDomainError),
      options.productIds,
    );
}
