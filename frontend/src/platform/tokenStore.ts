import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStore } from '../services';

const TOKEN_KEY = 'sessionToken';
/** iOS can launch the app in the background while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  usesCookie: false,
  read: () => getItemAsync(TOKEN_KEY),
  write: (token) =>
    token === null ? deleteItemAsync(TOKEN_KEY) : setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
};
