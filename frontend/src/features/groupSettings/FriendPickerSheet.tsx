import type { Friend } from '@tallygrove/core/friends/listFriends';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { filterFriendsByName } from './filterFriendsByName';

const MIN_SEARCHABLE_FRIEND_COUNT = 8;

interface FriendPickerSheetProps {
  friends: Friend[];
  maxSelectedCount: number;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: (friends: Friend[]) => void;
}

export function FriendPickerSheet({
  friends,
  maxSelectedCount,
  isOpen,
  onClose,
  onConfirm,
}: FriendPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const matchingFriends = filterFriendsByName(friends, query);
  const selectedFriends = friends.filter(({ friendId }) => selectedIds.includes(friendId));
  const selectedCount = selectedFriends.length;
  const isSearchable = friends.length >= MIN_SEARCHABLE_FRIEND_COUNT;

  function toggleFriend(friendId: string): void {
    setSelectedIds((ids) =>
      ids.includes(friendId) ? ids.filter((id) => id !== friendId) : [...ids, friendId],
    );
  }

  function closeSheet(): void {
    setQuery('');
    onClose();
  }

  function confirmSelection(): void {
    onConfirm(selectedFriends);
    setSelectedIds([]);
    closeSheet();
  }

  return (
    <Sheet
      title={t('groupSettings.add.fromFriends')}
      isOpen={isOpen}
      onClose={closeSheet}
      isTall={isSearchable}
      header={
        isSearchable && (
          <TextField
            hidesLabel
            icon={Search}
            label={t('groupSettings.add.searchFriends')}
            placeholder={t('groupSettings.add.searchFriends')}
            onChangeText={setQuery}
            autoCorrect={false}
            returnKeyType="search"
          />
        )
      }
      footer={
        <Button
          label={
            selectedCount > 0
              ? t('groupSettings.add.confirm', { count: selectedCount })
              : t('shared.done')
          }
          onPress={confirmSelection}
        />
      }
    >
      {matchingFriends.map(({ friendId, person }) => {
        const isSelected = selectedIds.includes(friendId);
        return (
          <ChoiceRow
            key={friendId}
            role="checkbox"
            title={person.name}
            leading={<PersonAvatar person={person} size={36} />}
            isSelected={isSelected}
            disabled={!isSelected && selectedCount >= maxSelectedCount}
            onPress={() => toggleFriend(friendId)}
          />
        );
      })}
      {query !== '' && matchingFriends.length === 0 && (
        <AppText color="secondaryText">{t('groupSettings.add.noMatch', { query })}</AppText>
      )}
    </Sheet>
  );
}
