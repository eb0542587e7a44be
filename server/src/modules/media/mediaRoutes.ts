import {
  MAX_UPLOAD_BYTES,
  MAX_UPLOAD_MEGABYTES,
  mediaKeySchema,
  mediaQuerySchema,
  uploadFieldsSchema,
} from '@cinque/core';
import { type RequestHandler, type Router } from 'express';
import multer from 'multer';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { RateLimit } from '../../http/rateLimiter';
import { limitUserRequests } from '../../http/requestLimits';
import { createMediaLink, readLinkedMedia } from './mediaLinks';
import { readMedia } from './readMedia';
import { uploadMedia } from './uploadMedia';

const UPLOADS_PER_USER: RateLimit = { name: 'uploads-per-user', maxCount: 300, windowSeconds: 3600 };

// The content of a key never changes.
const CACHE_HEADERS = { 'Cache-Control': 'private, max-age=31536000, immutable', Vary: 'Authorization' };

const parseMultipartBody = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 4, fieldSize: 100 },
}).single('file');

export function addMediaSessionRoutes(router: Router, context: ServiceContext): void {
  const receiveUpload: RequestHandler = async (request, response, next) => {
    await parseMultipartBody(request, response, (error: unknown) =>
      next(error && convertMultipartError(error)),
    );
  };

  router.post(
    '/media',
    limitUserRequests(context, UPLOADS_PER_USER),
    receiveUpload,
    async (request, response) => {
      if (request.file === undefined) {
        throw new ApiError(400, 'VALIDATION_FAILED', 'multipart body has no part named file', {
          field: 'file',
        });
      }
      const { purpose } = uploadFieldsSchema.parse(request.body);
      const { userId } = response.locals;
      response.status(201).json(await uploadMedia(context, { userId, purpose, upload: request.file.buffer }));
    },
  );

  router.get('/media/:key', async (request, response) => {
    const { contentType, content } = await readMedia(context, {
      ...mediaKeySchema.parse(request.params),
      ...mediaQuerySchema.parse(request.query),
      userId: response.locals.userId,
    });
    response.set(CACHE_HEADERS).type(contentType).send(content);
  });

  router.get('/media/:key/link', async (request, response) => {
    const { key } = mediaKeySchema.parse(request.params);
    const link = await createMediaLink(context, { key, userId: response.locals.userId });
    response.set('Cache-Control', 'no-store').json(link);
  });
}

export function addMediaPublicRoutes(router: Router, context: ServiceContext): void {
  router.get('/media/:key/content', async (request, response) => {
    const { key } = mediaKeySchema.parse(request.params);
    const { contentType, content } = await readLinkedMedia(context, key, request.query);
    response.set('Cache-Control', 'no-store').type(contentType).send(content);
  });
}

function convertMultipartError(error: unknown): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'FILE_TOO_LARGE', `file exceeds ${MAX_UPLOAD_BYTES} bytes`, {
      maxMegabytes: MAX_UPLOAD_MEGABYTES,
    });
  }
  return new ApiError(400, 'VALIDATION_FAILED', `multipart body is malformed: ${String(error)}`);
}
