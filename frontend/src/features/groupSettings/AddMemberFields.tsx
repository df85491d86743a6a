import type { NewPerson } from '@tallygrove/core/api/groupSchemas';
import type { Friend } from '@tallygrove/core/friends/listFriends';
import { buildNewPersonFromFriend } from '@tallygrove/core/groups/buildNewPerson';
import { LIMITS } from '@tallygrove/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useServices } from '../../session/SessionContext';
import { useAppState } from '../../store/hooks';
import { selectFriends } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { useSheetState } from '../../ui/useSheetState';
import { filterFriendsByName } from './filterFriendsByName';
import { FriendPickerSheet } from './FriendPickerSheet';
import type { MemberInputState } from './useMemberInput';

const MAX_SUGGESTION_COUNT = 3;

interface AddMemberFieldsProps {
  input: MemberInputState;
  memberCount: number;
  /** Friends who already have a person in the group, active or removed. */
  excludedFriendIds: string[];
  onAdd: (people: NewPerson[]) => Promise<void> | void;
}

export function AddMemberFields({
  input,
  memberCount,
  excludedFriendIds,
  onAdd,
}: AddMemberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const sheet = useSheetState();
  const friends = useAppState(selectFriends).filter(
    ({ friendId }) => !excludedFriendIds.includes(friendId),
  );
  const suggestions = input.hasText ? filterFriendsByName(friends, input.text) : [];
  const remainingCount = LIMITS.groupMemberCount - memberCount;

  const addPeople = useAsyncAction(async (people: NewPerson[]) => {
    await onAdd(people);
    input.changeText('');
  });

  function addTypedPerson(): void {
    const person = input.parsePerson();
    if (person) void addPeople.run([person]);
  }

  function addFriends(chosenFriends: Friend[]): void {
    if (chosenFriends.length === 0) return;
    void addPeople.run(
      chosenFriends.map(({ person }) => buildNewPersonFromFriend(generateId(), person)),
    );
  }

  if (remainingCount <= 0) return <Notice message={t('errors.group_member_limit')} />;
  return (
    <>
      <TextField
        ref={input.inputRef}
        hidesLabel
        label={t('groupSettings.add.label')}
        placeholder={t('groupSettings.add.placeholder')}
        hint={suggestions.length === 0 ? t('groupSettings.add.hint') : undefined}
        error={input.errorMessage}
        value={input.text}
        onChangeText={input.changeText}
        onSubmitEditing={addTypedPerson}
        submitBehavior="submit"
        // react-native-web does not implement submitBehavior.
        blurOnSubmit={false}
        returnKeyType="next"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={Plus}
            color="primary"
            label={t('groupSettings.add.button')}
            onPress={addTypedPerson}
          />
        }
      />
      {suggestions.length > 0 && (
        <Row wraps>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((friend) => (
            <Chip
              key={friend.friendId}
              label={friend.person.name}
              accessibilityLabel={t('groupSettings.add.suggestionLabel', {
                name: friend.person.name,
              })}
              leading={<PersonAvatar person={friend.person} size={24} />}
              onPress={() => addFriends([friend])}
            />
          ))}
        </Row>
      )}
      {friends.length > 0 && (
        <Button
          variant="bordered"
          icon={UsersRound}
          label={t('groupSettings.add.fromFriends')}
          onPress={sheet.open}
        />
      )}
      <FriendPickerSheet
        friends={friends}
        maxSelectedCount={remainingCount}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={addFriends}
      />
    </>
  );
}
