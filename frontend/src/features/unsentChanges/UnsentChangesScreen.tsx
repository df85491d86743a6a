import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/SessionContext';
import { useAppState } from '../../store/hooks';
import { isRefused } from '../../sync/queueEntry';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGap, ListScreen } from '../../ui/ListScreen';
import { showToast } from '../../ui/toast';
import { QueueEntryCard } from './QueueEntryCard';
import { UnreadableEntryCard } from './UnreadableEntryCard';

function PendingSummary({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { engine } = useSession();
  const sync = useAsyncAction(async () => {
    const status = await engine.sync();
    if (status === 'online') return;
    showToast(t(status === 'offline' ? 'errors.unreachable' : `shared.sync.${status}`), {
      isError: true,
    });
  });
  if (count === 0) return null;

  return (
    <Card variant="muted" gap="md" style={{ marginBottom: SPACING.md }}>
      <AppText>{t('unsentChanges.pendingMessage', { count })}</AppText>
      <Button
        variant="bordered"
        icon={CloudUpload}
        label={t('unsentChanges.sendNow')}
        isBusy={sync.isRunning}
        onPress={sync.run}
      />
    </Card>
  );
}

/** The queued writes, with those that need a decision first. */
export function UnsentChangesScreen({ navigation }: ScreenProps<'UnsentChanges'>): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const { entries, unreadableEntries } = useAppState(({ queue }) => queue);
  const pendingEntries = entries.filter(({ status }) => status === 'pending');

  return (
    <ListScreen
      data={[...entries.filter(isRefused), ...unreadableEntries, ...pendingEntries]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'mutation' in item ? <QueueEntryCard entry={item} /> : <UnreadableEntryCard {...item} />
      }
      ItemSeparatorComponent={ListGap}
      refreshControl={refreshControl}
      ListHeaderComponent={<PendingSummary count={pendingEntries.length} />}
      ListEmptyComponent={
        <EmptyState
          icon={CloudCheck}
          title={t('unsentChanges.emptyTitle')}
          message={t('unsentChanges.emptyMessage')}
          action={{ label: t('shared.done'), onPress: navigation.goBack }}
        />
      }
    />
  );
}
