import { describe, expect, it } from 'vitest';
import { createTestExpense } from '../../testing/factories.ts';
import { createPlannedGroup } from '../../testing/createPlannedGroup.ts';
import { getPaymentTransfer } from '../repayment/transfers.ts';
import { buildFriendSettlement, listSettlementBalances } from './buildFriendSettlement.ts';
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

  it('records a partial amount only in the direction of the net balance', () => {
    const options = { currency: 'USD', date: '2027-01-08', amountMinor: 100 };
    expect(buildFriendSettlement(friend, options)).toMatchObject([
      { groupId: 'flat', content: { payers: [{ personId: 'B', amountMinor: 100 }] } },
    ]);
  });

  it('applies a partial amount to the private pair first', () => {
    const lines = listFriends(
      [
        createPlannedGroup({ id: 'flat' }, [createTestExpense()]),
        createPlannedGroup({ id: 'pair', isPrivatePair: true }, [createTestExpense()]),
        createPlannedGroup({ id: 'trip' }, [createTestExpense()]),
      ],
      'user',
    ).flatMap((sharedFriend) => sharedFriend.lines);
    const options = { currency: 'USD', date: '2027-01-08', amountMinor: 700 };
    expect(buildFriendSettlement({ lines }, options)).toMatchObject([
      { groupId: 'pair', content: { amountMinor: 500 } },
      { groupId: 'flat', content: { amountMinor: 200 } },
    ]);
  });

  it('settles every group when amountMinor equals the net balance', () => {
    const options = { currency: 'USD', date: '2027-01-08', amountMinor: 300 };
    expect(
      buildFriendSettlement(friend, options).map(({ content }) => content.amountMinor),
    ).toEqual([500, 200]);
  });

  it('throws when amountMinor exceeds the net balance', () => {
    const options = { currency: 'USD', date: '2027-01-08', amountMinor: 301 };
    expect(() => buildFriendSettlement(friend, options)).toThrow(
      'amountMinor (301) must be between 0 and 300',
    );
  });
});

describe('listSettlementBalances', () => {
  it('lists a currency whose group balances cancel out after the others', () => {
    const groups = [
      createPlannedGroup({ id: 'flat' }, [createTestExpense({ currency: 'EUR' })]),
      createPlannedGroup({ id: 'office' }, [createTestExpense({ currency: 'EUR', paidBy: 'B' })]),
      createPlannedGroup({ id: 'trip' }, [createTestExpense()]),
    ];
    expect(listFriends(groups, 'user').flatMap(listSettlementBalances)).toEqual([
      { currency: 'USD', amountMinor: 500 },
      { currency: 'EUR', amountMinor: 0 },
    ]);
  });
});
