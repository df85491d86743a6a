import type { Person } from '@tallygrove/core/api/groupSchemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { SyncBadge } from '../../components/SyncBadge';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { GroupView } from '../../store/appStore';
import { useIsOffline } from '../../store/hooks';
import { useColors } from '../../theme/ThemeContext';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { useSheetState } from '../../ui/useSheetState';
import { formatWrappingEmail } from '../account/formatWrappingEmail';
import { RenamePlaceholderForm } from './RenamePlaceholderForm';
import type { MemberAction } from './useMemberActions';

interface MemberRowProps {
  view: GroupView;
  person: Person;
  actions: MemberAction[];
  isInvitationUnsent: boolean;
}

/** A member, and the sheet of actions that a press opens. */
export function MemberRow({
  view,
  person,
  actions,
  isInvitationUnsent,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const sheet = useSheetState();
  const selectAction = useAsyncAction(async (runAction: MemberAction['run']) => {
    sheet.close();
    await runAction(person);
  });

  function getSubtitle(): string | undefined {
    if (person.userId) return undefined;
    if (isInvitationUnsent) return t('groupSettings.members.unsent');
    return person.email
      ? t('groupSettings.members.invited', { email: formatWrappingEmail(person.email) })
      : t('groupSettings.members.notJoined');
  }

  function renderStatus(): ReactNode {
    if (selectAction.isRunning) return <ActivityIndicator aria-hidden color={colors.primary} />;
    if (!view.group.isPrivatePair && view.group.creatorId === person.id)
      return <Badge label={t('groupSettings.members.creator')} />;
    return <SyncBadge syncState={view.syncStates.get(person.id)} />;
  }

  return (
    <>
      <ListRow
        title={getPersonLabel(view, person.id)}
        subtitle={getSubtitle()}
        leading={<PersonAvatar person={person} />}
        trailing={renderStatus()}
        onPress={actions.length > 0 ? sheet.open : undefined}
        disabled={selectAction.isRunning}
      />
      <Sheet title={person.name} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Column gap="md">
          {person.userId === null && (
            <RenamePlaceholderForm person={person} onSaved={sheet.close} />
          )}
          <OfflineNotice />
          <RowGroup>
            {actions.map(({ run, ...rowProps }) => (
              <ListRow
                key={rowProps.title}
                {...rowProps}
                disabled={isOffline}
                onPress={() => selectAction.run(run)}
              />
            ))}
          </RowGroup>
        </Column>
      </Sheet>
    </>
  );
}
