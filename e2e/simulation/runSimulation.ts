import assert from 'node:assert/strict';
import { createRandom, type Random } from '@tallygrove/core/testing/createRandom';
import { sendRequest } from '../support/networkFaults.ts';
import { type HeadlessDevice, openHeadlessDevice } from '../support/openHeadlessDevice.ts';
import { FAULTS, signInAgain, syncWithFaults } from './faults.ts';
import {
  assertAppliedExactlyOnce,
  assertBalancesSumToZero,
  assertDeviceEqualsServer,
  assertNoLostUpdates,
  getOutcome,
} from './invariants.ts';
import { collectServerRecords } from './serverRecords.ts';
import type { Simulation } from './simulationState.ts';
import type { RestartableServer } from './startRestartableServer.ts';
import { joinGroup, leaveGroup, saveWrite } from './userActions.ts';

const STEP_COUNT = 80;

async function injectFault(simulation: Simulation, device: HeadlessDevice): Promise<void> {
  const faultName = simulation.random.pickItem(Object.keys(FAULTS));
  simulation.countEvent(faultName);
  await FAULTS[faultName](simulation, device);
}

const WEIGHTED_STEPS = [
  ...Array(8).fill(saveWrite),
  ...Array(7).fill(syncWithFaults),
  ...Array(2).fill(injectFault),
  joinGroup,
  joinGroup,
  leaveGroup,
];

/** Three users in two groups, on three to five devices. The third user starts outside one group. */
async function createDevices(server: RestartableServer, random: Random): Promise<HeadlessDevice[]> {
  const users = await Promise.all(
    ['Ana', 'Ben', 'Chloé'].map((name) => server.current.createUser({ name })),
  );
  const [ana, ben, chloe] = users;
  await ana.createGroup({ members: [ben, chloe], placeholderNames: ['Dev'] });
  await ben.createGroup({ members: [ana] });

  const devices = await Promise.all(
    [...users, ...users.slice(0, random.nextInteger(0, 2))].map((user) => openHeadlessDevice(user)),
  );
  await Promise.all(devices.map(({ engine }) => engine.sync()));
  return devices;
}

/** Ends every fault, lets each device send and then fetch everything, and restarts it from storage. */
async function convergeDevices(simulation: Simulation): Promise<void> {
  for (const device of simulation.devices) {
    device.transport = sendRequest;
    device.beforeStorageWrite = () => {};
    if ((await device.engine.sync()) !== 'unauthenticated') continue;
    await signInAgain(simulation, device);
    await device.engine.sync();
  }
  for (const device of simulation.devices) {
    assert.equal(await device.engine.sync(), 'online');
    await device.restart();
  }
}

/** Runs one seed, and throws when an invariant is broken. */
export async function runSimulation(
  server: RestartableServer,
  seed: number,
  countEvent: (name: string) => void,
): Promise<void> {
  const random = createRandom(seed);
  const devices = await createDevices(server, random);
  const simulation: Simulation = {
    random,
    server,
    devices,
    savedWrites: [],
    serverRecords: new Map(),
    offlineSyncCounts: new Map(),
    crashedDevices: new Set(),
    countEvent,
  };

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = random.pickItem(devices);
    await random.pickItem(WEIGHTED_STEPS)(simulation, device);
    if (simulation.crashedDevices.delete(device)) {
      device.beforeStorageWrite = () => {};
      await device.restart();
    }
  }

  await convergeDevices(simulation);
  await collectServerRecords(simulation);
  await Promise.all(devices.map(assertDeviceEqualsServer));
  devices.forEach(assertBalancesSumToZero);
  assertAppliedExactlyOnce(simulation);
  assertNoLostUpdates(simulation);
  for (const write of simulation.savedWrites) countEvent(getOutcome(write));
}
