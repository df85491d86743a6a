import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../testing/backend';
import { launchApp, press, renderApp } from '../../../testing/renderApp';

async function createSharedGroup() {
  const ana = await createUser();
  const ben = await createUser({ name: 'Ben' });
  return { ana, ben, group: await ana.createGroup({ name: 'Flat', members: [ben] }) };
}

function waitForUnreadCount(testUser, expectedCount) {
  return waitFor(async () =>
    expect((await testUser.fetchState()).unreadActivityCount).toBe(expectedCount),
  );
}

it('shows the empty state to a new user', async () => {
  await renderApp(await createUser(), '/feed');

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

it("shows another member's expense without a refresh", async () => {
  const { ana, ben, group } = await createSharedGroup();
  await renderApp(ana, '/feed');
  await screen.findByText('You created the group');

  await ben.addExpense(group, { description: 'Taxi', paidBy: group.personIds[1] });

  expect(await screen.findByText('Ben added “Taxi”')).toBeOnTheScreen();
  expect(screen.getByText('You owe $5.00')).toBeOnTheScreen();
});

it('marks shown events as read and keeps their dot', async () => {
  const { ana, ben, group } = await createSharedGroup();
  await ben.addExpense(group);

  await renderApp(ana, '/feed');

  await waitForUnreadCount(ana, 0);
  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
});

it('removes the dot after the user visits another tab', async () => {
  const { ana, ben, group } = await createSharedGroup();
  await ben.addExpense(group);
  await renderApp(ana, '/feed');
  await waitForUnreadCount(ana, 0);

  fireEvent.press(screen.getByText('Groups'));
  await screen.findByText('New group');
  fireEvent.press(screen.getByText('Activity'));

  await screen.findByText('Ben added “Dinner”');
  await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
});

it('opens a deleted expense from its event', async () => {
  const { ana, ben, group } = await createSharedGroup();
  const id = await ben.addExpense(group, { notes: 'Table by the window' });
  await ben.mutate({
    type: 'deleteExpense',
    id,
    groupId: group.groupId,
    baseVersion: 1,
    seriesScope: 'single',
  });
  await renderApp(ana, '/feed');

  await press(/Ben deleted “Dinner”/);

  expect(await screen.findByText('Table by the window')).toBeOnTheScreen();
});

describe('with an unread event on the second page', () => {
  async function openFirstPage() {
    const { ana, ben, group } = await createSharedGroup();
    await ben.addExpense(group);
    const ownGroup = await ana.createGroup();
    await Promise.all(Array.from({ length: 30 }, () => ana.addExpense(ownGroup)));
    await renderApp(ana, '/feed');
    await screen.findByRole('button', { name: 'Mark all as read' });
    await waitForUnreadCount(ana, 1);
    return ana;
  }

  it('marks it as read once the end of the list loads its page', async () => {
    const ana = await openFirstPage();

    fireEvent(screen.getAllByText('You added “Dinner”')[0], 'endReached');

    await waitForUnreadCount(ana, 0);
  });

  it('marks it as read with "Mark all as read"', async () => {
    const ana = await openFirstPage();

    await press('Mark all as read');

    await waitForUnreadCount(ana, 0);
  });
});

describe('launched offline', () => {
  async function launchOffline() {
    const { ana, ben, group } = await createSharedGroup();
    await ben.addExpense(group, { description: 'Taxi' });
    const device = await renderApp(ana);
    await screen.findByText('Flat');
    screen.unmount();
    device.setOffline(true);
    launchApp(device, '/feed');
    await screen.findByText(/The full feed needs a connection/);
    return device;
  }

  it('lists the expenses stored on the device', async () => {
    await launchOffline();

    expect(await screen.findByText('Ben added “Taxi”')).toBeOnTheScreen();
  });

  it('loads the full feed on reconnection', async () => {
    const device = await launchOffline();

    device.setOffline(false);

    expect(await screen.findByText('You created the group')).toBeOnTheScreen();
  });
});
