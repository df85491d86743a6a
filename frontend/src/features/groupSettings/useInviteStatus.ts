import type { InviteStatus } from '@tallygrove/core/api/invitationSchemas';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useSession } from '../../session/SessionContext';
import { useAppState, useIsOnline } from '../../store/hooks';

const EMPTY_STATUS: InviteStatus = { claimedPersonIds: [], unsentPersonIds: [] };

/** Fetches again after each synced change to the group. Empty until the server has answered. */
export function useInviteStatus(groupId: string): InviteStatus {
  const { api } = useSession();
  const updatedAt = useAppState(({ confirmed }) => confirmed.groups.get(groupId)?.group.updatedAt);
  const isOnline = useIsOnline();
  const { data } = useQuery({
    queryKey: ['inviteStatus', groupId, updatedAt],
    queryFn: () => api.request<InviteStatus>({ url: `/groups/${groupId}/invite-status` }),
    enabled: isOnline && updatedAt !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? EMPTY_STATUS;
}
