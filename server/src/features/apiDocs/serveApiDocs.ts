import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Route } from '../../platform/http/route';

const PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Supplier Retail Ordering API</title>
  <link rel="icon" href="/docs/favicon-32x32.png" />
  <link rel="stylesheet" href="/docs/swagger-ui.css" />
  <main id="calls"></main>
  <script src="/docs/swagger-ui-bundle.js"></script>
  <script src="/docs/start.js"></script>
</html>`;

/** In a file of its own, since the content security policy allows no inline script. */
const START = `SwaggerUIBundle(${JSON.stringify({
  url: '/openapi.json',
  dom_id: '#calls',
  deepLinking: true,
  defaultModelsExpandDepth: 0,
  validatorUrl: null,
})});`;

/** The document is made, and its code loaded, when it is first asked for. */
export async function serveApiDocs(app: FastifyInstance, routes: Route[]): Promise<void> {
  let document: Promise<string> | undefined;
  app.get('/openapi.json', (_request, reply) => {
    document ??= import('./describeApi').then(({ describeApi }) => JSON.stringify(describeApi(routes)));
    void reply.type('application/json');
    return document;
  });
  for (const url of ['/docs', '/docs/']) app.get(url, (_request, reply) => reply.type('text/html').send(PAGE));
  app.get('/docs/start.js', (_request, reply) => reply.type('text/javascript').send(START));
  const root = dirname(createRequire(import.meta.url).resolve('@fastify/swagger-ui/static/swagger-ui.css'));
  await app.register(fastifyStatic, { root, prefix: '/docs/', index: false, decorateReply: false });
}
