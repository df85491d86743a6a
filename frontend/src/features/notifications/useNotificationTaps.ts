import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { deviceNotifications } from '../../platform/deviceNotifications';
import { logError } from '../../platform/logError';
import { useSession } from '../../session/SessionContext';
import type { SyncEngine } from '../../sync/openSyncEngine';

const SYNC_TIMEOUT_MS = 2000;

function syncWithTimeout(engine: SyncEngine): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
    void engine.sync().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Opens the item of a tapped notification. It syncs first, because the item is usually new. */
export function useNotificationTaps(): void {
  const { engine } = useSession();
  const openPath = useEffectEvent(useLinkTo());

  useEffect(
    () =>
      deviceNotifications.subscribeToTaps((path) => {
        syncWithTimeout(engine)
          .then(() => openPath(path))
          .catch(logError);
      }),
    [engine],
  );
}
