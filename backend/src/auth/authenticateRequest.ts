import { DomainError } from '@tallygrove/core/errors';
import type { FastifyRequest } from 'fastify';
import type { Dependencies } from '../dependencies.ts';
import { findSession, type Session } from './sessions.ts';

export const SESSION_COOKIE_NAME = 'tallygrove_session';

function readToken({ headers, cookies }: FastifyRequest, publicUrl: string): string | undefined {
  if (headers.authorization) return headers.authorization.replace(/^Bearer /, '');
  const cookieToken = cookies[SESSION_COOKIE_NAME];
  // SameSite still sends the cookie from sibling subdomains, and WebSockets ignore CORS.
  if (cookieToken && headers.origin && headers.origin !== publicUrl) {
    throw new DomainError(
      'origin_not_allowed',
      `the session cookie is accepted only from ${publicUrl}`,
    );
  }
  return cookieToken;
}

export async function authenticateRequest(
  { db, settings }: Dependencies,
  request: FastifyRequest,
): Promise<Session> {
  const token = readToken(request, settings.publicUrl);
  const session = token ? await findSession(db, token) : undefined;
  if (!session) throw new DomainError('unauthenticated', 'a valid session token is required');

  // Browser tabs share one cookie, so a tab can outlive the sign-in whose data it holds.
  const expectedUserId = request.headers['x-user-id'];
  if (expectedUserId && expectedUserId !== session.userId) {
    throw new DomainError('unauthenticated', 'x-user-id does not match the session');
  }
  return session;
}
