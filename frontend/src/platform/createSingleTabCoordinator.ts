import { Mutex } from 'async-mutex';
import type { TabCoordinator } from '../services';

export function createSingleTabCoordinator(): TabCoordinator {
  const mutexes = new Map<string, Mutex>();
  return {
    runExclusive(lockName, operation) {
      const mutex = mutexes.get(lockName) ?? new Mutex();
      mutexes.set(lockName, mutex);
      return mutex.runExclusive(operation);
    },
    notifyOtherTabs() {},
    subscribe: () => () => {},
  };
}
