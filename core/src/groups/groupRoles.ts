import type { Group, Person } from '../api/groupSchemas.ts';

/** Both friends in a private pair have the creator's rights. */
export function hasCreatorRights(
  group: Pick<Group, 'creatorId' | 'isPrivatePair'>,
  personId: string,
): boolean {
  return group.isPrivatePair || group.creatorId === personId;
}

export function isActivePerson({ removedAt }: Pick<Person, 'removedAt'>): boolean {
  return removedAt === null;
}

/** Identifies a friend across groups: by account, or by contact for a placeholder. */
export function getFriendId({ userId, contactId }: Pick<Person, 'userId' | 'contactId'>): string {
  return userId ?? contactId;
}
