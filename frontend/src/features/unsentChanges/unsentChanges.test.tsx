import { buildCreation, buildDeletion, buildEdit } from '@tallygrove/dev/testing/testMutations';
import { screen, waitFor } from '@testing-library/react-native';
import { uuidv7 } from 'uuidv7';
import { createUser } from '../../../testing/backend';
import { createTestDevice } from '../../../testing/createTestDevice';
import { launchApp, press } from '../../../testing/renderApp';
import { createQueueStorage } from '../../sync/createQueueStorage';
import { QUEUE_FORMAT_VERSION } from '../../sync/queueEntry';

let ana;
let group;
let device;

beforeEach(async () => {
  ana = await createUser({ name: 'Ana' });
  group = await ana.createGroup({ placeholderNames: ['Ben'] });
  device = await createTestDevice(ana);
});

/** Opens Unsent changes on a device that saved `mutations` in an earlier run. */
async function launchWithQueue(mutations, entryOverrides) {
  const queue = createQueueStorage(device.services.keyValueStore, ana.user.id);
  for (const [position, mutation] of mutations.entries()) {
    await queue.write({
      formatVersion: QUEUE_FORMAT_VERSION,
      id: uuidv7(),
      mutationId: uuidv7(),
      position,
      createdAt: '2027-01-05T12:00:00.000Z',
      status: 'pending',
      mutation,
      ...entryOverrides,
    });
  }
  launchApp(device, '/account/unsent');
}

function expectServerExpenses(expectedExpenses) {
  return waitFor(async () =>
    expect((await ana.fetchGroup(group.groupId)).expenses).toMatchObject(expectedExpenses),
  );
}

it('lists a pending change until it is sent', async () => {
  device.setOffline(true);
  await launchWithQueue([buildCreation(group, { description: 'Taxi' })]);
  await screen.findByText('Add “Taxi”');

  device.setOffline(false);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

describe('a conflict', () => {
  it('applies my edit on the current version', async () => {
    const id = await ana.addExpense(group);
    await ana.mutate(buildEdit(group, id, 1, { amountMinor: 2000 }));
    await launchWithQueue([buildEdit(group, id, 1, { amountMinor: 1500 })]);
    await screen.findByLabelText('Amount: from $20.00 to $15.00');

    await press('Apply mine');

    await expectServerExpenses([{ amountMinor: 1500, version: 3 }]);
  });

  it('applies my deletion on the current version', async () => {
    const id = await ana.addExpense(group);
    await ana.mutate(buildEdit(group, id, 1, { amountMinor: 2000 }));
    await launchWithQueue([buildDeletion(group, id, 1)]);
    await screen.findByText('Delete “Dinner”');

    await press('Apply mine');

    await expectServerExpenses([{ deletedAt: expect.any(String) }]);
  });

  it('restores a deleted expense to apply my edit', async () => {
    const id = await ana.addExpense(group);
    await ana.mutate(buildDeletion(group, id, 1));
    await launchWithQueue([buildEdit(group, id, 1, { amountMinor: 1500 })]);

    await press('Restore and apply mine');

    await expectServerExpenses([{ amountMinor: 1500, deletedAt: null }]);
  });
});

describe('an expense that is rejected because Ben was removed', () => {
  beforeEach(async () => {
    await ana.http.delete(`/groups/${group.groupId}/people/${group.personIds[1]}`);
  });

  it('shows the reason', async () => {
    await launchWithQueue([buildCreation(group)]);

    expect(await screen.findByText(/someone who has left the group/)).toBeOnTheScreen();
  });

  it('is sent after adding Ben back', async () => {
    await launchWithQueue([buildCreation(group, { description: 'Taxi' })]);

    await press('Add Ben back');

    await expectServerExpenses([{ description: 'Taxi' }]);
  });

  it('is sent after editing Ben out of the split', async () => {
    await launchWithQueue([buildCreation(group)]);

    await press('Edit');
    await press(/Ben/, 'checkbox');
    await press('Save');

    await expectServerExpenses([{ shares: [{ personId: group.personIds[0], owedMinor: 1000 }] }]);
  });

  it('is discarded with the dependants that the confirmation names', async () => {
    const creation = buildCreation(group, { description: 'Taxi' });
    const { id: expenseId, groupId } = creation;
    await launchWithQueue([
      creation,
      { type: 'createComment', id: uuidv7(), groupId, expenseId, text: 'To the airport' },
    ]);
    await screen.findByText('This is waiting for an earlier change: Add “Taxi”');

    await press('Discard: Add “Taxi”');
    await screen.findByText(/will be discarded too: • Comment on “Taxi”/);
    await press('Discard change');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });
});

it('sends a rejected series edit after editing a removed person out of it', async () => {
  const {
    groupId,
    personIds: [anaId, benId],
  } = group;
  const monthlyBill = { recurrence: 'monthly', date: '2150-01-31' };
  await ana.addExpense(group, { ...monthlyBill, splitBetween: [anaId] });
  await ana.http.delete(`/groups/${groupId}/people/${benId}`);
  const [{ id: seriesId }] = (await ana.fetchGroup(groupId)).series;
  const { content } = buildCreation(group, { ...monthlyBill, amountMinor: 2000 });
  await launchWithQueue([{ type: 'updateSeries', groupId, seriesId, content }]);

  await press('Edit');
  await press(/Ben/, 'checkbox');
  await press('Save');

  await waitFor(async () =>
    expect((await ana.fetchGroup(groupId)).series[0].template.shares).toMatchObject([
      { personId: anaId, owedMinor: 2000 },
    ]),
  );
});

it('sends an entry again that was lost in a server restore', async () => {
  await launchWithQueue([buildCreation(group, { description: 'Taxi' })], {
    status: 'rejected',
    error: { code: 'missing_after_restore', message: '' },
  });

  await press('Send again');

  await expectServerExpenses([{ description: 'Taxi' }]);
});

it('lists an unreadable entry until it is discarded', async () => {
  await launchWithQueue([buildCreation(group)], { formatVersion: 99 });
  await screen.findByText('A change that can’t be read');

  await press('Discard: A change that can’t be read');
  await press('Discard change');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
