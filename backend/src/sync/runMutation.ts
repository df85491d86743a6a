import type { MutationResponse, MutationResult } from '@tallygrove/core/api/syncSchemas';
import { DomainError, HTTP_STATUS_BY_ERROR_CODE } from '@tallygrove/core/errors';
import { isFinalStatus, type MutationOutcome } from '@tallygrove/core/sync/mutations';
import { and, eq } from 'drizzle-orm';
import pg from 'pg';
import type { Session } from '../auth/sessions.ts';
import type { Database } from '../db/database.ts';
import { unwrapQueryError } from '../db/unwrapQueryError.ts';
import type { Dependencies } from '../dependencies.ts';
import { runWrite, type Write } from './runWrite.ts';
import { mutationOutcomes } from './tables.ts';

const UNIQUE_VIOLATION = '23505';

interface MutationRequest {
  session: Session;
  headers: { 'idempotency-key': string };
}

interface MutationKey {
  userId: string;
  mutationId: string;
}

/** A thrown DomainError rolls the transaction back. A returned one commits it, then is thrown. */
type ApplyMutation = (write: Write, userId: string) => Promise<MutationResult | DomainError | void>;

function toFinalRefusal(error: unknown): DomainError | null {
  if (error instanceof DomainError)
    return isFinalStatus(HTTP_STATUS_BY_ERROR_CODE[error.code]) ? error : null;
  const cause = unwrapQueryError(error);
  const isDuplicateKey = cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION;
  return isDuplicateKey
    ? new DomainError('id_in_use', 'an id in the request already exists')
    : null;
}

/** Returns the first outcome of a mutation whose transaction failed with `error`. */
async function resolveFailedMutation(
  db: Database,
  key: MutationKey,
  error: unknown,
): Promise<MutationOutcome> {
  const refusal = toFinalRefusal(error);
  if (!refusal) throw error;
  await db
    .insert(mutationOutcomes)
    .values({ ...key, outcome: { error: refusal.toBody() } })
    .onConflictDoNothing();
  const [stored] = await db
    .select()
    .from(mutationOutcomes)
    .where(
      and(eq(mutationOutcomes.userId, key.userId), eq(mutationOutcomes.mutationId, key.mutationId)),
    );
  if (!stored) throw refusal;
  return stored.outcome;
}

/**
 * Applies a write at most once per mutationId. The outcome is inserted in the write's own
 * transaction, so a repeated mutationId violates the primary key at the latest, rolls back, and
 * gets the first outcome.
 */
export async function runMutation(
  dependencies: Dependencies,
  { session, headers }: MutationRequest,
  applyMutation: ApplyMutation,
): Promise<MutationResponse> {
  const key = { userId: session.userId, mutationId: headers['idempotency-key'] };
  const outcome = await runWrite(dependencies, async (write) => {
    const result = (await applyMutation(write, session.userId)) ?? {};
    const newOutcome: MutationOutcome =
      result instanceof DomainError ? { error: result.toBody() } : { result };
    write.deferredRows.outcomes.push({ outcome: newOutcome, createdAt: write.now, ...key });
    return newOutcome;
  }).catch((error: unknown) => resolveFailedMutation(dependencies.db, key, error));

  if ('result' in outcome) return { mutationId: key.mutationId, ...outcome.result };
  throw new DomainError(outcome.error.code, outcome.error.message, outcome.error.details);
}
