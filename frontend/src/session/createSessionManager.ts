import type { SignInResponse } from '@tallygrove/core/api/authSchemas';
import type { User } from '@tallygrove/core/api/userSchemas';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type ApiClient, createApiClient } from '../api/createApiClient';
import { hasErrorCode } from '../api/errors';
import { logError } from '../platform/logError';
import { deleteSharedFiles } from '../platform/shareFile';
import type { Services } from '../services';
import { parseStoredJson } from '../sync/parseStoredJson';
import { throwStorageError } from '../sync/StorageError';
import { getAccountKeyPrefix } from '../sync/storageKeys';
import { openSession, type Session } from './openSession';
import { readSessionToken } from './readSessionToken';

export const ACTIVE_USER_KEY = 'device/activeUser';
/** Present from a sign-out until the server has revoked that session. */
const PENDING_REVOCATION_KEY = 'device/pendingRevocation';

type SignInCredentials = { email: string; code: string } | { email: string; password: string };

export interface SessionManager {
  store: StoreApi<{ session: Session | null }>;
  /** For the routes that need no session. */
  publicApi: ApiClient;
  /** Opens or closes the session to match storage, which another tab can change. */
  restoreSession(): Promise<void>;
  signIn(credentials: SignInCredentials): Promise<void>;
  /** Revokes the session and deletes the account's data, unsent changes included, from the device. */
  signOut(): Promise<void>;
  /** Returns to sign-in and keeps the account's data. For a session that has expired. */
  requestSignIn(): Promise<void>;
  /** Completes a sign-out that happened offline. */
  revokeSignedOutSession(): Promise<void>;
  closeSession(): Promise<void>;
}

export function createSessionManager(services: Services): SessionManager {
  const { apiUrl, keyValueStore, tokenStore, tabCoordinator } = services;
  const store = createStore<{ session: Session | null }>(() => ({ session: null }));
  const publicApi = createApiClient(apiUrl);

  async function closeSession(): Promise<void> {
    const { session } = store.getState();
    store.setState({ session: null });
    await session?.close();
  }

  function restoreSession(): Promise<void> {
    return tabCoordinator.runExclusive('session', async () => {
      const [userText] = await keyValueStore.readMany([ACTIVE_USER_KEY]);
      const user = parseStoredJson<User>(userText, ({ id }) => id !== undefined);
      if (user?.id === store.getState().session?.userId) return;
      await closeSession();
      if (user) store.setState({ session: await openSession(services, user) });
    });
  }

  async function closeSessionInAllTabs(): Promise<void> {
    await keyValueStore.removeMany([ACTIVE_USER_KEY]);
    tabCoordinator.notifyOtherTabs();
    await closeSession();
  }

  function revokeSignedOutSession(): Promise<void> {
    return tabCoordinator.runExclusive('revocation', async () => {
      const [isPending] = await keyValueStore.readMany([PENDING_REVOCATION_KEY]);
      if (!isPending) return;
      try {
        await createApiClient(apiUrl, { token: await readSessionToken(tokenStore) }).request({
          method: 'POST',
          url: '/auth/sign-out',
          data: {},
        });
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
      }
      await tokenStore.write(null);
      await keyValueStore.removeMany([PENDING_REVOCATION_KEY]);
    });
  }

  return {
    store,
    publicApi,
    restoreSession,
    revokeSignedOutSession,
    closeSession,
    async signIn(credentials) {
      await revokeSignedOutSession();
      const { token, user } = await publicApi.request<SignInResponse>({
        method: 'POST',
        url: 'code' in credentials ? '/auth/verify' : '/auth/password',
        data: { ...credentials, useCookie: tokenStore.usesCookie },
      });
      await tokenStore.write(token);
      await keyValueStore
        .writeMany([[ACTIVE_USER_KEY, JSON.stringify(user)]])
        .catch(throwStorageError);
      await restoreSession();
      tabCoordinator.notifyOtherTabs();
    },
    async signOut() {
      const { session } = store.getState();
      if (!session) return;
      await closeSessionInAllTabs();
      await keyValueStore.removeMany(
        await keyValueStore.listKeys(getAccountKeyPrefix(session.userId)),
      );
      await keyValueStore.writeMany([[PENDING_REVOCATION_KEY, 'true']]);
      await Promise.all([
        Image.clearMemoryCache(),
        Image.clearDiskCache(),
        deleteSharedFiles(),
      ]).catch(logError);
      await revokeSignedOutSession().catch(logError);
    },
    requestSignIn: closeSessionInAllTabs,
  };
}
