import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';

async function createFlat() {
  const ana = await createUser({ name: 'Ana' });
  const ben = await createUser({ name: 'Ben' });
  const group = await ana.createGroup({ name: 'Flat', members: [ben], placeholderNames: ['Cy'] });
  const [anaId, benId, cyId] = group.personIds;
  return { ana, ben, group, groupId: group.groupId, anaId, benId, cyId };
}

function findRow(name) {
  return screen.findByRole('group', { name });
}

describe('Group detail', () => {
  it('shows the total spent in each currency', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, { amountMinor: 3000 });
    await ana.addExpense(group, { amountMinor: 1200 });
    await ana.addExpense(group, { amountMinor: 2_500_000_000, currency: 'IDR' });

    await renderApp(ana, `/group/${groupId}`);

    expect(await screen.findByText('$42.00')).toBeOnTheScreen();
    expect(screen.getByText('IDR 25,000,000.00')).toBeOnTheScreen();
  });

  it("expands to each member's balance", async () => {
    const { ana, group, groupId, benId } = await createFlat();
    await ana.addExpense(group, { amountMinor: 3000, paidBy: benId });
    await renderApp(ana, `/group/${groupId}`);

    await press('Show everyone');

    expect(await findRow('Ben')).toHaveTextContent(/is owed\$20\.00/);
    expect(await findRow('Cy')).toHaveTextContent(/owes\$10\.00/);
  });

  it('opens the member list from the avatars', async () => {
    const { ana, groupId } = await createFlat();
    await renderApp(ana, `/group/${groupId}`);

    await press('3 members');

    expect(await screen.findByRole('heading', { name: 'Members' })).toBeOnTheScreen();
  });

  it('filters expenses by person', async () => {
    const { ana, group, groupId, benId, cyId } = await createFlat();
    await ana.addExpense(group, { description: 'Taxi', splitBetween: [benId] });
    await ana.addExpense(group, { description: 'Cinema', splitBetween: [cyId] });
    await renderApp(ana, `/group/${groupId}`);

    await press('Person: Everyone');
    await press('Cy', 'radio');

    expect(await screen.findByText('Cinema')).toBeOnTheScreen();
    expect(screen.queryByText('Taxi')).not.toBeOnTheScreen();
  });

  it('filters expenses by month', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, { description: 'Taxi', date: '2025-02-28' });
    await ana.addExpense(group, { description: 'Cinema', date: '2025-03-01' });
    await renderApp(ana, `/group/${groupId}`);

    await press('Month: All months');
    await press('March 2025', 'radio');

    expect(await screen.findByText('Cinema')).toBeOnTheScreen();
    expect(screen.queryByText('Taxi')).not.toBeOnTheScreen();
  });

  it('clears filters that match nothing', async () => {
    const { ana, group, groupId, benId } = await createFlat();
    await ana.addExpense(group, { description: 'Taxi', splitBetween: [benId] });
    await renderApp(ana, `/group/${groupId}`);
    await press('Person: Everyone');
    await press('Cy', 'radio');

    await press('Clear filters');

    expect(await screen.findByText('Taxi')).toBeOnTheScreen();
  });

  it('mounts only the rows near the screen', async () => {
    const { ana, group, groupId } = await createFlat();
    for (let number = 1; number <= 100; number += 1)
      await ana.addExpense(group, { description: `Coffee ${number}` });

    await renderApp(ana, `/group/${groupId}`);
    await screen.findByText('Coffee 100');

    expect(screen.getAllByText(/^Coffee \d+$/).length).toBeLessThan(30);
  });

  it('deletes an expense with its swipe action', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group);
    await renderApp(ana, `/group/${groupId}`);

    fireEvent.press(await screen.findByText('Delete', { includeHiddenElements: true }));

    expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
  });

  it('opens the form with the Edit swipe action', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, { description: 'Taxi' });
    await renderApp(ana, `/group/${groupId}`);

    fireEvent.press(await screen.findByText('Edit', { includeHiddenElements: true }));

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Taxi');
  });

  it('shows the friend in place of a private pair', async () => {
    const ana = await createUser();
    const { groupId } = await ana.createGroup({ isPrivatePair: true, placeholderNames: ['Farah'] });

    await renderApp(ana, `/group/${groupId}`);

    expect(await screen.findByRole('button', { name: 'Add private expense' })).toBeOnTheScreen();
  });
});

