import { describe, expect, it } from 'vitest';
import { createExpenseWithBalances } from '../../testing/repaymentFixtures.ts';
import { getOverpaymentMinor } from './getOverpaymentMinor.ts';
import { planGroupRepayments } from './planGroupRepayments.ts';

describe('getOverpaymentMinor', () => {
  const plans = planGroupRepayments([createExpenseWithBalances([-70, -30, 60, 40])]);

  it.each([
    ['0 for a suggested transfer', 'A', 'C', 60, 0],
    ['0 for an unplanned payment within both balances', 'B', 'C', 30, 0],
    ["the excess over the sender's debt", 'B', 'D', 35, 5],
    ["the excess over the recipient's credit", 'A', 'C', 70, 10],
    ['the full amount when the sender is a creditor', 'C', 'D', 20, 20],
  ])('returns %s', (_, fromPersonId, toPersonId, amountMinor, expectedMinor) => {
    expect(getOverpaymentMinor(plans, 'USD', { fromPersonId, toPersonId, amountMinor })).toBe(
      expectedMinor,
    );
  });
});
