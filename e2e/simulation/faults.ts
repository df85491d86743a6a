import { purgeExpiredData } from '@tallygrove/backend/purge/purgeExpiredData';
import { LIMITS } from '@tallygrove/core/limits';
import { addDays } from 'date-fns/addDays';
import { NETWORK_FAULTS, sendRequest } from '../support/networkFaults.ts';
import type { HeadlessDevice } from '../support/openHeadlessDevice.ts';
import { collectServerRecords } from './serverRecords.ts';
import type { Simulation } from './simulationState.ts';
import { saveWrite } from './userActions.ts';

const NETWORK_FAULT_PROBABILITY = 0.2;
const SAVE_DURING_REQUEST_PROBABILITY = 0.1;
/** The faults that reach the server are the ones that can duplicate a write, so they are weighted up. */
const WEIGHTED_FAULT_NAMES = [
  ...Object.keys(NETWORK_FAULTS),
  ...Array(3).fill(['lostResponse', 'duplicatedRequest']).flat(),
];

export async function signInAgain({ server }: Simulation, device: HeadlessDevice): Promise<void> {
  device.testUser = await server.current.createUser({ email: device.testUser.user.email });
  await device.restart();
}

/** Syncs over a faulty network, while the user sometimes saves another write. */
export async function syncWithFaults(
  simulation: Simulation,
  device: HeadlessDevice,
): Promise<void> {
  const { random, offlineSyncCounts, crashedDevices, countEvent } = simulation;
  const offlineSyncCount = offlineSyncCounts.get(device) ?? 0;
  offlineSyncCounts.set(device, offlineSyncCount - 1);

  device.transport = async (config) => {
    if (offlineSyncCount > 0 || crashedDevices.has(device))
      return NETWORK_FAULTS.lostRequest(config);
    if (random.nextBoolean(SAVE_DURING_REQUEST_PROBABILITY)) await saveWrite(simulation, device);
    if (!random.nextBoolean(NETWORK_FAULT_PROBABILITY)) return sendRequest(config);
    const faultName = random.pickItem(WEIGHTED_FAULT_NAMES);
    countEvent(faultName);
    return NETWORK_FAULTS[faultName](config);
  };
  if ((await device.engine.sync()) === 'unauthenticated') await signInAgain(simulation, device);
}

export const FAULTS: Record<string, (simulation: Simulation, device: HeadlessDevice) => unknown> = {
  offlinePeriod: ({ random, offlineSyncCounts }, device) =>
    offlineSyncCounts.set(device, random.nextInteger(2, 12)),

  expiredToken: ({ server }, { testUser }) =>
    server.current.dependencies.pool.query(
      "update sessions set expires_at = now() - interval '1 day' where user_id = $1",
      [testUser.user.id],
    ),

  fullStorage({ random }, device) {
    let remainingFailureCount = random.nextInteger(1, 4);
    device.beforeStorageWrite = (operation) => {
      if (operation === 'remove' || remainingFailureCount === 0) return;
      remainingFailureCount -= 1;
      throw new Error('storage is full');
    };
  },

  /** The app stops after a few more storage writes, and restarts when the current step ends. */
  appCrash({ random, crashedDevices }, device) {
    let remainingWriteCount = random.nextInteger(0, 8);
    device.beforeStorageWrite = () => {
      remainingWriteCount -= 1;
      if (remainingWriteCount >= 0) return;
      crashedDevices.add(device);
      throw new Error('app process ended');
    };
  },

  serverRestart: ({ server }) => server.restart(),

  async purge(simulation) {
    await collectServerRecords(simulation);
    await purgeExpiredData(
      simulation.server.current.dependencies,
      addDays(new Date(), LIMITS.deletedItemRetentionDays + 1),
    );
  },
};
