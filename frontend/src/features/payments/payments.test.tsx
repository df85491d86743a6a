import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { fillField, launchApp, press, renderApp } from '../../../testing/renderApp';
import { createGroupWithDebts, listTransferLabels } from '../../../testing/repayment';
import * as haptics from '../../platform/haptics';
import { createQueueStorage } from '../../sync/createQueueStorage';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

/** Opens the form for Ana's debt of 10.00 USD to Ben. */
async function openPaymentForm() {
  const fixture = await createGroupWithDebts([['Ana', 'Ben', 1000]]);
  const device = await fixture.openSettleUp();
  await press('Record payment: You pay Ben $10.00');
  await screen.findByLabelText('Amount');
  return { ...fixture, device };
}

describe('the payment form', () => {
  it('settles the group with the prefilled amount', async () => {
    const { fetchPayments } = await openPaymentForm();

    await press('Save payment');

    expect(await screen.findByText('Nobody owes anything here.')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await fetchPayments()).toMatchObject([{ amountMinor: 1000, paymentMethod: 'cash' }]),
    );
  });

  it('plays the success haptic', async () => {
    const hapticSpy = jest.spyOn(haptics, 'playSuccessHaptic');
    await openPaymentForm();

    await press('Save payment');

    await waitFor(() => expect(hapticSpy).toHaveBeenCalledTimes(1));
  });

  it('reduces the transfer by a partial payment saved offline', async () => {
    const { device } = await openPaymentForm();
    device.setOffline(true);

    await fillField('Amount', '4');
    await press('Save payment');

    expect(await screen.findByLabelText('You pay Ben $6.00')).toBeOnTheScreen();
  });

  it('records a payment between two other members', async () => {
    await (await createGroupWithDebts([['Cat', 'Dev', 1000]])).openSettleUp();

    await press('Record a different payment');
    await fillField('Amount', '3');
    await press('From: You');
    await press('Cat', 'radio');
    await press('To: Choose a person');
    await press('Dev', 'radio');
    await press('Save payment');

    expect(await screen.findByLabelText('Cat pays Dev $7.00')).toBeOnTheScreen();
  });

  it('shows an error beside each missing value', async () => {
    await (await createGroupWithDebts([])).openSettleUp();

    await press('Record a payment');
    await press('Save payment');

    expect(await screen.findByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Choose two different people.')).toBeOnTheScreen();
  });

  it('warns about an overpayment', async () => {
    await openPaymentForm();

    await fillField('Amount', '12.50');

    expect(await screen.findByText(/\$2\.50 more than is owed/)).toBeOnTheScreen();
  });

  it('warns when the other person has recorded the same payment', async () => {
    const { addPayment } = await openPaymentForm();

    await addPayment(1000, { date: new Date().toISOString().slice(0, 10) });

    expect(await screen.findByText(/^Ben already recorded the same payment/)).toBeOnTheScreen();
  });

  it("copies the recipient's payment details", async () => {
    await openPaymentForm();

    await press('Copy');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('IBAN DE89 3704');
  });

  it('leaves the edited payment out of the overpayment', async () => {
    const { ana, groupId, addPayment } = await createGroupWithDebts([['Ana', 'Ben', 1000]]);
    await renderApp(ana, `/group/${groupId}/payment?expenseId=${await addPayment(1000)}`);

    await fillField('Amount', '11');

    expect(await screen.findByText(/\$1\.00 more than is owed/)).toBeOnTheScreen();
  });

  it('saves an edit as the next version', async () => {
    const { ana, groupId, addPayment, fetchPayments } = await createGroupWithDebts([]);
    await renderApp(ana, `/group/${groupId}/payment?expenseId=${await addPayment(1000)}`);

    await fillField('Amount', '7');
    await press('Save payment');

    await waitFor(async () =>
      expect(await fetchPayments()).toMatchObject([{ amountMinor: 700, version: 2 }]),
    );
  });

  it('corrects a refused queue entry', async () => {
    const { ana, groupId, device, fetchPayments } = await openPaymentForm();
    const queue = createQueueStorage(device.services.keyValueStore, ana.user.id);
    await ana.mutate({ type: 'deleteGroup', groupId });
    await press('Save payment');
    await waitFor(async () =>
      expect((await queue.read()).entries).toMatchObject([{ status: 'rejected' }]),
    );
    await ana.mutate({ type: 'restoreGroup', groupId });
    screen.unmount();

    launchApp(
      device,
      `/group/${groupId}/payment?queueEntryId=${(await queue.read()).entries[0].id}`,
    );
    await fillField('Amount', '9');
    await press('Save payment');

    await waitFor(async () => expect(await fetchPayments()).toMatchObject([{ amountMinor: 900 }]));
  });
});

