import type { NewPerson, Person } from '../api/groupSchemas.ts';
import type { User } from '../api/userSchemas.ts';

export type UserProfile = Pick<User, 'id' | 'name' | 'avatarUrl' | 'paymentDetails'>;

export function buildPerson(groupId: string, newPerson: NewPerson): Person {
  return {
    ...newPerson,
    groupId,
    avatarUrl: null,
    paymentDetails: '',
    hasHadAccount: newPerson.userId !== null,
    removedAt: null,
  };
}

/** Returns `person` with the account and profile of `user`. */
export function linkPersonToUser(
  person: Person,
  { id, name, avatarUrl, paymentDetails }: UserProfile,
): Person {
  return {
    ...person,
    userId: id,
    name,
    email: null,
    avatarUrl,
    paymentDetails,
    hasHadAccount: true,
  };
}

export function buildUserPerson(groupId: string, personId: string, user: UserProfile): Person {
  const placeholder = buildPerson(groupId, {
    id: personId,
    contactId: personId,
    name: user.name,
    userId: null,
    email: null,
  });
  return linkPersonToUser(placeholder, user);
}
