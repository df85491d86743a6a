import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';
import { unwrapQueryError } from './db/unwrapQueryError.ts';

function serializeError(wrappedError: unknown): object {
  const error = unwrapQueryError(wrappedError);
  return error instanceof Error
    ? { type: error.name, message: error.message, stack: error.stack }
    : { message: String(error) };
}

/** Logs the route pattern, because a URL can hold an invite code. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Creates a JSON logger that omits SQL, query parameters, headers, URLs and bodies. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
