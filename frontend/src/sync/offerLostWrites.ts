import type { ConfirmedState } from '@tallygrove/core/sync/applySyncPage';
import { getMutationTargetIds } from '@tallygrove/core/sync/mutations';
import type { LocalReplica } from './createLocalReplica';
import { listLostWrites } from './listLostWrites';
import { QUEUE_FORMAT_VERSION } from './queueEntry';

/** Stores the writes that a server restore lost as rejected entries, which the user can send again. */
export function offerLostWrites(replica: LocalReplica, restored: ConfirmedState): Promise<void> {
  return replica.updateQueue(async (queue, entries) => {
    const views = [...replica.store.getState().groups.values()];
    const mutations = views.flatMap((view) =>
      listLostWrites(view, restored.groups.get(view.group.id)),
    );
    // They go before the existing entries, which can depend on them.
    const firstPosition = (entries[0]?.position ?? 0) - mutations.length;

    for (const [index, mutation] of mutations.entries()) {
      // Keyed by the lost row, so that repeating this after an interruption adds no duplicate.
      const id = getMutationTargetIds(mutation).join();
      await queue.write({
        formatVersion: QUEUE_FORMAT_VERSION,
        id,
        mutationId: id,
        position: firstPosition + index,
        createdAt: new Date().toISOString(),
        mutation,
        status: 'rejected',
        error: {
          code: 'missing_after_restore',
          message: `id (${id}) is absent from epoch ${restored.epoch}`,
        },
      });
    }
  });
}
