import { buildTransferContent, getExpenseContent } from '@tallygrove/core/expenses/expenseContent';
import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import type { Random } from '@tallygrove/core/testing/createRandom';
import {
  buildComment,
  buildCreation,
  buildDeletion,
  buildEdit,
  buildRestoration,
} from '@tallygrove/dev/testing/testMutations';
import type { GroupView } from '@tallygrove/frontend/src/store/appStore';
import { uuidv7 } from 'uuidv7';
import type { HeadlessDevice } from '../support/openHeadlessDevice.ts';
import type { SavedWrite, Simulation } from './simulationState.ts';

type PlannedWrite = Omit<SavedWrite, 'device' | 'entryId'>;

function listViews({ engine }: HeadlessDevice): GroupView[] {
  return [...engine.store.getState().groups.values()];
}

/** Splits between the user and a random subset of the members that the device knows. */
function pickParticipants(random: Random, { group, people, me }: GroupView) {
  const others = people.filter(
    (person) => person.id !== me.id && isActivePerson(person) && random.nextBoolean(0.4),
  );
  return { groupId: group.id, personIds: [me.id, ...others.map(({ id }) => id)] };
}

function pickAmount(random: Random) {
  return {
    amountMinor: random.nextInteger(1, 100_000),
    currency: random.pickItem(['EUR', 'JPY', 'BHD']),
  };
}

function planSettlement(random: Random, views: GroupView[]): PlannedWrite {
  const payments = views.map(({ group, people, me }) => ({
    id: uuidv7(),
    groupId: group.id,
    content: buildTransferContent({
      kind: 'payment',
      fromPersonId: me.id,
      toPersonId: random.pickItem(people.filter(({ id }) => id !== me.id)).id,
      date: '2027-01-05',
      notes: uuidv7(),
      ...pickAmount(random),
    }),
  }));
  return {
    mutation: { type: 'createSettlement', payments },
    recordKeys: payments.map(({ content }) => content.notes),
  };
}

function planWrite(random: Random, views: GroupView[]): PlannedWrite {
  const view = random.pickItem(views);
  const group = pickParticipants(random, view);
  const marker = uuidv7();
  const action =
    view.expenses.length === 0
      ? 'create'
      : random.pickItem(['create', 'create', 'edit', 'edit', 'edit', 'delete', 'comment', 'pay']);
  if (action === 'pay') return planSettlement(random, views);
  if (action === 'create')
    return {
      mutation: buildCreation(group, { ...pickAmount(random), notes: marker }),
      recordKeys: [marker],
    };

  // Few targets, so that edits often collide.
  const expense = random.pickItem([...view.expenses.slice(0, 2), ...view.expenses.slice(-1)]);
  const { id, version } = expense;
  if (action === 'comment')
    return { mutation: buildComment(group, id, marker), recordKeys: [marker] };
  if (expense.deletedAt)
    return {
      mutation: buildRestoration(group, id, version),
      recordKeys: [`restored ${id} ${view.me.id}`],
    };
  if (action === 'delete')
    return {
      mutation: buildDeletion(group, id, version),
      recordKeys: [`deleted ${id} ${view.me.id}`],
    };

  const content = {
    ...(expense.kind === 'payment' ? getExpenseContent(expense) : pickAmount(random)),
    notes: marker,
  };
  return {
    mutation: buildEdit(group, id, version, content),
    recordKeys: [marker],
    baseMarker: expense.notes,
  };
}

/** Saves a random write, built from what the device currently shows. */
export async function saveWrite(
  { random, savedWrites, countEvent }: Simulation,
  device: HeadlessDevice,
): Promise<void> {
  const views = listViews(device);
  if (views.length === 0) return;
  const write = planWrite(random, views);
  try {
    await device.engine.enqueueMutation(write.mutation);
  } catch (error) {
    if (error.name !== 'StorageError') throw error;
    return countEvent('failedSave');
  }
  savedWrites.push({
    ...write,
    device,
    entryId: device.engine.store.getState().queue.entries.at(-1).id,
  });
  countEvent(write.mutation.type);
}

/** The server refuses while the user has a balance. */
export async function leaveGroup(
  { random, countEvent }: Simulation,
  device: HeadlessDevice,
): Promise<void> {
  const views = listViews(device);
  if (views.length === 0) return;
  const { group, me } = random.pickItem(views);
  const { status } = await device.testUser.http.delete(`/groups/${group.id}/people/${me.id}`);
  if (status === 200) countEvent('leave');
}

/** Joins, or joins again, with a code from another device's user. */
export async function joinGroup(
  { random, devices, countEvent }: Simulation,
  device: HeadlessDevice,
): Promise<void> {
  const inviter = random.pickItem(devices);
  const view = listViews(inviter).find(
    ({ group }) => !device.engine.store.getState().groups.has(group.id),
  );
  if (!view) return;
  const invite = await inviter.testUser.http.post(`/groups/${view.group.id}/invite-code`, {});
  if (invite.status !== 200) return;
  const { status } = await device.testUser.http.post('/invite-codes/join', {
    code: invite.data.code,
  });
  if (status === 200) countEvent('join');
}
