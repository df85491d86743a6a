import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../services';

/** IndexedDB, because AsyncStorage on the web is localStorage, which holds about 5 MB. */
const store = createStore('tallygrove', 'entries');

export const keyValueStore: KeyValueStore = {
  async listKeys(prefix) {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);
    const keys = await store('readonly', (entries) => promisifyRequest(entries.getAllKeys(range)));
    return keys.map(String);
  },
  readMany: async (keys) =>
    (await getMany<string | undefined>(keys, store)).map((value) => value ?? null),
  writeMany: (entries) => setMany(entries, store),
  removeMany: (keys) => delMany(keys, store),
};
