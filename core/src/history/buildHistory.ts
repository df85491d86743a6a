import type { ExpenseContent, ExpenseRevision } from '../api/expenseSchemas.ts';

export interface HistoryEntry {
  revision: ExpenseRevision;
  /** The content that the revision replaced, or would have replaced had it been applied. */
  previousContent: ExpenseContent | null;
}

/** Takes revisions oldest first and returns entries newest first. */
export function buildHistory(revisions: readonly ExpenseRevision[]): HistoryEntry[] {
  const entries: HistoryEntry[] = [];
  let previousContent: ExpenseContent | null = null;
  for (const revision of revisions) {
    entries.push({ revision, previousContent });
    if (revision.isApplied) previousContent = revision.snapshot;
  }
  return entries.reverse();
}
