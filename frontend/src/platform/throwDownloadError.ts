import { DomainError, type ErrorCode } from '@tallygrove/core/errors';
import { NetworkError } from '../api/errors';
import { throwStorageError } from '../sync/StorageError';

// expo-file-system reports the HTTP status and a full disk only in the error's message.
const STATUS_PATTERN = /response has status:? (\d+)/;
const DISK_FULL_PATTERN = /ENOSPC|No space left/;

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  402: 'pro_required',
  429: 'rate_limited',
  500: 'internal_error',
  503: 'service_unavailable',
};

export function throwDownloadError(cause: unknown): never {
  const message = `download failed: ${String(cause)}`;
  const code = ERROR_CODE_BY_STATUS[Number(STATUS_PATTERN.exec(message)?.[1])];
  if (code) throw new DomainError(code, message);
  if (DISK_FULL_PATTERN.test(message)) throwStorageError(cause);
  throw new NetworkError('unreachable', message);
}
