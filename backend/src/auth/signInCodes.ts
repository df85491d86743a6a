import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { DomainError } from '@tallygrove/core/errors';
import type { Language } from '@tallygrove/core/languages';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { getTranslator } from '../i18n/getTranslator.ts';
import { type AttemptLimit, consumeAttempt, refundAttempt } from './attemptLimits.ts';
import { signInCodes } from './tables.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const CODE_REQUEST_LIMIT: AttemptLimit = {
  name: 'code_request',
  maxAttemptCount: 5,
  windowMinutes: 60,
};

/** Sends the email within the request, because a job's payload would store the code unhashed. */
export async function sendSignInCode(
  { db, mailer, logger }: Dependencies,
  email: string,
  language: Language,
): Promise<void> {
  await consumeAttempt(db, CODE_REQUEST_LIMIT, email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    email,
    codeHash: await hash(code),
    attemptCount: 0,
    expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES).toISOString(),
  };

  const t = getTranslator(language);
  try {
    await mailer.send({
      to: email,
      subject: t('auth.codeSubject', { code }),
      text: t('auth.codeText', { code, minutes: CODE_LIFETIME_MINUTES }),
    });
  } catch (error) {
    logger.error({ err: error }, 'failed to send a sign-in code');
    await refundAttempt(db, CODE_REQUEST_LIMIT, email);
    throw new DomainError('service_unavailable', 'the SMTP server did not accept the message');
  }

  // Stored only once sent: a refunded request must not allow guesses or replace the earlier code.
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Counts an attempt and deletes the code if it matches. Throws a DomainError otherwise. */
export async function consumeSignInCode(db: Database, email: string, code: string): Promise<void> {
  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.email, email))
    .returning();
  if (!row) throw new DomainError('code_invalid', 'no code is open for this email');
  if (new Date(row.expiresAt) <= new Date()) {
    throw new DomainError('code_expired', `code expires after ${CODE_LIFETIME_MINUTES} minutes`);
  }
  if (row.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    throw new DomainError(
      'code_attempts_exceeded',
      `a code allows ${MAX_ATTEMPTS_PER_CODE} attempts`,
    );
  }
  if (!(await verify(row.codeHash, code))) {
    throw new DomainError('code_invalid', 'code does not match', {
      remainingAttemptCount: MAX_ATTEMPTS_PER_CODE - row.attemptCount,
    });
  }

  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, row.codeHash)));
  if (rowCount === 0)
    throw new DomainError('code_invalid', 'code was used by a concurrent request');
}
