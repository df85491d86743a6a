import { StackActions, useNavigation } from '@react-navigation/native';
import type { JoinPreview } from '@tallygrove/core/api/invitationSchemas';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useAsyncAction } from '../../components/useAsyncAction';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { GroupCover } from '../photos/GroupCover';
import { PlaceholderChoices } from './PlaceholderChoices';

interface JoinConfirmationProps {
  code: string;
  preview: JoinPreview;
  onStalePreview: () => Promise<unknown>;
  onChangeCode: () => void;
}

function PreviewSummary({ preview }: { preview: JoinPreview }): ReactNode {
  const { t } = useTranslation();
  const { title, type, isPrivatePair, memberCount, isMember, assignedPerson } = preview;
  return (
    <>
      <Card variant="hero" gap="xs">
        <GroupCover group={{ type, coverUrl: null }} />
        <AppText variant="label" color="onHeroSecondary">
          {t('invitations.join.invited')}
        </AppText>
        <AppText role="heading" variant="heading" color="onHero">
          {title}
        </AppText>
        <AppText color="onHeroSecondary">
          {isPrivatePair
            ? t('invitations.join.friendCaption')
            : t('invitations.join.memberCount', { count: memberCount })}
        </AppText>
      </Card>
      {isMember && (
        <Notice tone="positive" icon={CircleCheck} message={t('invitations.join.alreadyMember')} />
      )}
      {!isMember && assignedPerson && (
        <RowGroup>
          <ListRow
            title={t('invitations.join.assigned', { name: assignedPerson.name })}
            subtitle={t('invitations.join.assignedHint')}
            leading={<Avatar colorId={assignedPerson.contactId} name={assignedPerson.name} />}
          />
        </RowGroup>
      )}
    </>
  );
}

/** The second step of joining: the group that a code opens, and the person that the user becomes. */
export function JoinConfirmation({
  code,
  preview,
  onStalePreview,
  onChangeCode,
}: JoinConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const [personId, setPersonId] = useState<string | null>();
  const { groupId, title: name, isPrivatePair, isMember, placeholders } = preview;
  const needsChoice = placeholders.length > 0;

  function openGroup(): void {
    if (isPrivatePair) navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true });
    else navigation.dispatch(StackActions.replace('GroupDetail', { groupId }));
  }

  const join = useAsyncAction(async () => {
    try {
      await requestAndSync(session, {
        method: 'POST',
        url: '/invite-codes/join',
        data: { code, personId },
      });
    } catch (error) {
      if (hasErrorCode(error, 'person_already_claimed') || hasErrorCode(error, 'not_found')) {
        setPersonId(undefined);
        await onStalePreview();
      }
      throw error;
    }
    showToast(
      isPrivatePair
        ? t('invitations.nowFriends', { name })
        : t('invitations.join.joined', { name }),
    );
    openGroup();
  }, 'inline');

  const joinButton = (
    <Button
      isLarge
      label={isPrivatePair ? t('invitations.join.acceptFriend') : t('invitations.join.joinGroup')}
      disabled={needsChoice && personId === undefined}
      onPress={join.run}
      isBusy={join.isRunning}
    />
  );

  return (
    <Screen
      footer={
        <>
          <ErrorNotice message={join.errorMessage} />
          {isMember ? (
            <Button isLarge label={t('invitations.join.open')} onPress={openGroup} />
          ) : (
            joinButton
          )}
        </>
      }
    >
      <OfflineNotice />
      <PreviewSummary preview={preview} />
      {needsChoice && (
        <PlaceholderChoices placeholders={placeholders} value={personId} onChange={setPersonId} />
      )}
      <Button variant="ghost" label={t('invitations.join.otherCode')} onPress={onChangeCode} />
    </Screen>
  );
}
