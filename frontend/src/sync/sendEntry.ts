import type { MutationResponse } from '@tallygrove/core/api/syncSchemas';
import { isFinalStatus } from '@tallygrove/core/sync/mutations';
import { toHttpRequest } from '@tallygrove/core/sync/toHttpRequest';
import type { ApiClient } from '../api/createApiClient';
import { ApiError, NetworkError } from '../api/errors';
import type { QueueEntry } from './queueEntry';

/** Returns the entry with the server's outcome. Throws when it must be sent again later. */
export async function sendEntry(api: ApiClient, entry: QueueEntry): Promise<QueueEntry> {
  try {
    const response = await api.request<MutationResponse>({
      ...toHttpRequest(entry.mutation),
      headers: { 'Idempotency-Key': entry.mutationId },
    });
    if (response.mutationId !== entry.mutationId) {
      throw new NetworkError(
        'unreachable',
        `response does not confirm mutationId (${entry.mutationId})`,
      );
    }
    return { ...entry, status: 'accepted', acceptedVersion: response.version };
  } catch (error) {
    if (!(error instanceof ApiError && isFinalStatus(error.status))) throw error;
    return {
      ...entry,
      status: error.code === 'version_conflict' ? 'conflicted' : 'rejected',
      error: error.toBody(),
    };
  }
}
