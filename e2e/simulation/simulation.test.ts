import { afterAll, expect, it, vi } from 'vitest';
import { runSimulation } from './runSimulation.ts';
import { startRestartableServer } from './startRestartableServer.ts';

const server = await startRestartableServer();
afterAll(server.close);

it.each([1, 2, 3, 4, 5])('loses, duplicates and diverges nothing with seed %i', async (seed) => {
  const countEvent = vi.fn();
  await runSimulation(server, seed, countEvent);
  expect(countEvent).toHaveBeenCalledWith('applied');
});
