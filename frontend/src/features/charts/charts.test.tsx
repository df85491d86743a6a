import { getToday } from '@tallygrove/core/dates/calendarDate';
import { screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';

// BarChart does not stop its label animation on unmount, so it would outlive the test environment.
const createTimingAnimation = Animated.timing;
beforeEach(() => {
  jest
    .spyOn(Animated, 'timing')
    .mockImplementation((value, config) =>
      createTimingAnimation(value, { ...config, duration: 0 }),
    );
});

describe('charts', () => {
  let ana;
  let trip;

  beforeAll(async () => {
    ana = await createUser({ isPro: true });
    const flat = await ana.createGroup({ placeholderNames: ['Ben'] });
    trip = await ana.createGroup({ name: 'Lisbon', placeholderNames: ['Ben'] });
    await ana.addExpense(flat, {
      description: 'Deposit',
      categoryId: 'rent',
      amountMinor: 9000,
      date: '2020-01-05',
    });
    await ana.addExpense(trip, { categoryId: 'food', amountMinor: 3000, date: '2022-03-05' });
    await ana.addExpense(trip, {
      description: 'Train refund',
      categoryId: 'travel',
      amountMinor: -2000,
      date: '2022-02-05',
    });
    await ana.addExpense(trip, { categoryId: 'gifts', currency: 'JPY', date: '2022-03-05' });
  });

  it('labels a category with its figures across all groups', async () => {
    await renderApp(ana, '/charts');

    expect(
      await screen.findByLabelText('Food & drink, $30.00, 25%, Your share $15.00'),
    ).toBeOnTheScreen();
  });

  it('counts only the group of groupId', async () => {
    await renderApp(ana, `/charts?groupId=${trip.groupId}`);

    expect(
      await screen.findByLabelText('Food & drink, $30.00, 100%, Your share $15.00'),
    ).toBeOnTheScreen();
  });

  it('subtracts refunds from the total', async () => {
    await renderApp(ana, '/charts');

    expect(await screen.findByText('$100.00')).toBeOnTheScreen();
  });

  it('shows only the selected currency', async () => {
    await renderApp(ana, '/charts');

    await press('JPY', 'radio');

    expect(await screen.findByLabelText('Gifts, ¥1,000, 100%, Your share ¥500')).toBeOnTheScreen();
    expect(screen.queryByText('Rent')).not.toBeOnTheScreen();
  });

  it('opens the expenses of a category', async () => {
    await renderApp(ana, '/charts');

    await press(/^Rent,/);

    expect(await screen.findByText('Deposit')).toBeOnTheScreen();
    expect(screen.queryByText('Dinner')).not.toBeOnTheScreen();
  });

  it('opens the expenses of the selected month', async () => {
    await renderApp(ana, '/charts');

    await press(/^February 2022/, 'radio');
    await press('See 1 expense');

    expect(await screen.findByText('Train refund')).toBeOnTheScreen();
    expect(screen.queryByText('Dinner')).not.toBeOnTheScreen();
  });

  it('pages back to empty months', async () => {
    await renderApp(ana, '/charts');

    await press('Earlier months');

    expect(await screen.findByText('No expenses in this month')).toBeOnTheScreen();
  });

  it('warns of stale data when offline', async () => {
    const device = await renderApp(ana, '/charts');
    await screen.findByLabelText('March 2022: $30.00 spent, your share $15.00');

    device.setOffline(true);

    expect(await screen.findByText(/figures may be out of date/)).toBeOnTheScreen();
  });
});

describe('budgets', () => {
  /** Ana's share of this month's food is 30.00 USD. */
  async function openBudgets(monthlyLimitMinor?: number) {
    const ana = await createUser({ isPro: true });
    const group = await ana.createGroup({ placeholderNames: ['Ben'] });
    await ana.addExpense(group, { categoryId: 'food', amountMinor: 6000, date: getToday() });
    if (monthlyLimitMinor) await ana.http.put('/budgets/USD/food', { monthlyLimitMinor });
    const device = await renderApp(ana, '/charts');
    await press('Budgets', 'radio');
    return device;
  }

  it('adds a budget', async () => {
    await openBudgets();

    await press('Add budget');
    await fillField('Monthly limit', '100');
    await press('Save');

    expect(await screen.findByText('$30.00 of $100.00')).toBeOnTheScreen();
  });

  it('shows the excess after the limit is lowered below my share', async () => {
    await openBudgets(10_000);

    await press(/^Edit budget/);
    await fillField('Monthly limit', '25');
    await press('Save');

    expect(await screen.findByText('$5.00 over budget')).toBeOnTheScreen();
  });

  it('rejects a limit of zero', async () => {
    await openBudgets();

    await press('Add budget');
    await fillField('Monthly limit', '0');
    await press('Save');

    expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
  });

  it('rejects a duplicate category and currency', async () => {
    await openBudgets(10_000);

    await press('Add budget');
    await press(/^Category/);
    await press(/Food & drink/, 'radio');
    await fillField('Monthly limit', '50');
    await press('Save');

    expect(await screen.findByText(/already have a budget/)).toBeOnTheScreen();
  });

  it('restores a removed budget with Undo', async () => {
    await openBudgets(10_000);
    await press(/^Edit budget/);
    await press('Remove budget');
    await screen.findByText('No budgets yet');

    await press('Undo');

    expect(await screen.findByText('$70.00 left')).toBeOnTheScreen();
  });

  it('sums my share in the expense list of a budget', async () => {
    await openBudgets(10_000);

    await press(/\$30.00 of \$100.00/);

    expect(await screen.findByText('Food & drink · Your share')).toBeOnTheScreen();
    expect(screen.getByRole('group', { name: /Your share/ })).toHaveTextContent(/\$30\.00/);
  });

  it('disables saving when offline', async () => {
    const device = await openBudgets(10_000);
    await press(/^Edit budget/);

    device.setOffline(true);

    expect(await screen.findByText(/Connect to change your budgets/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
