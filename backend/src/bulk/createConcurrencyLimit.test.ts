import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createConcurrencyLimit } from './createConcurrencyLimit.ts';

const runForever = () => new Promise(() => {});
const returnDone = async () => 'done';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('starts no more tasks than the limit', async () => {
  const runLimited = createConcurrencyLimit(2);
  const task = vi.fn(runForever);

  for (const userId of ['A', 'B', 'C']) void runLimited(userId, task);
  await vi.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(2);
});

it('refuses a task that was queued for 30 seconds', async () => {
  const runLimited = createConcurrencyLimit(1);
  void runLimited('A', runForever);

  const outcome = runLimited('B', returnDone).catch((error: unknown) => error);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toMatchObject({ code: 'service_unavailable' });
});

it('refuses a third concurrent task of one user', async () => {
  const runLimited = createConcurrencyLimit(4);
  void runLimited('A', runForever);
  void runLimited('A', runForever);

  await expect(runLimited('A', returnDone)).rejects.toMatchObject({ code: 'rate_limited' });
});

it('frees the capacity of failed tasks', async () => {
  const runLimited = createConcurrencyLimit(1);
  const throwError = () => Promise.reject(new Error('task failed'));
  await Promise.allSettled([runLimited('A', throwError), runLimited('A', throwError)]);

  expect(await runLimited('A', returnDone)).toBe('done');
});
