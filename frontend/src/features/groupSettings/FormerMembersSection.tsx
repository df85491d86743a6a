import type { Person } from '@tallygrove/core/api/groupSchemas';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { showToast } from '../../ui/toast';
import { restoreMember } from './restoreMember';

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });

function FormerMemberRow({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { name } = person;
  const restore = useAsyncAction(async () => {
    await restoreMember(session, person.groupId, person.id);
    showToast(t('groupSettings.members.addedBack', { name }));
  });
  return (
    <ListRow
      title={name}
      color="secondaryText"
      leading={<PersonAvatar person={{ ...person, avatarUrl: null }} />}
      trailing={
        <Button
          variant="ghost"
          label={t('groupSettings.members.addBack')}
          accessibilityLabel={t('groupSettings.members.addBackLabel', { name })}
          onPress={restore.run}
          isBusy={restore.isRunning}
          style={styles.button}
        />
      }
    />
  );
}

export function FormerMembersSection({ people }: { people: Person[] }): ReactNode {
  const { t } = useTranslation();
  const formerMembers = people.filter((person) => !isActivePerson(person));
  if (formerMembers.length === 0) return null;
  return (
    <Section title={t('groupSettings.members.formerTitle')}>
      <RowGroup>
        {formerMembers.map((person) => (
          <FormerMemberRow key={person.id} person={person} />
        ))}
      </RowGroup>
    </Section>
  );
}
