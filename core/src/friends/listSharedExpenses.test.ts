import { describe, expect, it } from 'vitest';
import { createTestExpense, createTestGroupData } from '../../testing/factories.ts';
import { listSharedExpenses } from './listSharedExpenses.ts';

function createLine(isPrivatePair: boolean) {
  const { group } = createTestGroupData({ group: { isPrivatePair } });
  return { group, userPersonId: 'A', friendPersonId: 'B' };
}

describe('listSharedExpenses', () => {
  it('lists only the entries that involve both people', () => {
    const shared = createTestExpense({ paidBy: 'C', splitBetween: ['A', 'B'] });
    const other = createTestExpense({ paidBy: 'A', splitBetween: ['A', 'C'] });
    expect(listSharedExpenses(createLine(false), [shared, other])).toEqual([shared]);
  });

  it("lists a private pair's entry that involves one person", () => {
    const expense = createTestExpense({ paidBy: 'A', splitBetween: ['A'] });
    expect(listSharedExpenses(createLine(true), [expense])).toEqual([expense]);
  });

  it('omits deleted entries', () => {
    const expense = createTestExpense({ deletedAt: '2027-01-06T00:00:00.000Z' });
    expect(listSharedExpenses(createLine(true), [expense])).toEqual([]);
  });
});
