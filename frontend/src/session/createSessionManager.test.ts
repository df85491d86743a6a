import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createUser } from '../../testing/backend';
import { createTestDevice } from '../../testing/createTestDevice';
import { CSV_FILE_TYPE } from '../platform/fileTypes';
import { shareGeneratedFile } from '../platform/shareFile';
import { createSessionManager } from './createSessionManager';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('deletes exported files at sign-out', async () => {
  const { services } = await createTestDevice(await createUser());
  const sessionManager = createSessionManager(services);
  await sessionManager.restoreSession();
  await shareGeneratedFile({ name: 'Flat.csv', type: CSV_FILE_TYPE, chunks: ['Date'] });

  await sessionManager.signOut();

  expect(new File(jest.mocked(shareAsync).mock.lastCall[0]).exists).toBe(false);
});

describe('a token that the keystore cannot decrypt', () => {
  let sessionManager;
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { services } = await createTestDevice(await createUser());
    services.tokenStore.read = () => Promise.reject(new Error('Could not decrypt the value'));
    sessionManager = createSessionManager(services);
    await sessionManager.restoreSession();
  });
  afterEach(() => sessionManager.closeSession());

  it('opens the session as unauthenticated', async () => {
    expect(await sessionManager.store.getState().session.engine.sync()).toBe('unauthenticated');
  });

  it('does not block the revocation that precedes a sign-in', async () => {
    await sessionManager.signOut();
    await expect(sessionManager.revokeSignedOutSession()).resolves.toBeUndefined();
  });
});
