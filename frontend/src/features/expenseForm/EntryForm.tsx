import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@tallygrove/core/limits';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { SeriesScopeSheet } from '../../components/SeriesScopeSheet';
import { validateText } from '../../components/validateText';
import { FormTextField } from '../../ui/FormTextField';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { useSheetState } from '../../ui/useSheetState';
import { AmountField } from './AmountField';
import { DetailChips } from './DetailChips';
import { EntryFooter } from './EntryFooter';
import { EntryHeader } from './EntryHeader';
import { EntryReceiptField } from './EntryReceiptField';
import { IouFields } from './IouFields';
import { PayerSection } from './PayerSection';
import { type EntrySource, isEdit } from './resolveEntrySource';
import { SeriesEditNotice } from './SeriesEditNotice';
import { SplitSection } from './SplitSection';
import { TargetSheet } from './TargetSheet';
import { useEntryForm } from './useEntryForm';
import { useSaveEntry } from './useSaveEntry';

const ADD_TITLE_KEYS = { expense: 'navigation.ExpenseForm', iou: 'navigation.IouForm' } as const;

/** Adds, edits, duplicates or corrects an expense or an IOU, or edits the template of a series. */
export function EntryForm({ source }: { source: EntrySource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useEntryForm(source);
  const { form, kind } = entry;
  const view = entry.target?.view;
  const targetSheet = useSheetState();
  const scopeSheet = useSheetState();
  // `form.setFocus` waits for a timer, so a fast typist's next keys would go to the amount.
  const descriptionRef = useRef<TextInput>(null);
  const [isUploading, setIsUploading] = useState(false);
  const save = useSaveEntry(entry, {
    onMissingTarget: targetSheet.open,
    onMissingSeriesScope: scopeSheet.open,
  });

  const editSubject = source.editedSeries ? 'series' : kind;
  const title = t(isEdit(source) ? `expenseForm.editTitles.${editSubject}` : ADD_TITLE_KEYS[kind]);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  function validateDescription(description: string): string | undefined {
    if (kind === 'expense' && description.trim() === '')
      return t('expenseForm.descriptionRequired');
    return validateText(description, LIMITS.descriptionLength);
  }

  return (
    <Screen
      footer={
        <EntryFooter entry={entry} save={save} isUploading={isUploading && kind === 'expense'} />
      }
    >
      <Column gap="md">
        <EntryHeader entry={entry} onChooseTarget={targetSheet.open} />
        {source.editedSeries && (
          <SeriesEditNotice series={source.editedSeries} recurrence={entry.draft.recurrence} />
        )}
        {kind === 'iou' && <IouFields entry={entry} onChooseTarget={targetSheet.open} />}
        <AmountField entry={entry} onSubmit={() => descriptionRef.current?.focus()} />
        <Column gap="sm">
          <FormTextField
            ref={descriptionRef}
            control={form.control}
            name="description"
            rules={{ validate: (_value, { description }) => validateDescription(description) }}
            label={t('expenseForm.description')}
            placeholder={t(`expenseForm.descriptionPlaceholders.${kind}`)}
            autoComplete="off"
            returnKeyType="done"
          />
          <DetailChips entry={entry} />
        </Column>
        {kind === 'expense' && view && <PayerSection entry={entry} view={view} />}
      </Column>
      {kind === 'expense' && view && <SplitSection entry={entry} view={view} />}
      <FormTextField
        control={form.control}
        name="notes"
        rules={{ validate: (_value, { notes }) => validateText(notes, LIMITS.notesLength) }}
        label={t('expenseForm.notes')}
        placeholder={t('expenseForm.notesPlaceholder')}
        multiline
      />
      {view && !source.editedSeries && (
        <EntryReceiptField entry={entry} onChangeUploading={setIsUploading} />
      )}
      <TargetSheet
        kind={kind}
        isOpen={targetSheet.isOpen}
        onClose={targetSheet.close}
        selectedGroupId={view?.group.id}
        onSelect={entry.changeTarget}
      />
      <SeriesScopeSheet
        action="edit"
        isOpen={scopeSheet.isOpen}
        onClose={scopeSheet.close}
        onSelect={save.run}
      />
    </Screen>
  );
}
