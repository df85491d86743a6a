import {
  createNewPerson,
  fetchInviteCode,
  fetchPerson,
  requestJoin,
  requestRemoval,
} from '@tallygrove/dev/testing/memberRequests';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildCreation, buildDeletion, buildEdit } from '@tallygrove/dev/testing/testMutations';
import type { TestGroup, TestUser } from '@tallygrove/dev/testing/testUser';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { expenses } from '../expenses/tables.ts';
import { runWrite } from '../sync/runWrite.ts';
import { detachUserFromGroups } from './detachUserFromGroups.ts';
import { lockGroup } from './lockGroup.ts';
import { removePerson } from './memberChanges.ts';
import { groups } from './tables.ts';
import { sendDuringWrite } from './testing/sendDuringWrite.ts';

const server = await startTestServer();
afterAll(server.close);

async function createFlat() {
  const ana = await server.createUser();
  const ben = await server.createUser({ name: 'Ben' });
  const cleo = await server.createUser({ name: 'Cleo', paymentDetails: 'IBAN 123' });
  const group = await ana.createGroup({ members: [ben, cleo] });
  const [anaId, benId, cleoId] = group.personIds;
  return { ana, ben, cleo, group, groupId: group.groupId, anaId, benId, cleoId };
}

function recordPayment(
  member: TestUser,
  group: TestGroup,
  fromPersonId: string,
  toPersonId: string,
) {
  return member.addExpense(group, {
    kind: 'payment',
    paymentMethod: 'cash',
    amountMinor: 1000,
    paidBy: fromPersonId,
    splitBetween: [toPersonId],
  });
}

function requestEdit(member: TestUser, group: TestGroup, id: string, options) {
  return member.sendMutation(buildEdit(group, id, 1, options));
}

function requestRestore(member: TestUser, groupId: string, personId: string) {
  return member.http.post(`/groups/${groupId}/people/${personId}/restore`, {});
}

describe('creator rights', () => {
  it.each([
    [
      'rename the group',
      ({ ben, groupId }) =>
        ben.sendMutation({
          type: 'updateGroup',
          groupId,
          settings: { name: 'Mine', type: 'home', defaultCurrency: 'USD' },
        }),
    ],
    ['delete the group', ({ ben, groupId }) => ben.sendMutation({ type: 'deleteGroup', groupId })],
    ['remove a member', ({ ben, groupId, cleoId }) => requestRemoval(ben, groupId, cleoId)],
    [
      'undo a claim',
      ({ ben, groupId, cleoId }) => ben.http.delete(`/groups/${groupId}/people/${cleoId}/claim`),
    ],
    [
      'transfer the role',
      ({ ben, groupId, benId }) => ben.http.put(`/groups/${groupId}/creator`, { personId: benId }),
    ],
  ])('are required to %s', async (_action, sendRequest) => {
    const { data } = await sendRequest(await createFlat());

    expect(data.code).toBe('creator_required');
  });

  it('cannot be transferred to a placeholder', async () => {
    const ana = await server.createUser();
    const { groupId, personIds } = await ana.createGroup({ placeholderNames: ['Benny'] });

    const { status } = await ana.http.put(`/groups/${groupId}/creator`, { personId: personIds[1] });

    expect(status).toBe(400);
  });

  it('pass to the earliest other member when the creator leaves', async () => {
    const { ana, ben, groupId, anaId, benId } = await createFlat();

    await requestRemoval(ana, groupId, anaId);

    expect((await ben.fetchGroup(groupId)).group.creatorId).toBe(benId);
  });
});

describe('adding by userId', () => {
  it('adds a placeholder for a user who shares only a deleted group', async () => {
    const { ana, ben, groupId } = await createFlat();
    const trip = await ana.createGroup();
    await ana.mutate({ type: 'deleteGroup', groupId });
    const person = createNewPerson({ name: 'Benny', userId: ben.user.id });

    await ana.mutate({ type: 'addPerson', groupId: trip.groupId, person });

    expect(await fetchPerson(ana, trip.groupId, person.id)).toMatchObject({
      name: 'Benny',
      userId: null,
    });
  });

  it('gives a user who is not a friend no membership', async () => {
    const { ana, groupId } = await createFlat();
    const otherUser = await server.createUser();

    await ana.mutate({
      type: 'addPerson',
      groupId,
      person: createNewPerson({ userId: otherUser.user.id }),
    });

    expect((await otherUser.fetchState()).groups.size).toBe(0);
  });
});

