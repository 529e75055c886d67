import { createFieldError, DomainError } from '@hearthcut/core/errors';
import { createPageSchema, emptyReplySchema, idParamsSchema } from '@hearthcut/core/schemas/common';
import { photoSchema, photoUploadQuerySchema } from '@hearthcut/core/schemas/photos';
import type { FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { toSinglePage } from '../database/pagination';
import { createNotFoundError } from '../database/rows';
import { authenticateRequest } from '../http/access';
import type { App } from '../http/app';
import { deletePhoto, listPortfolio, readPhoto, savePhoto } from './photos';

const RENDITION_ROUTES = [
  ['/photos/:id', 'fullSize'],
  ['/photos/:id/thumbnail', 'thumbnail'],
] as const;

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  try {
    const file = await request.file();
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw createFieldError('file', 'too_large', 'A photo can be at most 15 MB.');
    }
  }
  // The body is not multipart, is malformed, or has no file.
  throw createFieldError('file', 'invalid_input', 'Attach one photo.');
}

export function registerPhotoRoutes(app: App, context: AppContext): void {
  app.post('/photos', {
    config: { access: 'signed_in' },
    schema: {
      consumes: ['multipart/form-data'],
      querystring: photoUploadQuerySchema,
      response: { 200: photoSchema },
    },
    handler: async (request) => {
      const { userId, role } = request.session;
      const { kind } = request.query;
      if (kind !== 'avatar' && role !== 'stylist') throw new DomainError('forbidden');
      await context.rateLimiter.consume('filesPerUser', userId);
      return savePhoto(context, userId, kind, await readUpload(request));
    },
  });

  for (const [url, rendition] of RENDITION_ROUTES) {
    app.get(url, {
      // Public so that caches can serve avatars and portfolios; a licence is checked below.
      config: { access: 'public' },
      schema: { params: idParamsSchema, produces: ['image/jpeg'] },
      handler: async (request, reply) => {
        const photo = await readPhoto(context.db, request.params.id, rendition);
        if (photo.kind === 'licence') {
          const { userId, role } = await authenticateRequest(context, request);
          if (userId !== photo.ownerId && role !== 'admin') throw createNotFoundError();
        } else {
          reply.header('cache-control', 'public, max-age=31536000, immutable');
        }
        return reply.type('image/jpeg').send(photo.bytes);
      },
    });
  }

  app.delete('/photos/:id', {
    config: { access: 'signed_in' },
    schema: { params: idParamsSchema, response: { 200: emptyReplySchema } },
    handler: async ({ session, params }) => {
      await deletePhoto(context.db, session.userId, params.id);
      return {};
    },
  });

  app.get('/me/portfolio', {
    config: { access: ['stylist'] },
    schema: { response: { 200: createPageSchema(photoSchema) } },
    handler: async ({ viewer }) => toSinglePage(await listPortfolio(context.db, viewer.id)),
  });
}
