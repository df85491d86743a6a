import type { Person } from '@tallygrove/core/api/groupSchemas';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import type { MemberInput } from '@tallygrove/core/groups/parseMemberInput';
import type { GroupView } from '../../store/appStore';

export interface ExistingFriend {
  person: Person;
  matchedField: keyof MemberInput;
}

/** Only a placeholder has an `email` on this device, so a friend with an account matches by name. */
export function findExistingFriend(
  views: GroupView[],
  { name, email }: MemberInput,
): ExistingFriend | undefined {
  const friends = views.flatMap(({ people, me }) =>
    people.filter((person) => person.id !== me.id && isActivePerson(person)),
  );
  const emailMatch = friends.find((person) => email !== null && person.email === email);
  if (emailMatch) return { person: emailMatch, matchedField: 'email' };
  const nameMatch = friends.find((person) => person.name.toLowerCase() === name.toLowerCase());
  return nameMatch && { person: nameMatch, matchedField: 'name' };
}
