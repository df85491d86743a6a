import {
  createNewPerson,
  fetchPerson,
  inviteByEmail,
  requestJoin,
  requestRemoval,
} from '@tallygrove/dev/testing/memberRequests';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { generateTestEmail, type TestUser } from '@tallygrove/dev/testing/testUser';
import { uuidv7 } from 'uuidv7';
import { afterAll, describe, expect, it, vi } from 'vitest';

const MAIL_TIMEOUT_MS = 60_000;

const server = await startTestServer();
afterAll(server.close);

/** Ana has invited Ben by email to her group with Cleo. */
async function createInvitation() {
  const ana = await server.createUser();
  const ben = await server.createUser({ name: 'Ben' });
  const cleo = await server.createUser({ name: 'Cleo' });
  const { groupId, personIds } = await ana.createGroup({ members: [cleo] });
  const personId = await inviteByEmail(ana, groupId, ben.user.email);
  const { cursor, account } = await ben.fetchState();
  const invitationUrl = `/invitations/${account.invitations[0].id}`;
  return { ana, ben, cleo, groupId, personId, cleoId: personIds[1], cursor, invitationUrl };
}

function waitForMail(email: string) {
  return vi.waitUntil(async () => (await server.control.listMail(email))[0], MAIL_TIMEOUT_MS);
}

async function readEmailedCode(email: string) {
  return /\/join\/(\w+)/.exec((await waitForMail(email)).text)[1];
}

async function fetchChangedInvitations(user: TestUser, cursor: string) {
  return (await user.http.get('/sync', { params: { since: cursor } })).data.account?.invitations;
}

function requestGroupWithInvitations(creator: TestUser, emails: string[], groupId = uuidv7()) {
  return creator.http.post(
    '/groups',
    {
      id: groupId,
      creatorId: uuidv7(),
      name: 'Club',
      type: 'other',
      defaultCurrency: 'USD',
      people: emails.map((email) => createNewPerson({ email })),
    },
    { headers: { 'Idempotency-Key': uuidv7() } },
  );
}

it('names the inviter and the group in the email', async () => {
  const { ben } = await createInvitation();

  expect((await waitForMail(ben.user.email)).subject).toBe(
    'Ana invited you to “Flat” on Tallygrove',
  );
});

it('responds identically for an address with and without an account', async () => {
  const { ana, ben } = await createInvitation();

  const responses = await Promise.all(
    [ben.user.email, generateTestEmail()].map((email) => requestGroupWithInvitations(ana, [email])),
  );

  const expectedResponse = [200, { mutationId: expect.any(String) }];
  expect(responses.map(({ status, data }) => [status, data])).toEqual([
    expectedResponse,
    expectedResponse,
  ]);
});

it("delivers a new invitation in the recipient's next sync", async () => {
  const { ana, ben, cursor } = await createInvitation();

  await requestGroupWithInvitations(ana, [ben.user.email]);

  expect(await fetchChangedInvitations(ben, cursor)).toMatchObject([
    { groupName: 'Flat' },
    { groupName: 'Club', inviterName: 'Ana' },
  ]);
});

it('makes the recipient the placeholder on accept', async () => {
  const { ben, groupId, personId, cursor, invitationUrl } = await createInvitation();

  await ben.http.post(`${invitationUrl}/accept`, {});

  expect(await fetchPerson(ben, groupId, personId)).toMatchObject({
    userId: ben.user.id,
    email: null,
  });
  expect(await fetchChangedInvitations(ben, cursor)).toEqual([]);
});

it('keeps the placeholder on decline', async () => {
  const { ana, ben, groupId, personId, cursor, invitationUrl } = await createInvitation();

  await ben.http.delete(invitationUrl);

  expect(await fetchPerson(ana, groupId, personId)).toMatchObject({
    userId: null,
    email: null,
    removedAt: null,
  });
  expect(await fetchChangedInvitations(ben, cursor)).toEqual([]);
});

it('returns 404 when another user accepts', async () => {
  const { invitationUrl } = await createInvitation();
  const otherUser = await server.createUser();

  expect((await otherUser.http.post(`${invitationUrl}/accept`, {})).status).toBe(404);
});

it('hides the invitation when the group is deleted', async () => {
  const { ana, ben, groupId, cursor } = await createInvitation();

  await ana.mutate({ type: 'deleteGroup', groupId });

  expect(await fetchChangedInvitations(ben, cursor)).toEqual([]);
});

it('withdraws the invitation when its placeholder is removed', async () => {
  const { ana, ben, groupId, personId, cursor } = await createInvitation();

  await requestRemoval(ana, groupId, personId);

  expect(await fetchChangedInvitations(ben, cursor)).toEqual([]);
});

it('resets the emailed code when the placeholder is invited at another address', async () => {
  const { ana, ben, groupId, personId } = await createInvitation();

  await ana.http.post(`/groups/${groupId}/people/${personId}/invitation`, {
    email: generateTestEmail(),
  });

  const { data } = await requestJoin(ben, await readEmailedCode(ben.user.email));
  expect(data.code).toBe('invite_code_reset');
});

it('keeps the emailed code valid when another member is removed', async () => {
  const { ana, ben, groupId, cleoId } = await createInvitation();

  await requestRemoval(ana, groupId, cleoId);

  expect((await requestJoin(ben, await readEmailedCode(ben.user.email))).data).toEqual({ groupId });
});

it('resets the emailed code when its recipient is removed', async () => {
  const { ana, cleo, groupId, cleoId } = await createInvitation();
  await inviteByEmail(ana, groupId, cleo.user.email);

  await requestRemoval(ana, groupId, cleoId);

  expect((await requestJoin(cleo, await readEmailedCode(cleo.user.email))).data.code).toBe(
    'invite_code_reset',
  );
});

it('resets the emailed code when its sender is removed', async () => {
  const { ana, cleo, groupId, cleoId } = await createInvitation();
  const secondEmail = generateTestEmail();
  await inviteByEmail(cleo, groupId, secondEmail);

  await requestRemoval(ana, groupId, cleoId);

  expect((await requestJoin(cleo, await readEmailedCode(secondEmail))).data.code).toBe(
    'invite_code_reset',
  );
});

it('does not deadlock when two users invite each other concurrently', async () => {
  const { ana, ben } = await createInvitation();

  const responses = await Promise.all(
    Array.from({ length: 4 }).flatMap(() => [
      requestGroupWithInvitations(ana, [ben.user.email]),
      requestGroupWithInvitations(ben, [ana.user.email]),
    ]),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
});

describe('rate limit', () => {
  it('returns 429 for the sixth invitation to one address', async () => {
    const { ana, ben, groupId, personId } = await createInvitation();
    const resendInvitation = () =>
      ana.http.post(`/groups/${groupId}/people/${personId}/invitation`, { email: ben.user.email });

    const responses = await Promise.all(Array.from({ length: 5 }, resendInvitation));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 429]);
  });

  it('accepts the mutation with the 101st invitation and reports it as unsent', async () => {
    const { ana } = await createInvitation();
    await requestGroupWithInvitations(ana, Array.from({ length: 98 }, generateTestEmail));
    const groupId = uuidv7();

    await requestGroupWithInvitations(ana, [generateTestEmail(), generateTestEmail()], groupId);

    const { people } = await ana.fetchGroup(groupId);
    const { data } = await ana.http.get(`/groups/${groupId}/invite-status`);
    expect(data.unsentPersonIds).toEqual([people[2].id]);
  });
});
