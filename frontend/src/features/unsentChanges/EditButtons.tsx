import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FORM_SCREEN_NAMES } from '../../components/formScreenNames';
import { getGroupTitle } from '../../components/personNames';
import { useAppState } from '../../store/hooks';
import type { QueueEntry } from '../../sync/queueEntry';
import { Button } from '../../ui/Button';
import { listMutationContents } from './listMutationContents';

/** One button for each expense or payment in a refused entry whose group can still be written to. */
export function EditButtons({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useAppState((state) => state.groups);
  const contents = listMutationContents(entry.mutation);

  return contents.map(({ groupId, content }, index) => {
    const view = groups.get(groupId);
    if (!view || view.group.deletedAt) return null;
    const label =
      contents.length > 1
        ? t('unsentChanges.editInGroup', { name: getGroupTitle(view) })
        : t('shared.edit');
    return (
      <Button
        key={index}
        grows
        variant="bordered"
        label={label}
        onPress={() =>
          navigation.navigate(FORM_SCREEN_NAMES[content.kind], { groupId, queueEntryId: entry.id })
        }
      />
    );
  });
}
