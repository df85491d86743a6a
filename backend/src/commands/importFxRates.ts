import { readFile } from 'node:fs/promises';
import { ConfigError } from '../config.ts';
import { parseRateFile } from '../fx/parseRateFile.ts';
import { saveFxRates } from '../fx/saveFxRates.ts';
import { runDatabaseCommand } from '../runCommand.ts';

await runDatabaseCommand(async (db) => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0)
    throw new ConfigError('Usage: npm run fx:import -- FILE');
  const text = await readFile(filePath, 'utf8').catch((error: unknown) => {
    throw new ConfigError(`Cannot read ${filePath} (${String(error)})`);
  });
  const { days, skippedCodes } = parseRateFile(text);
  console.log(`Imported ${await saveFxRates(db, days)} rates.`);
  if (skippedCodes.length > 0) console.log(`Skipped unknown codes: ${skippedCodes.join(', ')}`);
});
