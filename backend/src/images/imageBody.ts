import { DomainError } from '@tallygrove/core/errors';
import { LIMITS } from '@tallygrove/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../http/appTypes.ts';
import { handleError } from '../http/handleError.ts';

const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const IMAGE_BODY_DESCRIPTION = `The body is the image file (${IMAGE_CONTENT_TYPES.join(', ')}), of at most ${LIMITS.imageUploadBytes} bytes and ${LIMITS.imagePixelCount} pixels.`;

function createContentTypeError(): DomainError {
  return new DomainError(
    'image_invalid',
    `content-type must be one of ${IMAGE_CONTENT_TYPES.join(', ')}`,
  );
}

function toImageError(error: FastifyError): FastifyError {
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') return createContentTypeError();
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new DomainError(
      'image_too_large',
      `image size exceeds ${LIMITS.imageUploadBytes} bytes`,
    );
  }
  return error;
}

/** The options of a route that calls `getImageBody`. */
export const IMAGE_UPLOAD_OPTIONS = {
  bodyLimit: LIMITS.imageUploadBytes,
  errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    handleError(toImageError(error), request, reply);
  },
};

export function registerImageParser(app: App): void {
  app.addContentTypeParser(IMAGE_CONTENT_TYPES, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}

export function getImageBody({ body }: { body: unknown }): Buffer {
  if (!Buffer.isBuffer(body)) throw createContentTypeError();
  return body;
}
