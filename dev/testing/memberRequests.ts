import type { NewPerson, Person } from '@tallygrove/core/api/groupSchemas';
import type { AxiosResponse } from 'axios';
import { uuidv7 } from 'uuidv7';
import type { TestUser } from './testUser.ts';

export function createNewPerson(fields: Partial<NewPerson> = {}): NewPerson {
  const id = uuidv7();
  return { id, contactId: id, name: 'Benny', userId: null, email: null, ...fields };
}

/** Adds a placeholder that is invited at `email`, and returns its person id. */
export async function inviteByEmail(
  inviter: TestUser,
  groupId: string,
  email: string,
): Promise<string> {
  const person = createNewPerson({ email });
  await inviter.mutate({ type: 'addPerson', groupId, person });
  return person.id;
}

/** Returns the one-time code of `personId` when given, or else the group's code. */
export async function fetchInviteCode(
  member: TestUser,
  groupId: string,
  personId?: string,
): Promise<string> {
  const { data } = await member.http.post(
    `/groups/${groupId}/invite-code`,
    { personId },
    { validateStatus: (status) => status === 200 },
  );
  return data.code;
}

export function requestJoin(
  joiner: TestUser,
  code: string,
  personId?: string,
): Promise<AxiosResponse> {
  return joiner.http.post('/invite-codes/join', { code, personId });
}

export function requestRemoval(
  member: TestUser,
  groupId: string,
  personId: string,
): Promise<AxiosResponse> {
  return member.http.delete(`/groups/${groupId}/people/${personId}`);
}

export async function fetchPerson(
  member: TestUser,
  groupId: string,
  personId: string,
): Promise<Person | undefined> {
  return (await member.fetchGroup(groupId)).people.find(({ id }) => id === personId);
}
