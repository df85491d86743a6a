import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { SetPasswordRequest } from '@tallygrove/core/api/authSchemas';
import { DomainError } from '@tallygrove/core/errors';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { UserRow } from '../users/tables.ts';
import { findUserByEmail, getUserRow, updateUser } from '../users/userQueries.ts';
import { type AttemptLimit, consumeAttempt, refundAttempt } from './attemptLimits.ts';
import { disconnectSessions } from './disconnectSessions.ts';
import { revokeOtherSessions, type Session } from './sessions.ts';
import { consumeSignInCode } from './signInCodes.ts';

const WRONG_PASSWORD_LIMIT: AttemptLimit = {
  name: 'wrong_password',
  maxAttemptCount: 10,
  windowMinutes: 15,
};

/** Verified when an address has no password, so that response time does not reveal accounts. */
const UNMATCHABLE_HASH = await hash(randomUUID());

export async function verifyPassword(
  db: Database,
  email: string,
  password: string,
): Promise<UserRow> {
  await consumeAttempt(db, WRONG_PASSWORD_LIMIT, email);
  const user = await findUserByEmail(db, email);
  const isMatch = await verify(user?.passwordHash ?? UNMATCHABLE_HASH, password);
  if (!user || !isMatch)
    throw new DomainError('password_invalid', 'email and password do not match');
  await refundAttempt(db, WRONG_PASSWORD_LIMIT, email);
  return user;
}

/** Requires a fresh email code or the current password, and revokes the user's other sessions. */
export async function setPassword(
  dependencies: Dependencies,
  session: Session,
  request: SetPasswordRequest,
): Promise<void> {
  const { db } = dependencies;
  const { email } = await getUserRow(db, session.userId);
  if (request.code !== undefined) await consumeSignInCode(db, email, request.code);
  else if (request.currentPassword !== undefined)
    await verifyPassword(db, email, request.currentPassword);
  else throw new DomainError('reauthentication_required', 'code or currentPassword is required');

  const passwordHash = await hash(request.newPassword);
  const revokedSessions = await runWrite(dependencies, async (write) => {
    await updateUser(write, session.userId, { passwordHash });
    return revokeOtherSessions(write.db, session);
  });
  await disconnectSessions(dependencies, revokedSessions);
}
