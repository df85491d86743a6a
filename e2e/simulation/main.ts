import { parseArgs } from 'node:util';
import { runSimulation } from './runSimulation.ts';
import { startRestartableServer } from './startRestartableServer.ts';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, count: { type: 'string', default: '20' } },
});
const firstSeed = Number(values.seed);
const seedCount = Number(values.count);
if (!Number.isSafeInteger(firstSeed) || !Number.isSafeInteger(seedCount) || seedCount < 1) {
  throw new RangeError(
    `--seed (${values.seed}) must be an integer and --count (${values.count}) a positive integer`,
  );
}

const eventCounts: Record<string, number> = {};
const countEvent = (name: string) => (eventCounts[name] = (eventCounts[name] ?? 0) + 1);
let failedCount = 0;

const server = await startRestartableServer();
for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
  try {
    await runSimulation(server, seed, countEvent);
  } catch (error) {
    failedCount += 1;
    console.error(
      `Seed ${seed} failed. Repeat it with: npm run simulate -- --seed ${seed} --count 1\n`,
      error,
    );
  }
}
await server.close();

console.table(eventCounts);
console.log(`${seedCount - failedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
