import { logError } from '../platform/logError';
import { NetworkError } from './errors';

/** Handles the failure of a background request that is sent again after a reconnection. */
export function logUnlessOffline(error: unknown): void {
  if (!(error instanceof NetworkError)) logError(error);
}
