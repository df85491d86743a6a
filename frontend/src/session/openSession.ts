import type { User } from '@tallygrove/core/api/userSchemas';
import { type ApiClient, createApiClient } from '../api/createApiClient';
import type { Services } from '../services';
import { openSyncEngine, type SyncEngine } from '../sync/openSyncEngine';
import { startSyncScheduler } from '../sync/startSyncScheduler';
import { readSessionToken } from './readSessionToken';

/** Everything that belongs to the signed-in account. */
export interface Session {
  userId: string;
  api: ApiClient;
  engine: SyncEngine;
  close(): Promise<void>;
}

export async function openSession(services: Services, user: User): Promise<Session> {
  const api = createApiClient(services.apiUrl, {
    token: await readSessionToken(services.tokenStore),
    userId: user.id,
  });
  const engine = await openSyncEngine(services, api, user);
  const stopScheduler = startSyncScheduler(engine, api, services.openSocket);
  return {
    userId: user.id,
    api,
    engine,
    close() {
      stopScheduler();
      return engine.close();
    },
  };
}
