import { createContext, use } from 'react';
import type { Services } from '../services';
import type { SessionManager } from './createSessionManager';
import type { Session } from './openSession';

interface SessionContextValue {
  services: Services;
  sessionManager: SessionManager;
  session: Session | null;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

function useSessionContext(): SessionContextValue {
  const value = use(SessionContext);
  if (!value) throw new Error('SessionContext has no provider');
  return value;
}

export function useServices(): Services {
  return useSessionContext().services;
}

export function useSessionManager(): SessionManager {
  return useSessionContext().sessionManager;
}

export function useOptionalSession(): Session | null {
  return useSessionContext().session;
}

export function useSession(): Session {
  const session = useOptionalSession();
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}
