import type { ServerInfo } from '@tallygrove/core/api/serverInfoSchema';
import { useQuery } from '@tanstack/react-query';
import { useSessionManager } from './SessionContext';

const RETRY_INTERVAL_MS = 10_000;

/** Returns undefined until the server has answered once. */
export function useServerInfo(): ServerInfo | undefined {
  const { publicApi } = useSessionManager();
  return useQuery({
    queryKey: ['serverInfo'],
    queryFn: () => publicApi.request<ServerInfo>({ url: '/server-info' }),
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.data ? false : RETRY_INTERVAL_MS),
  }).data;
}
