import { getRandomValues } from 'expo-crypto';
import { V7Generator } from 'uuidv7';
import type { Services } from '../services';
import { keyValueStore } from './keyValueStore';
import { openSocket } from './openSocket';
import { tabCoordinator } from './tabCoordinator';
import { tokenStore } from './tokenStore';

/** Hermes has no global `crypto`. */
function getRandomUint32(): number {
  return new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0);
}

export function createDeviceServices(apiUrl: string): Services {
  const idGenerator = new V7Generator({ nextUint32: getRandomUint32 });
  return {
    apiUrl,
    keyValueStore,
    tokenStore,
    tabCoordinator,
    openSocket,
    generateId: () => idGenerator.generate().toString(),
  };
}
