import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { logError } from '../platform/logError';
import type { Services } from '../services';
import { createSessionManager } from './createSessionManager';
import { SessionContext } from './SessionContext';

function QueryProvider({ children }: PropsWithChildren): ReactNode {
  // Screens show a failed request with a retry button, so queries neither pause nor retry.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Renders its children once the stored session is open, and mounts them anew for each account. */
export function SessionProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [sessionManager] = useState(() => createSessionManager(services));
  const [isRestored, setIsRestored] = useState(false);
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const { session } = useStore(sessionManager.store);
  const contextValue = useMemo(
    () => ({ services, sessionManager, session }),
    [services, sessionManager, session],
  );

  useEffect(() => {
    const restoreSession = (): void =>
      void sessionManager.restoreSession().then(() => setIsRestored(true), setRestoreError);
    restoreSession();
    sessionManager.revokeSignedOutSession().catch(logError);
    const unsubscribe = services.tabCoordinator.subscribe(restoreSession);
    return () => {
      unsubscribe();
      sessionManager.closeSession().catch(logError);
    };
  }, [services, sessionManager]);

  if (restoreError) throw restoreError;
  if (!isRestored) return null;
  return (
    <SessionContext value={contextValue}>
      <QueryProvider key={session?.userId}>{children}</QueryProvider>
    </SessionContext>
  );
}
