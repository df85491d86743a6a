import type { TabCoordinator } from '../services';

const channel = new BroadcastChannel('tallygrove');

/** Web Locks need a secure context: HTTPS or localhost. */
export const tabCoordinator: TabCoordinator = {
  runExclusive: async (lockName, operation) => navigator.locks.request(lockName, operation),
  notifyOtherTabs: () => channel.postMessage('changed'),
  subscribe(listener) {
    channel.addEventListener('message', listener);
    return () => channel.removeEventListener('message', listener);
  },
};
