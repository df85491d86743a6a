import type { NewPerson, Person } from '../api/groupSchemas.ts';
import type { MemberInput } from './parseMemberInput.ts';

export function buildNewPlaceholder(id: string, { name, email }: MemberInput): NewPerson {
  return { id, contactId: id, userId: null, name, email };
}

/** Keeps the friend's identity across groups. Their email stays private to the group that has it. */
export function buildNewPersonFromFriend(
  id: string,
  { contactId, userId, name }: Person,
): NewPerson {
  return { id, contactId, userId, name, email: null };
}
