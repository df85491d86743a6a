import { StackActions, useNavigation } from '@react-navigation/native';
import type { JoinPreview } from '@tallygrove/core/api/invitationSchemas';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { OfflineNotice } from '../../components/OfflineNotice';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { JoinSummary } from './JoinSummary';
import { PlaceholderChoices } from './PlaceholderChoices';

interface JoinConfirmationProps {
  code: string;
  preview: JoinPreview;
  onStalePreview: () => Promise<unknown>;
  onChangeCode: () => void;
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

  return (
    <Screen
      footer={
        isMember ? (
          <Button isLarge label={t('invitations.join.open')} onPress={openGroup} />
        ) : (
          <SubmitFooter
            label={t(
              isPrivatePair ? 'invitations.join.acceptFriend' : 'invitations.join.joinGroup',
            )}
            action={join}
            disabled={needsChoice && personId === undefined}
          />
        )
      }
    >
      <OfflineNotice />
      <JoinSummary preview={preview} />
      {needsChoice && (
        <PlaceholderChoices placeholders={placeholders} value={personId} onChange={setPersonId} />
      )}
      <Button variant="ghost" label={t('invitations.join.otherCode')} onPress={onChangeCode} />
    </Screen>
  );
}
