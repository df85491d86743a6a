import { createNewPerson } from '@tallygrove/dev/testing/memberRequests';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { detachUserFromGroups } from '../groups/detachUserFromGroups.ts';
import { lockGroupAsCreator } from '../groups/lockGroup.ts';
import { groups } from '../groups/tables.ts';
import { sendDuringWrite } from '../groups/testing/sendDuringWrite.ts';
import { joinGroup } from '../invitations/joinGroup.ts';
import { users } from './tables.ts';
import { updateUser } from './userQueries.ts';

const PASSWORD = 'the old password';

const server = await startTestServer();
const { dependencies } = server;
afterAll(server.close);

/** Ana and Ben are friends. Ben is not in the group `groupId`. */
let ana, ben, groupId;
beforeEach(async () => {
  ana = await server.createUser();
  ben = await server.createUser({ name: 'Ben', password: PASSWORD });
  await ana.createGroup({ members: [ben] });
  ({ groupId } = await ana.createGroup());
});

const fetchSecondPerson = async () => (await ana.fetchGroup(groupId)).people[1];

function requestFriendAddition() {
  const person = createNewPerson({ userId: ben.user.id });
  return ana.sendMutation({ type: 'addPerson', groupId, person });
}

function requestPasswordSignIn() {
  return ben.http.post('/auth/password', { email: ben.user.email, password: PASSWORD });
}

describe("during the user's join", () => {
  const applyJoin = async (write) =>
    joinGroup(await lockGroupAsCreator(write, groupId), ben.user.id, null);

  it('a profile edit renames the new person', async () => {
    await sendDuringWrite(dependencies, applyJoin, () => ben.http.patch('/me', { name: 'Benji' }));
    expect(await fetchSecondPerson()).toMatchObject({ name: 'Benji' });
  });

  it('an account deletion turns the new person into a placeholder', async () => {
    await sendDuringWrite(dependencies, applyJoin, () => ben.http.delete('/me'));
    expect(await fetchSecondPerson()).toMatchObject({ name: 'Ben', userId: null });
  });
});

describe("during the user's account deletion", () => {
  async function applyDeletion(write) {
    await detachUserFromGroups(write, ben.user.id);
    await write.db.delete(users).where(eq(users.id, ben.user.id));
  }

  it.each([
    { method: 'PATCH', url: '/me', data: { language: 'de' } },
    { method: 'POST', url: '/support', data: { message: 'Goodbye' } },
  ])('$method $url returns 401', async (config) => {
    const { status } = await sendDuringWrite(dependencies, applyDeletion, () => ben.http(config));
    expect(status).toBe(401);
  });

  it('a password sign-in returns 401', async () => {
    const { status } = await sendDuringWrite(dependencies, applyDeletion, requestPasswordSignIn);
    expect(status).toBe(401);
  });

  it('adding them as a friend creates a placeholder', async () => {
    await sendDuringWrite(dependencies, applyDeletion, requestFriendAddition);
    expect(await fetchSecondPerson()).toMatchObject({ userId: null });
  });
});

it('gives a friend who is added during their profile edit the new name', async () => {
  const applyRename = (write) => updateUser(write, ben.user.id, { name: 'Benji' });
  await sendDuringWrite(dependencies, applyRename, requestFriendAddition);
  expect(await fetchSecondPerson()).toMatchObject({ name: 'Benji' });
});

it("edits a profile during the purge of one of the user's groups", async () => {
  const applyPurge = (write) => write.db.delete(groups).where(eq(groups.id, groupId));
  const { data } = await sendDuringWrite(dependencies, applyPurge, () =>
    ana.http.patch('/me', { name: 'Anita' }),
  );
  expect(data.name).toBe('Anita');
});

it('refuses the old password during a password change', async () => {
  const applyChange = (write) => updateUser(write, ben.user.id, { passwordHash: 'new hash' });
  const { data } = await sendDuringWrite(dependencies, applyChange, requestPasswordSignIn);
  expect(data.code).toBe('password_invalid');
});
