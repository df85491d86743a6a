import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifySwagger from '@fastify/swagger';
import { LIMITS } from '@tallygrove/core/limits';
import fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAppLinkRoutes } from './appLinks/routes.ts';
import type { Dependencies } from './dependencies.ts';
import { AccessLogController } from './http/AccessLogController.ts';
import type { App } from './http/appTypes.ts';
import { handleError } from './http/handleError.ts';
import { registerSecurityPlugins } from './http/registerSecurityPlugins.ts';
import { registerWebApp } from './http/registerWebApp.ts';
import { registerOperationRoutes } from './operations/registerOperationRoutes.ts';
import { registerApiRoutes } from './registerApiRoutes.ts';

/** The time to receive a whole request, long enough for an upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 300_000;
/** A sync page compresses over twice as fast as at the default level, and is little larger. */
const GZIP_LEVEL = 2;

export async function buildApp(dependencies: Dependencies): Promise<App> {
  const { settings } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance,
    logController: new AccessLogController(),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: settings.trustedProxies ?? false,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas give types and OpenAPI. Responses are not validated again at run time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);

  await registerSecurityPlugins(app, settings);
  await app.register(fastifyCookie);
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: GZIP_LEVEL },
  });
  await app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Tallygrove API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });

  registerOperationRoutes(app, dependencies);
  registerAppLinkRoutes(app, settings.appLinks);
  await app.register((api: App) => registerApiRoutes(api, dependencies));
  await registerWebApp(app, settings.webDirectory);
  return app;
}
