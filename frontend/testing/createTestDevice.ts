import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { createFakeBilling } from '@tallygrove/dev/app/createFakeBilling';
import { createMemoryKeyValueStore } from '@tallygrove/dev/testing/createMemoryKeyValueStore';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { uuidv7 } from 'uuidv7';
import WebSocket from 'ws';
import { createSingleTabCoordinator } from '../src/platform/createSingleTabCoordinator';
import type { Services } from '../src/services';
import { ACTIVE_USER_KEY } from '../src/session/createSessionManager';

export interface TestDevice {
  services: Services;
  /** Airplane mode: drops every connection and refuses new ones. */
  setOffline(isOffline: boolean): void;
}

/** A TCP proxy to the test server that stands for the device's network. */
async function startNetworkProxy() {
  const sockets = new Set();
  let isOffline = false;
  const proxy = createServer((socket) => {
    if (isOffline) return socket.destroy();
    const upstream = connect(Number(new URL(process.env.TEST_API_URL).port), '127.0.0.1');
    for (const [source, destination] of [
      [socket, upstream],
      [upstream, socket],
    ]) {
      sockets.add(source.unref());
      source.on('error', () => destination.destroy()).pipe(destination);
    }
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  function setOffline(value) {
    isOffline = value;
    if (isOffline) sockets.forEach((socket) => socket.destroy());
    addNetworkListener.mock.lastCall?.[0]({ isConnected: !isOffline });
  }

  return { url: `http://127.0.0.1:${proxy.address().port}`, setOffline };
}

/** Creates a phone with empty storage, signed in as `testUser` when given. */
export async function createTestDevice(
  testUser?: TestUser,
  overrides: Partial<Services> = {},
): Promise<TestDevice> {
  const { url, setOffline } = await startNetworkProxy();
  const keyValueStore = createMemoryKeyValueStore();
  let token = testUser?.token ?? null;
  if (testUser) await keyValueStore.writeMany([[ACTIVE_USER_KEY, JSON.stringify(testUser.user)]]);

  const services: Services = {
    apiUrl: url,
    keyValueStore,
    tokenStore: {
      usesCookie: false,
      read: async () => token,
      async write(newToken) {
        token = newToken;
      },
    },
    tabCoordinator: createSingleTabCoordinator(),
    // Node throws an unhandled `error` event. The app reacts to the `close` event that follows it.
    openSocket: (socketUrl, headers) => new WebSocket(socketUrl, { headers }).on('error', () => {}),
    generateId: uuidv7,
    billing: createFakeBilling(keyValueStore),
    ...overrides,
  };
  return { services, setOffline };
}
