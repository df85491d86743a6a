import type { Mutation } from '@tallygrove/core/sync/mutations';
import type { Random } from '@tallygrove/core/testing/createRandom';
import type { HeadlessDevice } from '../support/openHeadlessDevice.ts';
import type { RestartableServer } from './startRestartableServer.ts';

/** A write whose Save succeeded on a device. */
export interface SavedWrite {
  device: HeadlessDevice;
  entryId: string;
  mutation: Mutation;
  /** The keys of the records that the server must hold once it has applied the write. */
  recordKeys: string[];
  /** For an edit, the marker of the content that the user saw. */
  baseMarker?: string;
}

/** A revision or comment that the server stored. */
interface ServerRecord {
  id: string;
  key: string;
  /** For an edit, the marker of the version that it replaced. */
  previousMarker: string | null;
}

export interface Simulation {
  random: Random;
  server: RestartableServer;
  devices: HeadlessDevice[];
  savedWrites: SavedWrite[];
  /** Collected before each purge and at the end, by id. */
  serverRecords: Map<string, ServerRecord>;
  /** How many more syncs of each device fail. */
  offlineSyncCounts: Map<HeadlessDevice, number>;
  crashedDevices: Set<HeadlessDevice>;
  /** Counts an action, fault or outcome for the report. */
  countEvent(name: string): void;
}
