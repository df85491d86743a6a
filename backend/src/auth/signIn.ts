import { DomainError } from '@tallygrove/core/errors';
import type { Database } from '../db/database.ts';
import type { UserRow } from '../users/tables.ts';
import { findOrCreateUser, lockUser } from '../users/userQueries.ts';
import { verifyPassword } from './passwords.ts';
import { createSession } from './sessions.ts';
import { consumeSignInCode } from './signInCodes.ts';

export interface SignInResult {
  user: UserRow;
  token: string;
}

/** Creates the account if `email` has none. */
export async function signInWithCode(
  db: Database,
  email: string,
  code: string,
): Promise<SignInResult> {
  await consumeSignInCode(db, email, code);
  return db.transaction(async (transaction) => {
    const user = await findOrCreateUser(transaction, email);
    return { user, token: await createSession(transaction, user.id) };
  });
}

export async function signInWithPassword(
  db: Database,
  email: string,
  password: string,
): Promise<SignInResult> {
  const { id, passwordHash } = await verifyPassword(db, email, password);
  return db.transaction(async (transaction) => {
    // A password change that commits during the verification could not revoke this session.
    const user = await lockUser(transaction, id);
    if (user.passwordHash !== passwordHash)
      throw new DomainError('password_invalid', 'password was changed by a concurrent request');
    return { user, token: await createSession(transaction, id) };
  });
}
