import { z } from 'zod';
import { httpUrlSchema, parseOptionalEnvironment, webhookSecretSchema } from '../config.ts';
import type { Database } from '../db/database.ts';
import { createGatewayPushSender } from './createGatewayPushSender.ts';
import type { PushSender } from './pushSender.ts';

const environmentSchema = z.object({
  PUSH_GATEWAY_URL: httpUrlSchema,
  PUSH_GATEWAY_SECRET: webhookSecretSchema,
});

/** Returns null when neither variable is set. Throws a ConfigError when one is missing or invalid. */
export function readPushSender(environment: NodeJS.ProcessEnv, db: Database): PushSender | null {
  const config = parseOptionalEnvironment(environmentSchema, environment);
  if (!config) return null;
  return createGatewayPushSender(db, config.PUSH_GATEWAY_URL, config.PUSH_GATEWAY_SECRET);
}
