import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import { compareStrings } from '@tallygrove/core/compareStrings';
import { countRemainingRetentionDays } from '@tallygrove/core/history/countRemainingRetentionDays';
import type { GroupView } from '../../store/appStore';

export interface DeletedItem {
  view: GroupView;
  /** Undefined when the item is the group itself. */
  expense?: Expense;
  deletedAt: string;
}

/** The expenses of a deleted group cannot be restored until the group is. */
function listGroupItems(view: GroupView): DeletedItem[] {
  if (view.group.deletedAt) return [{ view, deletedAt: view.group.deletedAt }];
  return view.expenses.flatMap((expense) =>
    expense.deletedAt ? [{ view, expense, deletedAt: expense.deletedAt }] : [],
  );
}

/** Lists the groups and expenses that can still be restored, latest deletion first. */
export function listDeletedItems(views: GroupView[], now: Date): DeletedItem[] {
  return views
    .flatMap(listGroupItems)
    .filter(({ deletedAt }) => countRemainingRetentionDays(deletedAt, now) > 0)
    .sort((left, right) => compareStrings(right.deletedAt, left.deletedAt));
}
