import { limits } from '@sro/domain/limits';
import { IdParams } from '@sro/domain/fields';
import { ImageQuery, Upload, UploadQuery } from '@sro/domain/uploads/schemas';
import { anyone, signedIn } from '../../platform/http/access';
import { readSentForm } from '../../platform/http/readSentForm';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { assertMayUpload } from './purposes';
import { createUpload, readImage } from './service';

const PUBLIC_CACHING = { 'cache-control': 'public, max-age=31536000, immutable' };
/** The next person on the same browser has another token, and so is not served the copy. */
const PRIVATE_CACHING = { 'cache-control': 'private, max-age=3600', vary: 'authorization' };

export const uploadRoutes: Route[] = [
  creationRoute({
    url: '/uploads',
    summary: 'Upload a JPEG, PNG or WebP image',
    details:
      'A key needs the write scope that goes with the purpose: `products:write`, `posts:write`, `programs:write` or, for `chat`, `issues:write`. The other purposes are closed to keys.',
    access: { ...signedIn, area: 'any' },
    query: UploadQuery,
    multipart: true,
    response: Upload,
    errors: ['bad-request', 'too-large', 'not-an-image', 'no-organization', 'forbidden', 'missing-scope'],
    async handle(ctx, { query, request }) {
      assertMayUpload(ctx.caller, query.purpose);
      return createUpload(ctx, query, (await readSentForm(request, limits.photoBytes)).file);
    },
  }),
  route({
    method: 'GET',
    url: '/uploads/:id',
    summary:
      'Get an image or its thumbnail, as a JPEG. Shelf, survey and chat photos are for the two organisations only',
    details: 'For those photos, send a bearer token. A key needs `stock:read`, `surveys:read` or `issues:read`.',
    access: anyone,
    params: IdParams,
    query: ImageQuery,
    file: 'image',
    errors: ['not-signed-in', 'no-organization', 'missing-scope'],
    async handle(ctx, { params, query, reply }) {
      const { image, isPrivate } = await readImage(ctx, params.id, query.size);
      void reply.type('image/jpeg').headers(isPrivate ? PRIVATE_CACHING : PUBLIC_CACHING);
      return image;
    },
  }),
];
