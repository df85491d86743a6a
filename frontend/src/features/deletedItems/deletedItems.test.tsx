import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../testing/backend';
import { press, renderApp } from '../../../testing/renderApp';

async function createFlat() {
  const [ana, ben] = [await createUser(), await createUser({ name: 'Ben' })];
  const group = await ana.createGroup({ name: 'Flat', members: [ben] });
  return { ana, ben, group, groupId: group.groupId };
}

describe('Deleted items', () => {
  it('acceptance check 8: a restored group has its expenses and the same balances', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, { description: 'Taxi', amountMinor: 3000 });
    await renderApp(ana, `/group/${groupId}`);
    await press('Group settings');
    await press('Delete group');
    await press('Delete');

    fireEvent.press(await screen.findByText('Account'));
    await press('Deleted items');
    await press('Restore Flat');
    await press('Open');

    expect(await screen.findByText('Taxi')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Balances' })).toHaveTextContent(
      /you are owed\$15\.00/,
    );
  });

  it('offers a member who is not the creator Export but not Restore', async () => {
    const { ana, ben, groupId } = await createFlat();
    await ana.mutate({ type: 'deleteGroup', groupId });
    await renderApp(ben, `/group/${groupId}`);

    await press('Open Deleted items');

    expect(await screen.findByRole('button', { name: 'Export Flat' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore Flat' })).not.toBeOnTheScreen();
  });

  it('restores an expense', async () => {
    const { ana, ben, group, groupId } = await createFlat();
    const id = await ana.addExpense(group, { description: 'Taxi' });
    await ana.mutate({ type: 'deleteExpense', id, groupId, baseVersion: 1, seriesScope: 'single' });
    await renderApp(ben, '/account/deleted');

    await press('Restore Taxi');

    await waitFor(async () =>
      expect((await ana.fetchGroup(groupId)).expenses).toMatchObject([{ deletedAt: null }]),
    );
  });

  it('shows the days left to restore', async () => {
    const { ana, groupId } = await createFlat();
    await ana.mutate({ type: 'deleteGroup', groupId });

    await renderApp(ana, '/account/deleted');

    expect(await screen.findByText('90 days left')).toBeOnTheScreen();
  });
});
