import { requestRemoval } from '@tallygrove/dev/testing/memberRequests';
import type { TestServer } from '@tallygrove/dev/testing/startTestServer';
import { expect } from 'vitest';
import type { Role, Scenario } from './routeTypes.ts';

/** Creates a group in which the caller has `role`. Its creator always has Pro. */
export async function createScenario(
  server: TestServer,
  role: Role,
  { isPro = false } = {},
): Promise<Scenario> {
  const creator = await server.createUser({ isPro: true });
  const caller = role === 'creator' ? creator : await server.createUser({ isPro });
  const hasJoined = role === 'member' || role === 'removedMember';
  const group = await creator.createGroup({ placeholderNames: ['Benny'] });
  if (hasJoined) {
    const personId = await server.control.addMember(group.groupId, creator.user.id, caller.user.id);
    if (role === 'removedMember') {
      expect((await requestRemoval(creator, group.groupId, personId)).status).toBe(200);
    }
  }
  return {
    ...group,
    server,
    creator,
    caller: role === 'anonymous' ? { ...caller, token: '' } : caller,
    member: role === 'member' ? caller : creator,
    placeholderId: group.personIds[1],
  };
}
