import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context, Person, Services } from '../context';
import type { Creation } from '../createOnce';
import { brokenUnique } from '../database/failures';
import { readInput, Refusal } from '../Refusal';
import { admit } from './access';
import { assertKnownQuery } from './assertKnownQuery';
import { ifMatch } from './ifMatch';
import { toJson } from './JsonText';
import { statusOf, type Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    person: Person | null;
  }
}

const read = (schema: z.ZodType | undefined, input: unknown): unknown => schema && readInput(schema, input);

function readParams(route: Route, request: FastifyRequest): unknown {
  const result = route.params?.safeParse(request.params);
  if (result?.error) throw new Refusal('not-found');
  return result?.data;
}

function explain(route: Route, error: unknown): unknown {
  const constraint = brokenUnique(error);
  const code =
    constraint && (route.conflicts?.[constraint] ?? (route.creates && constraint.endsWith('_pkey') && 'id-reused'));
  return code ? new Refusal(code) : error;
}

function handle(route: Route, ctx: Context<unknown>, input: Parameters<Route['handle']>[1]): Promise<unknown> {
  const header = input.request.headers['if-match'];
  if (!route.versioned || !header) return route.handle(ctx, input);
  const { id } = input.params as { id: string };
  return ifMatch(ctx, { table: route.versioned, id, header }, (inner) => route.handle(inner, input));
}

export function addRoute(app: FastifyInstance, services: Services, route: Route): void {
  if (!('access' in route)) throw new Error('A route must declare who may call it.');
  const callerOf = (request: FastifyRequest): unknown => admit(route.access, route.method, request.person);
  app.route({
    method: route.method,
    url: route.url,
    preParsing: async (request) => void callerOf(request),
    async handler(request, reply) {
      const ctx = { services, db: services.db, now: services.clock(), caller: callerOf(request) };
      const params = readParams(route, request);
      assertKnownQuery(route, request);
      const input = {
        params,
        query: read(route.query, request.query),
        body: read(route.body, request.body),
        request,
        reply,
      };
      void reply.code(statusOf(route)).header('cache-control', 'no-store');
      try {
        const result = await handle(route, ctx, input);
        const { created, record } = route.creates ? (result as Creation<unknown>) : { created: false, record: result };
        if (created) void reply.code(201);
        const { version } = (record ?? {}) as { version?: number };
        if (version) void reply.header('etag', `"${version}"`);
        return route.response ? reply.type('application/json').send(toJson(record)) : record;
      } catch (error) {
        throw explain(route, error);
      }
    },
  });
}
