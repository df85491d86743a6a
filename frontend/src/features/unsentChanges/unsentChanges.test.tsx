import { createTestContent } from '@tallygrove/core/testing/factories';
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

function buildCreation(options) {
  const { groupId, personIds } = group;
  const content = createTestContent({ paidBy: personIds[0], splitBetween: personIds, ...options });
  return { type: 'createExpense', id: uuidv7(), groupId, content, timeZone: 'UTC' };
}

function buildEdit(id, amountMinor) {
  return {
    ...buildCreation({ amountMinor }),
    type: 'updateExpense',
    id,
    baseVersion: 1,
    seriesScope: 'single',
  };
}

function buildDeletion(id) {
  return {
    type: 'deleteExpense',
    id,
    groupId: group.groupId,
    baseVersion: 1,
    seriesScope: 'single',
  };
}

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
  await launchWithQueue([buildCreation({ description: 'Taxi' })]);
  await screen.findByText('Add “Taxi”');

  device.setOffline(false);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

describe('a conflict', () => {
  it('applies my edit on the current version', async () => {
    const id = await ana.addExpense(group);
    await ana.mutate(buildEdit(id, 2000));
    await launchWithQueue([buildEdit(id, 1500)]);
    await screen.findByLabelText('Amount: from $20.00 to $15.00');

    await press('Apply mine');

    await expectServerExpenses([{ amountMinor: 1500, version: 3 }]);
  });

  it('applies my deletion on the current version', async () => {
    const id = await ana.addExpense(group);
    await ana.mutate(buildEdit(id, 2000));
    await launchWithQueue([buildDeletion(id)]);
    await screen.findByText('Delete “Dinner”');

    await press('Apply mine');

    await expectServerExpenses([{ deletedAt: expect.any(String) }]);
  });

  it('restores a deleted expense to apply my edit', async () => {
    const id = await ana.addExpense(group);
    await ana.mutate(buildDeletion(id));
    await launchWithQueue([buildEdit(id, 1500)]);

    await press('Restore and apply mine');

    await expectServerExpenses([{ amountMinor: 1500, deletedAt: null }]);
  });
});

describe('an expense that is rejected because Ben was removed', () => {
  beforeEach(async () => {
    await ana.http.delete(`/groups/${group.groupId}/people/${group.personIds[1]}`);
  });

  it('shows the reason', async () => {
    await launchWithQueue([buildCreation()]);

    expect(await screen.findByText(/someone who has left the group/)).toBeOnTheScreen();
  });

  it('is sent after adding Ben back', async () => {
    await launchWithQueue([buildCreation({ description: 'Taxi' })]);

    await press('Add Ben back');

    await expectServerExpenses([{ description: 'Taxi' }]);
  });

  it('is sent after editing Ben out of the split', async () => {
    await launchWithQueue([buildCreation()]);

    await press('Edit');
    await press(/Ben/, 'checkbox');
    await press('Save');

    await expectServerExpenses([{ shares: [{ personId: group.personIds[0], owedMinor: 1000 }] }]);
  });

  it('is discarded with the dependants that the confirmation names', async () => {
    const creation = buildCreation({ description: 'Taxi' });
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

it('sends an entry again that was lost in a server restore', async () => {
  await launchWithQueue([buildCreation({ description: 'Taxi' })], {
    status: 'rejected',
    error: { code: 'missing_after_restore', message: '' },
  });

  await press('Send again');

  await expectServerExpenses([{ description: 'Taxi' }]);
});

it('lists an unreadable entry until it is discarded', async () => {
  await launchWithQueue([buildCreation()], { formatVersion: 99 });
  await screen.findByText('A change that can’t be read');

  await press('Discard: A change that can’t be read');
  await press('Discard change');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});
