import {
  fetchInviteCode,
  fetchPerson,
  inviteByEmail,
  requestJoin,
} from '@tallygrove/dev/testing/memberRequests';
import { readSignInCode } from '@tallygrove/dev/testing/testControl';
import { generateTestEmail } from '@tallygrove/dev/testing/testUser';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { control, createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';

const DISPLAYED_CODE_PATTERN = /^[2-9A-Z]{4} [2-9A-Z]{4}$/;

/** Ana's group with the placeholder Benny and one expense. Ben is not a member. */
async function createFlat() {
  const ana = await createUser();
  const ben = await createUser({ name: 'Ben' });
  const group = await ana.createGroup({ placeholderNames: ['Benny'] });
  await ana.addExpense(group, { description: 'Dinner' });
  const { groupId, personIds } = group;
  return { ana, ben, groupId, bennyId: personIds[1], code: await fetchInviteCode(ana, groupId) };
}

async function readDisplayedCode() {
  return (await screen.findByText(DISPLAYED_CODE_PATTERN)).props.children.replace(' ', '');
}

describe('invite', () => {
  it('passes the link to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { ana, groupId, code } = await createFlat();
    await renderApp(ana, `/group/${groupId}/invite`);

    await press('Share');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/join/${code}`) });
  });

  it('shows a new code after a reset', async () => {
    const { ana, groupId, code } = await createFlat();
    await renderApp(ana, `/group/${groupId}/invite`);

    await press('Reset code');
    await press('Replace code');

    await waitFor(async () => expect(await readDisplayedCode()).not.toBe(code));
  });

  it('invites an existing placeholder by email', async () => {
    const { ana, ben, groupId } = await createFlat();
    await renderApp(ana, `/group/${groupId}/invite`);

    await press(/Benny/);
    await fillField('Or invite by email', ben.user.email);
    await press('Send invitation');

    await screen.findByText(`Invitation sent to ${ben.user.email}`);
    expect((await ben.fetchState()).account.invitations).toMatchObject([{ groupName: 'Flat' }]);
  });
});

describe('join', () => {
  it('keeps an invite link through sign-up', async () => {
    const { code } = await createFlat();
    const email = generateTestEmail();
    await renderApp(undefined, `/join/${code}`);

    await fillField('Email', email);
    await press('Email me a code');
    await screen.findByText('Check your email');
    await fillField('Six-digit code', await readSignInCode(control, email));
    await fillField('Your name', 'Ben');
    await press('Continue');

    expect(await screen.findByText('Which one are you?')).toBeOnTheScreen();
  });

  it('claims a placeholder from a pasted link', async () => {
    const { ben, groupId, bennyId, code } = await createFlat();
    await renderApp(ben, '/join');

    await fillField('Invite code', `https://tallygrove.example/join/${code.toLowerCase()}`);
    await press(/Benny/, 'radio');
    await press('Join group');

    expect(await screen.findByText('Dinner')).toBeOnTheScreen();
    expect((await fetchPerson(ben, groupId, bennyId)).userId).toBe(ben.user.id);
  });

  it('keeps a wrong code in its field', async () => {
    await renderApp(await createUser(), '/join');

    await fillField('Invite code', 'abcd0000');

    expect(await screen.findByText(/We don’t know that code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD 0000');
  });

  it('removes the choice of a placeholder that someone else claimed first', async () => {
    const { ben, bennyId, code } = await createFlat();
    await renderApp(ben, `/join/${code}`);
    await press(/Benny/, 'radio');
    await requestJoin(await createUser({ name: 'Cleo' }), code, bennyId);

    await press('Join group');

    await screen.findByText('Someone has already joined as this person.');
    await waitFor(() => expect(screen.queryByText('Benny')).not.toBeOnTheScreen());
  });
});

describe('add friend', () => {
  it('sends a private invitation by email', async () => {
    const ben = await createUser({ name: 'Ben' });
    await renderApp(await createUser(), '/new-friend');

    await fillField('Their email', ben.user.email);
    await press('Add and invite');

    await waitFor(async () =>
      expect((await ben.fetchState()).account.invitations).toMatchObject([
        { inviterName: 'Ana', isPrivatePair: true },
      ]),
    );
  });

  it("refuses the user's own address", async () => {
    const ana = await createUser();
    await renderApp(ana, '/new-friend');

    await fillField('Their email', ana.user.email.toUpperCase());
    await press('Add and invite');

    expect(await screen.findByText(/That’s your own address/)).toBeOnTheScreen();
  });

  it('opens the existing friend in place of adding their name again', async () => {
    const { ana } = await createFlat();
    await renderApp(ana, '/friends');
    await screen.findByText('Benny');
    await press('Add friend');

    await press('Name only', 'radio');
    await fillField('Their name', ' benny ');
    fireEvent(screen.getByLabelText('Their name'), 'submitEditing');
    await press('Go to Benny');

    expect(await screen.findByText('Dinner')).toBeOnTheScreen();
  });

  it('refuses an address that is already invited under another name', async () => {
    const ana = await createUser();
    const email = generateTestEmail();
    const { groupId, personIds } = await ana.createGroup({ placeholderNames: ['Benny'] });
    await ana.http.post(`/groups/${groupId}/people/${personIds[1]}/invitation`, { email });
    await renderApp(ana, '/friends');
    await screen.findByText('Benny');
    await press('Add friend');

    await fillField('Their name', 'Benjamin');
    await fillField('Their email', email.toUpperCase());
    await press('Add and invite');

    expect(await screen.findByText('Benny is already your friend')).toBeOnTheScreen();
  });

  it('shows when the friend has used their code', async () => {
    await renderApp(await createUser(), '/new-friend');
    await press('Code', 'radio');
    await fillField('Their name', 'Benny');
    await press('Add and get a code');

    await requestJoin(await createUser({ name: 'Ben' }), await readDisplayedCode());

    expect(await screen.findByText('Ben has joined')).toBeOnTheScreen();
  });
});

describe('invitation list', () => {
  async function renderInvitation() {
    const { ana, ben, groupId } = await createFlat();
    await inviteByEmail(ana, groupId, ben.user.email);
    await renderApp(ben, '/friends');
  }

  it('opens the group on accept', async () => {
    await renderInvitation();

    await press('Accept: Flat');

    expect(await screen.findByText('Dinner')).toBeOnTheScreen();
  });

  it('removes the invitation on decline', async () => {
    await renderInvitation();

    await press('Decline: Flat');

    await screen.findByText('Invitation declined');
    expect(screen.queryByText('Flat')).not.toBeOnTheScreen();
  });
});
