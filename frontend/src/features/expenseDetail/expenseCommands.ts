import type { ExpenseContent, SeriesScope } from '@tallygrove/core/api/expenseSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { assertValidChange } from '@tallygrove/core/expenses/assertValidChange';
import {
  applyDeletion,
  applyEdit,
  applyRestoration,
} from '@tallygrove/core/expenses/expenseTransitions';
import { getExpenseTitle } from '../../components/expenseText';
import { showErrorToast } from '../../components/useAsyncAction';
import { getDeviceTimeZone } from '../../i18n/deviceLocale';
import { i18n } from '../../i18n/i18n';
import type { Session } from '../../session/openSession';
import { findExpense, type GroupExpense } from '../../store/selectors';
import { showToast } from '../../ui/toast';

export function getCurrentExpense({ engine }: Session, expenseId: string): GroupExpense {
  const current = findExpense(engine.store.getState().groups, expenseId);
  if (current) return current;
  throw new DomainError('expense_not_found', `expenseId (${expenseId}) is not in the store`);
}

/** Takes an id, because the version changes between a deletion and its Undo. */
export async function restoreExpense(session: Session, expenseId: string): Promise<void> {
  const { view, expense } = getCurrentExpense(session, expenseId);
  if (!expense.deletedAt) return;

  assertValidChange(expense, applyRestoration(expense, new Date().toISOString()), view.people);
  await session.engine.enqueueMutation({
    type: 'restoreExpense',
    id: expense.id,
    groupId: expense.groupId,
    baseVersion: expense.version,
  });
  showToast(i18n.t('expenseDetail.deletion.restored', { title: getExpenseTitle(view, expense) }));
}

export async function deleteExpense(
  session: Session,
  { view, expense }: GroupExpense,
  seriesScope: SeriesScope,
): Promise<void> {
  assertValidChange(expense, applyDeletion(expense, new Date().toISOString()), view.people);
  await session.engine.enqueueMutation({
    type: 'deleteExpense',
    id: expense.id,
    groupId: expense.groupId,
    baseVersion: expense.version,
    seriesScope,
  });
  showToast(i18n.t('expenseDetail.deletion.done', { title: getExpenseTitle(view, expense) }), {
    action: {
      label: i18n.t('shared.undo'),
      onPress: () => restoreExpense(session, expense.id).catch(showErrorToast),
    },
  });
}

/** Saves `content` as a new version. A recurring bill's future copies are not affected. */
export async function replaceExpenseContent(
  { engine }: Session,
  { view, expense }: GroupExpense,
  content: ExpenseContent,
): Promise<void> {
  assertValidChange(expense, applyEdit(expense, content, new Date().toISOString()), view.people);
  await engine.enqueueMutation({
    type: 'updateExpense',
    id: expense.id,
    groupId: expense.groupId,
    baseVersion: expense.version,
    content,
    seriesScope: 'single',
    timeZone: getDeviceTimeZone(),
  });
}
