import { expect, it } from 'vitest';
import { suggestGroupName } from './suggestGroupName.ts';

it.each([
  ['Tallygrove-Küche-東京-2027-01-05.csv', 'Küche 東京'],
  ['ski-trip_2027-01-05_export (1).csv', 'ski trip'],
  ['Flat 4.2.csv', 'Flat 4.2'],
  [`${'a'.repeat(80)}.csv`, 'a'.repeat(60)],
])('derives a group name from %s', (fileName, expectedName) => {
  expect(suggestGroupName(fileName)).toBe(expectedName);
});
