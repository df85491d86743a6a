import { describe, expect, it } from 'vitest';
import {
  createTestExpense,
  createTestGroupData,
  createTestPayment,
  createTestPerson,
} from '../../testing/factories.ts';
import { UNBOUNDED_DATE_RANGE } from '../dates/calendarDate.ts';
import { type CsvScope, selectCsvExpenses, selectCsvGroups } from './csvScope.ts';

const deletedAt = '2027-01-06T00:00:00.000Z';

describe('selectCsvGroups', () => {
  const people = [createTestPerson('D', { userId: 'friend' })];
  const groups = [
    createTestGroupData({ group: { id: 'unshared' } }),
    createTestGroupData({ group: { id: 'shared' }, people }),
    createTestGroupData({ group: { id: 'deleted', deletedAt }, people }),
  ];
  const selectGroupIds = (scope: CsvScope) =>
    selectCsvGroups(groups, scope).map(({ group }) => group.id);

  it('excludes deleted groups from everything', () => {
    expect(selectGroupIds({ type: 'everything' })).toEqual(['unshared', 'shared']);
  });

  it('selects a deleted group on its own', () => {
    expect(selectGroupIds({ type: 'group', groupId: 'deleted' })).toEqual(['deleted']);
  });

  it('selects the groups shared with a friend', () => {
    expect(selectGroupIds({ type: 'friend', friendId: 'friend' })).toEqual(['shared']);
  });
});

describe('selectCsvExpenses', () => {
  it('excludes entries that do not affect balances', () => {
    const expenses = [
      createTestExpense({ deletedAt }),
      createTestPayment('A', 'B', 100, { paymentStatus: 'pending' }),
      createTestPayment('A', 'B', 100, { paymentStatus: 'failed' }),
    ];
    expect(selectCsvExpenses([{ expenses }], UNBOUNDED_DATE_RANGE)).toEqual([]);
  });

  it('includes both bounds of the date range', () => {
    const expenses = ['01', '02', '03', '04'].map((day) =>
      createTestExpense({ date: `2027-01-${day}` }),
    );
    const selected = selectCsvExpenses([{ expenses }], { from: '2027-01-02', to: '2027-01-03' });
    expect(selected.map(({ date }) => date)).toEqual(['2027-01-02', '2027-01-03']);
  });

  it('orders the rows of several groups oldest first', () => {
    const groups = ['2027-03-01', '2027-01-01'].map((date) => ({
      expenses: [createTestExpense({ date })],
    }));
    expect(selectCsvExpenses(groups, UNBOUNDED_DATE_RANGE).map(({ date }) => date)).toEqual([
      '2027-01-01',
      '2027-03-01',
    ]);
  });
});
