import type { NewPerson } from '@tallygrove/core/api/groupSchemas';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAsyncAction } from '../../components/useAsyncAction';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useServices, useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { type CoverChange, saveCoverChange } from '../photos/saveCoverChange';
import { GroupFields } from './GroupFields';
import { NewMembersSection } from './NewMembersSection';
import { useGroupForm } from './useGroupForm';
import { useMemberInput } from './useMemberInput';

export function GroupCreateScreen({ navigation }: ScreenProps<'GroupCreate'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { generateId } = useServices();
  const { defaultCurrency } = useUser();
  // Id order is joining order, so the creator's id is generated before any member's.
  const [{ groupId, creatorId }] = useState(() => ({
    groupId: generateId(),
    creatorId: generateId(),
  }));
  const [people, setPeople] = useState<NewPerson[]>([]);
  const form = useGroupForm({ name: '', type: 'home', defaultCurrency });
  const memberInput = useMemberInput(people);
  const { allowRemoval } = useDiscardGuard(
    form.hasChanges || people.length > 0 || memberInput.hasText,
  );

  /** Includes a member who was typed but not added. Returns null when that text is invalid. */
  function validatePeople(): NewPerson[] | null {
    if (!memberInput.hasText) return people;
    const typedPerson = memberInput.parsePerson();
    return typedPerson && [...people, typedPerson];
  }

  /** The group already exists, so a failure offers a retry in place of keeping the form open. */
  async function uploadCover(change: CoverChange): Promise<void> {
    try {
      await saveCoverChange(session, groupId, change);
    } catch (error) {
      showToast(t('groupSettings.coverFailed', { reason: getErrorMessage(error) }), {
        isError: true,
        action: { label: t('shared.retry'), onPress: () => void uploadCover(change) },
      });
    }
  }

  const create = useAsyncAction(async () => {
    const settings = await form.validateSettings();
    if (!settings) return;
    const validPeople = validatePeople();
    if (!validPeople) return;
    await session.engine.enqueueMutation({
      type: 'createGroup',
      group: { ...settings, id: groupId, creatorId, isPrivatePair: false, people: validPeople },
    });
    if (form.coverChange) await uploadCover(form.coverChange);
    allowRemoval();
    navigation.replace('GroupDetail', { groupId });
  }, 'inline');

  return (
    <Screen footer={<SubmitFooter label={t('groupSettings.create')} action={create} />}>
      <GroupFields form={form} coverUrl={null} />
      <NewMembersSection input={memberInput} people={people} onChange={setPeople} />
      <RowGroup>
        <ListRow
          icon={FileUp}
          title={t('groupSettings.importCsv')}
          subtitle={t('groupSettings.importCsvHint')}
          onPress={() => navigation.replace('CsvImport')}
        />
      </RowGroup>
    </Screen>
  );
}
