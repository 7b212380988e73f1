import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { AppDependencies } from '../../dependencies.ts';
import { parseRequest } from '../../http/defineRoute.ts';
import { ProblemError, problemSchema } from '../../http/problems.ts';
import { createListingStore } from '../listings/listingStore.ts';
import { photoRequestSchemas, roundUpPhotoWidth } from './photoSchemas.ts';
import { resizePhoto } from './resizePhoto.ts';

const MAX_CACHE_BYTES = 64 * 1024 ** 2;
const CACHE_LIFETIME_SECONDS = 24 * 60 * 60;

const problemContent = { 'application/problem+json': { schema: problemSchema } };

/** Declared apart from `ROUTES`, whose responses are JSON. */
export const PHOTO_PATH: RouteConfig = {
  method: 'get',
  path: '/photos/{photoId}',
  operationId: 'getPhoto',
  summary: "Returns a listing photo, so that the dealer's host never sees the user.",
  security: [],
  request: photoRequestSchemas,
  responses: {
    200: { description: 'OK', content: { 'image/jpeg': { schema: { type: 'string' } } } },
    400: { description: 'invalidRequest', content: problemContent },
    404: { description: 'notFound', content: problemContent },
    429: { description: 'rateLimited', content: problemContent },
    502: { description: 'photoUnavailable', content: problemContent },
  },
};

export function createPhotoHandler({ catalog, fetchPhoto }: AppDependencies): RequestHandler {
  const store = createListingStore(catalog);
  const requestSchema = z.object(photoRequestSchemas);
  // `fetch` shares one download among concurrent requests for the same key.
  const cache = new LRUCache<string, Buffer, { url: string; width: number }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (photo, key) => photo.length + key.length,
    ttl: CACHE_LIFETIME_SECONDS * 1000,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stalePhoto, { context }) =>
      resizePhoto(await fetchPhoto(context.url), context.width),
  });

  return async (request, response) => {
    const { params, query } = parseRequest(request, requestSchema);
    const url = store.findPhotoUrl(params.photoId);
    if (url === undefined) throw new ProblemError('notFound');

    const width = roundUpPhotoWidth(query.width);
    const photo = await cache
      .forceFetch(`${width} ${url}`, { context: { url, width } })
      .catch((cause: unknown) => {
        throw new ProblemError('photoUnavailable', { cause });
      });
    response.setHeader('Cache-Control', `public, max-age=${CACHE_LIFETIME_SECONDS}`);
    response.type('jpeg').send(photo);
  };
}
