import { LIMITS } from '../limits.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the days, rounded up, until a deleted item is purged. Zero means that it has expired. */
export function countRemainingRetentionDays(deletedAt: string, now: Date): number {
  // `deletedAt` is the server's time, which can be ahead of the device's.
  const elapsedMs = Math.max(0, now.getTime() - Date.parse(deletedAt));
  return Math.max(0, LIMITS.deletedItemRetentionDays - Math.floor(elapsedMs / DAY_MS));
}
