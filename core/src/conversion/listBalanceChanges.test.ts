import { expect, it } from 'vitest';
import { createTestExpense, createTestGroupData } from '../../testing/factories.ts';
import { convertExpense } from './convertExpense.ts';
import { listBalanceChanges } from './listBalanceChanges.ts';

it('nets a converted debt against the balance in the target currency, for affected people only', () => {
  const dinner = createTestExpense({ paidBy: 'A', amountMinor: 1000, currency: 'USD' });
  const taxi = createTestExpense({ paidBy: 'B', amountMinor: 600, currency: 'EUR' });
  const group = createTestGroupData({ expenses: [dinner, taxi] });
  const ratesByDate = { [dinner.date]: { rate: 0.8, rateDate: dinner.date } };
  const converted = convertExpense(dinner, { toCurrency: 'EUR', ratesByDate }, group.people);

  expect(listBalanceChanges(group, [converted], ['USD', 'EUR'])).toEqual([
    {
      personId: 'A',
      before: [
        { currency: 'EUR', amountMinor: -300 },
        { currency: 'USD', amountMinor: 500 },
      ],
      after: [{ currency: 'EUR', amountMinor: 100 }],
    },
    {
      personId: 'B',
      before: [
        { currency: 'EUR', amountMinor: 300 },
        { currency: 'USD', amountMinor: -500 },
      ],
      after: [{ currency: 'EUR', amountMinor: -100 }],
    },
  ]);
});
