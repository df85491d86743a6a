import {
  fetchInviteCode,
  fetchPerson,
  requestJoin,
  requestRemoval,
} from '@tallygrove/dev/testing/memberRequests';
import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../testing/backend';
import { fillField, launchApp, press, renderApp } from '../../../testing/renderApp';

async function addMember(text) {
  await fillField('Add by name or email', text);
  await press('Add member');
  await waitFor(() => expect(screen.getByLabelText('Add by name or email')).toHaveDisplayValue(''));
}

function waitForServerGroup(member, name) {
  return waitFor(async () => {
    const { groups } = await member.fetchState();
    const data = [...groups.values()].find(({ group }) => group.name === name);
    expect(data).toBeDefined();
    return data;
  });
}

/** Ana's group with the member Ben and the placeholder Cleo. */
async function createFlat() {
  const ana = await createUser();
  const ben = await createUser({ name: 'Ben' });
  const group = await ana.createGroup({ members: [ben], placeholderNames: ['Cleo'] });
  const [, benId, cleoId] = group.personIds;
  const { groupId } = group;
  return { ana, ben, group, groupId, benId, cleoId, settingsPath: `/group/${groupId}/settings` };
}

describe('new group', () => {
  it('acceptance check 1: a new group with two placeholders is listed with balance 0', async () => {
    const device = await renderApp(await createUser());
    await screen.findByText('No groups yet — create one');

    await press('New group');
    await fillField('Group name', 'Flat');
    await addMember('Ben');
    await addMember('Cleo');
    await press('Create group');
    await screen.findByText('No expenses yet');
    screen.unmount();
    launchApp(device);

    expect(await screen.findByRole('button', { name: /Flat/ })).toHaveTextContent(
      /3 members.*\$0\.00/,
    );
  });

  it('requires a name', async () => {
    await renderApp(await createUser(), '/new-group');

    await press('Create group');

    expect(await screen.findByText('Give the group a name.')).toBeOnTheScreen();
  });

  it('keeps an invalid email in its field', async () => {
    await renderApp(await createUser(), '/new-group');

    await fillField('Group name', 'Flat');
    await fillField('Add by name or email', 'ben@');
    await press('Create group');

    expect(await screen.findByText(/Enter one email address/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add by name or email')).toHaveDisplayValue('ben@');
  });

  it('includes a member who was typed but not added', async () => {
    const ana = await createUser();
    await renderApp(ana, '/new-group');

    await fillField('Group name', 'Lisbon');
    await fillField('Add by name or email', 'Ben');
    await press('Create group');

    expect((await waitForServerGroup(ana, 'Lisbon')).people).toMatchObject([
      { name: 'Ana' },
      { name: 'Ben' },
    ]);
  });

  it('keeps the identities of friends from another group', async () => {
    const { ana, ben, cleoId } = await createFlat();
    await renderApp(ana, '/new-group');

    await fillField('Group name', 'Lisbon');
    await press('Choose from friends');
    await press(/Ben/, 'checkbox');
    await press(/Cleo/, 'checkbox');
    await press('Add 2 friends');
    await screen.findByLabelText('Remove Cleo');
    await press('Create group');

    expect((await waitForServerGroup(ana, 'Lisbon')).people).toMatchObject([
      { userId: ana.user.id },
      { userId: ben.user.id },
      { contactId: cleoId },
    ]);
  });

  it('suggests a friend whose name is typed without its accent', async () => {
    const ana = await createUser();
    await ana.createGroup({ placeholderNames: ['Chloé'] });
    await renderApp(ana, '/new-group');

    await fillField('Add by name or email', 'chloe');

    expect(await screen.findByRole('button', { name: 'Add your friend Chloé' })).toBeOnTheScreen();
  });

  it('sends the invitation of a group created offline after reconnecting', async () => {
    const ana = await createUser();
    const ben = await createUser({ name: 'Ben' });
    const device = await renderApp(ana, '/new-group');
    await fillField('Group name', 'Lisbon');
    device.setOffline(true);

    await addMember(ben.user.email);
    await press('Create group');
    await screen.findByText('No expenses yet');
    device.setOffline(false);

    await waitForServerGroup(ana, 'Lisbon');
    expect((await ben.fetchState()).account.invitations).toMatchObject([{ groupName: 'Lisbon' }]);
  });
});

describe('group settings', () => {
  it('saves the name and type', async () => {
    const { ana, settingsPath } = await createFlat();
    await renderApp(ana, settingsPath);

    await fillField('Group name', 'Lisbon');
    await press('Trip', 'radio');
    await press('Save');

    expect((await waitForServerGroup(ana, 'Lisbon')).group.type).toBe('trip');
  });

  it('hides the form and deletion from other members', async () => {
    const { ben, settingsPath } = await createFlat();

    await renderApp(ben, settingsPath);

    await screen.findByText(/Only Ana, the group’s creator/);
    expect(screen.queryByLabelText('Group name')).not.toBeOnTheScreen();
    expect(screen.queryByText('Delete group')).not.toBeOnTheScreen();
  });

  it('renames a placeholder', async () => {
    const { ana, groupId, cleoId, settingsPath } = await createFlat();
    await renderApp(ana, settingsPath);

    await press(/Cleo/);
    await fillField('Name', 'Chloé');
    await press('Rename');

    await waitFor(async () => expect((await fetchPerson(ana, groupId, cleoId)).name).toBe('Chloé'));
  });

  it('refuses to remove a member with a balance', async () => {
    const { ana, group, settingsPath } = await createFlat();
    await ana.addExpense(group);
    await renderApp(ana, settingsPath);

    await press(/Ben/);
    await press('Remove from group');

    expect(await screen.findByText('Settle balance first')).toBeOnTheScreen();
  });

  it('lists a removed member under former members', async () => {
    const { ana, settingsPath } = await createFlat();
    await renderApp(ana, settingsPath);

    await press(/Ben/);
    await press('Remove from group');
    await press('Remove');

    expect(await screen.findByRole('button', { name: 'Add Ben back' })).toBeOnTheScreen();
  });

  it('adds a former member back', async () => {
    const { ana, ben, groupId, benId, settingsPath } = await createFlat();
    await requestRemoval(ana, groupId, benId);
    await renderApp(ana, settingsPath);

    await press('Add Ben back');

    await screen.findByText('Ben is back in the group');
    expect(await fetchPerson(ben, groupId, benId)).toMatchObject({ removedAt: null });
  });

  it('undoes a claim', async () => {
    const { ana, groupId, cleoId, settingsPath } = await createFlat();
    await requestJoin(
      await createUser({ name: 'Dev' }),
      await fetchInviteCode(ana, groupId),
      cleoId,
    );
    await renderApp(ana, settingsPath);

    await press(/Dev/);
    await press(/Not the right person/);
    await press('Undo joining');

    expect(await screen.findByRole('button', { name: /Cleo/ })).toHaveTextContent(
      /Hasn’t joined yet/,
    );
  });

  it('transfers the creator role', async () => {
    const { ana, settingsPath } = await createFlat();
    await renderApp(ana, settingsPath);

    await press(/Ben/);
    await press('Make creator');
    await press('Pass on the role');

    expect(await screen.findByText(/Only Ben, the group’s creator/)).toBeOnTheScreen();
  });

  it('returns to an empty group list after leaving', async () => {
    const { ben, settingsPath } = await createFlat();
    await renderApp(ben, settingsPath);

    await press('Leave group');
    await press('Leave');

    expect(await screen.findByText('No groups yet — create one')).toBeOnTheScreen();
  });

  it('warns about open balances before deleting', async () => {
    const { ana, group, settingsPath } = await createFlat();
    await ana.addExpense(group);
    await renderApp(ana, settingsPath);

    await press('Delete group');

    expect(await screen.findByText(/People still owe money/)).toBeOnTheScreen();
  });

  it('restores a deleted group with Undo', async () => {
    const { ana, settingsPath } = await createFlat();
    await renderApp(ana, settingsPath);
    await press('Delete group');
    await press('Delete');
    await screen.findByText('No groups yet — create one');

    await press('Undo');

    expect(await screen.findByText('Flat')).toBeOnTheScreen();
  });
});
