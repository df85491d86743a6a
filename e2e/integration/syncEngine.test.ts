import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildComment, buildCreation, buildEdit } from '@tallygrove/dev/testing/testMutations';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { NETWORK_FAULTS, sendRequest } from '../support/networkFaults.ts';
import { openHeadlessDevice } from '../support/openHeadlessDevice.ts';

const server = await startTestServer();
afterAll(server.close);

let ana, ben, group, device;
beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  ana = await server.createUser();
  ben = await server.createUser({ name: 'Ben' });
  group = await ben.createGroup({ members: [ana] });
  device = await openHeadlessDevice(ana);
  await device.engine.sync();
});

const getState = () => device.engine.store.getState();
const getStatuses = () => getState().queue.entries.map(({ status }) => status);
const getShownExpenses = () => getState().groups.get(group.groupId).expenses;
const fetchServerExpenses = async () => (await ben.fetchGroup(group.groupId)).expenses;

async function enqueueAll(...mutations) {
  for (const mutation of mutations) await device.engine.enqueueMutation(mutation);
}

async function addSyncedExpense() {
  const expenseId = await ben.addExpense(group);
  await device.engine.sync();
  return expenseId;
}

function fillStorage() {
  device.beforeStorageWrite = (operation) => {
    if (operation === 'write') throw new Error('database or disk is full');
  };
}

describe('the queue', () => {
  it('sends expenses in order after a restart', async () => {
    await enqueueAll(
      ...['First', 'Second', 'Third'].map((description) => buildCreation(group, { description })),
    );
    await device.restart();
    await device.engine.sync();
    expect((await fetchServerExpenses()).map(({ description }) => description)).toEqual([
      'First',
      'Second',
      'Third',
    ]);
  });

  describe.each(Object.keys(NETWORK_FAULTS).filter((name) => name !== 'duplicatedRequest'))(
    'after a %s',
    (faultName) => {
      beforeEach(async () => {
        await enqueueAll(buildCreation(group));
        device.transport = NETWORK_FAULTS[faultName];
        await device.engine.sync();
      });

      it('keeps the write pending', () => {
        expect(getStatuses()).toEqual(['pending']);
      });

      it('applies the write once on the next sync', async () => {
        device.transport = sendRequest;
        await device.engine.sync();
        expect(getStatuses()).toEqual([]);
        expect(await fetchServerExpenses()).toHaveLength(1);
      });
    },
  );

  it('pauses on 401 and keeps the write', async () => {
    await enqueueAll(buildCreation(group));
    await ana.http.post('/auth/sign-out', {});
    expect(await device.engine.sync()).toBe('unauthenticated');
    expect(getStatuses()).toEqual(['pending']);
  });

  it('bases each queued edit on the outcome of the one before it', async () => {
    const expenseId = await addSyncedExpense();
    await enqueueAll(
      buildEdit(group, expenseId, 1, { amountMinor: 2000 }),
      buildEdit(group, expenseId, 1, { amountMinor: 3000 }),
    );
    await device.engine.sync();
    expect(await fetchServerExpenses()).toMatchObject([{ amountMinor: 3000, version: 3 }]);
  });

  it('makes later edits conflict when the first one does', async () => {
    const expenseId = await addSyncedExpense();
    await enqueueAll(
      buildEdit(group, expenseId, 1, { amountMinor: 2000 }),
      buildEdit(group, expenseId, 1, { amountMinor: 3000 }),
    );
    await ben.mutate(buildEdit(group, expenseId, 1, { amountMinor: 9000 }));
    await device.engine.sync();
    expect(getStatuses()).toEqual(['conflicted', 'conflicted']);
    expect(getShownExpenses()).toMatchObject([{ amountMinor: 9000 }]);
  });
});

