import cookie from '@fastify/cookie';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { limits } from '@sro/domain/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Person, Services } from '../context';
import { Refusal, refusalWith } from '../Refusal';
import { addRoute } from './addRoute';
import { addSecurityHeaders } from './addSecurityHeaders';
import { REQUEST_ID_HEADER, requestId } from './requestId';
import type { Route } from './route';
import { sendProblem } from './sendProblem';
import { serveWebApp } from './serveWebApp';

export type Identify = (token: string) => Promise<Person | null>;

/** A minute's allowance. Signed-out callers share an address's, and a whole market may share one address. */
const REQUESTS_A_MINUTE = { person: 1200, address: 6000 };

/** Fastify would wait for a body without end. */
const RECEIVE_WITHIN_MS = 5 * 60_000;

export async function buildHttp(services: Services, routes: Route[], identify: Identify): Promise<FastifyInstance> {
  const { config, log } = services;
  const app = Fastify({
    loggerInstance: log,
    genReqId: requestId,
    bodyLimit: limits.jsonBytes,
    requestTimeout: RECEIVE_WITHIN_MS,
    trustProxy: config.TRUST_PROXY ?? false,
    // The router could not read the address, which therefore names nothing.
    frameworkErrors: (_error, request, reply) =>
      sendProblem(new Refusal('not-found'), request, reply.header(REQUEST_ID_HEADER, request.id)),
  });
  app.setErrorHandler(sendProblem).setNotFoundHandler(({ method }) => {
    throw refusalWith('not-found', `No call has the method ${method} and this path. /docs lists the calls.`);
  });
  // `fetch` labels JSON as plain text unless it is told otherwise, and the caller should hear of that.
  app.removeContentTypeParser('text/plain');

  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader(REQUEST_ID_HEADER, request.id);
    addSecurityHeaders(request.raw, reply.raw, () => done());
  });
  await app.register(cookie, { hook: false });
  await app.register(multipart, { limits: { fileSize: limits.photoBytes, files: 1, fields: 10 } });
  await serveWebApp(app, config.WEB_DIR);

  await app.register(async (api) => {
    api.decorateRequest('person', null).addHook('onRequest', async (request) => {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (token) request.person = await identify(token);
    });
    if (config.RATE_LIMITS === 'on') {
      await api.register(rateLimit, {
        timeWindow: 60_000,
        keyGenerator: (request) => request.person?.userId ?? request.ip,
        max: (request) => (request.person ? REQUESTS_A_MINUTE.person : REQUESTS_A_MINUTE.address),
        errorResponseBuilder: (_request, { ttl }) =>
          new Refusal('too-many-requests', { seconds: Math.ceil(ttl / 1000) }),
      });
    }
    for (const route of routes) addRoute(api, services, route);
  });
  return app;
}
