import type { Person } from '@tallygrove/core/api/groupSchemas';
import { compareStrings } from '@tallygrove/core/compareStrings';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import {
  createDefaultPeople,
  createDraftFromContent,
  createEmptyDraft,
} from '@tallygrove/core/expenses/draft/createDraft';
import { changeGroup } from '@tallygrove/core/expenses/draft/draftChanges';
import type {
  DraftContext,
  EntryKind,
  ExpenseDraft,
} from '@tallygrove/core/expenses/draft/draftTypes';
import { type DraftEvaluation, evaluateDraft } from '@tallygrove/core/expenses/draft/evaluateDraft';
import { getParticipantIds } from '@tallygrove/core/expenses/expenseContent';
import type { CategoryId } from '@tallygrove/core/expenses/expenseEnums';
import { getLastUsedCurrency } from '@tallygrove/core/expenses/getLastUsedCurrency';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import { previewSchedule, type SchedulePreview } from '@tallygrove/core/recurrence/previewSchedule';
import { useCallback, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getInputLocale } from '../../i18n/deviceLocale';
import { useAppState, useGroup, useUser } from '../../store/hooks';
import { selectActiveGroups } from '../../store/selectors';
import type { EntryTarget } from './entryTarget';
import { getSuggestedCategory } from './getSuggestedCategory';
import type { EntrySource } from './resolveEntrySource';

type DraftChanges = Partial<ExpenseDraft>;

export interface EntryFormState {
  source: EntrySource;
  form: UseFormReturn<ExpenseDraft>;
  draft: ExpenseDraft;
  /** Has a stable identity. */
  updateDraft: (changes: DraftChanges | ((draft: ExpenseDraft) => DraftChanges)) => void;
  kind: EntryKind;
  changeKind: (kind: EntryKind) => void;
  /** Its `view` follows the store. */
  target: EntryTarget | undefined;
  changeTarget: (target: EntryTarget) => void;
  /** The current members, and the removed people who are in the entry, in id order. */
  people: Person[];
  context: DraftContext;
  evaluation: DraftEvaluation;
  /** The chosen category, or else the suggested one. */
  categoryId: CategoryId;
  /** Null for an entry that does not repeat, and for a series edit. */
  schedule: SchedulePreview | null;
}

function createInitialDraft(
  { content, target }: EntrySource,
  userCurrency: string,
  locale: string,
): ExpenseDraft {
  const view = target?.view;
  if (content) return createDraftFromContent(content, view?.me.id ?? null, locale);
  if (!view) return createEmptyDraft(userCurrency, getToday());
  return changeGroup(
    createEmptyDraft(getLastUsedCurrency(view), getToday()),
    createDefaultPeople(view, view.me.id, locale),
  );
}

function listFormPeople(groupPeople: Person[], { content }: EntrySource): Person[] {
  const participantIds = content && getParticipantIds(content);
  return groupPeople
    .filter((person) => isActivePerson(person) || participantIds?.has(person.id))
    .sort((left, right) => compareStrings(left.id, right.id));
}

export function useEntryForm(source: EntrySource): EntryFormState {
  const { defaultCurrency } = useUser();
  const activeViews = useAppState(selectActiveGroups);
  const [locale] = useState(getInputLocale);
  const [kind, setKind] = useState(source.kind);
  const [chosenTarget, setChosenTarget] = useState(source.target);
  const view = useGroup(chosenTarget?.view.group.id) ?? chosenTarget?.view;

  const [defaultValues] = useState(() => createInitialDraft(source, defaultCurrency, locale));
  const form = useForm({ defaultValues });
  const draft = form.watch();
  const { getValues, setValues } = form;
  const updateDraft = useCallback<EntryFormState['updateDraft']>(
    (changes) =>
      setValues(typeof changes === 'function' ? changes(getValues()) : changes, {
        shouldDirty: true,
      }),
    [getValues, setValues],
  );

  function changeKind(nextKind: EntryKind): void {
    setKind(nextKind);
    // Only an expense requires a description.
    form.clearErrors('description');
  }

  function changeTarget(target: EntryTarget): void {
    const keepsCurrency =
      source.content || draft.currency !== form.formState.defaultValues?.currency;
    const currency = keepsCurrency ? draft.currency : getLastUsedCurrency(target.view);
    const defaultPeople = createDefaultPeople(target.view, target.view.me.id, locale);
    setChosenTarget(target);
    // The new group's defaults do not count as unsaved changes.
    form.reset(createInitialDraft({ ...source, target }, defaultCurrency, locale), {
      keepFieldsRef: true,
    });
    updateDraft({ ...changeGroup(draft, defaultPeople), currency });
  }

  const people = useMemo(() => listFormPeople(view?.people ?? [], source), [view?.people, source]);
  const context = { personIds: people.map(({ id }) => id), locale };
  const { date, recurrence } = draft;
  const schedule = useMemo(
    () =>
      source.editedSeries
        ? null
        : previewSchedule({ date, recurrence }, getToday(), source.edited, view?.series),
    [date, recurrence, source, view?.series],
  );

  return {
    source,
    form,
    draft,
    updateDraft,
    kind,
    changeKind,
    target: view && { ...chosenTarget, view },
    changeTarget,
    people,
    context,
    evaluation: evaluateDraft(draft, context),
    categoryId: draft.categoryId ?? getSuggestedCategory(draft.description, view, activeViews),
    schedule,
  };
}
