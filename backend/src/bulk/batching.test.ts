import { setTimeout } from 'node:timers/promises';
import fastify from 'fastify';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { pauseBetweenBatches } from './batching.ts';

vi.mock('node:timers/promises', { spy: true });
vi.useFakeTimers({ toFake: ['performance'] });

const app = fastify();
const url = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close());
beforeEach(() => void vi.clearAllMocks());

it('pauses after another request has started', async () => {
  await fetch(url);

  await pauseBetweenBatches();

  expect(setTimeout).toHaveBeenCalledOnce();
});

it('does not pause when the last request started 10 ms ago', async () => {
  await fetch(url);
  vi.advanceTimersByTime(10);

  await pauseBetweenBatches();

  expect(setTimeout).not.toHaveBeenCalled();
});