describe('removing', () => {
  it('refuses a member with a balance', async () => {
    const { ana, group, groupId, cleoId } = await createFlat();
    await ana.addExpense(group);

    expect((await requestRemoval(ana, groupId, cleoId)).data.code).toBe('balance_not_settled');
  });

  it("refuses a write that waited for the lock during its author's removal", async () => {
    const { ana, cleo, group, groupId, cleoId } = await createFlat();
    const creation = buildCreation(group, { splitBetween: group.personIds.slice(0, 2) });

    const { data } = await sendDuringWrite(
      server.dependencies,
      async (write) => removePerson(await lockGroup(write, ana.user.id, groupId), cleoId),
      () => cleo.sendMutation(creation),
    );

    expect(data.code).toBe('group_not_found');
  });

  it('ignores a deleted expense', async () => {
    const { ana, group, groupId, cleoId } = await createFlat();
    await ana.mutate(buildDeletion(group, await ana.addExpense(group), 1));

    expect((await requestRemoval(ana, groupId, cleoId)).status).toBe(200);
  });

  it('refuses a member with opposite balances in two currencies', async () => {
    const { ana, group, groupId, anaId, cleoId } = await createFlat();
    await ana.addExpense(group, { currency: 'USD', paidBy: anaId, splitBetween: [cleoId] });
    await ana.addExpense(group, { currency: 'EUR', paidBy: cleoId, splitBetween: [anaId] });

    expect((await requestRemoval(ana, groupId, cleoId)).data.code).toBe('balance_not_settled');
  });

  it('refuses a member with equal pending payments in both directions', async () => {
    const { ana, group, groupId, anaId, cleoId } = await createFlat();
    await recordPayment(ana, group, anaId, cleoId);
    await recordPayment(ana, group, cleoId, anaId);
    await server.dependencies.db
      .update(expenses)
      .set({ paymentStatus: 'pending' })
      .where(eq(expenses.groupId, groupId));

    expect((await requestRemoval(ana, groupId, cleoId)).data.code).toBe('payment_pending');
  });

  it('refuses the last member with an account', async () => {
    const ana = await server.createUser();
    const { groupId, personIds } = await ana.createGroup({ placeholderNames: ['Benny'] });

    expect((await requestRemoval(ana, groupId, personIds[0])).data.code).toBe('last_member');
  });

  it('revokes the membership and the code', async () => {
    const { ana, cleo, groupId, cleoId } = await createFlat();
    const code = await fetchInviteCode(cleo, groupId);

    await requestRemoval(ana, groupId, cleoId);

    expect((await cleo.fetchState()).groups.size).toBe(0);
    expect((await requestJoin(cleo, code)).data.code).toBe('invite_code_reset');
  });

  it('clears a default split that includes the member', async () => {
    const { ana, groupId, cleoId } = await createFlat();
    await ana.mutate({
      type: 'setDefaultSplit',
      groupId,
      defaultSplit: { splitMode: 'shares', shares: [{ personId: cleoId, value: 2 }] },
    });

    await requestRemoval(ana, groupId, cleoId);

    expect((await ana.fetchGroup(groupId)).group.defaultSplit).toBeNull();
  });

  it('keeps a removed payer when the description is corrected', async () => {
    const { ana, group, groupId, anaId, benId, cleoId } = await createFlat();
    const content = { amountMinor: 3000, paidBy: cleoId };
    const expenseId = await ana.addExpense(group, content);
    await recordPayment(ana, group, anaId, cleoId);
    await recordPayment(ana, group, benId, cleoId);
    await requestRemoval(ana, groupId, cleoId);

    await requestEdit(ana, group, expenseId, { ...content, description: 'Lunch' });

    const { expenses, people } = await ana.fetchGroup(groupId);
    expect(people[2].removedAt).not.toBeNull();
    expect(expenses[0]).toMatchObject({
      description: 'Lunch',
      payers: [{ personId: cleoId, amountMinor: 3000 }],
      shares: [{ owedMinor: 1000 }, { owedMinor: 1000 }, { owedMinor: 1000 }],
    });
  });

  it("refuses an edit of the member's balance until they are added back", async () => {
    const { ana, group, groupId, anaId, cleoId } = await createFlat();
    const expenseId = await ana.addExpense(group, { amountMinor: 3000 });
    await recordPayment(ana, group, cleoId, anaId);
    await requestRemoval(ana, groupId, cleoId);
    const content = { amountMinor: 6000, paidBy: anaId };

    const refusedEdit = await requestEdit(ana, group, expenseId, content);
    await requestRestore(ana, groupId, cleoId);
    const acceptedEdit = await requestEdit(ana, group, expenseId, content);

    expect(refusedEdit.data).toMatchObject({
      code: 'person_removed',
      details: { personId: cleoId },
    });
    expect(acceptedEdit.status).toBe(200);
  });
});

