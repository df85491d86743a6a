import type { KeyValueStore } from '@tallygrove/frontend/src/services';

export function createMemoryKeyValueStore(values = new Map<string, string>()): KeyValueStore {
  return {
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    readMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    writeMany: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
