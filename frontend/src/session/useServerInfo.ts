import type { ServerInfo } from '@tallygrove/core/api/serverInfoSchema';
import { useQuery } from '@tanstack/react-query';
import { useSessionManager } from './SessionContext';

/** Returns undefined until the server has answered once. */
export function useServerInfo(): ServerInfo | undefined {
  const { publicApi } = useSessionManager();
  return useQuery({
    queryKey: ['serverInfo'],
    queryFn: () => publicApi.request<ServerInfo>({ url: '/server-info' }),
    staleTime: Infinity,
  }).data;
}
