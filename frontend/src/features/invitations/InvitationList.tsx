import { useNavigation } from '@react-navigation/native';
import type { JoinResponse } from '@tallygrove/core/api/invitationSchemas';
import type { Invitation } from '@tallygrove/core/api/userSchemas';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../components/useAsyncAction';
import { requestAndSync } from '../../session/requestAndSync';
import { useSession } from '../../session/SessionContext';
import { useAppState } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/IconCircle';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { showToast } from '../../ui/toast';

function InvitationCard({ invitation }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { id, groupName, inviterName, isPrivatePair } = invitation;
  const name = isPrivatePair ? inviterName : groupName;

  const accept = useAsyncAction(async () => {
    const { groupId } = await requestAndSync<JoinResponse>(session, {
      method: 'POST',
      url: `/invitations/${id}/accept`,
      data: {},
    });
    if (isPrivatePair) showToast(t('invitations.nowFriends', { name }));
    else navigation.navigate('GroupDetail', { groupId });
  });

  const decline = useAsyncAction(async () => {
    await requestAndSync(session, { method: 'DELETE', url: `/invitations/${id}` });
    showToast(t('invitations.list.declined'));
  });

  return (
    <Card gap="md">
      <Row gap="md">
        <IconCircle icon={isPrivatePair ? UserRoundPlus : UsersRound} size={44} />
        <Column grows>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {isPrivatePair
              ? t('invitations.list.friendCaption')
              : t('invitations.list.groupCaption', { name: inviterName })}
          </AppText>
        </Column>
      </Row>
      <Row wraps>
        <Button
          grows
          label={t('invitations.list.accept')}
          accessibilityLabel={t('invitations.list.acceptLabel', { name })}
          onPress={accept.run}
          isBusy={accept.isRunning}
          disabled={decline.isRunning}
        />
        <Button
          grows
          variant="bordered"
          label={t('invitations.list.decline')}
          accessibilityLabel={t('invitations.list.declineLabel', { name })}
          onPress={decline.run}
          isBusy={decline.isRunning}
          disabled={accept.isRunning}
        />
      </Row>
    </Card>
  );
}

/** The user's open invitations with Accept and Decline. Renders nothing when there are none. */
export function InvitationList(): ReactNode {
  const { t } = useTranslation();
  const invitations = useAppState(({ confirmed }) => confirmed.account.invitations);
  if (invitations.length === 0) return null;
  return (
    <Section title={t('invitations.list.title')}>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </Section>
  );
}
