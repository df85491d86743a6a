import { describe, expect, it } from 'vitest';
import { createTestExpense, createTestPayment, createTestPerson } from '../../testing/factories.ts';
import { createPlannedGroup } from '../../testing/createPlannedGroup.ts';
import { listFriends } from './listFriends.ts';

const TIMESTAMP = '2027-01-06T00:00:00.000Z';

describe('listFriends', () => {
  const sharedGroups = [
    createPlannedGroup({ id: 'flat' }, [
      createTestExpense(),
      createTestExpense({ currency: 'EUR' }),
    ]),
    createPlannedGroup({ id: 'pair', isPrivatePair: true }, [
      createTestExpense({ paidBy: 'B', amountMinor: 1400 }),
    ]),
    createPlannedGroup({ id: 'trip' }),
  ];

  it('sums the transfers of all shared groups per currency', () => {
    expect(listFriends(sharedGroups, 'user')[0]?.balances).toEqual([
      { currency: 'EUR', amountMinor: 500 },
      { currency: 'USD', amountMinor: -200 },
    ]);
  });

  it('returns one line per shared group, private pairs first', () => {
    expect(listFriends(sharedGroups, 'user')[0]?.lines.map(({ group }) => group.id)).toEqual([
      'pair',
      'flat',
      'trip',
    ]);
  });

  it.each(['userId', 'contactId'])('merges people with the same %s', (field) => {
    const groups = ['B', 'C'].map((id) =>
      createPlannedGroup({ id }, [], [createTestPerson(id, { [field]: 'friend' })]),
    );
    expect(listFriends(groups, 'user').map(({ friendId }) => friendId)).toEqual(['friend']);
  });

  it('returns no balances after a chain of debts is settled by one transfer', () => {
    const expenses = [
      createTestExpense({ paidBy: 'B', splitBetween: ['A'] }),
      createTestExpense({ paidBy: 'C', splitBetween: ['B'] }),
      createTestPayment('A', 'C', 1000),
    ];
    const group = createPlannedGroup({}, expenses, [createTestPerson('B'), createTestPerson('C')]);
    expect(listFriends([group], 'user').map(({ balances }) => balances)).toEqual([[], []]);
  });

  it('ignores deleted groups', () => {
    expect(listFriends([createPlannedGroup({ deletedAt: TIMESTAMP })], 'user')).toEqual([]);
  });

  it('ignores removed members', () => {
    const group = createPlannedGroup({}, [], [createTestPerson('B', { removedAt: TIMESTAMP })]);
    expect(listFriends([group], 'user')).toEqual([]);
  });

  it('ignores groups that the user is not a member of', () => {
    expect(listFriends(sharedGroups, 'other-user')).toEqual([]);
  });
});