describe('adding back', () => {
  it('restores the access of a removed member', async () => {
    const { ana, cleo, groupId, cleoId } = await createFlat();
    await requestRemoval(ana, groupId, cleoId);

    await requestRestore(ana, groupId, cleoId);

    expect(await fetchPerson(cleo, groupId, cleoId)).toMatchObject({
      userId: cleo.user.id,
      removedAt: null,
    });
  });

  it('only invites a non-friend who left', async () => {
    const { ana, cleo, groupId, cleoId } = await createFlat();
    await requestRemoval(cleo, groupId, cleoId);

    await requestRestore(ana, groupId, cleoId);

    const state = await cleo.fetchState();
    expect(state.groups.size).toBe(0);
    expect(state.account.invitations).toMatchObject([{ groupName: 'Flat' }]);
  });

  it('makes a non-friend who left a placeholder without their address', async () => {
    const { ana, cleo, groupId, cleoId } = await createFlat();
    await requestRemoval(cleo, groupId, cleoId);

    await requestRestore(ana, groupId, cleoId);

    expect(await fetchPerson(ana, groupId, cleoId)).toMatchObject({
      userId: null,
      email: null,
      removedAt: null,
    });
  });

  it('still needs consent after the placeholder is removed and added back again', async () => {
    const { ana, cleo, groupId, cleoId } = await createFlat();
    await requestRemoval(cleo, groupId, cleoId);
    await requestRestore(ana, groupId, cleoId);
    await requestRemoval(ana, groupId, cleoId);

    await requestRestore(ana, groupId, cleoId);

    expect((await cleo.fetchState()).groups.size).toBe(0);
  });

  it('returns a user who left to their placeholder when they use the group code', async () => {
    const { ana, cleo, groupId, cleoId } = await createFlat();
    await requestRemoval(cleo, groupId, cleoId);
    await requestRestore(ana, groupId, cleoId);

    await requestJoin(cleo, await fetchInviteCode(ana, groupId));

    expect(await fetchPerson(cleo, groupId, cleoId)).toMatchObject({ userId: cleo.user.id });
  });
});

describe('detachUserFromGroups', () => {
  function detachUser({ user }: TestUser) {
    return runWrite(server.dependencies, (write) => detachUserFromGroups(write, user.id));
  }

  it('turns active and removed people into placeholders with one contactId', async () => {
    const { ana, cleo, groupId, cleoId } = await createFlat();
    const trip = await ana.createGroup({ members: [cleo] });
    await requestRemoval(cleo, trip.groupId, trip.personIds[1]);

    await detachUser(cleo);

    const activePerson = await fetchPerson(ana, groupId, cleoId);
    const removedPerson = await fetchPerson(ana, trip.groupId, trip.personIds[1]);
    const expectedFields = { userId: null, paymentDetails: '', contactId: activePerson.contactId };
    expect([activePerson, removedPerson]).toMatchObject([expectedFields, expectedFields]);
  });

  it('leaves a placeholder that the group code cannot claim', async () => {
    const { ana, cleo, groupId, cleoId } = await createFlat();
    await detachUser(cleo);

    const { data } = await requestJoin(
      await server.createUser(),
      await fetchInviteCode(ana, groupId),
      cleoId,
    );

    expect(data.code).toBe('person_already_claimed');
  });

  it('transfers the creator role', async () => {
    const { ana, ben, groupId, benId } = await createFlat();

    await detachUser(ana);

    expect((await ben.fetchGroup(groupId)).group).toMatchObject({
      creatorId: benId,
      deletedAt: null,
    });
  });

  it('marks a group with no other user as deleted', async () => {
    const ana = await server.createUser();
    const { groupId } = await ana.createGroup({ placeholderNames: ['Benny'] });

    await detachUser(ana);

    const [group] = await server.dependencies.db
      .select()
      .from(groups)
      .where(eq(groups.id, groupId));
    expect(group.deletedAt).not.toBeNull();
  });
});
