import { planGroupRepayments } from '@tallygrove/core/repayment/planGroupRepayments';
import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';

/** Creates one group of Ana and Ben per entry. A positive `balanceMinor` is owed to Ana. */
async function createSharedGroups(entries) {
  const ana = await createUser();
  const ben = await createUser({ name: 'Ben' });
  for (const { balanceMinor, currency = 'USD', ...groupOptions } of entries) {
    const group = await ana.createGroup({ ...groupOptions, members: [ben] });
    const [creditorId, debtorId] =
      balanceMinor > 0 ? group.personIds : group.personIds.toReversed();
    await ana.addExpense(group, {
      paidBy: creditorId,
      splitBetween: [debtorId],
      amountMinor: Math.abs(balanceMinor),
      currency,
    });
  }
  const fetchGroups = async () => [...(await ben.fetchState()).groups.values()];
  return {
    ana,
    friendPath: `/friend/${ben.user.id}`,
    fetchOpenCurrencies: async () =>
      (await fetchGroups())
        .flatMap(({ expenses }) => planGroupRepayments(expenses))
        .map(({ currency }) => currency),
  };
}

const OPPOSING_BALANCES = [
  { name: 'Flat', balanceMinor: 3000 },
  { isPrivatePair: true, balanceMinor: -1000 },
];
const TWO_CURRENCY_BALANCES = [
  ...OPPOSING_BALANCES,
  { name: 'Tokyo', balanceMinor: -500, currency: 'JPY' },
];

it('shows an empty state without friends', async () => {
  await renderApp(await createUser(), '/friends');

  expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
});

it("sums a friend's balance over groups, per currency", async () => {
  const { ana } = await createSharedGroups(TWO_CURRENCY_BALANCES);

  await renderApp(ana, '/friends');

  expect(await screen.findByRole('button', { name: /Ben/ })).toHaveTextContent(
    /owes you\$20\.00you owe¥500$/,
  );
});

it('lists private balances on the Groups tab', async () => {
  const { ana } = await createSharedGroups(OPPOSING_BALANCES);

  await renderApp(ana);

  expect(await screen.findByRole('button', { name: /Outside groups/ })).toHaveTextContent(
    /you owe\$10\.00$/,
  );
});

it("explains a group's line as the direct debt less a third person's debt", async () => {
  const ana = await createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben', 'Cat'] });
  const [, benId, catId] = group.personIds;
  await ana.addExpense(group, { amountMinor: 12000 });
  await ana.addExpense(group, { amountMinor: 5000, paidBy: benId, splitBetween: [benId, catId] });
  await renderApp(ana, `/friend/${benId}`);

  await press(/Flat/);

  expect(await screen.findByRole('button', { name: 'Ben owes you' })).toHaveTextContent(
    /\$40\.00$/,
  );
  expect(await screen.findByRole('group', { name: 'Cat owes Ben' })).toHaveTextContent(
    /[-−]\$25\.00$/,
  );
  expect(await screen.findByRole('group', { name: 'To pay' })).toHaveTextContent(/\$15\.00$/);
});

it("shows only the friend's part of a group expense", async () => {
  const ana = await createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben', 'Cat'] });
  await ana.addExpense(group, { amountMinor: 12000 });

  await renderApp(ana, `/friend/${group.personIds[1]}`);

  expect(await screen.findByRole('button', { name: /Dinner/ })).toHaveTextContent(
    /you lent\$40\.00$/,
  );
});

it('records a payment to a friend who is settled up', async () => {
  const ana = await createUser();
  const pair = await ana.createGroup({ isPrivatePair: true, placeholderNames: ['Sam'] });
  await renderApp(ana, `/friend/${pair.personIds[1]}`);

  await press('Settle up');
  await press('Record a payment');
  await fillField('Amount', '5');
  await press('Save payment');

  expect(await screen.findByText('You paid Sam')).toBeOnTheScreen();
});

it('settles opposing balances in every shared group in one step', async () => {
  const { ana, friendPath, fetchOpenCurrencies } = await createSharedGroups(OPPOSING_BALANCES);
  await renderApp(ana, friendPath);

  await press('Settle up');
  await screen.findByLabelText('Ben pays you $20.00');
  await press('Save payment');

  await waitFor(async () => expect(await fetchOpenCurrencies()).toEqual([]));
});

it('settles the full balance of a newly selected currency', async () => {
  const { ana, friendPath, fetchOpenCurrencies } = await createSharedGroups(TWO_CURRENCY_BALANCES);
  await renderApp(ana, `${friendPath}/settle`);

  await fillField('Amount', '3');
  await press('USD', 'radio');
  await press('Save payment');

  await waitFor(async () => expect(await fetchOpenCurrencies()).toEqual(['JPY']));
});

it('settles a loan in two parts', async () => {
  const { ana, friendPath, fetchOpenCurrencies } = await createSharedGroups([
    { isPrivatePair: true, balanceMinor: 12000 },
  ]);
  await renderApp(ana, friendPath);

  await press('Settle up');
  await fillField('Amount', '50');
  await press('Save payment');
  await press('Settle up');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('70.00');
  await press('Save payment');

  await waitFor(async () => expect(await fetchOpenCurrencies()).toEqual([]));
});

it('refuses an amount above the balance', async () => {
  const { ana, friendPath } = await createSharedGroups(OPPOSING_BALANCES);
  await renderApp(ana, `${friendPath}/settle`);

  await fillField('Amount', '20.01');
  await press('Save payment');

  expect(await screen.findByText('The balance is only $20.00.')).toBeOnTheScreen();
});

it('clears group balances that cancel out', async () => {
  const { ana, friendPath, fetchOpenCurrencies } = await createSharedGroups([
    { balanceMinor: 1000 },
    { balanceMinor: -1000 },
  ]);
  await renderApp(ana, `${friendPath}/settle`);

  await press('Clear these balances');

  await waitFor(async () => expect(await fetchOpenCurrencies()).toEqual([]));
});

it('opens a checkout for a debt in one group', async () => {
  const { ana, friendPath } = await createSharedGroups([
    { isPrivatePair: true, balanceMinor: -1000 },
  ]);
  await renderApp(ana, `${friendPath}/settle`);

  await press('Online', 'radio');
  await press('Pay online');

  expect(await screen.findByLabelText('Checkout page')).toBeOnTheScreen();
});
