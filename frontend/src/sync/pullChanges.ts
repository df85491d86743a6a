import type { SyncPage } from '@tallygrove/core/api/syncSchemas';
import { applySyncPage, type ConfirmedState } from '@tallygrove/core/sync/applySyncPage';
import type { ApiClient } from '../api/createApiClient';
import { NetworkError } from '../api/errors';

/** Fetches every page since the state's cursor. Partial results are never shown or stored. */
export async function pullChanges(
  api: ApiClient,
  initialState: ConfirmedState,
): Promise<ConfirmedState> {
  let state = initialState;
  let hasMore = true;
  while (hasMore) {
    const page = await api.request<SyncPage>({ url: '/sync', params: { since: state.cursor } });
    if (!page.cursor) throw new NetworkError('unreachable', 'response to GET /sync has no cursor');
    state = applySyncPage(state, page);
    hasMore = page.hasMore;
  }
  return state;
}
