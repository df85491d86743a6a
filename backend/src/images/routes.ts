import {
  avatarResponseSchema,
  coverResponseSchema,
  imageQuerySchema,
} from '@tallygrove/core/api/imageSchemas';
import { idParamsSchema } from '@tallygrove/core/api/primitiveSchemas';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/appTypes.ts';
import { EMPTY_RESPONSE } from '../http/routeSchemas.ts';
import { updateProfile } from '../users/updateProfile.ts';
import { encodeJpeg } from './encodeJpeg.ts';
import { getVisibleImage } from './getVisibleImage.ts';
import {
  getImageBody,
  IMAGE_BODY_DESCRIPTION,
  IMAGE_UPLOAD_OPTIONS,
  registerImageParser,
} from './imageBody.ts';
import { setCoverUrl, uploadAvatar, uploadCover } from './photoChanges.ts';

const THUMBNAIL_MAX_EDGE_PX = 400;

const IMAGE_HEADERS = {
  'content-type': 'image/jpeg',
  'x-content-type-options': 'nosniff',
  // An image never changes, but the caller's access to it can end.
  'cache-control': 'private, max-age=3600',
};

const jpegFileSchema = z.unknown().meta({ type: 'string', format: 'binary' });

export function registerImageRoutes(app: App, dependencies: Dependencies): void {
  registerImageParser(app);

  app.get(
    '/images/:id',
    {
      schema: {
        summary: 'Download an avatar, a cover or a receipt',
        params: idParamsSchema,
        querystring: imageQuerySchema,
        produces: ['image/jpeg'],
        response: { 200: jpegFileSchema },
      },
    },
    async ({ session, params, query }, reply) => {
      const image = await getVisibleImage(dependencies.db, session.userId, params.id);
      const file = await dependencies.fileStore.read(image.id);
      const jpeg =
        query.size === 'thumbnail' ? await encodeJpeg(file, THUMBNAIL_MAX_EDGE_PX) : file;
      return reply.headers(IMAGE_HEADERS).send(jpeg);
    },
  );

  app.put(
    '/me/avatar',
    {
      ...IMAGE_UPLOAD_OPTIONS,
      schema: {
        summary: 'Set the avatar',
        description: IMAGE_BODY_DESCRIPTION,
        response: { 200: avatarResponseSchema },
      },
    },
    async (request) => ({
      avatarUrl: await uploadAvatar(dependencies, request.session.userId, getImageBody(request)),
    }),
  );

  app.delete(
    '/me/avatar',
    { schema: { summary: 'Remove the avatar', response: EMPTY_RESPONSE } },
    async ({ session }) => {
      await updateProfile(dependencies, session.userId, { avatarUrl: null });
      return {};
    },
  );

  app.put(
    '/groups/:id/cover',
    {
      ...IMAGE_UPLOAD_OPTIONS,
      schema: {
        summary: "Set a group's cover photo",
        description: IMAGE_BODY_DESCRIPTION,
        params: idParamsSchema,
        response: { 200: coverResponseSchema },
      },
    },
    async (request) => ({
      coverUrl: await uploadCover(
        dependencies,
        request.session.userId,
        request.params.id,
        getImageBody(request),
      ),
    }),
  );

  app.delete(
    '/groups/:id/cover',
    {
      schema: {
        summary: "Remove a group's cover photo",
        params: idParamsSchema,
        response: EMPTY_RESPONSE,
      },
    },
    async ({ session, params }) => {
      await setCoverUrl(dependencies, session.userId, params.id, null);
      return {};
    },
  );
}
