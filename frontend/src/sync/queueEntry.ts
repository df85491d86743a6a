import type { ErrorBody } from '@tallygrove/core/errors';
import type { Mutation } from '@tallygrove/core/sync/mutations';

export const QUEUE_FORMAT_VERSION = 1;

/**
 * `pending`: not yet answered by the server.
 * `accepted`: applied on the server; kept until a sync delivers the row.
 * `conflicted`, `rejected`: refused; kept until the user retries or discards it.
 */
export const QUEUE_STATUSES = ['pending', 'accepted', 'conflicted', 'rejected'] as const;

export interface QueueEntry {
  formatVersion: typeof QUEUE_FORMAT_VERSION;
  id: string;
  /** A retry after a refusal gets a new one, because the server repeats an id's first outcome. */
  mutationId: string;
  /** Orders the queue without relying on the device's clock. */
  position: number;
  createdAt: string;
  mutation: Mutation;
  status: (typeof QUEUE_STATUSES)[number];
  acceptedVersion?: number;
  error?: ErrorBody;
}

export function isRefused({ status }: QueueEntry): boolean {
  return status === 'conflicted' || status === 'rejected';
}

export function getNextPosition(entries: QueueEntry[]): number {
  return (entries.at(-1)?.position ?? 0) + 1;
}
