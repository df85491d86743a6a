import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { press } from '../../../testing/renderApp';
import { createGroupWithDebts, listTransferLabels } from '../../../testing/repayment';

const DEBT_CHAIN = [
  ['Ana', 'Ben', 1000],
  ['Ben', 'Cat', 1000],
];

describe('Settle up', () => {
  it('acceptance check 5: suggests one transfer when A owes B and B owes C', async () => {
    await (await createGroupWithDebts(DEBT_CHAIN)).openSettleUp();

    await screen.findByText('1 payment instead of 2');

    expect(listTransferLabels()).toEqual(['You pay Cat $10.00']);
  });

  it('claims no saving when the plan is as long as the direct debts', async () => {
    await (await createGroupWithDebts([['Ana', 'Ben', 1000]])).openSettleUp();

    expect(await screen.findByText('1 payment to settle up')).toBeOnTheScreen();
  });

  it("lists the user's transfers first", async () => {
    await (
      await createGroupWithDebts([
        ['Cat', 'Dev', 9000],
        ['Ben', 'Ana', 100],
      ])
    ).openSettleUp();

    await waitFor(() =>
      expect(listTransferLabels()).toEqual(['Ben pays you $1.00', 'Cat pays Dev $90.00']),
    );
  });

  it('keeps the other transfers after one is recorded', async () => {
    const debts = [
      ['Ana', 'Eve', 800],
      ['Ana', 'Cat', 100],
      ['Ben', 'Cat', 200],
      ['Ben', 'Dev', 600],
    ];
    await (await createGroupWithDebts(debts)).openSettleUp();

    await press('Record payment: You pay Dev $6.00');
    await press('Save payment');

    await waitFor(() =>
      expect(listTransferLabels()).toEqual(['You pay Cat $3.00', 'Ben pays Eve $8.00']),
    );
  });

  it('shares the plan as text with names', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await (await createGroupWithDebts(DEBT_CHAIN)).openSettleUp();

    await press('Share the plan');

    expect(share).toHaveBeenCalledWith({ message: 'To settle up “Flat”:\n• Ana pays Cat $10.00' });
  });
});

describe('Why this amount?', () => {
  it('names the debt behind a transfer to someone who never paid for the user', async () => {
    await (await createGroupWithDebts(DEBT_CHAIN)).openSettleUp();

    await press(/^Why this amount/);

    expect(await screen.findByText(/^You don’t owe Cat directly/)).toBeOnTheScreen();
    expect(await screen.findByRole('group', { name: 'You owe Ben' })).toHaveTextContent(
      /\$10\.00$/,
    );
  });

  it.each([
    ['Your balance', 'all', [['Ana', 'Ben', 1000]]],
    [
      'How it adds up',
      'part',
      [
        ['Ana', 'Ben', 1000],
        ['Ana', 'Cat', 500],
      ],
    ],
  ])(
    'starts with "%s" for a transfer of %s of the balance',
    async (expectedHeading, _extent, debts) => {
      await (await createGroupWithDebts(debts)).openSettleUp();

      await press('Why this amount? You pay Ben $10.00');

      const [firstHeading] = await screen.findAllByText(/^(Your balance|How it adds up)$/);
      expect(firstHeading).toHaveTextContent(expectedHeading);
    },
  );

  it('expands a term into its expenses', async () => {
    await (await createGroupWithDebts(DEBT_CHAIN)).openSettleUp();

    await press(/^Why this amount/);
    await press(/Share of expenses/);

    expect(await screen.findByRole('button', { name: /Dinner/ })).toHaveTextContent(
      /Ben paid \$10\.00[-−]\$10\.00$/,
    );
  });
});
