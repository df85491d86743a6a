import type { EntryKind } from '@tallygrove/core/expenses/draft/draftTypes';
import { LIMITS } from '@tallygrove/core/limits';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupThumbnail } from '../../components/GroupThumbnail';
import { normalizeSearchText } from '../../components/normalizeSearchText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { validateText } from '../../components/validateText';
import { useServices, useSession } from '../../session/SessionContext';
import { useAppState, useUser } from '../../store/hooks';
import { selectActiveGroups, selectFriends } from '../../store/selectors';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { IconCircle } from '../../ui/IconCircle';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SearchSheet } from '../../ui/SearchSheet';
import { Section } from '../../ui/Section';
import { createPairTarget, type EntryTarget, getFriendTarget } from './entryTarget';

/** The rows are not virtualized. Searching finds the rest. */
const MAX_SECTION_ROW_COUNT = 30;

interface TargetSelection {
  /** An expense lists groups first, and an IOU friends. */
  kind: EntryKind;
  selectedGroupId: string | undefined;
  onSelect: (target: EntryTarget) => void;
}

function TargetList({
  query,
  kind,
  selectedGroupId,
  onSelect,
}: TargetSelection & { query: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession().engine;
  const { generateId } = useServices();
  const user = useUser();
  const name = query.trim();
  const normalizedQuery = normalizeSearchText(query);
  const isMatch = (text: string): boolean => normalizeSearchText(text).includes(normalizedQuery);
  const views = useAppState(selectActiveGroups).filter(
    ({ group }) => !group.isPrivatePair && isMatch(group.name),
  );
  const friends = useAppState(selectFriends).filter(({ person }) => isMatch(person.name));

  const groupSection = views.length > 0 && (
    <Section title={t('expenseForm.target.groups')}>
      {views.slice(0, MAX_SECTION_ROW_COUNT).map((view) => (
        <ChoiceRow
          key={view.group.id}
          title={view.group.name}
          leading={<GroupThumbnail group={view.group} size={36} />}
          isSelected={view.group.id === selectedGroupId}
          onPress={() => onSelect({ view })}
        />
      ))}
    </Section>
  );

  return (
    <Column gap="lg">
      {name === '' && friends.length === 0 && (
        <Notice icon={UserRoundPlus} message={t('expenseForm.target.emptyHint')} />
      )}
      {kind === 'expense' && groupSection}
      {friends.length > 0 && (
        <Section title={t('expenseForm.target.friends')}>
          {friends.slice(0, MAX_SECTION_ROW_COUNT).map((friend) => (
            <ChoiceRow
              key={friend.friendId}
              title={friend.person.name}
              leading={<PersonAvatar person={friend.person} size={36} />}
              isSelected={friend.lines.some(
                ({ group }) => group.isPrivatePair && group.id === selectedGroupId,
              )}
              onPress={() => onSelect(getFriendTarget(store.getState(), friend, generateId))}
            />
          ))}
        </Section>
      )}
      {kind === 'iou' && groupSection}
      {name !== '' && !validateText(name, LIMITS.nameLength) && (
        <Section title={t('expenseForm.target.newPerson')}>
          <ListRow
            title={t('expenseForm.target.addPerson', { name })}
            subtitle={t('expenseForm.target.addPersonHint')}
            leading={<IconCircle icon={UserRoundPlus} />}
            onPress={() =>
              onSelect(
                createPairTarget(user, { name, userId: null, contactId: generateId() }, generateId),
              )
            }
          />
        </Section>
      )}
    </Column>
  );
}

/** Chooses a group, a friend, or anyone by name. */
export function TargetSheet({
  isOpen,
  onClose,
  kind,
  selectedGroupId,
  onSelect,
}: TargetSelection & { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasTargets = useAppState((state) => selectActiveGroups(state).length > 0);

  function selectTarget(target: EntryTarget): void {
    onClose();
    if (target.view.group.id !== selectedGroupId) onSelect(target);
  }

  return (
    <SearchSheet
      title={t('expenseForm.target.title')}
      searchLabel={t('expenseForm.target.search')}
      opensKeyboard={!hasTargets}
      isOpen={isOpen}
      onClose={onClose}
      validateQuery={(query) => validateText(query, LIMITS.nameLength)}
      renderResults={(query) => (
        <TargetList
          query={query}
          kind={kind}
          selectedGroupId={selectedGroupId}
          onSelect={selectTarget}
        />
      )}
    />
  );
}
