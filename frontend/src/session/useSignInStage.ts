import { useSyncExternalStore } from 'react';
import { useOptionalSession } from './SessionContext';

type SignInStage = 'signedOut' | 'profileSetup' | 'signedIn';

const subscribeToNothing = (): (() => void) => () => {};

export function useSignInStage(): SignInStage {
  const store = useOptionalSession()?.engine.store;
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () => {
    if (!store) return 'signedOut';
    return store.getState().confirmed.account.user.name ? 'signedIn' : 'profileSetup';
  });
}
