const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with jitter, so that devices do not all return at once after an outage. */
export function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return maxDelayMs * (0.5 + Math.random() / 2);
}
