import { expect, it } from 'vitest';
import { createTestGroupData, createTestPerson } from '../../testing/factories.ts';
import type { Person } from '../api/groupSchemas.ts';
import { buildCsvLayout } from './buildCsvLayout.ts';

const getMemberNames = (people: Person[]) =>
  buildCsvLayout([createTestGroupData({ people })], { type: 'group', groupId: 'group' })
    .memberNames;
const createPeople = (...names: string[]) =>
  names.map((name, index) => createTestPerson(String(index), { name }));
const groups = [
  createTestGroupData({
    group: { id: 'first' },
    people: [createTestPerson('A', { userId: 'user' })],
  }),
  createTestGroupData({
    group: { id: 'second' },
    people: [createTestPerson('B', { userId: 'user' }), createTestPerson('C')],
  }),
];

it('keeps the column of a former member', () => {
  expect(
    getMemberNames([createTestPerson('A', { removedAt: '2027-01-06T00:00:00.000Z' })]),
  ).toEqual(['A']);
});

it('adds a suffix to equal names', () => {
  expect(getMemberNames(createPeople('Sam', 'Sam (2)', 'sam'))).toEqual([
    'Sam',
    'Sam (2)',
    'sam (3)',
  ]);
});

it('keeps a suffixed name within the name limit', () => {
  expect(getMemberNames(createPeople('x'.repeat(60), 'x'.repeat(60)))[1]).toBe(
    `${'x'.repeat(56)} (2)`,
  );
});

it('distinguishes a member named Group from the Group column', () => {
  expect(getMemberNames(createPeople('Group'))).toEqual(['Group (2)']);
});

it('gives a friend one column across groups', () => {
  const { memberIndexByPersonId } = buildCsvLayout(groups, { type: 'everything' });
  expect(Object.fromEntries(memberIndexByPersonId)).toEqual({ A: 0, B: 0, C: 1 });
});

it('adds a suffix to equal group names', () => {
  const { groupNameById } = buildCsvLayout(groups, { type: 'everything' });
  expect(groupNameById?.get('second')).toBe('Flat (2)');
});

it('does not depend on the order of groups', () => {
  expect(buildCsvLayout([...groups].reverse(), { type: 'everything' })).toEqual(
    buildCsvLayout(groups, { type: 'everything' }),
  );
});
