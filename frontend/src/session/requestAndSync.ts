import type { AxiosRequestConfig } from 'axios';
import type { Session } from './openSession';

/**
 * Sends a write that needs a connection and so bypasses the queue. Queued writes are sent first,
 * because it can depend on them, and the store shows its effect when it resolves.
 */
export async function requestAndSync<Response>(
  { api, engine }: Session,
  config: AxiosRequestConfig,
): Promise<Response> {
  if (engine.store.getState().queue.entries.some(({ status }) => status === 'pending'))
    await engine.sync();
  const response = await api.request<Response>(config);
  await engine.sync();
  return response;
}
