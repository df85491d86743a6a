import { expect, it } from 'vitest';
import { createTestGroupData } from '../../testing/factories.ts';
import { getCsvFileName } from './getCsvFileName.ts';

it.each([
  ['Küche 東京', 'Tallygrove-Küche-東京-2027-01-05.csv'],
  ['../Rent: 50% "off"?\r\n#2', 'Tallygrove-Rent-50-off-2-2027-01-05.csv'],
  ['CON', 'Tallygrove-CON-2027-01-05.csv'],
  ['***', 'Tallygrove-2027-01-05.csv'],
])('names the export of group %j %s', (name, expected) => {
  const groups = [createTestGroupData({ group: { name } })];
  expect(getCsvFileName(groups, { type: 'group', groupId: 'group' }, '2027-01-05')).toBe(expected);
});

it('names a friend export after the friend', () => {
  expect(
    getCsvFileName([createTestGroupData()], { type: 'friend', friendId: 'B' }, '2027-01-05'),
  ).toBe('Tallygrove-B-2027-01-05.csv');
});
