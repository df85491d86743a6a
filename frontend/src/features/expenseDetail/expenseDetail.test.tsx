import { buildTransferContent } from '@tallygrove/core/expenses/expenseContent';
import { buildEdit } from '@tallygrove/dev/testing/testMutations';
import { screen, waitFor } from '@testing-library/react-native';
import { uuidv7 } from 'uuidv7';
import { createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';

/** By default Ana pays 10.00 USD for herself and Ben. `getOptions` takes their person ids. */
async function createSharedExpense(getOptions = () => ({})) {
  const ana = await createUser({ name: 'Ana', isPro: true });
  const ben = await createUser({ name: 'Ben' });
  const group = await ana.createGroup({ members: [ben] });
  const { groupId, personIds } = group;
  const id = await ana.addExpense(group, getOptions(...personIds));

  function editAsBen(amountMinor) {
    return ben.mutate(buildEdit(group, id, 1, { amountMinor }));
  }

  function expectOnServer(expectedRows) {
    return waitFor(async () => expect(await ben.fetchGroup(groupId)).toMatchObject(expectedRows));
  }

  return { ana, ben, id, groupId, personIds, path: `/expense/${id}`, editAsBen, expectOnServer };
}

function buildTransfer(kind, fromPersonId, toPersonId) {
  return buildTransferContent({
    kind,
    fromPersonId,
    toPersonId,
    amountMinor: 2500,
    currency: 'USD',
    date: '2027-01-05',
  });
}

async function editAmount(amountText) {
  await press('Edit');
  await fillField('Amount', amountText);
  await press('Save');
}

describe('content', () => {
  it("shows each person's percentage and owed amount", async () => {
    const { ana, path } = await createSharedExpense((anaId, benId) => ({
      splitMode: 'percent',
      shares: [
        { personId: anaId, value: 70 },
        { personId: benId, value: 30 },
      ],
    }));

    await renderApp(ana, path);

    expect(await screen.findByRole('group', { name: 'Ben' })).toHaveTextContent(/30%\$3\.00/);
  });

  it('shows what a member gets back from a refund', async () => {
    const { ben, path } = await createSharedExpense(() => ({ amountMinor: -3000 }));

    await renderApp(ben, path);

    expect(await screen.findByText('You get back $15.00')).toBeOnTheScreen();
  });

  it.each([
    ['iou', 'Ben lent to you'],
    ['payment', 'Ben paid you'],
  ])('states the direction for kind %s', async (kind, expectedText) => {
    const { ana, path } = await createSharedExpense((anaId, benId) =>
      buildTransfer(kind, benId, anaId),
    );

    await renderApp(ana, path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names the lender and the borrower of an IOU', async () => {
    const { ana, path } = await createSharedExpense((anaId, benId) =>
      buildTransfer('iou', benId, anaId),
    );

    await renderApp(ana, path);

    expect(await screen.findByRole('group', { name: 'Lent by' })).toHaveTextContent(/Ben$/);
    expect(screen.getByRole('group', { name: 'Owed by' })).toHaveTextContent(/You$/);
  });

  it('opens the friend of a private entry', async () => {
    const ana = await createUser();
    const pair = await ana.createGroup({ isPrivatePair: true, placeholderNames: ['Sam'] });
    await renderApp(ana, `/expense/${await ana.addExpense(pair)}`);

    await press('Your balance with Sam');

    expect(await screen.findByRole('heading', { name: 'Sam' })).toBeOnTheScreen();
  });

  it('shows a small conversion rate in full, with its date', async () => {
    const { ana, path } = await createSharedExpense(() => ({
      amountMinor: 2515,
      currency: 'EUR',
      convertedFrom: {
        currency: 'IDR',
        amountMinor: 50_000_000,
        rate: 0.0000503,
        rateDate: '2027-01-04',
      },
    }));

    await renderApp(ana, path);

    expect(await screen.findByText('1 IDR = 0.0000503 EUR on Jan 4, 2027')).toBeOnTheScreen();
  });

  it('duplicates an expense', async () => {
    const { ana, path, expectOnServer } = await createSharedExpense();
    await renderApp(ana, path);

    await press('Duplicate');
    await press('Save');

    await expectOnServer({ expenses: [{ description: 'Dinner' }, { description: 'Dinner' }] });
  });
});

describe('a pending online payment from Ben to Ana', () => {
  async function createPendingPayment() {
    const { ana, ben, groupId, personIds } = await createSharedExpense();
    const id = uuidv7();
    await ben.http.post('/payments', {
      id,
      groupId,
      toPersonId: personIds[0],
      amountMinor: 500,
      currency: 'USD',
      date: '2027-01-05',
      notes: '',
    });
    return { ana, ben, path: `/expense/${id}` };
  }

  it('leads its payer to the checkout', async () => {
    const { ben, path } = await createPendingPayment();
    await renderApp(ben, path);

    await press('Continue payment');

    expect(await screen.findByRole('button', { name: 'Close checkout' })).toBeOnTheScreen();
  });

  it('offers its recipient no action', async () => {
    const { ana, path } = await createPendingPayment();

    await renderApp(ana, path);
    await screen.findByText('Awaiting confirmation');

    expect(
      screen.queryAllByRole('button', { name: /^(Edit|Delete|Continue payment)$/ }),
    ).toHaveLength(0);
  });
});

describe('history', () => {
  it('acceptance check 7: an edit shows the old and new amount with its editor', async () => {
    const { ben, path } = await createSharedExpense();
    await renderApp(ben, path);

    await editAmount('12.50');

    expect(await screen.findByLabelText('Amount: from $10.00 to $12.50')).toBeOnTheScreen();
    expect(screen.getByText('You edited this')).toBeOnTheScreen();
    expect(screen.getByText('Ana added this')).toBeOnTheScreen();
  });

  it("adds another member's edit while the screen is open", async () => {
    const { ana, path, editAsBen } = await createSharedExpense();
    await renderApp(ana, path);
    await screen.findByText('You added this');

    await editAsBen(2000);

    expect(await screen.findByText('Ben edited this')).toBeOnTheScreen();
  });

  it('saves an earlier version as a new one', async () => {
    const { ana, path, editAsBen, expectOnServer } = await createSharedExpense();
    await editAsBen(2000);
    await renderApp(ana, path);

    await press('Go back to this version');
    await press('Use this version');

    await expectOnServer({ expenses: [{ amountMinor: 1000, version: 3 }] });
  });

  it('loads after a reconnect', async () => {
    const { ana, groupId } = await createSharedExpense();
    const device = await renderApp(ana, `/group/${groupId}`);
    await screen.findByText('Dinner');
    device.setOffline(true);
    await press('Dinner');
    await screen.findByText('You’re offline. The history loads when you reconnect.');

    device.setOffline(false);

    expect(await screen.findByText('You added this')).toBeOnTheScreen();
  });
});

describe('an offline edit to 15.00 that conflicts with an edit to 20.00', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createSharedExpense();
    const device = await renderApp(fixture.ana, fixture.path);
    await screen.findByText('You added this');
    device.setOffline(true);
    await editAmount('15');
    await screen.findByText('You lent $7.50');
    await fixture.editAsBen(2000);
    device.setOffline(false);
    await screen.findByText('You lent $10.00');
  });

  it('shows "Edited by someone else"', () => {
    expect(screen.getByText('Edited by someone else')).toBeOnTheScreen();
  });

  it('stays in the history as not applied', async () => {
    expect(await screen.findByLabelText('Amount: from $20.00 to $15.00')).toBeOnTheScreen();
    expect(screen.getByText('Not applied')).toBeOnTheScreen();
  });

  it('is resolved by applying it from the history', async () => {
    await press('Apply this version');
    await press('Use this version');

    await fixture.expectOnServer({ expenses: [{ amountMinor: 1500, version: 3 }] });
    expect(screen.queryByText('Edited by someone else')).not.toBeOnTheScreen();
  });
});

