import type { Expense, ExpenseContent, RecurringSeries } from '@tallygrove/core/api/expenseSchemas';
import { getToday } from '@tallygrove/core/dates/calendarDate';
import type { EntryKind } from '@tallygrove/core/expenses/draft/draftTypes';
import { duplicateContent } from '@tallygrove/core/expenses/duplicateContent';
import { getActiveRecurrence } from '@tallygrove/core/recurrence/getActiveRecurrence';
import type { SignedInParams } from '../../navigation/routes';
import type { AppState } from '../../store/appStore';
import { findExpense, selectActiveGroups, selectFriends } from '../../store/selectors';
import { isRefused } from '../../sync/queueEntry';
import { type EntryTarget, getFriendTarget } from './entryTarget';

export type EntryFormParams = SignedInParams['ExpenseForm'];

/** What the form was opened for. It does not change while the form is open. */
export interface EntrySource {
  kind: EntryKind;
  /** Undefined when the user has yet to choose one. */
  target: EntryTarget | undefined;
  /** Fills the form. */
  content?: ExpenseContent;
  /** The expense that Save changes, as it was when the form opened. */
  edited?: Expense;
  /** The series whose future copies Save changes, in place of an expense. */
  editedSeries?: RecurringSeries;
  /** The refused write that Save replaces. */
  refused?: { queueEntryId: string; expenseId?: string };
}

export function isEdit({ edited, editedSeries }: EntrySource): boolean {
  return Boolean(edited ?? editedSeries);
}

function findGroupTarget({ groups }: AppState, groupId: string): EntryTarget | undefined {
  const view = groups.get(groupId);
  return view && !view.group.deletedAt ? { view } : undefined;
}

function resolveEdit(
  state: AppState,
  expenseId: string,
  refusedContent?: ExpenseContent,
): EntrySource | undefined {
  const found = findExpense(state.groups, expenseId);
  if (!found) return undefined;
  const { view, expense } = found;
  if (expense.kind === 'payment' || expense.deletedAt || view.group.deletedAt) return undefined;

  const content = refusedContent ?? expense;
  const recurrence =
    content.recurrence === expense.recurrence
      ? getActiveRecurrence(expense, view.series)
      : content.recurrence;
  return {
    kind: expense.kind,
    target: { view },
    content: { ...content, recurrence },
    edited: expense,
  };
}

function resolveSeriesEdit(
  state: AppState,
  groupId: string,
  seriesId: string,
  refusedContent?: ExpenseContent,
): EntrySource | undefined {
  const target = findGroupTarget(state, groupId);
  const series = target?.view.series.find(({ id }) => id === seriesId);
  if (!series?.nextDueDate || series.template.kind === 'payment') return undefined;
  return {
    kind: series.template.kind,
    target,
    content: refusedContent ?? series.template,
    editedSeries: series,
  };
}

function resolveCreation(
  state: AppState,
  groupId: string,
  content: ExpenseContent,
): EntrySource | undefined {
  if (content.kind === 'payment') return undefined;
  return { kind: content.kind, target: findGroupTarget(state, groupId), content };
}

function resolveCorrection(state: AppState, queueEntryId: string): EntrySource | undefined {
  const mutation = state.queue.entries
    .filter(isRefused)
    .find(({ id }) => id === queueEntryId)?.mutation;
  if (mutation?.type === 'updateSeries') {
    const source = resolveSeriesEdit(state, mutation.groupId, mutation.seriesId, mutation.content);
    return source && { ...source, refused: { queueEntryId } };
  }
  if (mutation?.type !== 'createExpense' && mutation?.type !== 'updateExpense') return undefined;
  const source =
    mutation.type === 'createExpense'
      ? resolveCreation(state, mutation.groupId, mutation.content)
      : resolveEdit(state, mutation.id, mutation.content);
  return source && { ...source, refused: { queueEntryId, expenseId: mutation.id } };
}

/** Returns undefined while the store lacks what `params` refers to. */
export function resolveEntrySource(
  state: AppState,
  kind: EntryKind,
  params: EntryFormParams,
  generateId: () => string,
): EntrySource | undefined {
  const { queueEntryId, expenseId, seriesId, duplicateOfId, friendId, groupId } = params ?? {};
  if (queueEntryId) return resolveCorrection(state, queueEntryId);
  if (expenseId) return resolveEdit(state, expenseId);
  if (groupId && seriesId) return resolveSeriesEdit(state, groupId, seriesId);
  if (duplicateOfId) {
    const original = findExpense(state.groups, duplicateOfId)?.expense;
    return (
      original && resolveCreation(state, original.groupId, duplicateContent(original, getToday()))
    );
  }
  if (friendId) {
    const friend = selectFriends(state).find((candidate) => candidate.friendId === friendId);
    return friend && { kind, target: getFriendTarget(state, friend, generateId) };
  }
  if (groupId) {
    const target = findGroupTarget(state, groupId);
    return target && { kind, target };
  }

  const isFirstSyncRunning = state.confirmed.cursor === null && state.syncStatus === 'online';
  if (isFirstSyncRunning) return undefined;
  // A group's members would all see the IOU, so none is assumed for it.
  if (kind === 'iou') return { kind, target: undefined };
  const views = selectActiveGroups(state);
  const view = views.find(({ group }) => !group.isPrivatePair) ?? views[0];
  return { kind, target: view && { view } };
}
