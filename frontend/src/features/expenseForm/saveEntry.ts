import type { ExpenseContent, SeriesScope } from '@tallygrove/core/api/expenseSchemas';
import { DomainError } from '@tallygrove/core/errors';
import { assertValidChange } from '@tallygrove/core/expenses/assertValidChange';
import { buildExpense } from '@tallygrove/core/expenses/buildExpense';
import { buildDefaultSplit } from '@tallygrove/core/expenses/defaultSplit';
import { applyEdit } from '@tallygrove/core/expenses/expenseTransitions';
import { LIMITS } from '@tallygrove/core/limits';
import { assertValidTemplate } from '@tallygrove/core/recurrence/assertValidTemplate';
import type { Mutation } from '@tallygrove/core/sync/mutations';
import { getDeviceTimeZone } from '../../i18n/deviceLocale';
import type { GroupView } from '../../store/appStore';
import { getBaseVersion } from '../../store/getBaseVersion';
import { selectActiveGroups } from '../../store/selectors';
import type { SyncEngine } from '../../sync/openSyncEngine';
import { isRefused } from '../../sync/queueEntry';
import type { EntryTarget } from './entryTarget';
import type { EntrySource } from './resolveEntrySource';

export interface SaveRequest {
  source: Pick<EntrySource, 'edited' | 'editedSeries' | 'refused'>;
  target: EntryTarget;
  expenseId: string;
  content: ExpenseContent;
  seriesScope: SeriesScope;
  setsDefaultSplit: boolean;
}

function assertValidRequest(
  { source: { edited }, expenseId, content, seriesScope }: SaveRequest,
  { group, me, people }: GroupView,
): void {
  const now = new Date().toISOString();
  const identity = {
    id: expenseId,
    groupId: group.id,
    createdBy: me.id,
    createdAt: now,
    creationSequence: 0,
  };
  const next = edited ? applyEdit(edited, content, now) : buildExpense(identity, content);
  assertValidChange(edited ?? null, next, people);
  if (content.recurrence !== 'none' && seriesScope === 'future')
    assertValidTemplate(content, people);
}

function buildMutation(
  { source: { edited, editedSeries }, expenseId, content, seriesScope }: SaveRequest,
  view: GroupView,
): Mutation {
  const groupId = view.group.id;
  if (editedSeries) return { type: 'updateSeries', groupId, seriesId: editedSeries.id, content };

  const request = { id: expenseId, groupId, content, timeZone: getDeviceTimeZone() };
  if (!edited) return { type: 'createExpense', ...request };
  const current = view.expenses.find(({ id }) => id === expenseId);
  return {
    type: 'updateExpense',
    ...request,
    seriesScope,
    baseVersion: getBaseVersion(edited, current),
  };
}

/** An earlier attempt can have stored the pair and then failed to store the entry. */
async function createMissingPair(engine: SyncEngine, { newPair }: EntryTarget): Promise<void> {
  const state = engine.store.getState();
  if (!newPair || state.groups.has(newPair.id)) return;
  if (selectActiveGroups(state).length >= LIMITS.userGroupCount)
    throw new DomainError(
      'user_group_limit',
      `group count must not exceed ${LIMITS.userGroupCount}`,
    );
  await engine.enqueueMutation({ type: 'createGroup', group: newPair });
}

/**
 * Validates and queues an entry. The entry itself is queued last, so that a call which throws can
 * be repeated.
 */
export async function saveEntry(engine: SyncEngine, request: SaveRequest): Promise<void> {
  const { source, target, content, setsDefaultSplit } = request;
  const { groups, queue } = engine.store.getState();
  const groupId = target.view.group.id;
  const view = groups.get(groupId) ?? target.view;
  assertValidRequest(request, view);

  await createMissingPair(engine, target);
  if (setsDefaultSplit && content.splitMode !== 'exact') {
    const defaultSplit = buildDefaultSplit(
      { splitMode: content.splitMode, shares: content.shares },
      view.people,
    );
    await engine.enqueueMutation({ type: 'setDefaultSplit', groupId, defaultSplit });
  }

  const mutation = buildMutation(request, view);
  // Another browser tab can have discarded the refused entry.
  const refusedEntry = queue.entries
    .filter(isRefused)
    .find(({ id }) => id === source.refused?.queueEntryId);
  if (refusedEntry) await engine.retryEntry(refusedEntry.id, mutation);
  else await engine.enqueueMutation(mutation);
}
