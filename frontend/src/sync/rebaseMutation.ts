import { isVersionedMutation, type Mutation } from '@tallygrove/core/sync/mutations';
import type { QueueEntry } from './queueEntry';

/**
 * When `mutation` was made on top of an accepted `predecessor`, returns it with the version that
 * the server gave the predecessor as its base. After a conflict the base stays stale, so `mutation`
 * conflicts too.
 */
export function rebaseMutation(
  mutation: Mutation,
  { mutation: predecessor, acceptedVersion }: QueueEntry,
): Mutation {
  const isSuccessor =
    acceptedVersion !== undefined &&
    isVersionedMutation(mutation) &&
    isVersionedMutation(predecessor) &&
    mutation.id === predecessor.id &&
    mutation.baseVersion === predecessor.baseVersion;
  return isSuccessor ? { ...mutation, baseVersion: acceptedVersion } : mutation;
}

/** Returns the later pending entries whose base version `answered` changes. */
export function rebaseSuccessors(entries: QueueEntry[], answered: QueueEntry): QueueEntry[] {
  return entries
    .filter(({ status, position }) => status === 'pending' && position > answered.position)
    .flatMap((entry) => {
      const mutation = rebaseMutation(entry.mutation, answered);
      return mutation === entry.mutation ? [] : [{ ...entry, mutation }];
    });
}
