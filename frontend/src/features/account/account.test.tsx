import { readSignInCode } from '@tallygrove/dev/testing/testControl';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { control, createUser } from '../../../testing/backend';
import { createTestDevice } from '../../../testing/createTestDevice';
import { fillField, launchApp, press, renderApp } from '../../../testing/renderApp';
import { createApiClient } from '../../api/createApiClient';
import { openSyncEngine } from '../../sync/openSyncEngine';

function waitForProfile(testUser, expectedFields) {
  return waitFor(async () =>
    expect((await testUser.fetchState()).account.user).toMatchObject(expectedFields),
  );
}

async function getPasswordSignInStatus({ http, user }, password) {
  return (await http.post('/auth/password', { email: user.email, password })).status;
}

describe('profile and preferences', () => {
  it('shows the saved name and payment details on the tab', async () => {
    await renderApp(await createUser(), '/account');

    await press('Edit profile');
    await fillField('Your name', 'Ana Silva');
    await fillField('Payment details', 'IBAN PT50 0002');
    await press('Save');

    expect(await screen.findByText('Ana Silva')).toBeOnTheScreen();
    expect(screen.getByText('IBAN PT50 0002')).toBeOnTheScreen();
  });

  it('saves the default currency', async () => {
    const ana = await createUser();
    await renderApp(ana, '/account');

    await press(/^Default currency/);
    await fillField('Search by name, code or sign', 'yen');
    await press('JPY, Japanese Yen', 'radio');

    await waitForProfile(ana, { defaultCurrency: 'JPY' });
  });

  it('sends a language chosen offline once the device reconnects', async () => {
    const ana = await createUser();
    const device = await createTestDevice(ana);
    device.setOffline(true);
    launchApp(device, '/account');
    await screen.findByText('You’re offline. Changes are saved on this device.');
    await press(/^Language/);
    await press('Deutsch', 'radio');

    device.setOffline(false);

    await waitForProfile(ana, { language: 'de' });
  });

  it('applies the dark theme at once', async () => {
    await renderApp(await createUser(), '/account');

    await press(/^Theme/);
    await press('Dark', 'radio');

    expect(screen.getByText('Ana')).toHaveStyle({ color: '#F7F5F0' });
  });

  it("opens the operator's privacy policy", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp(await createUser(), '/account');

    await press('Privacy policy', 'link');

    expect(openUrl).toHaveBeenCalledWith('https://tallygrove.example/privacy');
  });
});

describe('password', () => {
  it.each([
    { action: 'set', password: undefined, buttonName: 'Email me a code' },
    { action: 'recovered', password: 'correct horse', buttonName: 'Forgot it? Use an email code' },
  ])('is $action with an email code', async ({ password, buttonName }) => {
    const ana = await createUser({ password });
    await renderApp(ana, '/account/password');

    await press(buttonName);
    await screen.findByLabelText('Six-digit code');
    await fillField('Six-digit code', await readSignInCode(control, ana.user.email));
    await fillField('New password', 'battery staple');
    await press('Save password');

    await screen.findByText('Password saved');
    expect(await getPasswordSignInStatus(ana, 'battery staple')).toBe(200);
  });

  it.each([
    ['correct horse', 'battery staple', 'Password saved'],
    ['wrong password', 'battery staple', 'That password isn’t right for this email.'],
    ['correct horse', 'too short', 'Use at least 10 characters.'],
  ])('changed from "%s" to "%s" shows "%s"', async (currentPassword, newPassword, expectedText) => {
    await renderApp(await createUser({ password: 'correct horse' }), '/account/password');

    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await press('Save password');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('support', () => {
  it('confirms a sent message', async () => {
    await renderApp(await createUser(), '/account/support');

    await fillField('Your message', 'Where is my export?');
    await press('Send message');

    expect(await screen.findByText('Message sent')).toBeOnTheScreen();
  });

  it('keeps the message when sending fails', async () => {
    const device = await renderApp(await createUser(), '/account/support');
    await fillField('Your message', 'Where is my export?');
    device.setOffline(true);

    await press('Send message');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Tallygrove/);
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Where is my export?');
  });
});

describe('sign-out', () => {
  it("removes the account's data and token from the device", async () => {
    const ana = await createUser();
    await ana.createGroup({ name: 'Lisbon' });
    const { services } = await renderApp(ana);
    await screen.findByText('Lisbon');

    fireEvent.press(screen.getByText('Account'));
    await press('Sign out');
    await press('Yes, sign out');

    await screen.findByText('Share costs, stay friends');
    await waitFor(async () => expect(await services.tokenStore.read()).toBeNull());
    expect(await services.keyValueStore.listKeys('')).toEqual([]);
  });

  it('warns about an unsent change', async () => {
    const ana = await createUser();
    const { groupId } = await ana.createGroup();
    const device = await createTestDevice(ana);
    const engine = await openSyncEngine(
      device.services,
      createApiClient(device.services.apiUrl),
      ana.user,
    );
    await engine.enqueueMutation({ type: 'deleteGroup', groupId });
    await engine.close();
    device.setOffline(true);
    launchApp(device, '/account');

    await press('Sign out');

    expect(
      await screen.findByText(
        '1 change hasn’t been sent yet. If you sign out now, it will be lost.',
      ),
    ).toBeOnTheScreen();
  });

  it("revokes the other devices' sessions on request", async () => {
    const phone = await createUser();
    const tablet = await createUser({ email: phone.user.email });
    await renderApp(phone, '/account');

    await press('Sign out other devices');
    await press('Sign them out');

    await screen.findByText('Your other devices are signed out');
    expect((await tablet.http.get('/sync')).status).toBe(401);
  });
});

describe('deletion', () => {
  it('deletes the account after confirmation and returns to sign-in', async () => {
    const ana = await createUser({ password: 'correct horse' });
    await renderApp(ana, '/account/delete');

    await press('Delete my account');
    await press('Delete forever');

    await screen.findByText('Your account has been deleted');
    expect(screen.getByText('Share costs, stay friends')).toBeOnTheScreen();
    expect(await getPasswordSignInStatus(ana, 'correct horse')).toBe(401);
  });

  it('warns about an open balance', async () => {
    const ana = await createUser();
    await ana.addExpense(await ana.createGroup({ placeholderNames: ['Ben'] }));

    await renderApp(ana, '/account/delete');

    expect(await screen.findByText(/You aren’t settled up yet/)).toBeOnTheScreen();
  });
});
