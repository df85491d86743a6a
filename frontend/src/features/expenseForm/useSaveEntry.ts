import { StackActions, useNavigation } from '@react-navigation/native';
import type { ExpenseContent, SeriesScope } from '@tallygrove/core/api/expenseSchemas';
import {
  buildDraftContent,
  getIouParties,
} from '@tallygrove/core/expenses/draft/buildDraftContent';
import { getActiveRecurrence } from '@tallygrove/core/recurrence/getActiveRecurrence';
import { useRef } from 'react';
import { type AsyncAction, useAsyncAction } from '../../components/useAsyncAction';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useServices, useSession } from '../../session/SessionContext';
import { isEdit } from './resolveEntrySource';
import { saveWithMemberRestore } from './saveWithMemberRestore';
import type { EntryFormState } from './useEntryForm';

interface SaveOptions {
  onMissingTarget: () => void;
  /** The caller asks the user, then runs the action again with their answer. */
  onMissingSeriesScope: () => void;
}

/** Returns undefined for an edit to a running series, whose scope only the user knows. */
function getImpliedScope({ source, draft }: EntryFormState): SeriesScope | undefined {
  // The series as the form showed it, so that another member's later change is not undone.
  const openedSeries = source.target?.view.series ?? [];
  const activeRecurrence = source.edited
    ? getActiveRecurrence(source.edited, openedSeries)
    : 'none';
  if (draft.recurrence !== activeRecurrence) return 'future';
  return activeRecurrence === 'none' ? 'single' : undefined;
}

function buildContent(
  { kind, draft, categoryId, context, source }: EntryFormState,
  seriesScope: SeriesScope,
): ExpenseContent {
  const content = buildDraftContent(
    kind,
    kind === 'expense' ? { ...draft, categoryId } : draft,
    context,
    source.content,
  );
  return source.edited && seriesScope === 'single'
    ? { ...content, recurrence: source.edited.recurrence }
    : content;
}

/** Validates the form, saves it and leaves the screen. Until then, leaving a changed form asks first. */
export function useSaveEntry(
  entry: EntryFormState,
  { onMissingTarget, onMissingSeriesScope }: SaveOptions,
): AsyncAction<[chosenScope?: SeriesScope]> {
  const { source, form, target } = entry;
  const navigation = useNavigation();
  const session = useSession();
  const { generateId } = useServices();
  const hasChanges = form.formState.isDirty;
  const { allowRemoval } = useDiscardGuard(hasChanges);
  // Save can be pressed again while the screen animates away.
  const isClosingRef = useRef(false);

  /** A new entry's detail replaces the form. An edit or a correction returns to its opener. */
  function closeForm(newExpenseId?: string): void {
    isClosingRef.current = true;
    allowRemoval();
    if (!newExpenseId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('ExpenseDetail', { expenseId: newExpenseId }));
  }

  async function saveValidForm(chosenScope: SeriesScope | undefined): Promise<void> {
    if (!target) return onMissingTarget();
    if (entry.kind === 'iou' && !getIouParties(entry.draft)) return;
    const seriesScope = chosenScope ?? getImpliedScope(entry);
    if (!seriesScope) return onMissingSeriesScope();

    const expenseId = source.edited?.id ?? source.refused?.expenseId ?? generateId();
    const content = buildContent(entry, seriesScope);
    const { setsDefaultSplit } = entry.draft;
    const request = { source, target, expenseId, content, seriesScope, setsDefaultSplit };
    const isNew = !isEdit(source) && !source.refused;
    if (await saveWithMemberRestore(session, request)) closeForm(isNew ? expenseId : undefined);
  }

  return useAsyncAction(async (chosenScope?: SeriesScope) => {
    if (isClosingRef.current) return;
    if (isEdit(source) && !source.refused && !hasChanges) closeForm();
    else await form.handleSubmit(() => saveValidForm(chosenScope))();
  }, 'inline');
}
