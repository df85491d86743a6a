import { z } from 'zod';

export const httpUrlSchema = z.url({ protocol: /^https?$/ });
const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

/** A Standard Webhooks signing secret. */
export const webhookSecretSchema = z
  .string()
  .regex(
    /^whsec_([A-Za-z0-9+/]{4}){8,}([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/,
    'must be whsec_ followed by at least 24 bytes in base64',
  );

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  PUBLIC_URL: httpUrlSchema.transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SUPPORT_EMAIL: z.email(),
  FILE_DIRECTORY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PRIVACY_URL: httpUrlSchema.optional(),
  TERMS_URL: httpUrlSchema.optional(),
  FX_FEED_URL: httpUrlSchema.optional(),
  TRUSTED_PROXIES: z.string().optional(),
  AUTH_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
  METRICS_TOKEN: z.string().min(16).optional(),
  SCAN_CONCURRENCY: z.coerce.number().int().positive().default(1),
});

export type Config = z.infer<typeof environmentSchema>;

export class ConfigError extends Error {}

/** Validates environment variables. An empty variable counts as unset. */
function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(variables, {
    error: ({ input }) => (input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `  ${path.join('.')}: ${message}`,
  );
  throw new ConfigError(['Invalid configuration:', ...problems].join('\n'));
}

/** Parses the variables of an optional integration. Returns null when none of them is set. */
export function parseOptionalEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> | null {
  const hasVariable = Object.keys(schema.shape).some((name) => environment[name]);
  return hasVariable ? parseEnvironment(schema, environment) : null;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), environment).DATABASE_URL;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}