describe('a group that is deleted while the member is offline', () => {
  beforeEach(async () => {
    const creation = buildCreation(group);
    await enqueueAll(creation, buildComment(group, creation.id));
    await ben.mutate({ type: 'deleteGroup', groupId: group.groupId });
  });

  it('keeps its writes as rejected, with the reason', async () => {
    await device.engine.sync();
    const expectedEntry = { status: 'rejected', error: { code: 'group_deleted' } };
    expect(getState().queue.entries).toMatchObject([expectedEntry, expectedEntry]);
  });

  it("does not block another group's later write", async () => {
    const otherGroup = await ana.createGroup();
    await enqueueAll(buildCreation(otherGroup));
    await device.engine.sync();
    expect((await ana.fetchGroup(otherGroup.groupId)).expenses).toHaveLength(1);
  });

  it('sends a retried write with its dependants once the group is restored', async () => {
    await device.engine.sync();
    await ben.mutate({ type: 'restoreGroup', groupId: group.groupId });
    await device.engine.retryEntry(getState().queue.entries[0].id);
    await device.engine.sync();
    expect(await ben.fetchGroup(group.groupId)).toMatchObject({
      expenses: [{ description: 'Dinner' }],
      comments: [{ text: 'Thanks' }],
    });
  });

  it('discards a rejected write with its dependants', async () => {
    await device.engine.sync();
    await device.engine.discardEntry(getState().queue.entries[0].id);
    expect(getStatuses()).toEqual([]);
  });
});

describe('switching accounts with a non-empty queue', () => {
  async function switchTo(testUser) {
    device.testUser = testUser;
    await device.restart();
    await device.engine.sync();
  }

  beforeEach(async () => {
    await enqueueAll(buildCreation(group));
    await switchTo(ben);
  });

  it("neither shows nor sends the first account's write", async () => {
    expect(getShownExpenses()).toEqual([]);
    expect(await fetchServerExpenses()).toEqual([]);
  });

  it('sends the write as its author when they return', async () => {
    await switchTo(ana);
    expect(await fetchServerExpenses()).toMatchObject([{ createdBy: group.personIds[1] }]);
  });
});

describe('device storage', () => {
  async function restartWithCorruptKey(pattern) {
    device.storedValues.set(
      [...device.storedValues.keys()].find((key) => pattern.test(key)),
      '{"truncated',
    );
    await device.restart();
  }

  it('hides a group with a corrupt cache chunk, whose balances would be wrong', async () => {
    await addSyncedExpense();
    await restartWithCorruptKey(/cache\/.*\/0$/);
    expect(getState().groups.size).toBe(0);
  });

  it('fetches and stores a group with a corrupt cache chunk again', async () => {
    await addSyncedExpense();
    await restartWithCorruptKey(/cache\/.*\/0$/);
    await device.engine.sync();
    await device.restart();
    expect(getShownExpenses()).toHaveLength(1);
  });

  it('keeps and reports an unreadable queue entry', async () => {
    await enqueueAll(buildCreation(group));
    await restartWithCorruptKey(/queue\//);
    await device.engine.sync();
    expect(getState().queue.unreadableEntries).toMatchObject([{ text: '{"truncated' }]);
  });

  it('fails a save that cannot be stored', async () => {
    fillStorage();
    await expect(enqueueAll(buildCreation(group))).rejects.toThrow('device storage write failed');
    expect(getShownExpenses()).toEqual([]);
  });

  it("shows other members' changes when they cannot be stored", async () => {
    fillStorage();
    await ben.addExpense(group);
    expect(await device.engine.sync()).toBe('storage_error');
    expect(getShownExpenses()).toHaveLength(1);
  });

  it('rewrites one chunk, the group header and the manifest for one change', async () => {
    const expenseIds = await Promise.all(Array.from({ length: 80 }, () => ben.addExpense(group)));
    await device.engine.sync();
    await ben.mutate(buildEdit(group, expenseIds[0], 1));
    device.beforeStorageWrite = vi.fn();
    await device.engine.sync();
    expect(device.beforeStorageWrite).toHaveBeenCalledTimes(3);
  });
});
