import { describe, expect, it } from 'vitest';
import {
  createTestContent,
  createTestExpense,
  createTestGroupData,
  createTestPayment,
} from '../../testing/factories.ts';
import type { ActivityItem } from '../api/activitySchemas.ts';
import { buildActivityEntry } from './buildActivityEntry.ts';
import { deriveLocalActivity } from './deriveLocalActivity.ts';
import { getActivityEffect } from './getActivityEffect.ts';
import { getActivityPath } from './getActivityPath.ts';
import { getActivitySentence } from './getActivitySentence.ts';
import { listReadPositions } from './listReadPositions.ts';

const TIMESTAMP = '2027-01-05T12:00:00.000Z';
const CONTENTS = {
  expense: createTestContent({ amountMinor: 1000 }),
  refund: createTestContent({ amountMinor: -1000 }),
  payment: createTestPayment('B', 'A', 500),
};

function createItem(overrides: Partial<ActivityItem>): ActivityItem {
  return {
    id: 'event',
    groupId: 'group',
    actorId: 'A',
    type: 'expense_added',
    targetId: 'target',
    targetVersion: null,
    createdAt: TIMESTAMP,
    changeSequence: 1,
    isUnread: true,
    entry: null,
    commentText: null,
    ...overrides,
  };
}

describe('getActivityEffect', () => {
  it.each([
    ['expense_added', 'expense', 'A', 'youLent', 500],
    ['expense_added', 'expense', 'B', 'youOwe', 500],
    ['expense_added', 'expense', 'C', 'nothingOwed', 0],
    ['expense_added', 'refund', 'A', 'youOwe', 500],
    ['expense_added', 'refund', 'B', 'youGetBack', 500],
    ['expense_deleted', 'expense', 'A', 'noLongerOwed', 500],
    ['expense_deleted', 'expense', 'B', 'noLongerOwe', 500],
    ['payment_recorded', 'payment', 'A', 'paymentToYou', 500],
    ['payment_recorded', 'payment', 'B', 'paymentFromYou', 500],
    ['payment_recorded', 'payment', 'C', 'paymentBetween', 500],
  ] as const)(
    'for %s of the %s, gives %s %s %i',
    (type, contentName, viewerId, key, amountMinor) => {
      const item = createItem({
        type,
        entry: buildActivityEntry('entry', CONTENTS[contentName], viewerId),
      });

      expect(getActivityEffect(item, viewerId)).toEqual({ key, amountMinor, currency: 'USD' });
    },
  );

  it('returns null for a comment', () => {
    const item = createItem({
      type: 'comment_added',
      entry: buildActivityEntry('entry', CONTENTS.expense, 'B'),
    });

    expect(getActivityEffect(item, 'B')).toBeNull();
  });
});

describe('getActivitySentence', () => {
  it.each([
    ['A', 'byYou'],
    ['B', 'toYou'],
    ['C', undefined],
  ])('when A adds B, gives %s the context %s', (viewerId, context) => {
    const item = createItem({ type: 'member_added', targetId: 'B' });

    expect(getActivitySentence(item, viewerId, false)).toEqual({ key: 'member_added', context });
  });

  it('uses the payment sentence for an edited payment', () => {
    const item = createItem({
      type: 'expense_edited',
      entry: buildActivityEntry('entry', CONTENTS.payment, 'B'),
    });

    expect(getActivitySentence(item, 'B', false).key).toBe('payment_edited');
  });

  it('uses the friend sentence for a new private pair', () => {
    expect(getActivitySentence(createItem({ type: 'group_created' }), 'B', true).key).toBe(
      'pair_created',
    );
  });
});

describe('getActivityPath', () => {
  const entry = buildActivityEntry('entry', CONTENTS.expense, 'A');

  it.each([
    ['/expense/entry', createItem({ type: 'comment_added', entry }), {}],
    ['/group/group/repeating', createItem({ type: 'series_stopped', entry }), {}],
    ['/group/group', createItem({ type: 'member_joined' }), {}],
    ['/friend/B', createItem({ type: 'member_joined' }), { isPrivatePair: true }],
    ['/account/deleted', createItem({ type: 'group_deleted' }), { deletedAt: TIMESTAMP }],
  ])('returns %s', (expectedPath, item, group) => {
    expect(getActivityPath(item, 'A', createTestGroupData({ group }))).toBe(expectedPath);
  });
});

describe('listReadPositions', () => {
  it('returns the highest unread sequence of each group', () => {
    const items = [
      createItem({ groupId: 'flat', changeSequence: 9 }),
      createItem({ groupId: 'trip', changeSequence: 4, isUnread: false }),
      createItem({ groupId: 'flat', changeSequence: 7 }),
    ];

    expect(listReadPositions(items)).toEqual([{ groupId: 'flat', changeSequence: 9 }]);
  });
});

describe('deriveLocalActivity', () => {
  const me = { id: 'A' };

  it('merges the entries of all groups, newest first', () => {
    const older = createTestExpense({ id: 'older', createdAt: '2027-01-01T00:00:00.000Z' });
    const newer = createTestPayment('B', 'A', 500, { id: 'newer' });

    expect(
      deriveLocalActivity([
        { me, expenses: [older] },
        { me, expenses: [newer] },
      ]),
    ).toMatchObject([
      { id: 'newer', type: 'payment_recorded' },
      { id: 'older', type: 'expense_added' },
    ]);
  });

  it('keeps the latest 50 entries of a group', () => {
    const expenses = Array.from({ length: 52 }, (_, index) =>
      createTestExpense({ id: `${index}` }),
    );

    expect(deriveLocalActivity([{ me, expenses }]).at(-1).id).toBe('2');
  });

  it('omits deleted entries', () => {
    expect(
      deriveLocalActivity([{ me, expenses: [createTestExpense({ deletedAt: TIMESTAMP })] }]),
    ).toEqual([]);
  });
});
