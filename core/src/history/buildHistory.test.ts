import { expect, it } from 'vitest';
import { createTestContent } from '../../testing/factories.ts';
import type { ExpenseRevision } from '../api/expenseSchemas.ts';
import { buildHistory } from './buildHistory.ts';

function createRevision(version: number, amountMinor: number, isApplied = true): ExpenseRevision {
  return {
    id: `revision-${amountMinor}`,
    expenseId: 'expense',
    version,
    action: version === 1 ? 'created' : 'edited',
    isApplied,
    editorId: 'A',
    changedAt: '2027-01-05T12:00:00.000Z',
    snapshot: createTestContent({ amountMinor }),
  };
}

function listAmountPairs(revisions: ExpenseRevision[]) {
  return buildHistory(revisions).map(({ previousContent, revision }) => [
    previousContent?.amountMinor,
    revision.snapshot.amountMinor,
  ]);
}

it('pairs each revision with the previous content, newest first', () => {
  expect(listAmountPairs([createRevision(1, 100), createRevision(2, 200)])).toEqual([
    [100, 200],
    [undefined, 100],
  ]);
});

it('does not use an unapplied revision as the previous content', () => {
  const revisions = [
    createRevision(1, 100),
    createRevision(2, 200),
    createRevision(2, 999, false),
    createRevision(3, 300),
  ];

  expect(listAmountPairs(revisions).slice(0, 2)).toEqual([
    [200, 300],
    [200, 999],
  ]);
});
