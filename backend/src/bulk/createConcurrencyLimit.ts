import { DomainError } from '@tallygrove/core/errors';
import { Semaphore, withTimeout } from 'async-mutex';

const QUEUE_TIMEOUT_MS = 30_000;
/** Allows a retry while the attempt whose response was lost is still running. */
const MAX_TASKS_PER_USER = 2;

type RunLimited = <Result>(userId: string, task: () => Promise<Result>) => Promise<Result>;

/** Bounds the pool connections that a long-running route holds, in total and for one user. */
export function createConcurrencyLimit(maxRunningCount: number): RunLimited {
  const semaphore = withTimeout(
    new Semaphore(maxRunningCount),
    QUEUE_TIMEOUT_MS,
    new DomainError(
      'service_unavailable',
      `this route is at its limit of ${maxRunningCount} concurrent requests`,
    ),
  );
  const taskCountByUserId = new Map<string, number>();

  function addToTaskCount(userId: string, difference: number): number {
    const taskCount = (taskCountByUserId.get(userId) ?? 0) + difference;
    if (taskCount === 0) taskCountByUserId.delete(userId);
    else taskCountByUserId.set(userId, taskCount);
    return taskCount;
  }

  return async (userId, task) => {
    try {
      if (addToTaskCount(userId, 1) > MAX_TASKS_PER_USER) {
        throw new DomainError(
          'rate_limited',
          `a user must not exceed ${MAX_TASKS_PER_USER} concurrent requests to this route`,
        );
      }
      return await semaphore.runExclusive(task);
    } finally {
      addToTaskCount(userId, -1);
    }
  };
}
