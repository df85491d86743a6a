import type {
  CreateCommentRequest,
  CreateExpenseRequest,
  CreateSettlementRequest,
  DeleteExpenseRequest,
  RestoreExpenseRequest,
  UpdateExpenseRequest,
  UpdateSeriesRequest,
} from '../api/expenseSchemas.ts';
import type {
  CreateGroupRequest,
  DefaultSplit,
  GroupSettings,
  NewPerson,
} from '../api/groupSchemas.ts';
import type { MutationResult } from '../api/syncSchemas.ts';
import type { ErrorBody } from '../errors.ts';

/** A write to an existing expense. The server refuses it when `baseVersion` is stale. */
export type VersionedMutation =
  | ({ type: 'updateExpense'; id: string } & UpdateExpenseRequest)
  | ({ type: 'deleteExpense'; id: string } & DeleteExpenseRequest)
  | ({ type: 'restoreExpense'; id: string } & RestoreExpenseRequest);

/**
 * A write that can be made offline. Devices store these in their queue, so a change to an existing
 * shape needs a queue migration.
 */
export type Mutation =
  | { type: 'createGroup'; group: CreateGroupRequest }
  | { type: 'updateGroup'; groupId: string; settings: GroupSettings }
  | { type: 'setDefaultSplit'; groupId: string; defaultSplit: DefaultSplit | null }
  | { type: 'deleteGroup'; groupId: string }
  | { type: 'restoreGroup'; groupId: string }
  | { type: 'addPerson'; groupId: string; person: NewPerson }
  | { type: 'renamePerson'; groupId: string; personId: string; name: string }
  | ({ type: 'createExpense' } & CreateExpenseRequest)
  | ({ type: 'createSettlement' } & CreateSettlementRequest)
  | VersionedMutation
  | ({ type: 'updateSeries'; seriesId: string } & UpdateSeriesRequest)
  | { type: 'stopSeries'; groupId: string; seriesId: string }
  | ({ type: 'createComment' } & CreateCommentRequest);

export type MutationOutcome = { result: MutationResult } | { error: ErrorBody };

export function isVersionedMutation(mutation: Mutation): mutation is VersionedMutation {
  return 'baseVersion' in mutation;
}

export function getMutationGroupIds(mutation: Mutation): string[] {
  if (mutation.type === 'createGroup') return [mutation.group.id];
  if (mutation.type === 'createSettlement')
    return [...new Set(mutation.payments.map(({ groupId }) => groupId))];
  return [mutation.groupId];
}

/** Returns the ids of the groups, people, expenses, series or comments that a mutation writes. */
export function getMutationTargetIds(mutation: Mutation): string[] {
  switch (mutation.type) {
    case 'createSettlement':
      return mutation.payments.map(({ id }) => id);
    case 'addPerson':
      return [mutation.person.id];
    case 'renamePerson':
      return [mutation.personId];
    case 'updateSeries':
    case 'stopSeries':
      return [mutation.seriesId];
    default:
      return 'id' in mutation ? [mutation.id] : getMutationGroupIds(mutation);
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True for an error status that sending the same mutation again cannot change. */
export function isFinalStatus(status: number): boolean {
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}
