import { startTestServer } from '@tallygrove/dev/testing/startTestServer';
import { buildCreation, buildDeletion, buildEdit } from '@tallygrove/dev/testing/testMutations';
import { uuidv7 } from 'uuidv7';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { NETWORK_FAULTS, sendRequest } from '../support/networkFaults.ts';
import { openHeadlessDevice } from '../support/openHeadlessDevice.ts';

const server = await startTestServer();
afterAll(server.close);

let ana, group, device;
beforeEach(async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  ana = await server.createUser();
  group = await ana.createGroup({ placeholderNames: ['Ben'] });
  await ana.addExpense(group);
  device = await openHeadlessDevice(ana);
});

const getState = () => device.engine.store.getState();
const getShownExpenses = () => getState().groups.get(group.groupId)?.expenses;

async function runSyncCycles(cycleCount) {
  const statuses = [];
  while (statuses.length < cycleCount) statuses.push(await device.engine.sync());
  return statuses;
}

async function restartWithStoredFields(keyPattern, fields) {
  const [key, text] = [...device.storedValues].find(([storedKey]) => keyPattern.test(storedKey));
  device.storedValues.set(key, JSON.stringify({ ...JSON.parse(text), ...fields }));
  await device.restart();
}

describe('a first sync of three pages that loses every second request', () => {
  beforeEach(async () => {
    await server.dependencies.pool.query('update groups set change_sequence = 5000 where id = $1', [
      group.groupId,
    ]);
    await ana.addExpense(group);
    let requestCount = 0;
    device.transport = (config) => {
      if (config.url !== '/sync') return sendRequest(config);
      requestCount += 1;
      return requestCount % 2 === 0 ? NETWORK_FAULTS.lostRequest(config) : sendRequest(config);
    };
  });

  it('resumes after the last received page', async () => {
    expect(await runSyncCycles(3)).toEqual(['offline', 'offline', 'online']);
    expect(getShownExpenses()).toHaveLength(2);
  });

  it('shows no group before the last page', async () => {
    await runSyncCycles(2);
    expect(getState().groups.size).toBe(0);
  });

  it('includes a write that was accepted between two pages', async () => {
    await device.engine.sync();
    await device.engine.enqueueMutation(buildCreation(group));
    await runSyncCycles(2);
    expect(getState().confirmed.groups.get(group.groupId).expenses).toHaveLength(3);
  });
});

describe('a page that takes 50 seconds to download', () => {
  beforeEach(() => {
    device.transport = vi.fn((config) =>
      config.timeout < 50_000 ? NETWORK_FAULTS.lostResponse(config) : sendRequest(config),
    );
  });

  it('arrives once the timeout has doubled twice', async () => {
    expect(await runSyncCycles(3)).toEqual(['offline', 'offline', 'online']);
  });

  it('leaves the next sync with the default timeout', async () => {
    await runSyncCycles(4);
    expect(device.transport.mock.lastCall[0].timeout).toBe(15_000);
  });
});

describe('a synced device', () => {
  beforeEach(async () => {
    await device.engine.sync();
  });

  it('takes a snapshot when the server refuses the stored cursor', async () => {
    await restartWithStoredFields(/manifest$/, { cursor: 'corrupt' });
    await ana.addExpense(group);
    await device.engine.sync();
    expect(getShownExpenses()).toHaveLength(2);
  });

  it.each(['manifest', 'header', '0'])(
    'fetches the group again when reading the cache key %s fails',
    async (keySuffix) => {
      device.beforeStorageRead = (key) => {
        if (key.endsWith(`/${keySuffix}`)) throw new Error('Row too big to fit into CursorWindow');
      };
      await device.restart();
      await device.engine.sync();
      expect(getShownExpenses()).toHaveLength(1);
    },
  );

  it("shows other devices' changes when the outcome of a write cannot be stored", async () => {
    await device.engine.enqueueMutation(buildCreation(group));
    device.beforeStorageWrite = () => {
      throw new Error('database or disk is full');
    };
    await ana.addExpense(group);
    await device.engine.sync();
    expect(getShownExpenses()).toHaveLength(3);
  });

  describe.each([
    ['an unknown type', { type: 'archiveGroup' }],
    ['a missing field', { type: 'createSettlement' }],
  ])('with a stored mutation that has %s', (_description, mutation) => {
    beforeEach(async () => {
      await device.engine.enqueueMutation(buildCreation(group));
      await restartWithStoredFields(/queue\//, { mutation });
    });

    it('reports the entry as unreadable', () => {
      expect(getState().queue.unreadableEntries).toHaveLength(1);
    });

    it('sends a later write', async () => {
      await device.engine.enqueueMutation(buildCreation(group));
      await device.engine.sync();
      expect((await ana.fetchGroup(group.groupId)).expenses).toHaveLength(2);
    });
  });

  it.each([
    ['edit', buildEdit],
    ['deletion', buildDeletion],
  ])('keeps a queued %s of a pending online payment as rejected', async (_name, buildMutation) => {
    const id = uuidv7();
    await ana.http.post('/payments', {
      id,
      groupId: group.groupId,
      toPersonId: group.personIds[1],
      amountMinor: 500,
      currency: 'USD',
      date: '2027-01-05',
      notes: '',
    });
    await device.engine.sync();
    await device.engine.enqueueMutation(buildMutation(group, id, 1));
    await device.engine.sync();
    expect(getState().queue.entries).toMatchObject([
      { status: 'rejected', error: { code: 'payment_locked' } },
    ]);
  });
});
