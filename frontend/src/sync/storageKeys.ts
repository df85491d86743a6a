import type { KeyValueStore } from '../services';

const ACCOUNT_KEY_PREFIX = 'account/';

/** Every key that holds an account's data starts with this prefix, then `cache/` or `queue/`. */
export function getAccountKeyPrefix(userId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}/`;
}

/** Removes the data that can be fetched again, and keeps every queue. */
export async function removeAllCaches(keyValueStore: KeyValueStore): Promise<void> {
  const keys = await keyValueStore.listKeys(ACCOUNT_KEY_PREFIX);
  await keyValueStore.removeMany(keys.filter((key) => key.includes('/cache/')));
}
