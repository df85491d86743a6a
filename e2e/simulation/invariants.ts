import assert from 'node:assert/strict';
import { calculateBalances } from '@tallygrove/core/balances/calculateBalances';
import { sumBy } from '@tallygrove/core/money/sumBy';
import { isRefused } from '@tallygrove/frontend/src/sync/queueEntry';
import type { HeadlessDevice } from '../support/openHeadlessDevice.ts';
import type { SavedWrite, Simulation } from './simulationState.ts';

/** A write that has left the queue must have been applied. */
export function getOutcome({ device, entryId }: SavedWrite): string {
  return (
    device.engine.store.getState().queue.entries.find(({ id }) => id === entryId)?.status ??
    'applied'
  );
}

export async function assertDeviceEqualsServer({
  engine,
  testUser,
}: HeadlessDevice): Promise<void> {
  const { groups, queue } = engine.store.getState();
  const shownGroups = new Map(
    [...groups].map(([groupId, { me, peopleById, syncStates, ...rows }]) => [groupId, rows]),
  );
  assert.deepEqual(shownGroups, (await testUser.fetchState()).groups);
  assert.deepEqual(
    [...queue.entries.filter((entry) => !isRefused(entry)), ...queue.unreadableEntries],
    [],
  );
}

export function assertBalancesSumToZero({ engine }: HeadlessDevice): void {
  for (const { expenses } of engine.store.getState().groups.values()) {
    for (const balances of calculateBalances(expenses).values()) {
      assert.equal(
        sumBy([...balances.values()], (balanceMinor) => balanceMinor),
        0,
      );
    }
  }
}

function listExpectedKeys(write: SavedWrite): string[] {
  const outcome = getOutcome(write);
  if (outcome === 'applied') return write.recordKeys;
  return outcome === 'conflicted' && write.mutation.type === 'updateExpense'
    ? write.recordKeys.map((key) => `conflict ${key}`)
    : [];
}

/** The server holds one record for each applied write and each losing edit, and no other. */
export function assertAppliedExactlyOnce({ savedWrites, serverRecords }: Simulation): void {
  assert.deepEqual(
    [...serverRecords.values()].map(({ key }) => key).sort(),
    savedWrites.flatMap(listExpectedKeys).sort(),
  );
}

/** Each applied edit replaced the content that its author saw, never an unseen edit. */
export function assertNoLostUpdates({ savedWrites, serverRecords }: Simulation): void {
  const editsByMarker = new Map(
    savedWrites.filter(({ baseMarker }) => baseMarker).map((write) => [write.recordKeys[0], write]),
  );

  function getExpectedBase({ baseMarker }: SavedWrite): string {
    const baseEdit = editsByMarker.get(baseMarker);
    return baseEdit && getOutcome(baseEdit) === 'rejected' ? getExpectedBase(baseEdit) : baseMarker;
  }

  for (const { key, previousMarker } of serverRecords.values()) {
    const edit = editsByMarker.get(key);
    if (edit)
      assert.equal(
        previousMarker,
        getExpectedBase(edit),
        `edit ${key} replaced content that its author did not see`,
      );
  }
}
