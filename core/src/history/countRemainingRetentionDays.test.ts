import { expect, it } from 'vitest';
import { countRemainingRetentionDays } from './countRemainingRetentionDays.ts';

it.each([
  ['2026-12-31T12:00:00Z', 90],
  ['2027-01-01T12:00:00Z', 90],
  ['2027-01-02T12:00:00Z', 89],
  ['2027-04-01T11:59:59Z', 1],
  ['2027-04-01T12:00:00Z', 0],
  ['2027-06-01T12:00:00Z', 0],
])('at %s returns %i for an item deleted at noon on January 1', (now, expectedDayCount) => {
  expect(countRemainingRetentionDays('2027-01-01T12:00:00Z', new Date(now))).toBe(expectedDayCount);
});
