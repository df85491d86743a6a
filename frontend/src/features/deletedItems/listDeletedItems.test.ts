import { createTestExpense, createTestGroupData } from '@tallygrove/core/testing/factories';
import { listDeletedItems } from './listDeletedItems';

const NOW = new Date('2027-04-01T12:00:00Z');

function listNames(groupOverrides) {
  return listDeletedItems([createTestGroupData(groupOverrides)], NOW).map(
    ({ view, expense }) => expense?.description ?? view.group.name,
  );
}

it('lists the latest deletion first', () => {
  const expenses = [
    createTestExpense({ description: 'Taxi', deletedAt: '2027-03-01T12:00:00Z' }),
    createTestExpense({ description: 'Cinema', deletedAt: '2027-03-02T12:00:00Z' }),
  ];

  expect(listNames({ expenses })).toEqual(['Cinema', 'Taxi']);
});

it('omits an item that was deleted 90 days ago', () => {
  expect(
    listNames({ expenses: [createTestExpense({ deletedAt: '2027-01-01T12:00:00Z' })] }),
  ).toEqual([]);
});

it('lists a deleted group without its deleted expenses', () => {
  const deletedAt = '2027-03-01T12:00:00Z';

  expect(
    listNames({ group: { name: 'Flat', deletedAt }, expenses: [createTestExpense({ deletedAt })] }),
  ).toEqual(['Flat']);
});
