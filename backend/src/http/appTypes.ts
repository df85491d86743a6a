import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Session } from '../auth/sessions.ts';

/** A Fastify instance that infers request and response types from zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route except public ones. */
    session: Session;
  }

  interface FastifyContextConfig {
    /** Skips authentication, which every other route requires. */
    isPublic?: boolean;
    /** Refuses callers without an active Pro subscription, before the body is read. */
    requiresPro?: boolean;
  }
}
