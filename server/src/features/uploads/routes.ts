import { IdParams } from '@sro/domain/fields';
import { ImageQuery, Upload, UploadQuery } from '@sro/domain/uploads/schemas';
import { anyone, member, signedIn } from '../../platform/http/access';
import { readSentFile } from '../../platform/http/readSentFile';
import { creationRoute, route, type Route } from '../../platform/http/route';
import { createUpload, readImage } from './service';

export const uploadRoutes: Route[] = [
  creationRoute({
    url: '/uploads',
    summary: 'Upload a JPEG, PNG or WebP image',
    // A logo is chosen during onboarding, before there is an organisation.
    access: signedIn,
    query: UploadQuery,
    multipart: true,
    response: Upload,
    errors: ['bad-request', 'too-large', 'not-an-image', 'no-organization', 'forbidden'],
    async handle(ctx, { query, request }) {
      if (query.purpose !== 'logo') member({ side: 'supplier' }).admit(ctx.caller);
      return createUpload(ctx, query, await readSentFile(request));
    },
  }),
  route({
    method: 'GET',
    url: '/uploads/:id',
    summary: 'Get an image or its thumbnail, as a JPEG',
    access: anyone,
    params: IdParams,
    query: ImageQuery,
    status: 200,
    async handle(ctx, { params, query, reply }) {
      const image = await readImage(ctx, params.id, query.size);
      void reply.type('image/jpeg').header('cache-control', 'public, max-age=31536000, immutable');
      return image;
    },
  }),
];
