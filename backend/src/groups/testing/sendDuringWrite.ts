import { vi } from 'vitest';
import type { Dependencies } from '../../dependencies.ts';
import { runWrite, type Write } from '../../sync/runWrite.ts';

const BLOCKED_QUERIES =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
const BLOCK_TIMEOUT_MS = 60_000;

/** Runs `applyWrite`, then `sendRequest`, and commits the write once the request waits for its lock. */
export async function sendDuringWrite<Response>(
  dependencies: Dependencies,
  applyWrite: (write: Write) => Promise<unknown>,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const { pendingResponse } = await runWrite(dependencies, async (write) => {
    await applyWrite(write);
    const result = { pendingResponse: sendRequest() };
    await vi.waitUntil(
      async () => (await dependencies.pool.query(BLOCKED_QUERIES)).rowCount,
      BLOCK_TIMEOUT_MS,
    );
    return result;
  });
  return pendingResponse;
}
