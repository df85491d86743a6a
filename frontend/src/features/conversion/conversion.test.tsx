import { buildTransferContent } from '@tallygrove/core/expenses/expenseContent';
import { act, screen, waitFor } from '@testing-library/react-native';
import { control, createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';

let ana;
let group;

beforeAll(() =>
  control.saveFxRates([
    { base: 'EUR', date: '2024-01-05', rates: { JPY: 160 } },
    { base: 'EUR', date: '2024-01-08', rates: { JPY: 125 } },
  ]),
);

beforeEach(async () => {
  ana = await createUser({ isPro: true });
  group = await ana.createGroup({ defaultCurrency: 'EUR', placeholderNames: ['Ben'] });
});

async function openExpenseConversion(contentOptions) {
  const expenseId = await ana.addExpense(group, contentOptions);
  return renderApp(ana, `/group/${group.groupId}/convert?expenseId=${expenseId}`);
}

function expectServerExpenses(expectedExpenses) {
  return waitFor(async () =>
    expect((await ana.fetchGroup(group.groupId)).expenses).toMatchObject(expectedExpenses),
  );
}

describe('one expense', () => {
  it('converts at the daily rate', async () => {
    await openExpenseConversion({ amountMinor: 4000, currency: 'JPY', date: '2024-01-07' });

    await press('Convert to EUR');

    await expectServerExpenses([
      {
        amountMinor: 2500,
        currency: 'EUR',
        convertedFrom: {
          amountMinor: 4000,
          currency: 'JPY',
          rate: 0.00625,
          rateDate: '2024-01-05',
        },
      },
    ]);
  });

  it('says when the rate is from an earlier date', async () => {
    await openExpenseConversion({ currency: 'JPY', date: '2024-01-07' });

    expect(
      await screen.findByText(
        'There’s no rate for Jan 7, 2024, so this uses the rate of Jan 5, 2024.',
      ),
    ).toBeOnTheScreen();
  });

  it('previews a balance before and after', async () => {
    await openExpenseConversion({ amountMinor: 4000, currency: 'JPY', date: '2024-01-05' });

    expect(await screen.findByText('−¥2,000')).toBeOnTheScreen();
    expect(screen.getByText('−€12.50')).toBeOnTheScreen();
  });

  it('offers an own rate when the table has none', async () => {
    await openExpenseConversion({ amountMinor: 50_000_000, currency: 'IDR', date: '2020-03-02' });
    await screen.findByText('We have no rate from IDR to EUR on or before Mar 2, 2020.');

    await press('Enter my own rate');
    await fillField('EUR for 1 IDR', '0.0000503');
    await press('Convert to EUR');

    await expectServerExpenses([{ amountMinor: 2515, convertedFrom: { rate: 0.0000503 } }]);
  });

  it('accepts the inverse of the rate', async () => {
    await openExpenseConversion({ amountMinor: 4000, currency: 'JPY' });

    await press('My rate', 'radio');
    await press('Enter the rate the other way round');
    await fillField('JPY for 1 EUR', '200');

    expect(await screen.findByText('€20.00')).toBeOnTheScreen();
  });

  it('converts to the amount that the card was charged', async () => {
    await openExpenseConversion({ amountMinor: 4321, currency: 'JPY' });

    await press('Card total', 'radio');
    await fillField('Amount charged in EUR', '27,83');
    await press('Convert to EUR');

    await expectServerExpenses([{ amountMinor: 2783, currency: 'EUR' }]);
  });

  it('keeps the source amount through a later edit', async () => {
    const expenseId = await ana.addExpense(group, { amountMinor: 1999, currency: 'USD' });
    await renderApp(ana, `/expense/${expenseId}`);
    await press(/Convert currency/);
    await press('My rate', 'radio');
    await fillField('EUR for 1 USD', '0.87');
    await press('Convert to EUR');

    await press(/^Edit/);
    await fillField('Description', 'Lunch');
    await press(/^Save/);

    await expectServerExpenses([
      {
        description: 'Lunch',
        amountMinor: 1739,
        currency: 'EUR',
        convertedFrom: { amountMinor: 1999 },
      },
    ]);
  });

  it.each([
    ['abc', 'Enter a rate above zero.'],
    ['0.0001', '$10.00 is too small to convert to EUR at this rate.'],
    ['99999999999', 'That amount is too large.'],
  ])('refuses the rate %s', async (rateText, expectedMessage) => {
    await openExpenseConversion({ currency: 'USD' });

    await press('My rate', 'radio');
    await fillField('EUR for 1 USD', rateText);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Convert to EUR' })).toBeDisabled();
  });

  it('is disabled offline, with a message', async () => {
    const device = await openExpenseConversion({ currency: 'JPY' });
    await screen.findByText('Balances after converting');

    act(() => device.setOffline(true));

    expect(
      await screen.findByText('You’re offline. Converting needs a connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Convert to EUR' })).toBeDisabled();
  });
});

describe('a group', () => {
  it('converts each expense in the chosen currency at the rate of its date', async () => {
    await ana.addExpense(group, { amountMinor: 4000, currency: 'JPY', date: '2024-01-05' });
    await ana.addExpense(group, { amountMinor: 4000, currency: 'JPY', date: '2024-01-08' });
    await ana.addExpense(group, { amountMinor: 900, currency: 'GBP' });
    await renderApp(ana, `/group/${group.groupId}/convert`);

    await press('JPY', 'radio');
    await press('Convert to EUR');
    await press('Convert');
    await screen.findByText('Converted to EUR');

    await expectServerExpenses([
      { amountMinor: 2500, currency: 'EUR' },
      { amountMinor: 3200, currency: 'EUR' },
      { amountMinor: 900, currency: 'GBP' },
    ]);
  });

  it('explains that a payment blocks the conversion', async () => {
    const [toPersonId, fromPersonId] = group.personIds;
    await ana.addExpense(group, { currency: 'JPY' });
    await ana.addExpense(
      group,
      buildTransferContent({
        kind: 'payment',
        fromPersonId,
        toPersonId,
        amountMinor: 500,
        currency: 'JPY',
        date: '2024-01-08',
      }),
    );

    await renderApp(ana, `/group/${group.groupId}/convert`);

    expect(await screen.findByText('Already being settled in JPY')).toBeOnTheScreen();
  });

  it('says when there is nothing to convert', async () => {
    await renderApp(ana, `/group/${group.groupId}/convert`);

    expect(await screen.findByText('Nothing to convert')).toBeOnTheScreen();
  });
});
