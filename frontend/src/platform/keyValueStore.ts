import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../services';

export const keyValueStore: KeyValueStore = {
  listKeys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  readMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  // AsyncStorage rejects an empty list in both calls.
  async writeMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
