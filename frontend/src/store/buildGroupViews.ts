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
      entriesByGroupId.set(groupId, [...(entriesByGroupId.get(groupId) ?? []), entry]);
    }
  }
  return entriesByGroupId;
}

function buildGroupView(
  confirmedData: GroupData | undefined,
  entries: QueueEntry[],
  user: User,
): GroupView | undefined {
  let data = confirmedData;
  const syncStates = new Map<string, SyncState>();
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

/** Builds the views for new state. A group whose rows and entries are unchanged keeps its view. */
export function buildGroupViews(
  previous: AppState,
  confirmed: ConfirmedState,
  entries: QueueEntry[],
): Map<string, GroupView> {
  const previousEntries = indexByGroupId(previous.queue.entries);
  const currentEntries = indexByGroupId(entries);
  const views = new Map<string, GroupView>();

  for (const groupId of new Set([...confirmed.groups.keys(), ...currentEntries.keys()])) {
    const data = confirmed.groups.get(groupId);
    const groupEntries = currentEntries.get(groupId);
    const isUnchanged =
      data === previous.confirmed.groups.get(groupId) &&
      shallow(groupEntries, previousEntries.get(groupId));
    const view = isUnchanged
      ? previous.groups.get(groupId)
      : buildGroupView(data, groupEntries ?? [], confirmed.account.user);
    if (view) views.set(groupId, view);
  }
  return shallow(views, previous.groups) ? previous.groups : views;
}
