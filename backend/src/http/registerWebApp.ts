import fastifyStatic from '@fastify/static';
import { DomainError } from '@tallygrove/core/errors';
import type { App } from './appTypes.ts';

/** Expo puts a content hash in the names of the files in these directories. */
const HASHED_FILE_PATH = /[\\/](_expo|assets)[\\/]/;

/** Serves the web build, and its index page for the app's own paths such as `/group/:id`. */
export async function registerWebApp(app: App, webDirectory: string | undefined): Promise<void> {
  if (webDirectory) {
    await app.register(fastifyStatic, {
      root: webDirectory,
      // The build keeps its source maps for check:bundles and for reading stack traces.
      allowedPath: (filePath) => !filePath.endsWith('.map'),
      cacheControl: false,
      setHeaders(reply, filePath) {
        reply.header(
          'cache-control',
          HASHED_FILE_PATH.test(filePath) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (webDirectory && isPageRequest) return reply.sendFile('index.html');
    throw new DomainError('not_found', `no ${request.method} route matches the path`);
  });
}
