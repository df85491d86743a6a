import type { GroupData } from '@tallygrove/core/api/syncSchemas';
import { shallow } from 'zustand/vanilla/shallow';

export type CacheChunk = Pick<GroupData, 'expenses' | 'comments'>;

/** About 30 kB for 8 members and 300 kB for 100. Android reads at most 2 MB per value. */
const SEQUENCES_PER_CHUNK = 25;

/** Partitions a group's rows by creationSequence, which never changes, so one change touches one chunk. */
export function splitIntoChunks({ expenses, comments }: CacheChunk): Map<number, CacheChunk> {
  const chunks = new Map<number, CacheChunk>();

  function getChunk(creationSequence: number): CacheChunk {
    const chunkIndex = Math.floor(creationSequence / SEQUENCES_PER_CHUNK);
    let chunk = chunks.get(chunkIndex);
    if (!chunk) {
      chunk = { expenses: [], comments: [] };
      chunks.set(chunkIndex, chunk);
    }
    return chunk;
  }

  for (const expense of expenses) getChunk(expense.creationSequence).expenses.push(expense);
  for (const comment of comments) getChunk(comment.creationSequence).comments.push(comment);
  return chunks;
}

export function hasSameRows(chunk: CacheChunk, other: CacheChunk | undefined): boolean {
  return shallow(chunk.expenses, other?.expenses) && shallow(chunk.comments, other?.comments);
}
