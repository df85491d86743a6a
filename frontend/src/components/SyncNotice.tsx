import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionManager } from '../session/SessionContext';
import { useAppState } from '../store/hooks';
import { isRefused } from '../sync/queueEntry';
import { Notice } from '../ui/Notice';

/** The strip that reports an expired session, refused changes or a failing sync. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestSignIn } = useSessionManager();
  const syncStatus = useAppState((state) => state.syncStatus);
  const refusedCount = useAppState(
    ({ queue }) => queue.entries.filter(isRefused).length + queue.unreadableEntries.length,
  );
  const pendingCount = useAppState(
    ({ queue }) => queue.entries.filter(({ status }) => status === 'pending').length,
  );
  const openUnsentChanges = (): void => navigation.navigate('UnsentChanges');

  if (syncStatus === 'unauthenticated') {
    return (
      <Notice
        tone="negative"
        icon={CircleAlert}
        message={t('shared.sync.unauthenticated')}
        onPress={requestSignIn}
      />
    );
  }
  if (refusedCount > 0) {
    return (
      <Notice
        tone="negative"
        icon={CircleAlert}
        message={t('shared.sync.needsAttention', { count: refusedCount })}
        onPress={openUnsentChanges}
      />
    );
  }
  if (syncStatus === 'online') return null;

  const message =
    syncStatus === 'offline' && pendingCount > 0
      ? t('shared.sync.offlinePending', { count: pendingCount })
      : t(`shared.sync.${syncStatus}`);
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message={message}
      onPress={pendingCount > 0 ? openUnsentChanges : undefined}
    />
  );
}
