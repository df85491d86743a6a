import {
  fetchInviteCode,
  fetchPerson,
  requestJoin,
  requestRemoval,
} from '@tallygrove/dev/testing/memberRequests';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { afterAll, describe, expect, it } from 'vitest';

const UNKNOWN_CODE = '00000000';

const server = await startTestServer();
afterAll(server.close);

/** Ana's group with the placeholder Benny. Ben and Cleo are not members. */
async function createFlat() {
  const ana = await server.createUser();
  const ben = await server.createUser({ name: 'Ben' });
  const cleo = await server.createUser({ name: 'Cleo' });
  const group = await ana.createGroup({ placeholderNames: ['Benny'] });
  const { groupId, personIds } = group;
  return {
    ana,
    ben,
    cleo,
    group,
    groupId,
    bennyId: personIds[1],
    code: await fetchInviteCode(ana, groupId),
  };
}

async function fetchPreview(user: TestUser, code: string) {
  return (await user.http.post('/invite-codes/preview', { code })).data;
}

function requestClaimUndo(user: TestUser, groupId: string, personId: string) {
  return user.http.delete(`/groups/${groupId}/people/${personId}/claim`);
}

describe('group code', () => {
  it('is returned again with its link', async () => {
    const { ana, groupId, code } = await createFlat();

    const { data } = await ana.http.post(`/groups/${groupId}/invite-code`, {});

    expect(data).toEqual({ code, url: `${server.dependencies.settings.publicUrl}/join/${code}` });
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('is not returned to a non-member', async () => {
    const { ben, groupId } = await createFlat();

    const { data } = await ben.http.post(`/groups/${groupId}/invite-code`, {});

    expect(data.code).toBe('group_not_found');
  });

  it('previews the name and the placeholders', async () => {
    const { ben, groupId, bennyId, code } = await createFlat();

    expect(await fetchPreview(ben, code)).toEqual({
      groupId,
      title: 'Flat',
      type: 'home',
      isPrivatePair: false,
      memberCount: 2,
      isMember: false,
      assignedPerson: null,
      placeholders: [{ id: bennyId, contactId: bennyId, name: 'Benny' }],
    });
  });

  it('claims a placeholder and changes no expense', async () => {
    const { ana, ben, group, groupId, bennyId, code } = await createFlat();
    await ana.addExpense(group);
    const { expenses } = await ana.fetchGroup(groupId);

    await requestJoin(ben, code, bennyId);

    expect(await ben.fetchGroup(groupId)).toMatchObject({
      expenses,
      people: [{ name: 'Ana' }, { id: bennyId, name: 'Ben', userId: ben.user.id }],
    });
  });

  it('leaves 30.00 at 15.00 each when a third person joins later', async () => {
    const { ana, cleo, group, groupId, code } = await createFlat();
    await ana.addExpense(group, { amountMinor: 3000 });

    await requestJoin(cleo, code);

    expect(await cleo.fetchGroup(groupId)).toMatchObject({
      people: [{ name: 'Ana' }, { name: 'Benny' }, { name: 'Cleo' }],
      expenses: [{ shares: [{ owedMinor: 1500 }, { owedMinor: 1500 }] }],
    });
  });

  it('gives a placeholder to only one of two concurrent claims', async () => {
    const { ben, cleo, bennyId, code } = await createFlat();

    const responses = await Promise.all(
      [ben, cleo].map((user) => requestJoin(user, code, bennyId)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('creates one person for a repeated join', async () => {
    const { ben, groupId, code } = await createFlat();

    const responses = await Promise.all([requestJoin(ben, code), requestJoin(ben, code)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect((await ben.fetchGroup(groupId)).people).toHaveLength(3);
  });

  it('is replaced by a reset', async () => {
    const { ana, ben, groupId, code } = await createFlat();

    const { data } = await ana.http.post(`/groups/${groupId}/invite-code/reset`, {});

    expect((await requestJoin(ben, code)).data.code).toBe('invite_code_reset');
    expect((await requestJoin(ben, data.code)).status).toBe(200);
  });

  it('can be reset only by the creator', async () => {
    const { ben, groupId, code } = await createFlat();
    await requestJoin(ben, code);

    const { data } = await ben.http.post(`/groups/${groupId}/invite-code/reset`, {});

    expect(data.code).toBe('creator_required');
  });

  it('does not open a deleted group', async () => {
    const { ana, ben, groupId, code } = await createFlat();

    await ana.mutate({ type: 'deleteGroup', groupId });

    expect((await requestJoin(ben, code)).data.code).toBe('group_deleted');
  });

  it('returns a former member to their earlier person', async () => {
    const { ana, ben, groupId, bennyId, code } = await createFlat();
    await requestJoin(ben, code, bennyId);
    await requestRemoval(ana, groupId, bennyId);

    await requestJoin(ben, await fetchInviteCode(ana, groupId));

    expect((await ben.fetchGroup(groupId)).people).toMatchObject([
      { name: 'Ana' },
      { id: bennyId, removedAt: null },
    ]);
  });
});

describe('one-time code', () => {
  it('returns invite_code_used to a second user', async () => {
    const { ana, ben, cleo, groupId, bennyId } = await createFlat();
    const code = await fetchInviteCode(ana, groupId, bennyId);

    await requestJoin(ben, code);

    expect((await requestJoin(cleo, code)).data.code).toBe('invite_code_used');
  });

  it('claims a placeholder whose earlier claimant left', async () => {
    const { ana, ben, cleo, groupId, bennyId, code } = await createFlat();
    await requestJoin(ben, code, bennyId);
    await requestRemoval(ben, groupId, bennyId);
    await ana.http.post(`/groups/${groupId}/people/${bennyId}/restore`, {});

    await requestJoin(cleo, await fetchInviteCode(ana, groupId, bennyId));

    expect(await fetchPerson(ana, groupId, bennyId)).toMatchObject({ userId: cleo.user.id });
  });

  it('stays valid when a member opens it', async () => {
    const { ana, ben, groupId, bennyId } = await createFlat();
    const code = await fetchInviteCode(ana, groupId, bennyId);

    await requestJoin(ana, code);

    expect((await fetchPreview(ben, code)).assignedPerson.name).toBe('Benny');
  });
});

describe('attempt limit', () => {
  it('refuses the 11th and 12th of 12 concurrent wrong codes', async () => {
    const ben = await server.createUser();

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => requestJoin(ben, UNKNOWN_CODE)),
    );

    expect(responses.map(({ data }) => data.code).sort()).toEqual([
      ...Array(10).fill('invite_code_invalid'),
      'rate_limited',
      'rate_limited',
    ]);
  });

  it('does not count valid codes', async () => {
    const { ben, code } = await createFlat();

    for (let index = 0; index < 10; index += 1) await fetchPreview(ben, code);

    expect((await requestJoin(ben, code)).status).toBe(200);
  });
});

describe('undoing a claim', () => {
  async function createUndoneClaim() {
    const flat = await createFlat();
    const { ana, cleo, group, groupId, bennyId, code } = flat;
    await ana.addExpense(group);
    await requestJoin(cleo, code, bennyId);
    await requestClaimUndo(ana, groupId, bennyId);
    return flat;
  }

  it('restores the placeholder', async () => {
    const { ana, groupId, bennyId } = await createUndoneClaim();

    expect(await fetchPerson(ana, groupId, bennyId)).toMatchObject({
      name: 'Benny',
      userId: null,
      hasHadAccount: false,
      removedAt: null,
    });
  });

  it('revokes the membership and the code', async () => {
    const { cleo, code } = await createUndoneClaim();

    expect((await cleo.fetchState()).groups.size).toBe(0);
    expect((await fetchPreview(cleo, code)).code).toBe('invite_code_reset');
  });

  it('allows another claim', async () => {
    const { ana, ben, groupId, bennyId } = await createUndoneClaim();

    await requestJoin(ben, await fetchInviteCode(ana, groupId), bennyId);

    expect(await fetchPerson(ana, groupId, bennyId)).toMatchObject({ userId: ben.user.id });
  });

  it("cannot remove the user who kept a private pair after its creator's account deletion", async () => {
    const { ana, ben, cleo } = await createFlat();
    const { groupId, personIds } = await ana.createGroup({
      isPrivatePair: true,
      placeholderNames: ['Ben'],
    });
    await requestJoin(ben, await fetchInviteCode(ana, groupId, personIds[1]));
    await ana.http.delete('/me');
    await requestJoin(cleo, await fetchInviteCode(ben, groupId, personIds[0]));

    const { data } = await requestClaimUndo(cleo, groupId, personIds[1]);

    expect(data.code).toBe('not_found');
  });

  it('cannot remove the user who created a private pair', async () => {
    const { ana, ben } = await createFlat();
    const { groupId, personIds } = await ana.createGroup({ isPrivatePair: true, members: [ben] });

    const { data } = await requestClaimUndo(ben, groupId, personIds[0]);

    expect(data.code).toBe('not_found');
  });
});
