import { StackActions, useNavigation } from '@react-navigation/native';
import { suggestGroupName } from '@tallygrove/core/csv/suggestGroupName';
import type { CsvImportSummary } from '@tallygrove/core/csv/summarizeCsvImport';
import type { GroupType } from '@tallygrove/core/groups/groupTypes';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { normalizeSearchText } from '../../components/normalizeSearchText';
import { showErrorToast, useAsyncAction } from '../../components/useAsyncAction';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSession } from '../../session/SessionContext';
import { useUser } from '../../store/hooks';
import { showToast } from '../../ui/toast';
import type { CsvFile } from './readCsvFile';
import { type ImportProgress, useImportRequest } from './useImportRequest';

interface ImportFormValues {
  name: string;
  type: GroupType;
  importerIndex: number;
  skipsInvalidLines: boolean;
}

interface ImportForm {
  control: Control<ImportFormValues>;
  submit: () => void;
  progress: ImportProgress | null;
  /** A missing choice or a failed request. */
  errorMessage: string | undefined;
}

function findMemberIndex(memberNames: string[], userName: string): number | undefined {
  const memberIndex = memberNames.map(normalizeSearchText).indexOf(normalizeSearchText(userName));
  return memberIndex === -1 ? undefined : memberIndex;
}

export function useImportForm(file: CsvFile, summary: CsvImportSummary): ImportForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useSession();
  const user = useUser();
  const { progress, sendImport } = useImportRequest();
  const { control, handleSubmit, formState } = useForm<ImportFormValues>({
    defaultValues: {
      name: suggestGroupName(file.name),
      type: 'other',
      importerIndex: findMemberIndex(file.memberNames, user.name),
      skipsInvalidLines: false,
    },
  });
  const { errors, dirtyFields } = formState;
  // A running import continues after the screen closes, so leaving then discards nothing.
  const { allowRemoval } = useDiscardGuard(Object.keys(dirtyFields).length > 0 && !progress);

  function showImportedGroup(groupId: string): void {
    const isSynced = engine.store.getState().groups.has(groupId);
    showToast(
      isSynced ? t('csv.import.done', { count: file.rows.length }) : t('csv.import.doneUnsynced'),
    );
    if (!navigation.isFocused()) return;
    allowRemoval();
    navigation.dispatch(
      isSynced ? StackActions.replace('GroupDetail', { groupId }) : StackActions.popToTop(),
    );
  }

  const submitForm = handleSubmit(async ({ name, type, importerIndex }) => {
    const defaultCurrency = summary.balances[0]?.currency ?? user.defaultCurrency;
    showImportedGroup(
      await sendImport(
        { name, type, defaultCurrency, importerIndex, memberNames: file.memberNames },
        file.rows,
      ),
    );
  });
  const submit = useAsyncAction(async () => {
    try {
      await submitForm();
    } catch (error) {
      if (navigation.isFocused()) throw error;
      showErrorToast(error);
    }
  }, 'inline');

  return {
    control,
    submit: submit.run,
    progress,
    errorMessage:
      errors.skipsInvalidLines?.message ?? errors.importerIndex?.message ?? submit.errorMessage,
  };
}
