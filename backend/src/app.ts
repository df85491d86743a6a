import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyCors from '@fastify/cors';
import fastifySwagger from '@fastify/swagger';
import { LIMITS } from '@tallygrove/core/limits';
import fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies.ts';
import type { App } from './http/appTypes.ts';
import { handleError } from './http/handleError.ts';
import { registerWebApp } from './http/registerWebApp.ts';
import { registerApiRoutes } from './registerApiRoutes.ts';

export async function buildApp(dependencies: Dependencies): Promise<App> {
  const { settings } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance,
    bodyLimit: LIMITS.jsonBodyBytes,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // Response schemas give types and OpenAPI. Responses are not validated again at run time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);

  await app.register(fastifyCors, {
    origin: settings.publicUrl,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await app.register(fastifyCookie);
  await app.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Tallygrove API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });

  await app.register((api: App) => registerApiRoutes(api, dependencies));
  await registerWebApp(app, settings.webDirectory);
  return app;
}
