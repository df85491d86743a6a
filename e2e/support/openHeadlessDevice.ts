import { createMemoryKeyValueStore } from '@tallygrove/dev/testing/createMemoryKeyValueStore';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { createApiClient } from '@tallygrove/frontend/src/api/createApiClient';
import { createSingleTabCoordinator } from '@tallygrove/frontend/src/platform/createSingleTabCoordinator';
import { openSyncEngine, type SyncEngine } from '@tallygrove/frontend/src/sync/openSyncEngine';
import type { AxiosAdapter } from 'axios';
import { uuidv7 } from 'uuidv7';
import { sendRequest } from './networkFaults.ts';

/** The app's real store, queue and API client, without its screens. */
export interface HeadlessDevice {
  testUser: TestUser;
  engine: SyncEngine;
  storedValues: Map<string, string>;
  transport: AxiosAdapter;
  /** Runs before each single key is read. It throws to make that read fail. */
  beforeStorageRead: (key: string) => void;
  /** Runs before each single key is written or removed. It throws to make that write fail. */
  beforeStorageWrite: (operation: 'write' | 'remove') => void;
  /** Discards everything in memory and opens the stored data as `testUser`. */
  restart(): Promise<void>;
}

export async function openHeadlessDevice(
  testUser: TestUser,
  storedValues = new Map<string, string>(),
): Promise<HeadlessDevice> {
  const device = {
    testUser,
    storedValues,
    transport: sendRequest,
    beforeStorageRead() {},
    beforeStorageWrite() {},
    restart,
  } as HeadlessDevice;

  const memoryStore = createMemoryKeyValueStore(storedValues);
  const keyValueStore = {
    ...memoryStore,
    async readMany(keys) {
      for (const key of keys) device.beforeStorageRead(key);
      return memoryStore.readMany(keys);
    },
    async writeMany(entries) {
      for (const [key, value] of entries) {
        device.beforeStorageWrite('write');
        storedValues.set(key, value);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        device.beforeStorageWrite('remove');
        storedValues.delete(key);
      }
    },
  };

  async function restart() {
    const { user, token, http } = device.testUser;
    const client = createApiClient(http.defaults.baseURL, { token, userId: user.id });
    const api = {
      ...client,
      request: (config) => client.request({ ...config, adapter: device.transport }),
    };
    await device.engine?.close();
    device.engine = await openSyncEngine(
      { keyValueStore, tabCoordinator: createSingleTabCoordinator(), generateId: uuidv7 },
      api,
      user,
    );
  }

  await restart();
  return device;
}
