import type { Expense, ExpenseRevision } from '@tallygrove/core/api/expenseSchemas';
import type { GroupData, MutationResult } from '@tallygrove/core/api/syncSchemas';
import type { User } from '@tallygrove/core/api/userSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { assertValidChange } from '@tallygrove/core/expenses/assertValidChange';
import { getExpenseContent } from '@tallygrove/core/expenses/expenseContent';
import { findVersionConflict } from '@tallygrove/core/expenses/expenseTransitions';
import { applyMutation } from '@tallygrove/core/sync/applyMutation';
import {
  isVersionedMutation,
  type Mutation,
  type MutationOutcome,
} from '@tallygrove/core/sync/mutations';
import { uuidv7 } from 'uuidv7';

const REVISION_ACTIONS = {
  createExpense: 'created',
  updateExpense: 'edited',
  deleteExpense: 'deleted',
  restoreExpense: 'restored',
} as const;

type ExpenseMutation = Extract<Mutation, { type: keyof typeof REVISION_ACTIONS }>;
export type SupportedMutation =
  ExpenseMutation | Extract<Mutation, { type: 'createGroup' | 'addPerson' | 'createComment' }>;

export interface InMemoryDatabase {
  listGroups(user: User): GroupData[];
  listRevisions(user: User, groupId: string, expenseId: string): ExpenseRevision[];
  /** Applies a mutation once. A repeated `mutationId` returns the first outcome. */
  runMutation(user: User, mutationId: string, mutation: SupportedMutation): MutationOutcome;
}

function getExpense(data: GroupData, expenseId: string): Expense {
  const expense = data.expenses.find(({ id }) => id === expenseId);
  if (!expense)
    throw new DomainError('expense_not_found', `expenseId (${expenseId}) is not in this group`);
  return expense;
}

/** Holds groups in memory, and changes them with the same core functions as the app and the backend. */
export function createInMemoryDatabase(): InMemoryDatabase {
  const groups = new Map<string, GroupData>();
  const revisions: ExpenseRevision[] = [];
  const outcomes = new Map<string, MutationOutcome>();

  function getMembership(user: User, groupId: string): { data: GroupData; personId: string } {
    const data = groups.get(groupId);
    const person = data?.people.find(({ userId }) => userId === user.id);
    if (!data || !person)
      throw new DomainError(
        'group_not_found',
        `the caller is not a member of groupId (${groupId})`,
      );
    return { data, personId: person.id };
  }

  function writeExpense(user: User, mutation: ExpenseMutation, createdAt: string): MutationResult {
    const { data, personId } = getMembership(user, mutation.groupId);
    const previous = isVersionedMutation(mutation) ? getExpense(data, mutation.id) : null;
    if (!previous && data.expenses.some(({ id }) => id === mutation.id))
      throw new DomainError('id_in_use', `id (${mutation.id}) already exists`);

    const conflict =
      previous && isVersionedMutation(mutation)
        ? findVersionConflict(previous, mutation.baseVersion)
        : null;
    const version = (previous?.version ?? 0) + (conflict ? 0 : 1);
    const changedData =
      applyMutation(data, mutation, { user, createdAt, acceptedVersion: version }) ?? data;
    const expense = getExpense(changedData, mutation.id);
    assertValidChange(previous, expense, data.people);

    if (!conflict || mutation.type === 'updateExpense') {
      const action = REVISION_ACTIONS[mutation.type];
      revisions.push({
        id: uuidv7(),
        expenseId: expense.id,
        version,
        action,
        isApplied: !conflict,
        editorId: personId,
        changedAt: createdAt,
        snapshot: getExpenseContent(expense),
      });
    }
    if (conflict) throw conflict;
    groups.set(mutation.groupId, changedData);
    return { version };
  }

  function writeMutation(user: User, mutation: SupportedMutation): MutationResult {
    const createdAt = new Date().toISOString();
    if (mutation.type === 'createExpense' || isVersionedMutation(mutation))
      return writeExpense(user, mutation, createdAt);

    const data =
      mutation.type === 'createGroup' ? undefined : getMembership(user, mutation.groupId).data;
    if (data && mutation.type === 'createComment') getExpense(data, mutation.expenseId);
    const changedData = applyMutation(data, mutation, { user, createdAt });
    if (changedData) groups.set(changedData.group.id, changedData);
    return {};
  }

  function computeOutcome(user: User, mutation: SupportedMutation): MutationOutcome {
    try {
      return { result: writeMutation(user, mutation) };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return { error: error.toBody() };
    }
  }

  return {
    listGroups: (user) =>
      [...groups.values()].filter(({ people }) => people.some(({ userId }) => userId === user.id)),
    listRevisions(user, groupId, expenseId) {
      const { id } = getExpense(getMembership(user, groupId).data, expenseId);
      return revisions.filter((revision) => revision.expenseId === id);
    },
    runMutation(user, mutationId, mutation) {
      const key = `${user.id}/${mutationId}`;
      const outcome = outcomes.get(key) ?? computeOutcome(user, mutation);
      outcomes.set(key, outcome);
      return outcome;
    },
  };
}
