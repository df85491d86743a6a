import { dependsOn } from '@tallygrove/core/sync/mutationDependencies';
import { isRefused, type QueueEntry } from './queueEntry';

/** Returns a refused entry and the later refused entries that need it, in queue order. */
export function listWithDependants(entries: QueueEntry[], entryId: string): QueueEntry[] {
  const selectedEntries: QueueEntry[] = [];
  for (const entry of entries.filter(isRefused)) {
    if (
      entry.id === entryId ||
      selectedEntries.some(({ mutation }) => dependsOn(entry.mutation, mutation))
    ) {
      selectedEntries.push(entry);
    }
  }
  return selectedEntries;
}
