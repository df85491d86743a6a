import { DrizzleQueryError } from 'drizzle-orm';

/** Unwraps Drizzle's error, whose message holds the SQL text and its parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
