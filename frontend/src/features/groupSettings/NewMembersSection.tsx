import type { NewPerson } from '@tallygrove/core/api/groupSchemas';
import { getFriendId } from '@tallygrove/core/groups/groupRoles';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useAppState, useUser } from '../../store/hooks';
import { selectFriends } from '../../store/selectors';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { formatWrappingEmail } from '../account/formatWrappingEmail';
import { AddMemberFields } from './AddMemberFields';
import type { MemberInputState } from './useMemberInput';

interface NewMembersSectionProps {
  input: MemberInputState;
  /** Everyone except the user. */
  people: NewPerson[];
  onChange: (people: NewPerson[]) => void;
}

export function NewMembersSection({ input, people, onChange }: NewMembersSectionProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const friends = useAppState(selectFriends);

  function getAvatarUrl(person: NewPerson): string | null {
    return friends.find(({ friendId }) => friendId === person.userId)?.person.avatarUrl ?? null;
  }

  return (
    <Section title={t('groupSettings.members.title')}>
      <RowGroup>
        <ListRow
          title={t('shared.you')}
          leading={<PersonAvatar person={{ ...user, userId: user.id, contactId: user.id }} />}
          trailing={<Badge label={t('groupSettings.members.creator')} />}
        />
        {people.map((person) => (
          <Row key={person.id}>
            <Column grows>
              <ListRow
                title={person.name}
                subtitle={person.email ? formatWrappingEmail(person.email) : undefined}
                leading={<PersonAvatar person={{ ...person, avatarUrl: getAvatarUrl(person) }} />}
              />
            </Column>
            <IconButton
              icon={X}
              color="secondaryText"
              label={t('groupSettings.members.removeLabel', { name: person.name })}
              onPress={() => onChange(people.filter(({ id }) => id !== person.id))}
            />
          </Row>
        ))}
      </RowGroup>
      <AddMemberFields
        input={input}
        memberCount={people.length + 1}
        excludedFriendIds={people.map(getFriendId)}
        onAdd={(addedPeople) => onChange([...people, ...addedPeople])}
      />
    </Section>
  );
}
