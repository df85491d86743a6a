import type { Expense } from '@tallygrove/core/api/expenseSchemas';
import type { NewPerson, Person } from '@tallygrove/core/api/groupSchemas';
import type { GroupData } from '@tallygrove/core/api/syncSchemas';
import { getExpenseContent, getParticipantIds } from '@tallygrove/core/expenses/expenseContent';
import { affectsBalances } from '@tallygrove/core/expenses/expenseStatus';
import type { Mutation } from '@tallygrove/core/sync/mutations';
import type { GroupView } from '../store/appStore';

function toPlaceholder({ id, name, contactId }: Person): NewPerson {
  return { id, name, contactId, userId: null, email: null };
}

/** The restore also lost the receipt's record and the series, so the expense is sent without them. */
function buildExpenseCreation(expense: Expense): Mutation {
  const content = { ...getExpenseContent(expense), recurrence: 'none' as const, receiptUrl: null };
  return {
    type: 'createExpense',
    id: expense.id,
    groupId: expense.groupId,
    content,
    timeZone: 'UTC',
  };
}

/**
 * After the server is restored from a backup, returns the mutations that recreate the user's own
 * expenses that `restored` lacks, preceded by the group and people that they need.
 */
export function listLostWrites(
  { group, people, expenses, me, syncStates }: GroupView,
  restored: GroupData | undefined,
): Mutation[] {
  const restoredRows = restored
    ? [restored.group, ...restored.people, ...restored.expenses, ...restored.series]
    : [];
  const restoredIds = new Set(restoredRows.map(({ id }) => id));
  const isLost = (id: string): boolean => !restoredIds.has(id) && syncStates.get(id) !== 'local';

  // A series that survived creates its missing copies again.
  const lostExpenses = expenses.filter(
    (expense) =>
      expense.createdBy === me.id &&
      affectsBalances(expense) &&
      isLost(expense.id) &&
      (!expense.seriesId || isLost(expense.seriesId)),
  );
  const expenseCreations = lostExpenses.map(buildExpenseCreation);

  if (isLost(group.id) && group.creatorId === me.id) {
    const { id, name, type, defaultCurrency, creatorId, isPrivatePair } = group;
    const otherPeople = people.filter((person) => person.id !== me.id).map(toPlaceholder);
    return [
      {
        type: 'createGroup',
        group: { id, name, type, defaultCurrency, creatorId, isPrivatePair, people: otherPeople },
      },
      ...expenseCreations,
    ];
  }

  const participantIds = new Set(
    lostExpenses.flatMap((expense) => [...getParticipantIds(expense)]),
  );
  const lostPeople = restored
    ? people.filter(({ id }) => participantIds.has(id) && isLost(id))
    : [];
  return [
    ...lostPeople.map((person): Mutation => ({
      type: 'addPerson',
      groupId: group.id,
      person: toPlaceholder(person),
    })),
    ...expenseCreations,
  ];
}
