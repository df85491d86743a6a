import { useNavigation } from '@react-navigation/native';
import type { NewPerson } from '@tallygrove/core/api/groupSchemas';
import { getFriendId, isActivePerson } from '@tallygrove/core/groups/groupRoles';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/SessionContext';
import type { GroupView } from '../../store/appStore';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { AddMemberFields } from './AddMemberFields';
import { MemberRow } from './MemberRow';
import { useInviteStatus } from './useInviteStatus';
import { useMemberActions } from './useMemberActions';
import type { MemberInputState } from './useMemberInput';

export function MembersSection({
  view,
  input,
}: {
  view: GroupView;
  input: MemberInputState;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useSession();
  const groupId = view.group.id;
  const members = view.people.filter(isActivePerson);
  const { claimedPersonIds, unsentPersonIds } = useInviteStatus(groupId);
  const listActions = useMemberActions(view, claimedPersonIds);

  async function addPeople(people: NewPerson[]): Promise<void> {
    for (const person of people)
      await engine.enqueueMutation({ type: 'addPerson', groupId, person });
  }

  return (
    <Section title={t('groupSettings.members.title')}>
      <RowGroup>
        {members.map((person) => (
          <MemberRow
            key={person.id}
            view={view}
            person={person}
            actions={listActions(person)}
            isInvitationUnsent={unsentPersonIds.includes(person.id)}
          />
        ))}
      </RowGroup>
      {!view.group.isPrivatePair && (
        <>
          <AddMemberFields
            input={input}
            memberCount={members.length}
            excludedFriendIds={view.people.map(getFriendId)}
            onAdd={addPeople}
          />
          <Button
            variant="bordered"
            icon={QrCode}
            label={t('groupSettings.invite.group')}
            onPress={() => navigation.navigate('Invite', { groupId })}
          />
        </>
      )}
    </Section>
  );
}
