import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../session/SessionContext';
import { useAppState, useHasSynced } from '../store/hooks';
import { SkeletonRows } from '../ui/SkeletonRows';
import { LoadErrorState } from './LoadErrorState';

/** Wraps an empty state, which is only true once the device has fetched the account's data. */
export function FirstSyncState({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const hasSynced = useHasSynced();
  const syncStatus = useAppState((state) => state.syncStatus);

  if (hasSynced) return children;
  if (syncStatus === 'online') return <SkeletonRows />;
  return (
    <LoadErrorState
      message={t(syncStatus === 'offline' ? 'errors.unreachable' : `shared.sync.${syncStatus}`)}
      onRetry={engine.sync}
    />
  );
}
