import { createUser } from '../../testing/backend';
import { createTestDevice } from '../../testing/createTestDevice';
import { createSessionManager } from './createSessionManager';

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
