import { useNavigation } from '@react-navigation/native';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';
import { hasCreatorRights } from '@tallygrove/core/groups/groupRoles';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { getGroupTitle, getPersonName } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import { useSession } from '../../session/SessionContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { useSheetState } from '../../ui/useSheetState';
import { ExportSheet } from '../csv/ExportSheet';
import { DeletedItemHeader } from './DeletedItemHeader';
import type { DeletedItem } from './listDeletedItems';
import { RestoreButton } from './RestoreButton';

export function DeletedGroupCard({ view, deletedAt }: DeletedItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useSession();
  const { formatDate } = useFormatters();
  const exportSheet = useSheetState();
  const { group, me } = view;
  const groupId = group.id;
  const title = getGroupTitle(view);
  const canRestore = hasCreatorRights(group, me.id);

  async function restoreGroup(): Promise<void> {
    await engine.enqueueMutation({ type: 'restoreGroup', groupId });
    showToast(t('deletedItems.groupRestored', { title }), {
      action: {
        label: t('deletedItems.open'),
        onPress: () => navigation.navigate('GroupDetail', { groupId }, { pop: true }),
      },
    });
  }

  return (
    <Card gap="md">
      <DeletedItemHeader
        leading={<GroupThumbnail group={group} size={48} />}
        title={title}
        subtitle={t('deletedItems.deletedOn', {
          date: formatDate(toCalendarDate(new Date(deletedAt))),
        })}
        deletedAt={deletedAt}
      />
      {!canRestore && (
        <AppText variant="caption" color="secondaryText">
          {t('deletedItems.creatorOnly', { name: getPersonName(view, group.creatorId) })}
        </AppText>
      )}
      <Row wraps>
        {canRestore && <RestoreButton title={title} onRestore={restoreGroup} />}
        <Button
          grows
          variant="bordered"
          icon={Download}
          label={t('deletedItems.export')}
          accessibilityLabel={t('deletedItems.exportItem', { title })}
          onPress={exportSheet.open}
        />
      </Row>
      <ExportSheet
        scope={{ type: 'group', groupId }}
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
      />
    </Card>
  );
}
