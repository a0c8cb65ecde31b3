import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../Refusal';

/** Built files with a hash in their name never change. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', (_request, reply) => reply.redirect('/app'));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (response, path) =>
          response.setHeader('cache-control', HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
      });
      // The app does its own routing, so any address that names no file opens it.
      web.setNotFoundHandler((request, reply) => {
        if (extname(request.url.split('?')[0] ?? '')) throw new Refusal('not-found');
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
