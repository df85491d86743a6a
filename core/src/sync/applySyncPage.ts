import type { AccountData, GroupChanges, GroupData, SyncPage } from '../api/syncSchemas.ts';
import type { User } from '../api/userSchemas.ts';
import { compareStrings } from '../compareStrings.ts';

/** Everything that a device has received from the server. */
export interface ConfirmedState {
  /** Null before the first complete sync. */
  cursor: string | null;
  epoch: string | null;
  account: AccountData;
  /** Expenses and comments are in creation order; people and series are in id order. */
  groups: Map<string, GroupData>;
  unreadActivityCount: number;
}

export function createEmptyState(user: User): ConfirmedState {
  return {
    cursor: null,
    epoch: null,
    account: { user, budgets: [], invitations: [] },
    groups: new Map(),
    unreadActivityCount: 0,
  };
}

function compareById(left: { id: string }, right: { id: string }): number {
  return compareStrings(left.id, right.id);
}

function compareByCreation(
  left: { creationSequence: number },
  right: { creationSequence: number },
): number {
  return left.creationSequence - right.creationSequence;
}

/** Returns `rows` itself when nothing changed, so that values derived from it stay cached. */
function mergeRows<Row extends { id: string }>(
  rows: Row[] = [],
  changedRows: Row[],
  compareRows: (left: Row, right: Row) => number,
): Row[] {
  if (changedRows.length === 0) return rows;
  const sortedRows = [...changedRows].sort(compareRows);
  // A row's sort key never changes, so rows that follow the last one replace none.
  const lastRow = rows.at(-1);
  if (!lastRow || sortedRows.every((row) => compareRows(lastRow, row) < 0))
    return rows.concat(sortedRows);

  const changedIds = new Set(changedRows.map(({ id }) => id));
  return rows
    .filter(({ id }) => !changedIds.has(id))
    .concat(sortedRows)
    .sort(compareRows);
}

function mergeGroupChanges(cached: GroupData | undefined, changes: GroupChanges): GroupData {
  const base = changes.isSnapshot ? undefined : cached;
  return {
    group: changes.group,
    people: mergeRows(base?.people, changes.people, compareById),
    expenses: mergeRows(base?.expenses, changes.expenses, compareByCreation),
    comments: mergeRows(base?.comments, changes.comments, compareByCreation),
    series: mergeRows(base?.series, changes.series, compareById),
  };
}

/** The result is consistent only after a page whose `hasMore` is false. */
export function applySyncPage(state: ConfirmedState, page: SyncPage): ConfirmedState {
  const currentGroupIds = new Set(page.groupIds);
  const groups = new Map([...state.groups].filter(([groupId]) => currentGroupIds.has(groupId)));
  for (const changes of page.changes) {
    groups.set(changes.group.id, mergeGroupChanges(groups.get(changes.group.id), changes));
  }
  return {
    cursor: page.cursor,
    epoch: page.epoch,
    account: page.account ?? state.account,
    groups,
    unreadActivityCount: page.unreadActivityCount,
  };
}
