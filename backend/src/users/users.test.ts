import { calculateBalances, getPersonBalances } from '@tallygrove/core/balances/calculateBalances';
import { inviteByEmail } from '@tallygrove/dev/testing/memberRequests';
import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { sql } from 'drizzle-orm';
import { uuidv7 } from 'uuidv7';
import { afterAll, describe, expect, it } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

async function createSharedGroup() {
  const ana = await server.createUser({ paymentDetails: 'IBAN DE00 1234' });
  const ben = await server.createUser({ name: 'Ben' });
  const group = await ana.createGroup({ members: [ben] });
  await ana.addExpense(group, { amountMinor: 1000 });
  return { ana, ben, groupId: group.groupId, benPersonId: group.personIds[1] ?? '' };
}

/** Omits `attempt_counters`: rate limits outlive an account until their window ends. */
async function listTablesContaining(text: string) {
  const { db } = server.dependencies;
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'attempt_counters'`,
  );
  const tableNames: string[] = [];
  for (const { name } of rows) {
    const { rowCount } = await db.execute(
      sql`select from ${sql.identifier(name)} as entry where strpos(entry::text, ${text}) > 0`,
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames.sort();
}

describe('PATCH /me', () => {
  it('shows the new name and payment details to other members', async () => {
    const { ana, ben, groupId } = await createSharedGroup();

    await ana.http.patch('/me', { name: 'Ana Silva', paymentDetails: 'Cash, please' });

    expect((await ben.fetchGroup(groupId)).people[0]).toMatchObject({
      name: 'Ana Silva',
      paymentDetails: 'Cash, please',
    });
  });

  it('ignores a field that is not part of the profile', async () => {
    const ana = await server.createUser();

    expect((await ana.http.patch('/me', { email: 'new@example.com' })).data.email).toBe(
      ana.user.email,
    );
  });
});

describe('DELETE /me', () => {
  it('revokes the sessions of other devices', async () => {
    const phone = await server.createUser();
    const tablet = await server.createUser({ email: phone.user.email });

    await phone.http.delete('/me');

    expect((await tablet.http.get('/sync')).status).toBe(401);
  });

  it("leaves no row with the user's id", async () => {
    const { ana } = await createSharedGroup();
    await ana.http.post('/support', { message: 'Goodbye' });

    await ana.http.delete('/me');

    expect(await listTablesContaining(ana.user.id)).toEqual([]);
  });

  it("leaves no row with the user's address", async () => {
    const { ana, ben } = await createSharedGroup();
    const { email } = ana.user;
    const { groupId } = await ben.createGroup();
    await ben.mutate({
      type: 'addPerson',
      groupId,
      person: { id: uuidv7(), name: 'Ana', contactId: uuidv7(), userId: null, email },
    });
    await ana.http.post('/auth/code', { email });
    expect(await listTablesContaining(email)).toEqual([
      'invitations',
      'people',
      'sign_in_codes',
      'users',
    ]);

    await ana.http.delete('/me');

    expect(await listTablesContaining(email)).toEqual([]);
  });

  it('removes the address from an invitation to a deleted group', async () => {
    const { ana, ben } = await createSharedGroup();
    const { groupId } = await ben.createGroup();
    await inviteByEmail(ben, groupId, ana.user.email);
    await ben.mutate({ type: 'deleteGroup', groupId });

    await ana.http.delete('/me');

    expect(await listTablesContaining(ana.user.email)).toEqual([]);
  });

  it('removes the address from a placeholder whose invitation was rate limited', async () => {
    const { ana, ben } = await createSharedGroup();
    const { groupId } = await ben.createGroup();
    await Promise.all(Array.from({ length: 6 }, () => inviteByEmail(ben, groupId, ana.user.email)));

    await ana.http.delete('/me');

    expect(await listTablesContaining(ana.user.email)).toEqual([]);
  });

  it('turns the person into a placeholder without payment details', async () => {
    const { ana, ben, groupId } = await createSharedGroup();

    await ana.http.delete('/me');

    expect((await ben.fetchGroup(groupId)).people[0]).toMatchObject({
      name: 'Ana',
      userId: null,
      paymentDetails: '',
    });
  });

  it("leaves other members' balances unchanged", async () => {
    const { ana, ben, groupId, benPersonId } = await createSharedGroup();

    await ana.http.delete('/me');

    const balances = calculateBalances((await ben.fetchGroup(groupId)).expenses);
    expect(getPersonBalances(balances, benPersonId)).toEqual([
      { currency: 'USD', amountMinor: -500 },
    ]);
  });
});
