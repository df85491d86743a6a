import { LIMITS } from '@tallygrove/core/limits';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSyncState } from '../../components/FirstSyncState';
import { SyncNotice } from '../../components/SyncNotice';
import { useSyncRefreshControl } from '../../components/useSyncRefreshControl';
import { useAppState } from '../../store/hooks';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { ListGap, ListScreen } from '../../ui/ListScreen';
import { DeletedExpenseCard } from './DeletedExpenseCard';
import { DeletedGroupCard } from './DeletedGroupCard';
import { type DeletedItem, listDeletedItems } from './listDeletedItems';

function renderDeletedItem({ item }: { item: DeletedItem }): ReactElement {
  return item.expense ? (
    <DeletedExpenseCard {...item} expense={item.expense} />
  ) : (
    <DeletedGroupCard {...item} />
  );
}

export function DeletedItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const groups = useAppState((state) => state.groups);
  const items = useMemo(() => listDeletedItems([...groups.values()], new Date()), [groups]);
  const intro = t('deletedItems.intro', { days: LIMITS.deletedItemRetentionDays });

  return (
    <ListScreen
      data={items}
      keyExtractor={({ view, expense }) => expense?.id ?? view.group.id}
      renderItem={renderDeletedItem}
      ItemSeparatorComponent={ListGap}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Column gap="md" style={{ paddingBottom: SPACING.md }}>
          <SyncNotice />
          {items.length > 0 && <AppText color="secondaryText">{intro}</AppText>}
        </Column>
      }
      ListEmptyComponent={
        <FirstSyncState>
          <EmptyState icon={ArchiveRestore} title={t('deletedItems.emptyTitle')} message={intro} />
        </FirstSyncState>
      }
    />
  );
}
