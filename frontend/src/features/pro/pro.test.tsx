import { formatFakeReceipt } from '@tallygrove/dev/fakes/fakeReceipt';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createUser } from '../../../testing/backend';
import { createTestDevice } from '../../../testing/createTestDevice';
import { launchApp, press, renderApp } from '../../../testing/renderApp';

const SEARCH_PLACEHOLDER = 'Search all your expenses';

function createReceipt({ user }) {
  return { store: 'app_store', receipt: formatFakeReceipt(user.id, new Date(2190, 5, 15, 12)) };
}

/** Launches the app with some methods of the fake store replaced. */
async function launchWithStore(testUser, path, billingOverrides) {
  const device = await createTestDevice(testUser);
  Object.assign(device.services.billing, billingOverrides);
  launchApp(device, path);
  return device;
}

describe('the paywall', () => {
  it('acceptance check 10: Search shows a free user the paywall, and matches after a purchase', async () => {
    const ana = await createUser();
    const group = await ana.createGroup({ placeholderNames: ['Ben'] });
    await ana.addExpense(group, { description: 'Pizza night' });
    await ana.addExpense(group, { description: 'Rent' });
    await renderApp(ana);

    await press(/^Search/);
    expect(await screen.findByText('Find any expense in seconds')).toBeOnTheScreen();
    await press('Subscribe');
    fireEvent.changeText(await screen.findByPlaceholderText(SEARCH_PLACEHOLDER), 'pizza');

    expect(await screen.findByText('1 match')).toBeOnTheScreen();
    expect(screen.getByText('Pizza night')).toBeOnTheScreen();
  });

  it('states the price, period and renewal of the selected plan', async () => {
    await renderApp(await createUser(), '/pro');

    await press(/^Monthly/, 'radio');

    expect(
      screen.getByText('$2.99 a month. Renews automatically until you cancel.'),
    ).toBeOnTheScreen();
  });

  it('shows what the yearly plan saves', async () => {
    await renderApp(await createUser(), '/pro');

    expect(await screen.findByText('Save 33%')).toBeOnTheScreen();
  });

  it('asks the store for the selected plan', async () => {
    const ana = await createUser();
    const purchase = jest.fn().mockResolvedValue(createReceipt(ana));
    await launchWithStore(ana, '/pro', { purchase });

    await press(/^Monthly/, 'radio');
    await press('Subscribe');
    await screen.findByText('Welcome to Tallygrove Pro');

    expect(purchase.mock.calls).toEqual([['monthly', ana.user.id]]);
  });

  it('stays open without an error when the user cancels the purchase', async () => {
    await launchWithStore(await createUser(), '/pro', { purchase: async () => null });

    await press('Subscribe');
    await screen.findByRole('button', { name: 'Subscribe', disabled: false });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('does not buy again when the server has not accepted the first receipt', async () => {
    const purchase = jest.fn().mockResolvedValue({ store: 'app_store', receipt: 'unreadable' });
    await launchWithStore(await createUser(), '/pro', { purchase });
    await press('Subscribe');
    await screen.findByText('The store couldn’t confirm this purchase.');

    await press('Subscribe');
    await screen.findByText('The store couldn’t confirm this purchase.');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('restores a purchase', async () => {
    const ana = await createUser();
    const restore = jest.fn().mockResolvedValueOnce(null).mockResolvedValue(createReceipt(ana));
    await launchWithStore(ana, '/search', { restore });

    await press('Restore purchases');

    expect(await screen.findByPlaceholderText(SEARCH_PLACEHOLDER)).toBeOnTheScreen();
  });

  it('says when there is no purchase to restore', async () => {
    await renderApp(await createUser(), '/pro');

    await press('Restore purchases');

    expect(
      await screen.findByText('This store account has no active subscription.'),
    ).toBeOnTheScreen();
  });

  it('says that purchases are unavailable without a Billing service', async () => {
    launchApp(await createTestDevice(await createUser(), { billing: undefined }), '/pro');

    expect(await screen.findByText(/^Purchases aren’t available here/)).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    const device = await renderApp(await createUser(), '/pro');
    await screen.findByText('Subscribe');

    act(() => device.setOffline(true));

    expect(
      await screen.findByText('You’re offline. Connect to subscribe or restore a purchase.'),
    ).toBeOnTheScreen();
  });

  it('is shown to a user whose Pro has expired', async () => {
    await renderApp(
      await createUser({ isPro: true, proExpiresAt: '2024-01-01T00:00:00.000Z' }),
      '/charts',
    );

    expect(await screen.findByText('See where the money goes')).toBeOnTheScreen();
  });

  it('continues with the requested action after a purchase', async () => {
    const ana = await createUser();
    const { groupId } = await ana.createGroup({ placeholderNames: ['Ben'] });
    await renderApp(ana, `/expense-form?groupId=${groupId}`);

    await press(/Scan receipt/);
    await press('Subscribe');

    expect(await screen.findByText('Take a photo')).toBeOnTheScreen();
  });
});

describe('the Pro card', () => {
  it('shows a renewal that the app sent at launch', async () => {
    const ana = await createUser({ isPro: true, proExpiresAt: '2024-01-01T00:00:00.000Z' });

    await launchWithStore(ana, '/account', { restore: async () => createReceipt(ana) });

    expect(await screen.findByText('Until Jun 15, 2190')).toBeOnTheScreen();
  });

  it('shows a renewal that the app sent when Pro expired', async () => {
    const ana = await createUser({ isPro: true });
    const restore = jest.fn().mockResolvedValueOnce(null).mockResolvedValue(createReceipt(ana));
    await launchWithStore(ana, '/account', { restore });
    await screen.findByText('Active');

    const expiredReceipt = formatFakeReceipt(ana.user.id, new Date(2024, 0, 1));
    await ana.http.post('/billing/receipts', { store: 'app_store', receipt: expiredReceipt });

    expect(await screen.findByText('Until Jun 15, 2190')).toBeOnTheScreen();
  });

  it('shows the receipt storage in use', async () => {
    await renderApp(
      await createUser({ isPro: true, storageUsedBytes: 2.5 * 1024 ** 3 }),
      '/account',
    );

    expect(await screen.findByText('2.5 GB of 10 GB')).toBeOnTheScreen();
  });

  it('opens the subscription settings of the store that bills the user', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderApp(await createUser(), '/account');
    await press(/See plans/);
    await press('Subscribe');

    await press('Manage subscription');

    await waitFor(() =>
      expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions'),
    );
  });
});
