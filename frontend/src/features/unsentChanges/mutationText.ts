import type { ExpenseContent } from '@tallygrove/core/api/expenseSchemas';
import { getMutationGroupIds, type Mutation } from '@tallygrove/core/sync/mutations';
import { getExpenseTitle } from '../../components/expenseText';
import { i18n } from '../../i18n/i18n';
import type { AppState, GroupView } from '../../store/appStore';
import { findExpense } from '../../store/selectors';

/** Undefined when the mutation spans several groups, or its group is not on the device. */
export function findMutationGroup(
  groups: AppState['groups'],
  mutation: Mutation,
): GroupView | undefined {
  const [groupId, ...otherGroupIds] = getMutationGroupIds(mutation);
  return groupId && otherGroupIds.length === 0 ? groups.get(groupId) : undefined;
}

function getContentTitle(view: GroupView | undefined, content: ExpenseContent | undefined): string {
  if (view && content) return getExpenseTitle(view, content);
  return content?.description || i18n.t(`shared.kinds.${content?.kind ?? 'expense'}`);
}

/** An expense whose creation was refused exists only in the queue. */
function findContent({ groups, queue }: AppState, expenseId: string): ExpenseContent | undefined {
  const stored = findExpense(groups, expenseId);
  if (stored) return stored.expense;
  for (const { mutation } of queue.entries) {
    if (mutation.type === 'createExpense' && mutation.id === expenseId) return mutation.content;
  }
  return undefined;
}

/** Returns what a mutation does, such as `Add “Dinner”`. */
export function getMutationTitle(state: AppState, mutation: Mutation): string {
  const view = findMutationGroup(state.groups, mutation);
  const getTitleById = (expenseId: string): string =>
    getContentTitle(view, findContent(state, expenseId));

  switch (mutation.type) {
    case 'createGroup': {
      const { name, isPrivatePair } = mutation.group;
      return i18n.t(`unsentChanges.titles.${isPrivatePair ? 'createPair' : 'createGroup'}`, {
        name,
      });
    }
    case 'updateGroup':
    case 'setDefaultSplit':
    case 'deleteGroup':
    case 'restoreGroup':
      return i18n.t(`unsentChanges.titles.${mutation.type}`);
    case 'addPerson':
      return i18n.t('unsentChanges.titles.addPerson', { name: mutation.person.name });
    case 'renamePerson':
      return i18n.t('unsentChanges.titles.renamePerson', { name: mutation.name });
    case 'createExpense':
    case 'updateExpense':
      return i18n.t(`unsentChanges.titles.${mutation.type}`, {
        name: getContentTitle(view, mutation.content),
      });
    case 'deleteExpense':
    case 'restoreExpense':
      return i18n.t(`unsentChanges.titles.${mutation.type}`, { name: getTitleById(mutation.id) });
    case 'createSettlement':
      return i18n.t('unsentChanges.titles.createSettlement', { count: mutation.payments.length });
    case 'updateSeries':
      return i18n.t('unsentChanges.titles.updateSeries', {
        name: getContentTitle(view, mutation.content),
      });
    case 'stopSeries': {
      const series = view?.series.find(({ id }) => id === mutation.seriesId);
      return i18n.t('unsentChanges.titles.stopSeries', {
        name: getContentTitle(view, series?.template),
      });
    }
    case 'createComment':
      return i18n.t('unsentChanges.titles.createComment', {
        name: getTitleById(mutation.expenseId),
      });
  }
}
