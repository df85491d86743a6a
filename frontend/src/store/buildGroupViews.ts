import type { GroupData } from '@tallygrove/core/api/syncSchemas';
import type { User } from '@tallygrove/core/api/userSchemas';
import { applyMutation } from '@tallygrove/core/sync/applyMutation';
import type { ConfirmedState } from '@tallygrove/core/sync/applySyncPage';
import { getMutationGroupIds, getMutationTargetIds } from '@tallygrove/core/sync/mutations';
import { shallow } from 'zustand/vanilla/shallow';
import { isRefused, type QueueEntry } from '../sync/queueEntry';
import type { AppState, GroupView, SyncState } from './appStore';

const SYNC_STATE_BY_STATUS: Partial<Record<QueueEntry['status'], SyncState>> = {
  pending: 'local',
  conflicted: 'conflict',
};

function indexByGroupId(entries: QueueEntry[]): Map<string, QueueEntry[]> {
  const entriesByGroupId = new Map<string, QueueEntry[]>();
  for (const entry of entries) {
    for (const groupId of getMutationGroupIds(entry.mutation)) {
      const groupEntries = entriesByGroupId.get(groupId) ?? [];
      groupEntries.push(entry);
      entriesByGroupId.set(groupId, groupEntries);
    }
  }
  return entriesByGroupId;
}

/** `base` is a group's confirmed rows, or a view with the entries that precede `entries`. */
function applyEntries(
  base: (GroupData & Partial<GroupView>) | undefined,
  entries: QueueEntry[],
  user: User,
): GroupView | undefined {
  let data: GroupData | undefined = base;
  const syncStates = new Map(base?.syncStates);
  for (const entry of entries) {
    const { mutation, createdAt, acceptedVersion } = entry;
    if (!isRefused(entry))
      data = applyMutation(data, mutation, { user, createdAt, acceptedVersion });
    const syncState = SYNC_STATE_BY_STATUS[entry.status];
    if (syncState) getMutationTargetIds(mutation).forEach((id) => syncStates.set(id, syncState));
  }

  const me = data?.people.find(({ userId }) => userId === user.id);
  if (!data || !me) return undefined;
  return {
    ...data,
    me,
    peopleById: new Map(data.people.map((person) => [person.id, person])),
    syncStates,
  };
}

/**
 * Builds the views for new state. A group whose rows and entries are unchanged keeps its view.
 * Applying an entry reads every expense, so entries appended to the queue are applied to that view.
 */
export function buildGroupViews(
  previous: AppState,
  confirmed: ConfirmedState,
  entries: QueueEntry[],
): Map<string, GroupView> {
  const { user } = confirmed.account;
  const previousEntriesByGroupId = indexByGroupId(previous.queue.entries);
  const entriesByGroupId = indexByGroupId(entries);

  function buildView(groupId: string): GroupView | undefined {
    const data = confirmed.groups.get(groupId);
    const groupEntries = entriesByGroupId.get(groupId) ?? [];
    const appliedEntries = previousEntriesByGroupId.get(groupId) ?? [];
    const isPreviousViewValid =
      data === previous.confirmed.groups.get(groupId) &&
      appliedEntries.every((entry, index) => entry === groupEntries[index]);
    if (!isPreviousViewValid) return applyEntries(data, groupEntries, user);

    const previousView = previous.groups.get(groupId);
    const newEntries = groupEntries.slice(appliedEntries.length);
    return newEntries.length > 0 ? applyEntries(previousView, newEntries, user) : previousView;
  }

  const views = new Map<string, GroupView>();
  for (const groupId of new Set([...confirmed.groups.keys(), ...entriesByGroupId.keys()])) {
    const view = buildView(groupId);
    if (view) views.set(groupId, view);
  }
  return shallow(views, previous.groups) ? previous.groups : views;
}
