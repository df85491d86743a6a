import { findAllocationProblem } from '@tallygrove/core/expenses/draft/findAllocationProblem';
import { LIMITS } from '@tallygrove/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import type { AsyncAction } from '../../components/useAsyncAction';
import { Button } from '../../ui/Button';
import { IouSummary } from './IouSummary';
import { RemainderBar } from './RemainderBar';
import type { EntryFormState } from './useEntryForm';

interface EntryFooterProps {
  entry: EntryFormState;
  save: AsyncAction<[]>;
  isUploading: boolean;
}

/** Save, below whatever blocks it. */
export function EntryFooter({ entry, save, isUploading }: EntryFooterProps): ReactNode {
  const { t } = useTranslation();
  const problem =
    entry.kind === 'expense' && entry.target ? findAllocationProblem(entry.evaluation) : null;
  const exceedsCopyLimit = (entry.schedule?.pastCopyCount ?? 0) > LIMITS.recurringPastCopyCount;

  function getErrorMessage(): string | undefined {
    if (exceedsCopyLimit) return t('errors.recurring_copy_limit');
    if (problem === 'invalid_value') return t('expenseForm.valueErrors.summary');
    return problem === 'empty_split' ? t('errors.split_empty') : save.errorMessage;
  }

  return (
    <>
      <ErrorNotice message={getErrorMessage()} />
      {problem === 'payer_remainder' && <RemainderBar entry={entry} side="payers" />}
      {problem === 'split_remainder' && <RemainderBar entry={entry} side="split" />}
      {entry.kind === 'iou' && <IouSummary entry={entry} />}
      <Button
        isLarge
        label={t('shared.save')}
        onPress={save.run}
        isBusy={save.isRunning || isUploading}
        disabled={problem !== null || exceedsCopyLimit}
      />
    </>
  );
}
