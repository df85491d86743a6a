import { subscribe } from 'node:diagnostics_channel';
import { setImmediate, setTimeout } from 'node:timers/promises';

const SHARES_PER_BATCH = 400;
const MAX_BATCH_ROW_COUNT = 50;
const BATCH_PAUSE_MS = 4;
/** A request that started within this time may still be running. */
const RECENT_REQUEST_MS = 10;

let lastRequestStartMs = -Infinity;
subscribe('http.server.request.start', () => {
  lastRequestStartMs = performance.now();
});

/** Sizes a batch of expenses to take about a millisecond. The work grows with the member count. */
export function getBatchRowCount(memberCount: number): number {
  return Math.min(MAX_BATCH_ROW_COUNT, Math.ceil(SHARES_PER_BATCH / memberCount));
}

/**
 * Lets other requests start, and leaves the event loop to them while they run. A request makes about
 * ten database round trips, and if batches ran back to back, each round trip would wait for one.
 */
export async function pauseBetweenBatches(): Promise<void> {
  await setImmediate();
  if (performance.now() - lastRequestStartMs < RECENT_REQUEST_MS) await setTimeout(BATCH_PAUSE_MS);
}