describe('deletion', () => {
  const getFutureRent = () => ({ recurrence: 'monthly', date: '2150-01-31' });

  it('undoes a deletion that the server has accepted', async () => {
    const { ana, path, expectOnServer } = await createSharedExpense();
    await renderApp(ana, path);
    await press('Delete');
    await expectOnServer({ expenses: [{ version: 2 }] });

    await press('Undo');

    await expectOnServer({ expenses: [{ version: 3, deletedAt: null }] });
  });

  it('undoes a deletion that is still queued', async () => {
    const { ana, path, expectOnServer } = await createSharedExpense();
    const device = await renderApp(ana, path);
    await screen.findByText('You added this');
    device.setOffline(true);

    await press('Delete');
    await press('Undo');
    await screen.findByText('Restored “Dinner”');
    device.setOffline(false);

    await expectOnServer({ expenses: [{ version: 3, deletedAt: null }] });
  });

  it('restores a deleted expense from its detail', async () => {
    const { ana, ben, id, groupId, path, expectOnServer } = await createSharedExpense();
    await ben.mutate({ type: 'deleteExpense', id, groupId, baseVersion: 1, seriesScope: 'single' });
    await renderApp(ana, path);

    await press('Restore');

    await expectOnServer({ expenses: [{ deletedAt: null }] });
  });

  it.each([
    ['This one', '2150-02-28'],
    ['This and future ones', null],
  ])('with the scope "%s" leaves nextDueDate %s', async (scopeLabel, nextDueDate) => {
    const { ana, path, expectOnServer } = await createSharedExpense(getFutureRent);
    await renderApp(ana, path);

    await press('Delete');
    await press(scopeLabel);

    await expectOnServer({
      expenses: [{ deletedAt: expect.any(String) }],
      series: [{ nextDueDate }],
    });
  });
});

describe('comments', () => {
  it('sends a comment that was written offline', async () => {
    const { ana, path, expectOnServer } = await createSharedExpense();
    const device = await renderApp(ana, path);
    await screen.findByText('You added this');
    device.setOffline(true);

    await fillField('Add a comment', ' <b>Thanks</b> ');
    await press('Send comment');
    await screen.findByText('<b>Thanks</b>');
    await screen.findByText('Pending');
    device.setOffline(false);

    await expectOnServer({ comments: [{ text: '<b>Thanks</b>' }] });
  });

  it('refuses a comment of more than 1,000 characters', async () => {
    const { ana, path } = await createSharedExpense();
    await renderApp(ana, path);

    await fillField('Add a comment', 'a'.repeat(1001));

    expect(await screen.findByText(/The limit is 1000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });

  it('keeps the text when the device cannot store the comment', async () => {
    const { ana, path } = await createSharedExpense();
    const { services } = await renderApp(ana, path);
    await fillField('Add a comment', 'Thanks');
    jest.spyOn(services.keyValueStore, 'writeMany').mockRejectedValue(new Error('disk full'));

    await press('Send comment');

    expect(await screen.findByText(/so that wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Thanks');
  });
});
