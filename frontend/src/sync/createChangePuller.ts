import type { SyncPage } from '@tallygrove/core/api/syncSchemas';
import { applySyncPage, type ConfirmedState } from '@tallygrove/core/sync/applySyncPage';
import { type ApiClient, REQUEST_TIMEOUT_MS } from '../api/createApiClient';
import { hasErrorCode, NetworkError } from '../api/errors';

const MAX_PAGE_TIMEOUT_MS = 120_000;

/** Fetches every page since the cursor of `cached`, and returns the state after the last one. */
export type PullChanges = (cached: ConfirmedState) => Promise<ConfirmedState>;

/**
 * A large sync must finish on a poor connection. So the pages of a failed pull stay in memory for
 * the next one, and each timeout doubles the time that a page may take.
 */
export function createChangePuller(api: ApiClient): PullChanges {
  let interruptedPull: { cached: ConfirmedState; partial: ConfirmedState } | null = null;
  let timeoutMs = REQUEST_TIMEOUT_MS;

  async function fetchPage(cursor: string | null): Promise<SyncPage> {
    try {
      return await api.request({ url: '/sync', params: { since: cursor }, timeout: timeoutMs });
    } catch (error) {
      if (cursor !== null && hasErrorCode(error, 'invalid_cursor')) return fetchPage(null);
      if (error instanceof NetworkError && error.reason === 'timeout')
        timeoutMs = Math.min(timeoutMs * 2, MAX_PAGE_TIMEOUT_MS);
      throw error;
    }
  }

  return async (cached) => {
    let state = interruptedPull?.cached === cached ? interruptedPull.partial : cached;
    let page: SyncPage;
    do {
      page = await fetchPage(state.cursor);
      if (!page.cursor)
        throw new NetworkError('unreachable', 'response to GET /sync has no cursor');
      state = applySyncPage(state, page);
      interruptedPull = page.hasMore ? { cached, partial: state } : null;
    } while (page.hasMore);
    timeoutMs = REQUEST_TIMEOUT_MS;
    return state;
  };
}
