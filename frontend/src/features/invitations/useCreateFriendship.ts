import { buildNewPlaceholder } from '@tallygrove/core/groups/buildNewPerson';
import type { MemberInput } from '@tallygrove/core/groups/parseMemberInput';
import { useServices, useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';

interface Friendship {
  groupId: string;
  friendId: string;
}

/** Returns a function that enqueues a private pair of the user and a new placeholder. */
export function useCreateFriendship(): (friend: MemberInput) => Promise<Friendship> {
  const { engine } = useSession();
  const { generateId } = useServices();
  const { defaultCurrency } = useUser();

  return async function createFriendship(friend) {
    const groupId = generateId();
    // Id order is joining order, so the creator's id is generated before the friend's.
    const creatorId = generateId();
    const placeholder = buildNewPlaceholder(generateId(), friend);
    await engine.enqueueMutation({
      type: 'createGroup',
      group: {
        id: groupId,
        creatorId,
        name: friend.name,
        type: 'other',
        defaultCurrency,
        isPrivatePair: true,
        people: [placeholder],
      },
    });
    return { groupId, friendId: placeholder.contactId };
  };
}
