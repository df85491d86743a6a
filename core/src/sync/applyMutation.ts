import type { Expense, ExpenseContent } from '../api/expenseSchemas.ts';
import type { CreateGroupRequest, Group } from '../api/groupSchemas.ts';
import type { GroupData } from '../api/syncSchemas.ts';
import { toCalendarDate } from '../dates/calendarDate.ts';
import { buildExpense } from '../expenses/buildExpense.ts';
import { isDeletable, isEditable } from '../expenses/expenseStatus.ts';
import { applyDeletion, applyEdit, applyRestoration } from '../expenses/expenseTransitions.ts';
import { buildGroup } from '../groups/buildGroup.ts';
import { buildPerson, buildUserPerson, type UserProfile } from '../groups/buildPerson.ts';
import { applyTemplateEdit } from '../recurrence/applyTemplateEdit.ts';
import type { Mutation, VersionedMutation } from './mutations.ts';

export interface MutationContext {
  user: UserProfile;
  /** When the user saved the mutation. */
  createdAt: string;
  /** The expense version that the server assigned, once it has accepted the mutation. */
  acceptedVersion?: number;
}

function appendIfMissing<Row extends { id: string }>(rows: Row[], row: Row): Row[] {
  return rows.some(({ id }) => id === row.id) ? rows : rows.concat(row);
}

function updateById<Row extends { id: string }>(
  rows: Row[],
  id: string | null,
  update: (row: Row) => Row,
): Row[] {
  return rows.map((row) => (row.id === id ? update(row) : row));
}

function getNextSequence(rows: { creationSequence: number }[]): number {
  return (rows.at(-1)?.creationSequence ?? 0) + 1;
}

function buildGroupData(
  request: CreateGroupRequest,
  { user, createdAt }: MutationContext,
): GroupData {
  return {
    group: buildGroup(request, createdAt),
    people: [
      buildUserPerson(request.id, request.creatorId, user),
      ...request.people.map((person) => buildPerson(request.id, person)),
    ],
    expenses: [],
    comments: [],
    series: [],
  };
}

function changeExpense(
  expense: Expense,
  mutation: VersionedMutation,
  { createdAt, acceptedVersion }: MutationContext,
): Expense {
  // A later edit builds on this one, so it must get this base version even if a newer one has synced.
  const base = { ...expense, version: acceptedVersion ?? mutation.baseVersion };
  // A payment that its checkout controls stays as it is, because the server will refuse the write.
  switch (mutation.type) {
    case 'updateExpense':
      return isEditable(expense) ? applyEdit(base, mutation.content, createdAt) : expense;
    case 'deleteExpense':
      return isDeletable(expense) ? applyDeletion(base, createdAt) : expense;
    case 'restoreExpense':
      return applyRestoration(base, createdAt);
  }
}

function getChangedRows(
  data: GroupData,
  mutation: Mutation,
  actorId: string,
  context: MutationContext,
): Partial<GroupData> {
  const { createdAt } = context;
  const groupId = data.group.id;
  const changeGroup = (changes: Partial<Group>): Partial<GroupData> => ({
    group: { ...data.group, ...changes },
  });
  const appendExpense = (
    expenses: Expense[],
    { id, content }: { id: string; content: ExpenseContent },
  ): Expense[] =>
    appendIfMissing(
      expenses,
      buildExpense(
        { id, groupId, createdBy: actorId, createdAt, creationSequence: getNextSequence(expenses) },
        content,
      ),
    );

  switch (mutation.type) {
    case 'createGroup':
      return {};
    case 'updateGroup':
      return changeGroup(mutation.settings);
    case 'setDefaultSplit':
      return changeGroup({ defaultSplit: mutation.defaultSplit });
    case 'deleteGroup':
      return changeGroup({ deletedAt: createdAt });
    case 'restoreGroup':
      return changeGroup({ deletedAt: null });
    case 'addPerson':
      return { people: appendIfMissing(data.people, buildPerson(groupId, mutation.person)) };
    case 'renamePerson':
      return {
        people: updateById(data.people, mutation.personId, (person) => ({
          ...person,
          name: mutation.name,
        })),
      };
    case 'createExpense':
      return { expenses: appendExpense(data.expenses, mutation) };
    case 'createSettlement':
      return {
        expenses: mutation.payments
          .filter((payment) => payment.groupId === groupId)
          .reduce(appendExpense, data.expenses),
      };
    case 'updateExpense':
    case 'deleteExpense':
    case 'restoreExpense':
      return {
        expenses: updateById(data.expenses, mutation.id, (expense) =>
          changeExpense(expense, mutation, context),
        ),
      };
    case 'updateSeries':
      return {
        series: updateById(data.series, mutation.seriesId, (series) => ({
          ...series,
          ...applyTemplateEdit(series, mutation.content, toCalendarDate(new Date(createdAt))),
        })),
      };
    case 'stopSeries':
      return {
        series: updateById(data.series, mutation.seriesId, (series) => ({
          ...series,
          nextDueDate: null,
        })),
      };
    case 'createComment': {
      const { type, ...request } = mutation;
      return {
        comments: appendIfMissing(data.comments, {
          ...request,
          authorId: actorId,
          createdAt,
          creationSequence: getNextSequence(data.comments),
        }),
      };
    }
  }
}

/**
 * Returns one group's rows as they will be once the server accepts `mutation`. It is idempotent,
 * because a sync can deliver a write whose response was lost. `data` is undefined for a group that
 * the device does not have.
 */
export function applyMutation(
  data: GroupData | undefined,
  mutation: Mutation,
  context: MutationContext,
): GroupData | undefined {
  if (!data)
    return mutation.type === 'createGroup' ? buildGroupData(mutation.group, context) : undefined;
  const actor = data.people.find(({ userId }) => userId === context.user.id);
  if (!actor) return data;
  const changed = { ...data, ...getChangedRows(data, mutation, actor.id, context) };
  return { ...changed, group: { ...changed.group, updatedAt: context.createdAt } };
}
