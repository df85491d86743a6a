import { getToday } from '@tallygrove/core/dates/calendarDate';
import { buildTransferContent } from '@tallygrove/core/expenses/expenseContent';
import { buildEdit } from '@tallygrove/dev/testing/testMutations';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createUser } from '../../../testing/backend';
import { createFlat, fillEntry, listOwedMinor, waitForExpense } from '../../../testing/entryForm';
import { fillField, launchApp, press, renderApp } from '../../../testing/renderApp';

const backListenerSpy = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(() => backListenerSpy.mockClear());

/** The navigation container registers the first listener. */
function pressSystemBack() {
  act(() => void backListenerSpy.mock.calls[0][1]());
}

async function openEditForm(getContentOptions) {
  const { ana, group } = await createFlat();
  const expenseId = await ana.addExpense(group, getContentOptions(group.personIds));
  await renderApp(ana, `/expense-form?expenseId=${expenseId}`);
  return { ana, group };
}

async function removePerson(ana, { groupId }, personId) {
  const { status } = await ana.http.delete(`/groups/${groupId}/people/${personId}`);
  expect(status).toBe(200);
}

describe('editing', () => {
  it('shows shares of 2 and 3 and keeps what is owed', async () => {
    const { ana } = await openEditForm(([anaId, benId]) => ({
      amountMinor: 1001,
      splitMode: 'shares',
      shares: [
        { personId: anaId, value: 2 },
        { personId: benId, value: 3 },
      ],
    }));

    expect(await screen.findByLabelText('Shares: You')).toHaveDisplayValue('2');
    expect(screen.getByLabelText('Shares: Ben')).toHaveDisplayValue('3');
    await fillField('Description', 'Lunch');
    await press('Save');

    expect(listOwedMinor(await waitForExpense(ana, { version: 2 }))).toEqual([400, 601]);
  });

  it('offers a member who is not in the split', async () => {
    const { ana } = await openEditForm(([anaId, benId]) => ({
      amountMinor: 3000,
      splitBetween: [anaId, benId],
    }));

    await press('Cleo', 'checkbox');
    await press('Save');

    expect(listOwedMinor(await waitForExpense(ana, { version: 2 }))).toEqual([1000, 1000, 1000]);
  });

  it('keeps the conversion of a converted expense', async () => {
    const convertedFrom = {
      currency: 'USD',
      amountMinor: 1999,
      rate: 0.87,
      rateDate: '2027-01-05',
    };
    const { ana } = await openEditForm(() => ({
      amountMinor: 1739,
      currency: 'EUR',
      convertedFrom,
    }));

    await fillField('Description', 'Lunch');
    await press('Save');

    expect(await waitForExpense(ana, { version: 2 })).toMatchObject({
      amountMinor: 1739,
      currency: 'EUR',
      convertedFrom,
    });
  });

  it('reports a conflict when another member edits while the form is open', async () => {
    const [ana, ben] = [await createUser(), await createUser({ name: 'Ben' })];
    const group = await ana.createGroup({ members: [ben] });
    const id = await ana.addExpense(group);
    await renderApp(ana, `/expense/${id}`);
    await press('Edit');
    await fillField('Description', 'Lunch');

    await ben.mutate(buildEdit(group, id, 1, { amountMinor: 2000 }));
    await press('Save');

    expect(await screen.findByText('Edited by someone else')).toBeOnTheScreen();
  });

  it('asks before it discards a change', async () => {
    await openEditForm(() => ({}));
    await press('Cleo', 'checkbox');
    await screen.findByRole('checkbox', { name: 'Cleo', checked: false });

    pressSystemBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes an unchanged form without asking', async () => {
    await openEditForm(() => ({}));
    await screen.findByLabelText('Amount');

    pressSystemBack();

    expect(await screen.findByRole('button', { name: 'New group' })).toBeOnTheScreen();
  });
});

it('duplicates an expense with today’s date', async () => {
  const { ana, group } = await createFlat();
  const expenseId = await ana.addExpense(group, { description: 'Milk', date: '2020-01-01' });
  const startDate = getToday();
  await renderApp(ana, `/expense-form?duplicateOfId=${expenseId}`);

  await fillField('Amount', '3');
  await press('Save');

  const duplicate = await waitForExpense(ana, {
    description: 'Milk',
    amountMinor: 300,
    version: 1,
  });
  expect([startDate, getToday()]).toContain(duplicate.date);
});

describe('a recurring bill', () => {
  const getMonthlyBill = () => ({ date: '2100-01-31', recurrence: 'monthly' });

  it.each([
    ['This one', 1000],
    ['This and future ones', 2000],
  ])('edited with "%s" repeats with %d minor units', async (scopeLabel, amountMinor) => {
    const { ana, group } = await openEditForm(getMonthlyBill);

    await fillField('Amount', '20');
    await press('Save');
    await press(scopeLabel);
    await waitForExpense(ana, { amountMinor: 2000 });

    expect((await ana.fetchGroup(group.groupId)).series).toMatchObject([
      { template: { amountMinor }, nextDueDate: '2100-02-28' },
    ]);
  });

  it('stops when it is set to not repeat', async () => {
    const { ana, group } = await openEditForm(getMonthlyBill);

    await press('Repeat: Monthly');
    await press('Doesn’t repeat', 'radio');
    await press('Save');
    await waitForExpense(ana, { version: 2 });

    expect((await ana.fetchGroup(group.groupId)).series).toMatchObject([{ nextDueDate: null }]);
  });
});

describe('an expense that Cleo paid before she was repaid and removed', () => {
  async function openCleoExpense() {
    const { ana, group } = await createFlat(['Cleo']);
    const [anaId, cleoId] = group.personIds;
    const expenseId = await ana.addExpense(group, { amountMinor: 3000, paidBy: cleoId });
    await ana.addExpense(
      group,
      buildTransferContent({
        kind: 'payment',
        fromPersonId: anaId,
        toPersonId: cleoId,
        amountMinor: 1500,
        currency: 'USD',
        date: '2027-01-05',
      }),
    );
    await removePerson(ana, group, cleoId);
    await renderApp(ana, `/expense-form?expenseId=${expenseId}`);
    return { ana, cleoId };
  }

  it('keeps her as the payer when the description changes', async () => {
    const { ana, cleoId } = await openCleoExpense();

    await fillField('Description', 'Lunch');
    await press('Save');

    expect((await waitForExpense(ana, { version: 2 })).payers).toEqual([
      { personId: cleoId, amountMinor: 3000 },
    ]);
  });

  it('offers to add her back, then saves a new amount', async () => {
    const { ana } = await openCleoExpense();

    await fillField('Amount', '60');
    await press('Save');
    await screen.findByText('Cleo has left the group');
    await press('Add Cleo back');

    expect(listOwedMinor(await waitForExpense(ana, { version: 2 }))).toEqual([3000, 3000]);
  });
});

it('replaces a refused offline expense with its correction', async () => {
  const { ana, group, formPath } = await createFlat();
  const device = await renderApp(ana, formPath);
  await fillEntry('30');
  device.setOffline(true);
  await press('Save');
  await screen.findByText('Pending');
  screen.unmount();
  await removePerson(ana, group, group.personIds[2]);
  device.setOffline(false);
  launchApp(device, '/account/unsent');

  await press('Edit');
  await press('Cleo', 'checkbox');
  await press('Save');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(listOwedMinor(await waitForExpense(ana))).toEqual([1500, 1500]);
});