describe('Pay online', () => {
  async function openCheckout() {
    const fixture = await openPaymentForm();
    await press('Online', 'radio');
    await press('Pay online');
    return { ...fixture, webView: await screen.findByLabelText('Checkout page') };
  }

  /** Submits the fake checkout's form, as its buttons do. */
  function submitCheckout(webView, status) {
    return axios.post(`${webView.props.source.uri}/${status}`, '', {
      maxRedirects: 0,
      validateStatus: (code) => code === 303,
    });
  }

  it.each([
    ['succeeded', 'Payment confirmed'],
    ['failed', 'Payment not completed'],
  ])('shows the result of a checkout that %s', async (status, expectedTitle) => {
    const { webView } = await openCheckout();

    await submitCheckout(webView, status);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('closes the web view at returnUrl and leaves the payment pending', async () => {
    const { webView, fetchPayments } = await openCheckout();
    const [{ id }] = await fetchPayments();

    fireEvent(webView, 'shouldStartLoadWithRequest', {
      url: `${process.env.TEST_API_URL}/checkout/${id}?status=succeeded`,
    });

    expect(await screen.findByText('Awaiting confirmation')).toBeOnTheScreen();
    expect(await fetchPayments()).toMatchObject([{ paymentStatus: 'pending' }]);
  });

  it('reports a page that fails to load', async () => {
    const { webView } = await openCheckout();

    fireEvent(webView, 'error');

    expect(await screen.findByText(/^The checkout page didn’t load/)).toBeOnTheScreen();
  });

  it('marks the transfer while its payment is pending', async () => {
    const { device, groupId } = await openCheckout();
    screen.unmount();

    launchApp(device, `/group/${groupId}/settle`);

    expect(await screen.findByText('$10.00 awaiting confirmation')).toBeOnTheScreen();
    expect(listTransferLabels()).toEqual(['You pay Ben $10.00']);
  });

  it('resumes the same checkout after a restart', async () => {
    const { device, groupId, webView } = await openCheckout();
    const { source } = webView.props;
    screen.unmount();

    launchApp(device, `/group/${groupId}/settle`);
    await press(/isn’t confirmed yet/);

    expect(await screen.findByLabelText('Checkout page')).toHaveProp('source', source);
  });

  it('keeps the debt after a cancellation', async () => {
    await openCheckout();

    await press('Close checkout');
    await press('Cancel payment');
    await press('Yes, cancel it');
    await press('Done');

    expect(await screen.findByLabelText('You pay Ben $10.00')).toBeOnTheScreen();
    expect(screen.queryByText('$10.00 awaiting confirmation')).not.toBeOnTheScreen();
  });

  it('retries a failed payment with the Online method selected', async () => {
    const { webView } = await openCheckout();
    await submitCheckout(webView, 'failed');

    await press('Try again');

    expect(await screen.findByRole('radio', { name: 'Online', checked: true })).toBeOnTheScreen();
  });

  it('is disabled offline, with a message', async () => {
    const { device } = await openPaymentForm();
    device.setOffline(true);

    await press('Online', 'radio');

    expect(
      await screen.findByText('You’re offline. Paying online needs a connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay online' })).toBeDisabled();
  });

  it('is not offered when someone else pays', async () => {
    await openPaymentForm();
    await press('Online', 'radio');

    await press('Swap payer and recipient');

    expect(await screen.findByRole('radio', { name: 'Cash', checked: true })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Online' })).not.toBeOnTheScreen();
  });
});
