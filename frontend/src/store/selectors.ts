import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import {
  calculateBalances,
  getPersonBalances,
  type Money,
} from '@tallygrove/core/balances/calculateBalances';
import { compareStrings } from '@tallygrove/core/compareStrings';
import { type Friend, listFriends } from '@tallygrove/core/friends/listFriends';
import { planGroupRepayments } from '@tallygrove/core/repayment/planGroupRepayments';
import type { AppState, GroupView } from './appStore';
import { memoizeByReference } from './memoizeByReference';

/** Takes `view.expenses`. */
export const getBalances = memoizeByReference(calculateBalances);

/** Takes `view.expenses`. */
export const getRepaymentPlans = memoizeByReference((expenses: readonly Expense[]) =>
  planGroupRepayments(expenses, getBalances(expenses)),
);

export function getMyBalances({ expenses, me }: GroupView): Money[] {
  return getPersonBalances(getBalances(expenses), me.id);
}

const listActiveGroups = memoizeByReference((groups: AppState['groups']) =>
  [...groups.values()]
    .filter(({ group }) => !group.deletedAt)
    .sort((left, right) => compareStrings(right.group.updatedAt, left.group.updatedAt)),
);

/** Returns the non-deleted groups and private pairs, latest activity first. */
export function selectActiveGroups({ groups }: AppState): GroupView[] {
  return listActiveGroups(groups);
}

const listFriendsByName = memoizeByReference((views: GroupView[]) => {
  const userId = views[0]?.me.userId;
  if (!userId) return [];
  const plannedGroups = views.map(({ group, people, expenses }) => ({
    group,
    people,
    plans: getRepaymentPlans(expenses),
  }));
  return listFriends(plannedGroups, userId).sort((left, right) =>
    left.person.name.localeCompare(right.person.name),
  );
});

export function selectFriends(state: AppState): Friend[] {
  return listFriendsByName(selectActiveGroups(state));
}

export interface GroupExpense {
  view: GroupView;
  expense: Expense;
}

/** Searches every group, deleted ones and deleted expenses included. */
export function findExpense(
  groups: AppState['groups'],
  expenseId: string | undefined,
): GroupExpense | undefined {
  if (!expenseId) return undefined;
  for (const view of groups.values()) {
    const expense = view.expenses.find(({ id }) => id === expenseId);
    if (expense) return { view, expense };
  }
  return undefined;
}
