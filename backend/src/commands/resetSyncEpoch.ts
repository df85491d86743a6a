import { runDatabaseCommand } from '../runCommand.ts';
import { resetEpoch } from '../sync/resetEpoch.ts';

await runDatabaseCommand(async (db) => {
  await resetEpoch(db);
  console.log('Set a new sync epoch. Every device takes a new snapshot at its next sync.');
});
