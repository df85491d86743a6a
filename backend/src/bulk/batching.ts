import { setTimeout } from 'node:timers/promises';

const SHARES_PER_BATCH = 400;
const MAX_BATCH_ROW_COUNT = 50;
const BATCH_PAUSE_MS = 2;

/** Sizes a batch of expenses to take about a millisecond. The work grows with the member count. */
export function getBatchRowCount(memberCount: number): number {
  return Math.min(MAX_BATCH_ROW_COUNT, Math.ceil(SHARES_PER_BATCH / memberCount));
}

/**
 * Leaves the event loop idle. A request makes about ten database round trips, and if batches ran
 * back to back, each round trip would wait for one.
 */
export function pauseBetweenBatches(): Promise<void> {
  return setTimeout(BATCH_PAUSE_MS);
}