describe('Totals', () => {
  it('shows the total, my share, what I paid and the category sums', async () => {
    const { ana, group, groupId, benId } = await createFlat();
    await ana.addExpense(group, { amountMinor: 9000, categoryId: 'rent' });
    await ana.addExpense(group, { amountMinor: 3000, categoryId: 'gifts', paidBy: benId });
    await renderApp(ana, `/group/${groupId}`);

    await press('Totals');

    expect(await findRow('Total spent')).toHaveTextContent(/\$120\.00/);
    expect(await findRow('Your share')).toHaveTextContent(/\$40\.00/);
    expect(await findRow('You paid')).toHaveTextContent(/\$90\.00/);
    expect(await findRow('Gifts')).toHaveTextContent(/\$30\.00/);
  });

  it('shows the selected currency', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, { amountMinor: 9000, currency: 'EUR' });
    await ana.addExpense(group, { amountMinor: 500, currency: 'JPY' });
    await renderApp(ana, `/group/${groupId}/totals`);

    await press('JPY', 'radio');

    expect(await findRow('Total spent')).toHaveTextContent(/¥500/);
  });

  it('excludes expenses outside the date range', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, { date: '2020-06-01' });
    await renderApp(ana, `/group/${groupId}/totals`);

    await press('Dates: All time');
    await press('This year', 'radio');
    await press('Done');

    expect(await screen.findByText('Nothing spent on these dates')).toBeOnTheScreen();
  });
});

describe('Repeating bills', () => {
  const FUTURE_RENT = { description: 'Rent', recurrence: 'monthly', date: '2150-01-31' };

  it('acceptance check 9: a monthly bill dated January 31 repeats on February 28', async () => {
    const { ana, group, groupId } = await createFlat();
    // An odd year is never a leap year.
    const currentYear = new Date().getFullYear();
    const pastOddYear = currentYear - 1 - (currentYear % 2);
    await ana.addExpense(group, { recurrence: 'monthly', date: `${pastOddYear}-01-31` });
    await renderApp(ana, `/group/${groupId}`);

    await press('Month: All months');
    await press(`February ${pastOddYear}`, 'radio');

    expect(await screen.findByText('Feb 28 · You paid $10.00')).toBeOnTheScreen();
  });

  it('lists a bill with its next date', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, FUTURE_RENT);
    await renderApp(ana, `/group/${groupId}`);

    await press('More');
    await press('Repeating bills');

    expect(await screen.findByText('Monthly · next on Feb 28, 2150')).toBeOnTheScreen();
  });

  it('changes the amount of future copies and of no existing bill', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, FUTURE_RENT);
    await renderApp(ana, `/group/${groupId}/repeating`);

    await press('Change');
    await fillField('Amount', '950');
    await press('Save');

    await waitFor(async () =>
      expect(await ana.fetchGroup(groupId)).toMatchObject({
        series: [{ template: { amountMinor: 95_000 }, nextDueDate: '2150-02-28' }],
        expenses: [{ amountMinor: 1000 }],
      }),
    );
  });

  it('shows a change of recurrence that was saved offline', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, FUTURE_RENT);
    const device = await renderApp(ana, `/group/${groupId}/repeating`);
    await press('Change');
    device.setOffline(true);

    await press('Repeat: Monthly');
    await press('Weekly', 'radio');
    await press('Save');

    expect(await screen.findByText('Weekly · next on Feb 7, 2150')).toBeOnTheScreen();
  });

  it('stops a bill and keeps its expenses', async () => {
    const { ana, group, groupId } = await createFlat();
    await ana.addExpense(group, FUTURE_RENT);
    await renderApp(ana, `/group/${groupId}/repeating`);

    await press('Stop repeating');
    await press('Stop');

    await waitFor(async () =>
      expect(await ana.fetchGroup(groupId)).toMatchObject({
        series: [{ nextDueDate: null }],
        expenses: [{ deletedAt: null }],
      }),
    );
  });
});
