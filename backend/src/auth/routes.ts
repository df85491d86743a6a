import {
  passwordSignInRequestSchema,
  requestCodeRequestSchema,
  setPasswordRequestSchema,
  type SignInResponse,
  signInResponseSchema,
  verifyCodeRequestSchema,
} from '@tallygrove/core/api/authSchemas';
import type { FastifyReply } from 'fastify';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { toUser } from '../users/userQueries.ts';
import { SESSION_COOKIE_NAME } from './authenticateRequest.ts';
import { disconnectSessions } from './disconnectSessions.ts';
import { setPassword } from './passwords.ts';
import { revokeOtherSessions, revokeSession, SESSION_LIFETIME_SECONDS } from './sessions.ts';
import { type SignInResult, signInWithCode, signInWithPassword } from './signIn.ts';
import { sendSignInCode } from './signInCodes.ts';

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
  const { db, settings } = dependencies;

  function deliverToken(
    reply: FastifyReply,
    { user, token }: SignInResult,
    useCookie: boolean,
  ): SignInResponse {
    if (!useCookie) return { token, user: toUser(user) };
    reply.setCookie(SESSION_COOKIE_NAME, token, {
      path: '/',
      httpOnly: true,
      sameSite: 'strict',
      secure: settings.publicUrl.startsWith('https:'),
      maxAge: SESSION_LIFETIME_SECONDS,
    });
    return { token: null, user: toUser(user) };
  }

  app.post(
    '/auth/code',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Email a sign-in code',
        body: requestCodeRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ body }) => {
      await sendSignInCode(dependencies, body.email, body.language);
      return {};
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in or sign up with a code',
        body: verifyCodeRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async ({ body }, reply) =>
      deliverToken(reply, await signInWithCode(db, body.email, body.code), body.useCookie),
  );

  app.post(
    '/auth/password',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Sign in with a password',
        body: passwordSignInRequestSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async ({ body }, reply) =>
      deliverToken(reply, await signInWithPassword(db, body.email, body.password), body.useCookie),
  );

  app.put(
    '/me/password',
    {
      schema: {
        summary: 'Set or change the password',
        body: setPasswordRequestSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ session, body }) => {
      await setPassword(dependencies, session, body);
      return {};
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke this session', response: EMPTY_RESPONSE } },
    async ({ session }, reply) => {
      await revokeSession(db, session);
      await disconnectSessions(dependencies, [session]);
      reply.clearCookie(SESSION_COOKIE_NAME);
      return {};
    },
  );

  app.post(
    '/auth/sign-out-others',
    { schema: { summary: 'Revoke all other sessions', response: EMPTY_RESPONSE } },
    async ({ session }) => {
      await disconnectSessions(dependencies, await revokeOtherSessions(db, session));
      return {};
    },
  );
}
