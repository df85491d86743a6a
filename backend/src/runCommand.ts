import { ConfigError } from './config.ts';
import { DatabaseUnreachableError } from './db/database.ts';

/** Runs an entry point. An error that the operator can correct is printed without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigError || error instanceof DatabaseUnreachableError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
