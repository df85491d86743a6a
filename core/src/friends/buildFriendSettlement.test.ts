import { describe, expect, it } from 'vitest';
import { createTestExpense } from '../../testing/factories.ts';
import { createPlannedGroup } from '../../testing/createPlannedGroup.ts';
import { getPaymentTransfer } from '../repayment/transfers.ts';
import { buildFriendSettlement } from './buildFriendSettlement.ts';
import { listFriends } from './listFriends.ts';

describe('buildFriendSettlement', () => {
  const groups = [
    createPlannedGroup({ id: 'flat' }, [createTestExpense()]),
    createPlannedGroup({ id: 'office' }, [createTestExpense({ paidBy: 'B', amountMinor: 400 })]),
    createPlannedGroup({ id: 'trip' }, [createTestExpense({ currency: 'EUR' })]),
  ];
  const friend = { lines: listFriends(groups, 'user').flatMap(({ lines }) => lines) };

  it("builds a payment from each group's debtor in the currency", () => {
    const payments = buildFriendSettlement(friend, { currency: 'USD', date: '2027-01-08' });
    expect(
      payments.map(({ groupId, content }) => ({ groupId, ...getPaymentTransfer(content) })),
    ).toEqual([
      { groupId: 'flat', fromPersonId: 'B', toPersonId: 'A', amountMinor: 500 },
      { groupId: 'office', fromPersonId: 'A', toPersonId: 'B', amountMinor: 200 },
    ]);
  });

  it('copies the options into each payment', () => {
    const options = {
      currency: 'EUR',
      date: '2027-01-08',
      paymentMethod: 'other',
      notes: 'Bank transfer',
    } as const;
    expect(buildFriendSettlement(friend, options)).toMatchObject([
      { content: { kind: 'payment', ...options } },
    ]);
  });
});
