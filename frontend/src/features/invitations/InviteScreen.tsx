import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { isActivePlaceholder } from '@tallygrove/core/groups/placeholders';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { ScreenProps } from '../../navigation/routes';
import type { GroupView } from '../../store/appStore';
import { useGroup } from '../../store/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { formatWrappingEmail } from '../account/formatWrappingEmail';
import { EmailInvitationForm } from './EmailInvitationForm';
import { InviteCodeSection } from './InviteCodeSection';

interface InviteProps extends Pick<ScreenProps<'Invite'>, 'navigation'> {
  view: GroupView;
}

function GroupInvite({ view, navigation }: InviteProps): ReactNode {
  const { t } = useTranslation();
  const placeholders = view.people.filter(isActivePlaceholder);
  return (
    <Screen>
      <InviteCodeSection view={view} />
      {placeholders.length > 0 && (
        <Section title={t('invitations.invite.notJoinedTitle')}>
          <RowGroup>
            {placeholders.map((person) => (
              <ListRow
                key={person.id}
                title={person.name}
                subtitle={
                  person.email
                    ? formatWrappingEmail(person.email)
                    : t('invitations.invite.personalHint')
                }
                leading={<PersonAvatar person={person} />}
                onPress={() =>
                  navigation.push('Invite', { groupId: person.groupId, personId: person.id })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}

function PersonInvite({
  view,
  navigation,
  personId,
}: InviteProps & { personId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const person = view.people.find(({ id }) => id === personId);
  if (!person || !isActivePerson(person)) return <UnavailableScreen />;
  if (person.userId) {
    return (
      <Screen>
        <EmptyState
          icon={UserRoundCheck}
          title={t('invitations.invite.joinedTitle', { name: person.name })}
          message={t('invitations.invite.joinedMessage')}
          action={{ label: t('shared.done'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <InviteCodeSection view={view} person={person} />
      <EmailInvitationForm key={person.id} person={person} />
    </Screen>
  );
}

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactNode {
  const { groupId, personId } = route.params;
  const view = useGroup(groupId);
  if (!view || view.group.deletedAt) return <UnavailableScreen />;

  if (view.group.isPrivatePair) {
    const friend = view.people.find(({ id }) => id !== view.me.id);
    return <PersonInvite view={view} navigation={navigation} personId={friend?.id} />;
  }
  if (personId) return <PersonInvite view={view} navigation={navigation} personId={personId} />;
  return <GroupInvite view={view} navigation={navigation} />;
}
