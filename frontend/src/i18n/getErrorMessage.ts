import { DomainError, type ErrorCode } from '@tallygrove/core/errors';
import { NetworkError } from '../api/errors';
import { logError } from '../platform/logError';
import { StorageError } from '../sync/StorageError';
import { i18n } from './i18n';

/** A newer server can send a code that this release has no text for. */
export function getErrorCodeMessage(code: ErrorCode): string {
  return i18n.t([`errors.${code}`, 'errors.internal_error']);
}

/** Returns the sentence that tells the user why an action failed. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DomainError) return getErrorCodeMessage(error.code);
  if (error instanceof NetworkError) return i18n.t(`errors.${error.reason}`);
  if (error instanceof StorageError) return i18n.t('errors.device_storage');
  logError(error);
  return getErrorCodeMessage('internal_error');
}
