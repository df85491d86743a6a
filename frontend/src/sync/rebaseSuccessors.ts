import { isVersionedMutation } from '@tallygrove/core/sync/mutations';
import type { QueueEntry } from './queueEntry';

/**
 * Returns the pending writes that were made on top of `answered`, with the version that the server
 * gave it as their base. After a conflict nothing is rebased, so those writes conflict too.
 */
export function rebaseSuccessors(entries: QueueEntry[], answered: QueueEntry): QueueEntry[] {
  const { mutation: predecessor, acceptedVersion } = answered;
  if (acceptedVersion === undefined || !isVersionedMutation(predecessor)) return [];

  return entries.flatMap((entry) => {
    const { mutation } = entry;
    const isSuccessor =
      entry.status === 'pending' &&
      entry.position > answered.position &&
      isVersionedMutation(mutation) &&
      mutation.id === predecessor.id &&
      mutation.baseVersion === predecessor.baseVersion;
    return isSuccessor
      ? [{ ...entry, mutation: { ...mutation, baseVersion: acceptedVersion } }]
      : [];
  });
}
